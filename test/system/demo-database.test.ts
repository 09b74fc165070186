import { withClient } from '@minha-luz/dev/database';
import { afterAll, expect, test } from 'vitest';

import { createTestDatabase } from '../support/database';
import { runNode } from '../support/run-node';

const database = await createTestDatabase();
afterAll(database.drop);

const RESET = `
  const { openDemoDatabase } = await import('@minha-luz/dev/demo/demo-database');
  await openDemoDatabase({ reset: true });`;

test("the demo never resets a database that is a real server's", async () => {
  const { stderr } = await runNode(['--import=tsx', '--input-type=module', '--eval', RESET], {
    DATABASE_URL: database.url,
  });
  expect(stderr).toContain('holds something other than the demo');
  const feed = await withClient(database.url, (client) => client.query('table feed'));
  expect(feed.rowCount).toBe(1);
});
