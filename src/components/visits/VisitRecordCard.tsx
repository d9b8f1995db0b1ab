import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitRecord } from '../../hooks/useVisit';
import { Card, Notice, QueryView, Text } from '../common';

/** A visit's health text, which always comes from the server. */
export function VisitRecordCard({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const query = useVisitRecord(visitId);
  if (!query.data && query.error?.code === 'unreachable')
    return <Notice quiet icon="lock" text={t('visits.recordOffline')} />;

  return (
    <QueryView query={query}>
      {(record) =>
        (['note', 'reason'] as const)
          .filter((part) => record[part])
          .map((part) => (
            <Card key={part}>
              <View>
                <Text variant="secondary">{t(`visits.${part}`)}</Text>
                <Text selectable>{record[part]}</Text>
              </View>
            </Card>
          ))
      }
    </QueryView>
  );
}
