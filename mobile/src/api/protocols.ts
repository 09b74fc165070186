import { getProtocol, listProtocols, type Protocol } from '@minha-luz/core/api/protocols';
import type { RouteInput } from '@minha-luz/core/http/route';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { useApiQuery, useReadOptions } from './use-api-query';

export type ProtocolFilter = Omit<RouteInput<typeof listProtocols>['query'], 'cursor'>;

export function useProtocols(filter: ProtocolFilter): UseInfiniteQueryResult<Protocol[]> {
  const { call } = useSession();
  return useInfiniteQuery({
    ...useReadOptions({ offline: true }),
    queryKey: [listProtocols.path, filter],
    queryFn: ({ pageParam: cursor }) => call(listProtocols, { query: { ...filter, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ cursor }) => cursor,
    select: ({ pages }) => pages.flatMap(({ protocols }) => protocols),
  });
}

export function useProtocol(number: string): UseQueryResult<Protocol> {
  return useApiQuery(getProtocol, { params: { number } }, { offline: true, everyMs: 10_000 });
}
