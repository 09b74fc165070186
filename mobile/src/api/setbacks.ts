import { overloaded } from '@minha-luz/core/api/refusals';
import type { Setback } from '@minha-luz/core/rules/back-off';
import { type Query, QueryCache, type UseQueryResult } from '@tanstack/react-query';

import { isTransient } from './client';

const MAX_RETRIES = 2;

// The library counts the failures of one fetch, and starts each poll from zero.
const setbacks = new WeakMap<object, Setback>();

/** A cache that remembers each read's run of failures until it next succeeds. */
export function createQueryCache(): QueryCache {
  return new QueryCache({
    onSuccess: (_data, query) => void setbacks.delete(query),
    onError(error, query) {
      const failures = (setbacks.get(query)?.failures ?? 0) + 1;
      setbacks.set(query, { failures, error, chance: Math.random() });
    },
  });
}

export function setbackOf(query: Query): Setback | undefined {
  return setbacks.get(query);
}

/**
 * Quick retries are for a passing fault. A read that keeps failing gets none, and a server that is
 * shedding load is pressed only for a screen that has nothing to show.
 */
export function deservesRetry(retries: number, error: unknown, query?: Query): boolean {
  if (query && setbacks.has(query)) return false;
  if (overloaded.matches(error) && query?.state.data !== undefined) return false;
  return retries < MAX_RETRIES && isTransient(error);
}

export type ReadProgress = Pick<
  UseQueryResult,
  'isPaused' | 'failureCount' | 'errorUpdatedAt' | 'dataUpdatedAt'
>;

/** Offline, or failing since its last answer. Unlike `isError`, it holds through the next attempt. */
export function isStuck(read: ReadProgress): boolean {
  return read.isPaused || read.failureCount > 0 || read.errorUpdatedAt > read.dataUpdatedAt;
}
