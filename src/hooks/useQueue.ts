import { useApiMutation, useApiQuery } from './useApi';
import { useAttending } from './useAttending';
import { useVisitMutation } from './useVisit';

export const useQueue = () => useApiQuery('GET /drop-in/queue');

export const useTakeNext = () =>
  useVisitMutation('POST /drop-in/take-next', { stale: ['GET /drop-in/duty'] });

export const useDuty = () => useApiQuery('GET /drop-in/duty');

export const useSetDuty = () =>
  useApiMutation('PUT /drop-in/duty', { stale: ['GET /drop-in/duty', 'GET /drop-in/queue'] });

/** Call it above all of a specialist's screens: duty keeps the session alive on every one of them. */
export function useAttendingOnDuty(): void {
  useAttending(useDuty().data?.active ?? false);
}
