import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../common';

export function NoUpcomingVisits() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="video" title={t('visits.empty.upcoming.title')} text={t('visits.empty.upcoming.text')}>
      <Button needsConnection label={t('visits.book')} onPress={() => navigation.navigate('BookSpecialty')} />
    </EmptyState>
  );
}
