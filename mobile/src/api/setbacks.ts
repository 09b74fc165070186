import { overloaded } from '@minha-luz/core/api/refusals';
import type { Setback } from '@minha-luz/core/rules/back-off';
import type { Query, UseQueryResult } from '@tanstack/react-query';

import { isTransient } from './client';

const MAX_RETRIES = 2;

// The library counts the failures of one fetch, and starts each poll from zero.
const setbacks = new WeakMap<Query, Setback & { answersBefore: number }>();

/** The read's run of failures since its last answer. */
export function setbackOf(query: Query): Setback | undefined {
  const setback = setbacks.get(query);
  return setback?.answersBefore === query.state.dataUpdateCount ? setback : undefined;
}

export function deservesRetry(retries: number, error: unknown): boolean {
  return retries < MAX_RETRIES && isTransient(error);
}

/**
 * Quick retries are for a passing fault. A read that keeps failing gets none, and a server that is
 * shedding load is pressed only for a screen that has nothing to show. Giving up is noted here,
 * since the library sets the next poll before it tells anyone of the error.
 */
export function retryOrGiveUp(query: Query, retries: number, error: unknown): boolean {
  const { data, dataUpdateCount: answersBefore } = query.state;
  const failures = (setbackOf(query)?.failures ?? 0) + 1;
  const canWait = overloaded.matches(error) && data !== undefined;
  if (failures === 1 && !canWait && deservesRetry(retries, error)) return true;
  setbacks.set(query, { failures, error, chance: Math.random(), answersBefore });
  return false;
}

export type ReadProgress = Pick<
  UseQueryResult,
  'isPaused' | 'failureCount' | 'errorUpdatedAt' | 'dataUpdatedAt'
>;

/** Offline, or failing since its last answer. Unlike `isError`, it holds through the next attempt. */
export function isStuck(read: ReadProgress): boolean {
  return read.isPaused || read.failureCount > 0 || read.errorUpdatedAt > read.dataUpdatedAt;
}
