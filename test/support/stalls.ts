import type { Inbox } from '@minha-luz/dev/inbox';
import { onTestFinished, vi } from 'vitest';

import { createLatch } from './meddling';
import type { World } from './world';

// Ways to stop the server in the middle of its work, for as long as a test needs it there.

/** The mail server sits on the next `count` mails. `arrived` resolves when it has the first. */
export function holdMail(inbox: Inbox, count: number) {
  const { opened: released, open: release } = createLatch();
  const admit = vi.spyOn(inbox, 'admitMail');
  const arrived = new Promise<void>((resolve) => {
    admit.mockImplementation(async () => {
      resolve();
      if (admit.mock.calls.length <= count) await released;
    });
  });
  onTestFinished(() => admit.mockRestore());
  return { arrived, release };
}

/** Runs `work` while every query on this table hangs. It is given a count of those that do. */
export async function whileLocked({ ctx: { workerPool } }: World, table: string, work) {
  const client = await workerPool.connect();
  const waiting = `select from pg_locks where not granted and relation = '${table}'::regclass
    and database = (select oid from pg_database where datname = current_database())`;
  try {
    await client.query(`begin; lock table ${table}`);
    return await work(async () => (await client.query(waiting)).rowCount);
  } finally {
    await client.query('rollback');
    client.release();
  }
}
