import { overloaded } from '@minha-luz/core/api/refusals';
import pLimit from 'p-limit';

export type Gate = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** Lets a few through at a time, keeps a short queue, and turns the rest away at once. */
export function createGate({ atOnce, waiting }: { atOnce: number; waiting: number }): Gate {
  const limit = pLimit(atOnce);
  return (work) =>
    limit.pendingCount < waiting
      ? limit(work)
      : Promise.reject(overloaded({ retryAfterSeconds: 2 }));
}
