import { expect, onTestFinished } from 'vitest';

import type { World } from './world';

/** A transaction of the test's own, whose locks stop the server's statements at a known place. */
export async function beginRival({ ctx }: World) {
  const client = await ctx.pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('begin');
  const findWaiting = () =>
    client.query(`select from pg_locks
      where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`);

  return {
    query: client.query.bind(client),
    async holdsUp(statements: number) {
      await expect.poll(findWaiting, { timeout: 30_000 }).toMatchObject({ rowCount: statements });
    },
  };
}
