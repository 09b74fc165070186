import { setTimeout as sleep } from 'node:timers/promises';

import type pg from 'pg';
import type { Logger } from 'pino';

const MAX_BACKOFF_MS = 5000;
const LEASE_MS = 30_000;

/** A copy is woken only by its own writes, so it also looks for what a dead one left undone. */
const LONGEST_SLEEP_MS = 5000;

/** When a loop's next step is due: at once, after its pause, or when there may be new work. */
export type NextStep = 'now' | 'soon' | 'whenWoken';

/** Urgent, continuous work. Of all the server's copies, one at a time takes a step. */
export interface Loop {
  name: string;
  /** A woken loop sits it out too, so that a storm's work gathers into batches. */
  pauseMs: number;
  /** The signal fires when the server stops. */
  step: (stopping: AbortSignal) => Promise<NextStep>;
}

interface Surroundings {
  locks: pg.Pool;
  stopping: AbortSignal;
  /** How many times this copy has been woken so far. */
  wakings: () => number;
  log: Logger;
}

/**
 * The lock is an advisory one, which PostgreSQL frees the moment its holder dies. The job library
 * would keep a killed job locked for four hours. A frozen process still has its connection, so
 * PostgreSQL also ends one whose heartbeat has been missing for `leaseMs`.
 */
export async function takeStep(
  locks: pg.Pool,
  loop: Loop,
  stopping: AbortSignal,
  leaseMs = LEASE_MS,
): Promise<NextStep> {
  const client = await locks.connect();
  let lastBeat: Promise<unknown> = Promise.resolve();
  const heartbeat = setInterval(() => {
    lastBeat = lastBeat.then(() => client.query('select')).catch(() => undefined);
  }, leaseMs / 3);
  try {
    const { rows } = await client.query<{ locked: boolean }>(
      `select pg_try_advisory_lock(hashtext($1)) as locked,
        set_config('idle_session_timeout', $2, false)`,
      [loop.name, leaseMs],
    );
    // The lock's holder may have looked before this copy's work was there.
    return rows[0]?.locked ? await loop.step(stopping) : 'soon';
  } finally {
    clearInterval(heartbeat);
    await lastBeat;
    await client.query('select pg_advisory_unlock_all(); reset idle_session_timeout').then(
      () => {
        client.release();
      },
      () => {
        client.release(true);
      },
    );
  }
}

export async function runLoop(
  loop: Loop,
  { locks, stopping, wakings, log }: Surroundings,
  longestSleepMs = LONGEST_SLEEP_MS,
): Promise<void> {
  let failures = 0;

  const pause = (ms: number): Promise<void> =>
    sleep(ms, undefined, { signal: stopping }).catch(() => undefined);

  async function stepAndWait(): Promise<void> {
    const wakingsBefore = wakings();
    const next = await takeStep(locks, loop, stopping);
    failures = 0;

    const latestMs = performance.now() + longestSleepMs;
    const isDue = (): boolean =>
      next !== 'whenWoken' || wakings() > wakingsBefore || performance.now() >= latestMs;
    do await pause(next === 'now' ? 0 : loop.pauseMs);
    while (!isDue() && !stopping.aborted);
  }

  function backOff(error: unknown): Promise<void> {
    if (!stopping.aborted) log.warn({ err: error, loop: loop.name }, 'A step failed');
    const backoffMs = Math.max(loop.pauseMs, Math.min(MAX_BACKOFF_MS, 250 * 2 ** ++failures));
    return pause(backoffMs * (0.5 + Math.random() / 2));
  }

  while (!stopping.aborted) await stepAndWait().catch(backOff);
}
