import { Background } from '@minha-luz/server/background/background';
import { createDb, createPool } from '@minha-luz/server/db/database';
import { createLog } from '@minha-luz/server/log';
import { afterAll, expect, test, vi } from 'vitest';

import { createTestDatabase } from '../support/database';
import { startTcpProxy } from '../support/tcp-proxy';

const database = await createTestDatabase();
const proxy = await startTcpProxy(database.url, 5432);
let logged = '';
const log = createLog('warn', { write: (line) => (logged += line) });
const pool = createPool(proxy.url, 12, log);
const db = createDb(pool);

afterAll(async () => {
  await pool.end();
  proxy.cut();
  await database.drop();
});

test('jobs go on after PostgreSQL was away just as one ended', async () => {
  const background = new Background(pool, log);
  const work = vi.fn().mockImplementationOnce(async () => proxy.cut());
  const enqueue = background.job('work', work);
  await enqueue(db, 'first');
  await background.start();
  await vi.waitFor(() => expect(logged).toContain('ECONNREFUSED'), 20_000);

  await proxy.restore();
  await enqueue(db, 'second');
  await vi.waitFor(() => expect(work.mock.calls).toEqual([['first'], ['second']]), 20_000);
  await background.stop();
});
