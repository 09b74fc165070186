import type { Profile } from '@minha-luz/core/profile';
import { sql } from 'kysely';

import type { Db } from '../db/database';

/** Points the sequence at the profile's range. At its end the sequence fails rather than leave it. */
export async function adoptProtocolRange(
  db: Db,
  { first, last }: Profile['protocolRange'],
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('protocol-range'))`.execute(trx);
    const { rows } = await sql<{ minValue: number; maxValue: number; lastValue: number | null }>`
      select min_value, max_value, last_value from pg_sequences
      where sequencename = 'protocol_numbers' and schemaname = current_schema`.execute(trx);
    const [sequence] = rows;
    if (sequence?.minValue === first && sequence.maxValue === last) return;

    const issued = sequence?.lastValue ?? -1;
    const restart = issued >= first && issued <= last ? sql`` : sql`restart`;
    await sql`alter sequence protocol_numbers minvalue ${sql.lit(first)} maxvalue ${sql.lit(last)}
      start ${sql.lit(first)} ${restart}`.execute(trx);
  });
}
