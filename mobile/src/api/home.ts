import { getHome, type Home } from '@minha-luz/core/api/home';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { useSession } from '../runtime/runtime';

/** The account's units. It stays idle for a visitor. */
export function useHome(): UseQueryResult<Home> {
  const enabled = useSession().token !== null;
  return useApiQuery(getHome, {}, { offline: true, everyMs: MINUTE_MS, enabled });
}
