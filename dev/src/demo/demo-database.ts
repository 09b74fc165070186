import { randomBytes } from 'node:crypto';
import { deserialize, serialize } from 'node:v8';

import {
  createDatabaseIfMissing,
  DATABASE_URL,
  databaseNameOf,
  SetupError,
  withClient,
} from '../database';
import type { LedgerState } from '../utility/ledger';

// The `demo` schema keeps the stand-in utility's books across restarts. It also marks the
// database as the demo's own, which is the only kind that may be seeded or wiped.

export interface SavedDemo {
  signingKey: string;
  /** Undefined until the demo has been seeded whole. */
  ledger: LedgerState | undefined;
}

const INSPECT = /* sql */ `
  select to_regclass('demo.saved') is not null as ours, exists (
    select from pg_class join pg_namespace on pg_namespace.oid = relnamespace
    where nspname !~ '^pg_' and nspname <> 'information_schema'
  ) as used`;

const WIPE = /* sql */ `
  drop schema if exists public, graphile_worker, demo cascade;
  create schema public;
  create schema demo;
  create table demo.saved (signing_key text not null, ledger bytea);`;

export async function openDemoDatabase({ reset }: { reset: boolean }): Promise<SavedDemo> {
  const name = databaseNameOf(DATABASE_URL);
  await createDatabaseIfMissing(name);
  return withClient(DATABASE_URL, async (client) => {
    const [found] = (await client.query<{ ours: boolean; used: boolean }>(INSPECT)).rows;
    if (found?.used && !found.ours) {
      throw new SetupError(
        `The database "${name}" holds something other than the demo, and was left as it is. Set DATABASE_URL to an empty or new one.`,
      );
    }
    if (found?.ours && !reset) {
      const { rows } = await client.query<{ signing_key: string; ledger: Buffer | null }>(
        'table demo.saved',
      );
      const [saved] = rows;
      if (saved?.ledger)
        return { signingKey: saved.signing_key, ledger: deserialize(saved.ledger) as LedgerState };
    }
    const signingKey = randomBytes(32).toString('hex');
    await client.query(WIPE);
    await client.query('insert into demo.saved values ($1)', [signingKey]);
    return { signingKey, ledger: undefined };
  });
}

export async function saveLedger(ledger: LedgerState): Promise<void> {
  await withClient(DATABASE_URL, (client) =>
    client.query('update demo.saved set ledger = $1', [serialize(ledger)]),
  );
}
