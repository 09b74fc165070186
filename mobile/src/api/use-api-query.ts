import type { Route, RouteInput, RouteOutput } from '@minha-luz/core/http/route';
import { pollDelayMs } from '@minha-luz/core/rules/back-off';
import { type Query, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type * as v from 'valibot';

import { useSession } from '../runtime/runtime';
import { dropIfMisshapen } from './cached-shape';
import { keyOf } from './keys';
import { retryOrGiveUp, setbackOf } from './setbacks';

export type JsonRoute = Route & Required<Pick<Route, 'response'>>;

export interface ReadOptions<Data = unknown> {
  /** Keeps the answer on the device, to show at once and with no connection. */
  offline?: boolean;
  /** Asks again this often while the screen is looked at, and less often while that fails. */
  everyMs?: number | ((data: Data | undefined) => number | undefined);
  enabled?: boolean;
}

/** What every read shares. A screen that is covered rests, and asks again on its return. */
export function useReadOptions<Data>(
  queryKey: QueryKey,
  shape: v.GenericSchema,
  { offline = false, everyMs, enabled }: ReadOptions<Data>,
): { queryKey: QueryKey } {
  const { queryClient } = useSession();
  dropIfMisshapen(queryClient, queryKey, shape);

  const options = {
    enabled,
    subscribed: useIsFocused(),
    retry(retries: number, error: unknown) {
      const query = queryClient.getQueryCache().find({ queryKey });
      return query !== undefined && retryOrGiveUp(query, retries, error);
    },
    refetchInterval(query: Query) {
      const data = query.state.data as Data | undefined;
      const usualMs = typeof everyMs === 'function' ? everyMs(data) : everyMs;
      return usualMs !== undefined && pollDelayMs(usualMs, setbackOf(query));
    },
    meta: { offline },
    ...(offline && { gcTime: Infinity }),
  };
  return { queryKey, ...options };
}

/** Reads a route through the cache. */
export function useApiQuery<R extends JsonRoute>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions<RouteOutput<R>> = {},
): UseQueryResult<RouteOutput<R>> {
  const call = useSession().call as (route: R, input: RouteInput<R>) => Promise<RouteOutput<R>>;
  return useQuery({
    ...useReadOptions(keyOf(route, input), route.response, options),
    queryFn: () => call(route, input),
  });
}
