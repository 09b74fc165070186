import { getProtocol, listProtocols, type Protocol } from '@minha-luz/core/api/protocols';
import type { RouteInput } from '@minha-luz/core/http/route';
import { isOpen } from '@minha-luz/core/rules/protocol-status';
import { type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { usePagedQuery } from './use-paged-query';

const PROGRESS_WATCH_MS = 10_000;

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
  return useApiQuery(
    getProtocol,
    { params: { number } },
    {
      offline: true,
      everyMs: (protocol) => (protocol && !isOpen(protocol) ? undefined : PROGRESS_WATCH_MS),
    },
  );
}
