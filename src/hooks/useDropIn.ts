import { MINUTE_MS } from '@hemstund/contract';
import { useApiMutation, useApiQuery } from './useApi';
import { useAttending } from './useAttending';
import { useIsInFront } from './useIsInFront';
import { useUser } from './useUser';
import { useVisitMutation } from './useVisit';

/** An event tells of opening and closing, but not of a wait that changes. */
export const useOpenDropIns = () => useApiQuery('GET /drop-in', {}, { refetchInterval: MINUTE_MS });

export const useRequestDropIn = () => useVisitMutation('POST /drop-in/visits', { stale: ['GET /drop-in'] });

export const useQueuePlace = (id: string) => useApiQuery('GET /visits/:id/queue-place', { params: { id } });

export const useQueue = () => useApiQuery('GET /drop-in/queue');

export const useTakeNext = () =>
  useVisitMutation('POST /drop-in/take-next', { stale: ['GET /drop-in/duty'] });

export const useDuty = () => useApiQuery('GET /drop-in/duty');

export const useSetDuty = () =>
  useApiMutation('PUT /drop-in/duty', { stale: ['GET /drop-in/duty', 'GET /drop-in/queue'] });

export function useIsOnDuty(): boolean {
  const enabled = useUser().role === 'specialist';
  return useApiQuery('GET /drop-in/duty', {}, { enabled }).data?.active ?? false;
}

/** Duty keeps the session alive on every screen, for as long as the app is in front. */
export function useAttendingOnDuty(): void {
  const inFront = useIsInFront();
  useAttending(useIsOnDuty() && inFront);
}
