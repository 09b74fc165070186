import {
  getShutdown,
  getShutdownTotals,
  listShutdowns,
  listUnitShutdowns,
  MAX_MUNICIPALITIES_LISTED,
  type ShutdownPage,
} from '@minha-luz/core/api/shutdowns';
import type { RouteOutput } from '@minha-luz/core/http/route';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import type { Shutdown } from '@minha-luz/core/utility/records';
import {
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { useHome } from './home';
import { keyOf } from './keys';
import { useApiQuery, useReadOptions } from './use-api-query';
import { pagesOf, usePagedQuery } from './use-paged-query';
import { dropIfMisshapen } from './cached-shape';

// A visitor gets no notices, so the public reads are repeated. Unchanged, each is an empty 304.
const LIVE = { offline: true, everyMs: 10_000 };

type ShutdownList = Omit<ShutdownPage, 'cursor'>;
type OneShutdown = RouteOutput<typeof getShutdown>;

function joinPages({ pages }: InfiniteData<ShutdownPage>): ShutdownList {
  return {
    shutdowns: pages.flatMap(({ shutdowns }) => shutdowns),
    outdatedSince: pages[0]?.outdatedSince ?? null,
  };
}

/** With no municipality, or more than the server takes, it lists the whole service area. */
export function useShutdowns(
  kind: Shutdown['kind'],
  municipalityIds: readonly string[],
): UseInfiniteQueryResult<ShutdownList> {
  const filtered =
    municipalityIds.length > 0 && municipalityIds.length <= MAX_MUNICIPALITIES_LISTED;
  // Sorted, so that customers with the same municipalities share the server's cached answer.
  const filter = {
    kind,
    municipalityId: filtered ? [...municipalityIds].sort().join() : undefined,
  };
  // Until Home has answered, nobody knows where the account's units are.
  const awaitingUnits = useHome().isLoading;
  const enabled = filtered || !awaitingUnits;
  return usePagedQuery(listShutdowns, filter, joinPages, { ...LIVE, enabled });
}

/** The shutdown as the latest list on this device has it, and when that list was read. */
function findListed(cache: QueryClient, id: string): { data: OneShutdown; at: number } | undefined {
  const lists = { queryKey: keyOf(listShutdowns) };
  for (const [key] of cache.getQueriesData(lists))
    dropIfMisshapen(cache, key, pagesOf(listShutdowns));

  const copies = cache.getQueriesData<InfiniteData<ShutdownPage>>(lists).flatMap(([key, pages]) => {
    const list = pages && joinPages(pages);
    const shutdown = list?.shutdowns.find((listed) => listed.id === id);
    if (!list || !shutdown) return [];
    const at = cache.getQueryState(key)?.dataUpdatedAt ?? 0;
    return { data: { shutdown, outdatedSince: list.outdatedSince }, at };
  });
  return copies.sort((a, b) => b.at - a.at)[0];
}

/** Whatever a list showed opens at once, and with no connection. */
export function useShutdown(id: string): UseQueryResult<OneShutdown> {
  const { call, queryClient } = useSession();
  const input = { params: { id } };
  return useQuery({
    ...useReadOptions(keyOf(getShutdown, input), getShutdown.response, LIVE),
    queryFn: () => call(getShutdown, input),
    initialData: () => findListed(queryClient, id)?.data,
    initialDataUpdatedAt: () => findListed(queryClient, id)?.at,
    staleTime: 0,
  });
}

export function useShutdownTotals(): UseQueryResult<RouteOutput<typeof getShutdownTotals>> {
  return useApiQuery(getShutdownTotals, {}, LIVE);
}

/** The shutdowns that affect the account's units. It stays idle for a visitor. */
export function useUnitShutdowns(): UseQueryResult<RouteOutput<typeof listUnitShutdowns>> {
  const enabled = useSession().token !== null;
  return useApiQuery(listUnitShutdowns, {}, { offline: true, everyMs: MINUTE_MS, enabled });
}
