import { getMinimumVersion } from '@minha-luz/core/api/update';
import { HOUR_MS } from '@minha-luz/core/time/days';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { useReadOptions } from './use-api-query';

/** Undefined until the server has been heard. Every screen asks, so the answer is kept for long. */
export function useMinimumVersion(): string | undefined {
  const { call } = useSession();
  return useQuery({
    ...useReadOptions({ offline: true }),
    queryKey: [getMinimumVersion.path],
    queryFn: () => call(getMinimumVersion),
    staleTime: HOUR_MS,
    retry: false,
  }).data?.minimumVersion;
}
