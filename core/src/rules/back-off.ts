import { overloaded, rateLimited } from '../api/refusals';
import { MINUTE_MS } from '../time/days';

const FIRST_RETRY_MS = 500;
const LONGEST_STEP_MS = 2 * MINUTE_MS;

/** A run of failures. */
export interface Setback {
  /** How many in a row, from 1. */
  failures: number;
  /** The last of them. */
  error: unknown;
  /** A random number from 0 to 1, so that devices that failed together come back apart. */
  chance: number;
}

function spreadOut(stepMs: number, { error, chance }: Setback): number {
  const asked = overloaded.matches(error) || rateLimited.matches(error);
  const askedMs = asked ? error.data.retryAfterSeconds * 1000 : 0;
  return Math.max(askedMs, Math.min(stepMs, LONGEST_STEP_MS)) * (1 + chance);
}

/** Doubles with each failure, and is never less than the server asked for. */
export function retryDelayMs(setback: Setback): number {
  return spreadOut(FIRST_RETRY_MS * 2 ** (setback.failures - 1), setback);
}

/** The same, for a read that is repeated every `everyMs` while all is well. */
export function pollDelayMs(everyMs: number, setback: Setback | undefined): number {
  if (!setback) return everyMs;
  return Math.max(everyMs, spreadOut(everyMs * 2 ** setback.failures, setback));
}
