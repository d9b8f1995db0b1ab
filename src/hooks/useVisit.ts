import type { VisitSummary } from '@hemstund/contract';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { VISIT_ROUTES } from '../services/queries/keepFresh';
import { routeQuery, type RouteReplying } from '../services/queries/options';
import { findListedVisit, visitListQuery, type VisitList } from '../services/queries/visitCopy';
import { useApiMutation, useApiQuery, type MutationOptions } from './useApi';

const visitQuery = (id: string) => routeQuery('GET /visits/:id', { params: { id } });

export const useVisitList = (when: VisitList) => useInfiniteQuery(visitListQuery(when));

/** Starts from what the lists know of the visit, so it opens at once, and offline too. */
export function useVisit(visitId: string) {
  const client = useQueryClient();
  return useQuery({
    ...visitQuery(visitId),
    initialData: () => findListedVisit(client, visitId)?.visit,
    initialDataUpdatedAt: () => findListedVisit(client, visitId)?.updatedAt,
  });
}

export const useVisitRecord = (id: string) => useApiQuery('GET /visits/:id/record', { params: { id } });

/** For a route that replies with the visit it changed: `useVisit` shows the reply, and the lists follow. */
export function useVisitMutation<Key extends RouteReplying<VisitSummary>>(
  key: Key,
  { stale = [] }: Pick<MutationOptions<Key>, 'stale'> = {},
) {
  const client = useQueryClient();
  return useApiMutation(key, {
    stale: [...VISIT_ROUTES, ...stale],
    async onSuccess(reply) {
      const visit = reply as VisitSummary;
      const { queryKey } = visitQuery(visit.id);
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, visit);
    },
  });
}
