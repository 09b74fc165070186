import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Logger } from 'pino';

const RESTART_AFTER_MS = 1000;

/**
 * Replaces the job runner whenever it ends by itself, which it does when it fails to record a
 * job's end. Resolves once the server's stop has ended the last one.
 */
export async function keepRunning(
  first: Runner,
  options: RunnerOptions,
  stopping: AbortSignal,
  log: Logger,
): Promise<void> {
  const stopped = once(stopping, 'abort');
  let runner: Runner | undefined = first;
  do {
    try {
      runner ??= await run(options);
      if (!stopping.aborted) await Promise.race([runner.promise, stopped]);
      if (stopping.aborted) await runner.stop();
    } catch (error) {
      log.warn({ err: error }, 'The job runner failed');
    }
    runner = undefined;
    await sleep(RESTART_AFTER_MS, undefined, { signal: stopping }).catch(() => undefined);
  } while (!stopping.aborted);
}
