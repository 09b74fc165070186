import { setTimeout as sleep } from 'node:timers/promises';

import type pg from 'pg';
import type { Logger } from 'pino';

const MAX_BACKOFF_MS = 5000;
const LEASE_MS = 30_000;

/** Urgent, continuous work. Of all the server's copies, one at a time takes a step. */
export interface Loop {
  name: string;
  /** The pause after a step that left nothing to do. */
  idleMs: number;
  /** Resolves to whether more work is waiting. The signal fires when the server stops. */
  step: (stopping: AbortSignal) => Promise<boolean>;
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
): Promise<boolean> {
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
    return rows[0]?.locked === true && (await loop.step(stopping));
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
  locks: pg.Pool,
  loop: Loop,
  stopping: AbortSignal,
  log: Logger,
): Promise<void> {
  let failures = 0;

  async function pauseAfterStep(): Promise<number> {
    try {
      const more = await takeStep(locks, loop, stopping);
      failures = 0;
      return more ? 0 : loop.idleMs;
    } catch (error) {
      if (!stopping.aborted) log.warn({ err: error, loop: loop.name }, 'A step failed');
      const backoffMs = Math.max(loop.idleMs, Math.min(MAX_BACKOFF_MS, 250 * 2 ** ++failures));
      return backoffMs * (0.5 + Math.random() / 2);
    }
  }

  while (!stopping.aborted) {
    await sleep(await pauseAfterStep(), undefined, { signal: stopping }).catch(() => undefined);
  }
}
