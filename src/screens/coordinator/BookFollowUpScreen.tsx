import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../components/common';
import { useTask } from '../../hooks/useCoordinator';
import type { StackProps } from '../../navigation/routes';
import { BookingSteps } from './BookingSteps';

export function BookFollowUpScreen({ route, navigation }: StackProps<'BookFollowUp'>) {
  const { t } = useTranslation();
  const query = useTask(route.params.taskId);
  const task = query.data;

  if (task) return <BookingSteps patient={task.patient} task={task} onBooked={() => navigation.goBack()} />;
  return (
    <Screen title={t('coordinator.book.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
