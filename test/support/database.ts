import { hash, randomUUID } from 'node:crypto';

import {
  administer,
  createDatabaseIfMissing,
  databaseExists,
  dropDatabase,
  siblingUrl,
} from '@minha-luz/dev/database';
import { createPool } from '@minha-luz/server/db/database';
import { migrate, MIGRATIONS } from '@minha-luz/server/db/migrate';
import { createLog } from '@minha-luz/server/log';

// Named for the migrations in it, so that a change to them makes a new template.
const TEMPLATE = `minha_luz_template_${hash('sha1', JSON.stringify(MIGRATIONS)).slice(0, 12)}`;

async function buildTemplate(admin) {
  const draft = `${TEMPLATE}_draft`;
  await createDatabaseIfMissing(draft);
  const pool = createPool(siblingUrl(draft), 3, createLog('silent'));
  await migrate(pool).finally(() => pool.end());
  await admin.query(`alter database ${draft} rename to ${TEMPLATE}`);
}

/** A migrated database of the test's own. */
export async function createTestDatabase() {
  const name = `minha_luz_test_${randomUUID().replaceAll('-', '')}`;
  await administer(async (admin) => {
    await admin.query('select pg_advisory_lock(hashtext($1))', [TEMPLATE]);
    if (!(await databaseExists(admin, TEMPLATE))) await buildTemplate(admin);
    await admin.query(`create database ${name} template ${TEMPLATE}`);
  });
  return { url: siblingUrl(name), drop: () => dropDatabase(name) };
}
