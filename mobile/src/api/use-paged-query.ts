import type { RouteInput, RouteOutput } from '@minha-luz/core/http/route';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import * as v from 'valibot';

import { useSession } from '../runtime/runtime';
import { keyOf } from './keys';
import { type JsonRoute, type ReadOptions, useReadOptions } from './use-api-query';

type Filter<R extends JsonRoute> =
  RouteInput<R> extends { query: infer Query } ? Omit<Query, 'cursor'> : never;

type Page<R extends JsonRoute> = RouteOutput<R> & { cursor: string | null };

export function pagesOf({ response }: JsonRoute): v.GenericSchema {
  return v.object({ pages: v.array(response) });
}

/** Reads a route that is paged by a cursor. */
export function usePagedQuery<R extends JsonRoute, Joined>(
  route: R,
  filter: Filter<R>,
  join: (data: InfiniteData<Page<R>>) => Joined,
  options: ReadOptions,
): UseInfiniteQueryResult<Joined> {
  const call = useSession().call as (route: JsonRoute, input: object) => Promise<unknown>;
  return useInfiniteQuery({
    ...useReadOptions(keyOf(route, filter), pagesOf(route), options),
    queryFn: ({ pageParam: cursor }) =>
      call(route, { query: { ...filter, cursor } }) as Promise<Page<R>>,
    initialPageParam: null as string | null,
    getNextPageParam: ({ cursor }) => cursor,
    select: join,
  });
}

/** For a list that has been scrolled to its end. */
export function loadMore(list: UseInfiniteQueryResult): void {
  if (list.hasNextPage && !list.isFetchingNextPage) void list.fetchNextPage();
}
