import { getMinimumVersion } from '@minha-luz/core/api/update';
import { HOUR_MS } from '@minha-luz/core/time/days';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { keyOf } from './keys';

/** Undefined until the server has been heard. Every screen asks, so the answer is kept for long. */
export function useMinimumVersion(): string | undefined {
  const { call, queryClient } = useSession();
  const query = {
    queryKey: keyOf(getMinimumVersion),
    queryFn: () => call(getMinimumVersion),
    staleTime: HOUR_MS,
    meta: { offline: true },
  };
  // The navigation asks too, from outside every screen's cache.
  return useQuery(query, queryClient).data?.minimumVersion;
}
