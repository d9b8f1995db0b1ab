import { useSyncExternalStore } from 'react';
import { isInFront, onFrontChange } from '../services/foreground';
import { useApiMutation, useApiQuery } from './useApi';
import { useAttending } from './useAttending';
import { useUser } from './useUser';
import { useVisitMutation } from './useVisit';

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
  const inFront = useSyncExternalStore(onFrontChange, isInFront);
  useAttending(useIsOnDuty() && inFront);
}
