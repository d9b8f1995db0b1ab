import type { RouteKey } from '@hemstund/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import type { ApiError } from '../api/errors';
import { request, type Input, type InputArguments, type Reply } from '../api/request';
import { markStale } from '../services/queries/client';
import { pagedQuery, routeQuery, type PagedRoute } from '../services/queries/options';

type QueryOptions<Key extends RouteKey> = Omit<UseQueryOptions<Reply<Key>>, 'queryKey' | 'queryFn'>;

export interface MutationOptions<Key extends RouteKey> extends Pick<
  UseMutationOptions<Reply<Key>, ApiError, Input<Key>>,
  'onSuccess' | 'onError'
> {
  /** Routes to fetch again afterwards. Also after a failure, which often means that they were out of date. */
  stale?: readonly RouteKey[];
}

export function useApiQuery<Key extends RouteKey>(
  key: Key,
  ...[input, options]: InputArguments<Key, [options?: QueryOptions<Key>]>
) {
  return useQuery<Reply<Key>>({ ...routeQuery(key, input), ...options });
}

export function usePagedQuery<Key extends PagedRoute>(
  key: Key,
  input: Input<Key> & { query: object },
  options?: { enabled?: boolean },
) {
  return useInfiniteQuery({ ...pagedQuery(key, input), ...options });
}

/** Its `mutate` takes the route's input, as `request` does. */
export function useApiMutation<Key extends RouteKey>(
  key: Key,
  { stale = [], ...options }: MutationOptions<Key> = {},
) {
  const client = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: (input: Input<Key>) => request(key, input),
    onSettled: () => void markStale(client, stale),
  });
}
