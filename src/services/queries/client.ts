import type { RouteKey } from '@hemstund/contract';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { ApiError } from '../../api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
  }
}

/**
 * By default React Query holds back what is asked offline and replays it later. Here it fails at once,
 * so nothing is booked or cancelled behind the person's back; `keepFresh` decides when to fetch again.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** Has these routes, or all, fetched again: now if they are on screen, and otherwise when they next are. */
export async function markStale(client: QueryClient, routes?: readonly RouteKey[]): Promise<void> {
  const cache = client.getQueryCache();
  const queries = routes ? routes.flatMap((route) => cache.findAll({ queryKey: [route] })) : cache.getAll();
  await Promise.all(queries.map((query) => markOneStale(client, query)));
}

async function markOneStale(client: QueryClient, { queryKey, state }: Query): Promise<void> {
  const invalidate = () => client.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
  // A reply on its way may predate the change. Waiting for it also folds a burst of changes into one fetch.
  if (state.fetchStatus === 'fetching') await invalidate();
  await invalidate();
}
