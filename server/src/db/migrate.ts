import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';
import type pg from 'pg';

import { createDb } from './database';
import { accounts } from './migrations/001-accounts';
import { utilityCopy } from './migrations/002-utility-copy';
import { requests } from './migrations/003-requests';
import { oneTimeCodes } from './migrations/004-one-time-codes';
import { unitSharing } from './migrations/005-unit-sharing';
import { notices } from './migrations/006-notices';
import { referenceData } from './migrations/007-reference-data';
import { streets } from './migrations/008-streets';
import { longRunning } from './migrations/009-long-running';
import { unsentCodes } from './migrations/010-unsent-codes';
import { lastingUndo } from './migrations/011-lasting-undo';

/** Only ever added to: a released migration has run on databases that must keep opening. */
export const MIGRATIONS: Record<string, string> = {
  '001-accounts': accounts,
  '002-utility-copy': utilityCopy,
  '003-requests': requests,
  '004-one-time-codes': oneTimeCodes,
  '005-unit-sharing': unitSharing,
  '006-notices': notices,
  '007-reference-data': referenceData,
  '008-streets': streets,
  '009-long-running': longRunning,
  '010-unsent-codes': unsentCodes,
  '011-lasting-undo': lastingUndo,
};

/** Safe when several copies start together: one migrates while the others wait. */
export async function migrate(pool: pg.Pool): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  const migrator = new Migrator({
    db: createDb(pool).withoutPlugins(),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });

  const lock = await pool.connect();
  try {
    await lock.query(`select pg_advisory_lock(hashtext('migrate'))`);
    await runMigrations({ pgPool: pool });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('The database could not be migrated', { cause: error });
  } finally {
    // Closing the connection frees the lock.
    lock.release(true);
  }
}
