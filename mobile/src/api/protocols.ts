import { getProtocol, listProtocols, type Protocol } from '@minha-luz/core/api/protocols';
import type { RouteInput } from '@minha-luz/core/http/route';
import { type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { usePagedQuery } from './use-paged-query';

export type ProtocolFilter = Omit<RouteInput<typeof listProtocols>['query'], 'cursor'>;

export function useProtocols(filter: ProtocolFilter): UseInfiniteQueryResult<Protocol[]> {
  return usePagedQuery(
    listProtocols,
    filter,
    ({ pages }) => pages.flatMap(({ protocols }) => protocols),
    { offline: true },
  );
}

export function useProtocol(number: string): UseQueryResult<Protocol> {
  return useApiQuery(getProtocol, { params: { number } }, { offline: true, everyMs: 10_000 });
}
