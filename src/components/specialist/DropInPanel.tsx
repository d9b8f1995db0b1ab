import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDuty, useQueue, useTakeNext } from '../../hooks/useDropIn';
import { useEnterCall } from '../../hooks/useMeeting';
import { Button, ErrorNotice } from '../common';
import { DutyCard } from '../staff/DutyCard';
import { QueueList } from '../staff/QueueList';
import { DeviceCheckDialog } from './DeviceCheckDialog';

/** The specialist's side of drop-in. `busy` means that one of their calls is still open. */
export function DropInPanel({ busy }: { busy: boolean }) {
  const { t } = useTranslation();
  const enterCall = useEnterCall();
  const takeNext = useTakeNext();
  const anyoneWaits = Boolean(useQueue().data?.length);
  const offDuty = useDuty().data?.active === false;
  const [checking, setChecking] = useState(false);

  // A patient who is taken has left the queue for good, so the microphone must be known to work first.
  function take() {
    setChecking(false);
    takeNext.mutate({}, { onSuccess: (visit) => enterCall(visit.id) });
  }

  return (
    <>
      {checking && <DeviceCheckDialog onHeard={take} onClose={() => setChecking(false)} />}
      <ErrorNotice error={takeNext.error} />
      {anyoneWaits && (
        <Button
          needsConnection
          icon="video"
          label={t('specialist.queue.takeNext')}
          busy={checking || takeNext.isPending}
          disabledReason={offDuty ? t('errors.not_on_duty') : busy && t('errors.specialist_busy')}
          onPress={() => setChecking(true)}
        />
      )}
      {(anyoneWaits || !offDuty) && <QueueList />}
      <DutyCard />
    </>
  );
}
