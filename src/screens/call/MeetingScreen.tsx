import { isFinished, type VisitSummary } from '@hemstund/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Announcer } from '../../components/call/Announcer';
import { ErrorState, LoadingState, Screen } from '../../components/common';
import { useMeetingRoom } from '../../hooks/useMeeting';
import { useOtherName } from '../../hooks/useOtherName';
import { useStayAwake } from '../../hooks/useStayAwake';
import { useUser } from '../../hooks/useUser';
import { useVisit } from '../../hooks/useVisit';
import type { StackProps } from '../../navigation/routes';
import { isOnCall } from '../../services/mediaRoom/callMachine';
import { setCallIntent } from '../../store/callIntent';
import { WaitingRoom } from '../dropIn/WaitingRoom';
import { BeforeCalling } from '../specialist/BeforeCalling';
import { CallEnded } from './CallEnded';
import { CallStillOpen } from './CallStillOpen';
import { PreCall } from './PreCall';
import { VideoCall } from './VideoCall';
import { VisitOver } from './VisitOver';
import { WaitingForCall } from './WaitingForCall';

/** One route for all of a meeting, so the camera stays open throughout and a reload finds its place again. */
export function MeetingScreen({ route }: StackProps<'Meeting'>) {
  const { t } = useTranslation();
  const { visitId } = route.params;
  const { data: visit, error, refetch } = useVisit(visitId);
  useEffect(() => () => setCallIntent(visitId, undefined), [visitId]);

  if (!visit) {
    return (
      <Screen title={t('call.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  if (isFinished(visit.status) || visit.status === 'pending_payment') return <VisitOver visit={visit} />;
  return <Meeting key={visit.id} visit={visit} />;
}

function Meeting({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const name = useOtherName(visit);
  const { phase, joining } = useMeetingRoom(visit.id);
  useStayAwake(phase);

  function view() {
    if (phase === 'closed') return null;
    if (phase === 'ended') return <CallEnded visit={visit} />;
    if (isOnCall(phase)) return <VideoCall visit={visit} />;

    const agreed = joining || phase === 'waiting';
    if (visit.status === 'in_call')
      return agreed ? <VideoCall visit={visit} /> : <CallStillOpen visit={visit} />;
    if (role === 'specialist') return <BeforeCalling visit={visit} />;
    if (!visit.scheduledAt) return <WaitingRoom visit={visit} />;
    if (visit.status === 'ready' && (agreed || !visit.missedCallAt)) return <WaitingForCall visit={visit} />;
    return <PreCall visit={visit} start={visit.scheduledAt} />;
  }

  return (
    <>
      {view()}
      <Announcer text={phase === 'live' ? t('call.phase.live', { name }) : null} />
    </>
  );
}
