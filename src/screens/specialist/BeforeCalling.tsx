import { SECOND_MS, type VisitSummary } from '@hemstund/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceCheck } from '../../components/call/DeviceCheck';
import { DeviceProblem } from '../../components/call/DeviceProblem';
import { IntoCallButton } from '../../components/call/IntoCallButton';
import { ErrorNotice, Screen } from '../../components/common';
import { PatientCard } from '../../components/specialist/PatientRecord';
import { PresenceBadge } from '../../components/specialist/PresenceBadge';
import { shownStart } from '../../components/visits/visitWords';
import { useRoomState } from '../../hooks/useMediaRoom';
import { usePresence, useRingPatient, useStandBy } from '../../hooks/useMeeting';
import { useNow } from '../../hooks/useNow';
import { setCallIntent, useCallIntents } from '../../store/callIntent';
import { formatDayAndTime } from '../../utils/format';

/** The specialist's pre-call check. "Call patient" on My day passes through it, and stops only for a problem. */
export function BeforeCalling({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const { id } = visit;
  const now = useNow(SECOND_MS);
  const presence = usePresence(id).data;
  const { mutate: ring, isPending, error } = useRingPatient();
  const wantsToCall = useCallIntents((intents) => intents[id] === 'call');
  const standingBy = useRoomState((room) => room.phase === 'waiting');
  useStandBy();

  useEffect(() => {
    if (!wantsToCall || !standingBy) return;
    setCallIntent(id, undefined);
    ring({ params: { id } });
  }, [id, ring, wantsToCall, standingBy]);

  const footer = (
    <>
      <ErrorNotice error={error} />
      <IntoCallButton
        icon="video"
        label={t('specialist.callPatient')}
        busy={isPending || wantsToCall}
        disabledReason={
          visit.status === 'ready'
            ? presence?.specialistBusy && t('errors.specialist_busy')
            : t('specialist.awaitsReady')
        }
        onPress={() => ring({ params: { id } })}
      />
    </>
  );

  return (
    <Screen
      title={t(`visits.kind.${visit.kind}`)}
      subtitle={formatDayAndTime(shownStart(visit), now)}
      footer={footer}
    >
      <DeviceProblem />
      <PatientCard visit={visit} badge={<PresenceBadge visit={visit} now={now} />} />
      <DeviceCheck />
    </Screen>
  );
}
