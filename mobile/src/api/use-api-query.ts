import type { Route, RouteInput, RouteOutput } from '@minha-luz/core/http/route';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useSession } from '../runtime/runtime';

interface ReadOptions {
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
export function useApiQuery<R extends Route>(
  route: R,
  input: RouteInput<R>,
  options: ReadOptions = {},
): UseQueryResult<RouteOutput<R>> {
  const call = useSession().call as (route: R, input: RouteInput<R>) => Promise<RouteOutput<R>>;
  return useQuery({
    ...useReadOptions(options),
    queryKey: [route.path, input],
    queryFn: () => call(route, input),
  });
}
