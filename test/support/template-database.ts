import { administer, dropDatabase } from '@minha-luz/dev/database';

import { createTestDatabase } from './database';

/** Migrates once for a run. At its end the template goes, with any copy that a failure left. */
export default async function setUpTemplate() {
  const { name } = await createTestDatabase();
  process.env.TEST_TEMPLATE_DATABASE = name;

  return async () => {
    delete process.env.TEST_TEMPLATE_DATABASE;
    const { rows } = await administer((admin) =>
      admin.query('select datname from pg_database where starts_with(datname, $1)', [name]),
    );
    for (const { datname } of rows) await dropDatabase(datname);
  };
}
