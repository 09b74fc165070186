import { setMaxListeners } from 'node:events';

import {
  type CronItem,
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  runOnce,
  type TaskList,
} from 'graphile-worker';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';

import type { Db } from '../db/database';
import { keepRunning } from './keep-running';
import { type Loop, runLoop, takeStep } from './loops';

/** Adds a job. Given a transaction, the job exists only if that commits. */
export type Enqueue<Payload> = (db: Db, payload: Payload) => Promise<void>;

/**
 * Only when it batches does the job library catch a failure to record a job's end. Otherwise a
 * database that is away at that moment raises an unhandled rejection, which ends the process.
 */
const BATCHING = { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } };

/** All work that no request waits for. Features declare theirs while the server is built. */
export class Background {
  private readonly loops: Loop[] = [];
  private readonly tasks: TaskList = {};
  private readonly schedules: (CronItem & { work: () => Promise<void> })[] = [];
  private readonly detached = new Set<Promise<unknown>>();
  private readonly stopping = new AbortController();
  private running: Promise<void>[] = [];
  private wakings = 0;

  constructor(
    private readonly pool: pg.Pool,
    private readonly log: Logger,
  ) {
    // Every loop listens for the stop, and so does each call that one has under way.
    setMaxListeners(Infinity, this.stopping.signal);
  }

  loop(loop: Loop): void {
    this.loops.push(loop);
  }

  /** Says that something was committed which may give a loop work. */
  wake(): void {
    this.wakings++;
  }

  /** Work that is stored, and retried with growing pauses until it succeeds. */
  job<Payload>(name: string, work: (payload: Payload) => Promise<void>): Enqueue<Payload> {
    this.tasks[name] = (payload) => work(payload as Payload);
    return async (db, payload) => {
      const json = JSON.stringify(payload);
      await sql`select graphile_worker.add_job(${name}, ${json}::json)`.execute(db);
    };
  }

  /** Work that one copy runs on a cron pattern, which is read in UTC. */
  schedule(name: string, pattern: string, work: () => Promise<void>): void {
    this.tasks[name] = work;
    this.schedules.push({ task: name, match: pattern, options: { maxAttempts: 3 }, work });
  }

  /** Lets work that has begun finish after the answer. Its failure is only logged. */
  detach(name: string, work: Promise<unknown>): void {
    const watched = work
      .catch((error: unknown) => {
        this.log.error({ err: error, work: name }, 'Detached work failed');
      })
      .finally(() => this.detached.delete(watched));
    this.detached.add(watched);
  }

  async start(): Promise<void> {
    const { pool: locks, log } = this;
    const stopping = this.stopping.signal;
    const wakings = (): number => this.wakings;
    const parsedCronItems = parseCronItems(this.schedules);
    const options = { ...this.workerOptions(), parsedCronItems, concurrency: 4, preset: BATCHING };
    this.running = [
      keepRunning(await run(options), options, stopping, log),
      ...this.loops.map((loop) => runLoop(loop, { locks, stopping, wakings, log })),
    ];
  }

  /** Instead of `start`: does all that is waiting, and returns. A loop that fails is left. */
  async drain(): Promise<void> {
    while (this.detached.size > 0) await Promise.all(this.detached);
    for (const loop of this.loops) {
      try {
        while ((await takeStep(this.pool, loop, this.stopping.signal)) === 'now');
      } catch (error) {
        this.log.warn({ err: error, loop: loop.name }, 'A step failed');
      }
    }
    await runOnce(this.workerOptions());
  }

  /** Instead of `start`: runs every schedule once, now. */
  async runSchedules(): Promise<void> {
    for (const { work } of this.schedules) await work();
  }

  async stop(): Promise<void> {
    this.stopping.abort();
    await Promise.all([...this.running, ...this.detached]);
  }

  private workerOptions(): RunnerOptions {
    return {
      pgPool: this.pool,
      taskList: this.tasks,
      noHandleSignals: true,
      logger: new WorkerLogger(() => (level: string, message) => {
        this.log[level === 'error' ? 'warn' : 'debug'](message);
      }),
    };
  }
}
