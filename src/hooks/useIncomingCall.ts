import { RING_SECONDS, SECOND_MS } from '@hemstund/contract';
import { useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { hasJoined } from '../services/mediaRoom/callMachine';
import { visitListQuery } from '../services/queries/visitCopy';
import { serverNow } from '../store/serverClock';
import { stopAll } from '../utils/stopAll';
import { useMediaRoom, useRoomState } from './useMediaRoom';
import { useSocketEvent } from './useSocketEvent';
import { useUser } from './useUser';

const BUZZ_EVERY_MS = 2 * SECOND_MS;

const buzz = () => void notificationAsync(NotificationFeedbackType.Warning);

export interface Incoming {
  visitId: string;
  since: Date;
  missed: boolean;
}

/** The call that rings, or has just rung out, for someone who is not in its room. */
export function useIncomingCall() {
  const { role } = useUser();
  const client = useQueryClient();
  const [call, setCall] = useState<Incoming | null>(null);
  const inItsRoom = useRoomState((room) => room.visitId === call?.visitId && hasJoined(room.phase));
  if (inItsRoom) setCall(null);

  const begin = (visitId: string) => setCall({ visitId, since: serverNow(), missed: false });
  useSocketEvent('call.incoming', ({ visitId }) => {
    // Also where the call opens by itself: the patient may have looked away.
    buzz();
    begin(visitId);
  });
  useSocketEvent('call.ended', ({ visitId, cause }) => {
    if (visitId === call?.visitId) setCall(cause === 'unanswered' ? { ...call, missed: true } : null);
  });

  // A call may have begun while the app was closed or cut off.
  useSocketEvent('welcome', async () => {
    if (role !== 'patient') return;
    const upcoming = await client.fetchInfiniteQuery(visitListQuery('upcoming')).catch(() => null);
    const ringing = upcoming?.pages[0]?.items.find(
      (visit) => visit.status === 'in_call' && !visit.answeredAt,
    );
    if (ringing) begin(ringing.id);
  });

  const room = useMediaRoom();
  useEffect(() => {
    if (!call || call.missed) return;
    Keyboard.dismiss();
    // The server says when it rings out, unless the connection is gone by then.
    const limit = setTimeout(() => setCall({ ...call, missed: true }), RING_SECONDS * SECOND_MS);
    const buzzing = setInterval(buzz, BUZZ_EVERY_MS);
    return stopAll(
      room.ring(),
      () => clearInterval(buzzing),
      () => clearTimeout(limit),
    );
  }, [room, call]);

  return { call, dismiss: () => setCall(null) };
}
