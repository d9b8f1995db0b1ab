import { canJoin, JOIN_OPENS_MINUTES, type Instant, type VisitSummary } from '@hemstund/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEnterCall } from '../../hooks/useMeeting';
import { Button } from '../common';

/** Whether there is something for the patient to do right now: pay, wait in the queue, or meet. */
export const isActionable = (visit: VisitSummary, now: Instant) =>
  visit.status === 'pending_payment' || visit.kind === 'drop_in' || canJoin(visit, now);

/** The way forward for a patient's unfinished visit. */
export function VisitAction({ visit, now }: { visit: VisitSummary; now: Instant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const enterCall = useEnterCall();
  const visitId = visit.id;

  if (visit.status === 'pending_payment') {
    return (
      <Button
        needsConnection
        icon="credit-card"
        label={t('visits.finishPayment')}
        onPress={() => navigation.navigate('Payment', { visitId })}
      />
    );
  }
  if (visit.status === 'in_call' && visit.answeredAt) {
    return (
      <Button
        needsConnection
        icon="video"
        label={t('visits.returnToCall')}
        onPress={() => enterCall(visitId)}
      />
    );
  }
  return (
    <Button
      needsConnection
      icon="video"
      label={t(visit.scheduledAt ? 'visits.goToMeeting' : 'visits.goToWaitingRoom')}
      disabledReason={!isActionable(visit, now) && t('visits.opensLater', { minutes: JOIN_OPENS_MINUTES })}
      onPress={() => navigation.navigate('Meeting', { visitId })}
    />
  );
}

export function TestDevicesButton({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      kind="text"
      icon="mic"
      label={t('visits.testDevices')}
      onPress={() => navigation.navigate('Meeting', { visitId })}
    />
  );
}
