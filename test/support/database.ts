import { randomBytes } from 'node:crypto';

import {
  administer,
  createDatabaseIfMissing,
  dropDatabase,
  siblingUrl,
} from '@minha-luz/dev/database';
import { createPool } from '@minha-luz/server/db/database';
import { migrate } from '@minha-luz/server/db/migrate';
import { createLog } from '@minha-luz/server/log';

async function createAndMigrate(name: string) {
  await createDatabaseIfMissing(name);
  const pool = createPool(siblingUrl(name), 3, createLog('silent'));
  await migrate(pool).finally(() => pool.end());
}

/** A migrated database of the test's own: a copy of the run's template, where it has one. */
export async function createTestDatabase() {
  const template = process.env.TEST_TEMPLATE_DATABASE;
  const name = `${template ?? 'minha_luz_test'}_${randomBytes(6).toString('hex')}`;
  if (template)
    await administer((admin) => admin.query(`create database ${name} template ${template}`));
  else await createAndMigrate(name);
  return { name, url: siblingUrl(name), drop: () => dropDatabase(name) };
}
