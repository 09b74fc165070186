import { setImmediate as nextTurn } from 'node:timers/promises';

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

/**
 * For work that keeps the processor to itself. Each piece waits for a turn of the event loop of its
 * own, or a burst would run back to back, with no other request answered in between.
 */
export function createProcessorGate(): Gate {
  const gate = createGate({ atOnce: 1, waiting: 32 });
  return (work) => gate(() => nextTurn().then(work));
}
