import type { Profile } from '@minha-luz/core/profile';
import { sql } from 'kysely';

import type { Db } from '../db/database';

const SEQUENCE = sql`pg_sequences
  where sequencename = 'protocol_numbers' and schemaname = current_schema`;

/**
 * Points the sequence at the profile's range, past whatever part of it was ever spent: a rollback,
 * or an old copy that restarts during a deploy, brings an earlier range back. At its end the
 * sequence fails rather than leave the range.
 */
export async function adoptProtocolRange(
  db: Db,
  { first, last }: Profile['protocolRange'],
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await sql`select pg_advisory_xact_lock(hashtext('protocol-range'))`.execute(trx);
    const adopted = sql`select from ${SEQUENCE} and min_value = ${first} and max_value = ${last}`;
    if ((await adopted.execute(trx)).rows.length > 0) return;

    const statements = [
      // This changes nothing, but no number is drawn from here on.
      sql`alter sequence protocol_numbers no cycle`,
      sql`insert into spent_protocol_ranges
        select min_value, last_value from ${SEQUENCE} and last_value is not null`,
      sql`alter sequence protocol_numbers
        minvalue ${sql.lit(first)} maxvalue ${sql.lit(last)} start ${sql.lit(first)} restart`,
      sql`select setval('protocol_numbers', least(max(last), ${last})) from spent_protocol_ranges
        where first <= ${last} and last >= ${first} having count(*) > 0`,
    ];
    for (const statement of statements) await statement.execute(trx);
  });
}
