import type { Route, RouteInput, RouteOutput } from '@minha-luz/core/http/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSession } from '../runtime/runtime';
import { dropIfMisshapen } from './cached-shape';

export type JsonRoute = Route & Required<Pick<Route, 'response'>>;

export interface ReadOptions {
  /** Keeps the answer on the device, to show at once and with no connection. */
  offline?: boolean;
  /** Asks again this often while the screen is looked at. */
  everyMs?: number;
  enabled?: boolean;
}

/** What every read shares. A screen that is covered rests, and asks again on its return. */
export function useReadOptions({ offline = false, everyMs, enabled }: ReadOptions): object {
  return {
    enabled,
    subscribed: useIsFocused(),
    refetchInterval: everyMs,
    meta: { offline },
    ...(offline && { gcTime: Infinity }),
  };
}

/** Reads a route through the cache, under the key `[route.path, input]`. */
export function useApiQuery<R extends JsonRoute>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions = {},
): UseQueryResult<RouteOutput<R>> {
  const session = useSession();
  const call = session.call as (route: R, input: RouteInput<R>) => Promise<RouteOutput<R>>;
  const queryKey = [route.path, input];
  dropIfMisshapen(session.queryClient, queryKey, route.response);

  return useQuery({ ...useReadOptions(options), queryKey, queryFn: () => call(route, input) });
}
