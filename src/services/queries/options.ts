import type { Page, RouteKey } from '@hemstund/contract';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { request, type Input, type Reply } from '../../api/request';

export type RouteReplying<Shape> = { [Key in RouteKey]: Reply<Key> extends Shape ? Key : never }[RouteKey];
export type PagedRoute = RouteReplying<Page<unknown>>;

/** Every query is keyed by its route and its input, so there are no other keys to keep in step. */
export function routeQuery<Key extends RouteKey>(key: Key, input = {} as Input<Key>) {
  const queryKey: readonly unknown[] = [key, input];
  return queryOptions({ queryKey, queryFn: () => request(key, input) });
}

export function pagedQuery<Key extends PagedRoute>(key: Key, input: Input<Key> & { query: object }) {
  const queryKey: readonly unknown[] = [key, input];
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) =>
      request<Key>(key, { ...input, query: { ...input.query, cursor: pageParam || undefined } }),
    initialPageParam: '',
    getNextPageParam: (page) => (page as Page<unknown>).next,
  });
}
