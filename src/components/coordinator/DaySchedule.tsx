import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSchedule } from '../../hooks/useCoordinator';
import type { DayChoice } from '../../hooks/useDayChoice';
import { EmptyState } from '../common';
import { PagedList } from '../common/PagedList';
import { WeekStrip } from '../staff/WeekStrip';
import { VisitCard } from '../visits/VisitCard';

export function DaySchedule({ choice }: { choice: DayChoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PagedList
      query={useSchedule(choice.day)}
      header={<WeekStrip {...choice} />}
      empty={
        <EmptyState
          icon="calendar"
          title={t('coordinator.schedule.empty')}
          text={t('coordinator.schedule.emptyText')}
        />
      }
      renderItem={(visit) => (
        <VisitCard
          forStaff
          visit={visit}
          now={choice.today}
          onPress={() => navigation.navigate('VisitAdmin', { visitId: visit.id })}
        />
      )}
    />
  );
}
