import type { Readable } from 'node:stream';

import { sql } from 'kysely';

import { decode } from './decode';
import type { Importer, ImportSettings } from './importer';
import { importBoundaries } from './kinds/boundaries';
import { importCentres } from './kinds/centres';
import { importFlags } from './kinds/flags';
import { importLighting } from './kinds/lighting';
import { importStreets } from './kinds/streets';
import { importTariffs } from './kinds/tariffs';

export const IMPORTERS = {
  centres: importCentres,
  lighting: importLighting,
  tariffs: importTariffs,
  flags: importFlags,
  streets: importStreets,
  boundaries: importBoundaries,
} satisfies Record<string, Importer>;

export type ImportKind = keyof typeof IMPORTERS;

/** All or nothing. Until it ends, the server goes on answering from the data that it had. */
export async function runImport(
  kind: ImportKind,
  bytes: Readable,
  settings: ImportSettings,
): Promise<string> {
  return settings.db.transaction().execute(async (db) => {
    // Reading a large file may keep the transaction waiting for longer than the server's ever do.
    await sql`set local idle_in_transaction_session_timeout = '1h'`.execute(db);
    // Two at once would each miss the other's rows when clearing away the old ones.
    await sql`select pg_advisory_xact_lock(hashtext(${`import ${kind}`}))`.execute(db);
    return IMPORTERS[kind](decode(bytes), { ...settings, db });
  });
}
