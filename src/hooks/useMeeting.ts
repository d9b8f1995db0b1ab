import { SECOND_MS } from '@hemstund/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { hasJoined, isOnCall } from '../services/mediaRoom/callMachine';
import { setCallIntent, useCallIntents, type CallIntent } from '../store/callIntent';
import { useApiQuery } from './useApi';
import { useAttending } from './useAttending';
import { hasFailed } from './useDeviceSwitches';
import { useMediaRoom, useOpenRoom, useRoomState } from './useMediaRoom';
import { useVisitMutation } from './useVisit';

/** Events tell of most comings and goings, but not of someone whose server went down. */
const PRESENCE_POLL_MS = 15 * SECOND_MS;

export const usePresence = (id: string) =>
  useApiQuery('GET /visits/:id/presence', { params: { id } }, { refetchInterval: PRESENCE_POLL_MS });

export const useReportReady = () => useVisitMutation('POST /visits/:id/ready');
export const useRingPatient = () => useVisitMutation('POST /visits/:id/call');

export const useCloseVisit = () => useVisitMutation('POST /visits/:id/close');

/** Goes from anywhere straight into a visit's call, for a tap that says just that. */
export function useEnterCall() {
  const navigation = useNavigation();
  return (visitId: string, intent: CallIntent = 'join') => {
    setCallIntent(visitId, intent);
    navigation.navigate('Meeting', { visitId }, { pop: true });
  };
}

/** Holds a visit's room open and carries out a tap on `useEnterCall`. `joining` lasts until it is joined. */
export function useMeetingRoom(visitId: string) {
  const room = useOpenRoom(visitId);
  const intent = useCallIntents((intents) => intents[visitId]);
  const phase = useRoomState((state) => (state.visitId === visitId ? state.phase : 'closed'));
  const blocked = useRoomState((state) => phase === 'preview' && hasFailed(state.microphone));
  const settled = blocked || (intent === 'join' ? hasJoined(phase) : isOnCall(phase));
  useAttending(hasJoined(phase));

  useEffect(() => {
    if (!intent) return;
    room.open(visitId);
    room.join();
  }, [room, visitId, intent]);

  useEffect(() => {
    if (intent && settled) setCallIntent(visitId, undefined);
  }, [visitId, intent, settled]);

  return { phase, joining: intent === 'join' };
}

/** For the screens on which a call may open by itself, since the person sees their own camera there. */
export function useStandBy(): void {
  const room = useMediaRoom();
  const canBeHeard = useRoomState((state) => state.microphone === 'ok');
  useEffect(() => {
    if (canBeHeard) room.join();
  }, [room, canBeHeard]);
}
