import { addMs, DAY_MS } from '@minha-luz/core/time/days';
import { sql } from 'kysely';

import type { Context } from '../../context';

const KEEP_SET_ASIDE_MS = 30 * DAY_MS;
const KEEP_ENDED_SHUTDOWNS_MS = 90 * DAY_MS;
const CLAIMS_A_STATEMENT = 5000;

/** A few at a time, and around those that are in use, so that no report waits for it. */
async function clearExpiredClaims({ db, now }: Context): Promise<void> {
  const expired = db
    .selectFrom('claims')
    .select('key')
    .where('expiresAt', '<=', now())
    .limit(CLAIMS_A_STATEMENT)
    .forUpdate()
    .skipLocked();
  const clearSome = db.deleteFrom('claims').where('key', '=', sql<string>`any(array${expired})`);
  while ((await clearSome.executeTakeFirstOrThrow()).numDeletedRows > 0);
}

/** Each leaves its version behind, so that a replay of the feed cannot bring it back as active. */
async function clearEndedShutdowns({ copy, now }: Context): Promise<void> {
  const endedBefore = addMs(now(), -KEEP_ENDED_SHUTDOWNS_MS).toISOString();
  await copy.write((trx) =>
    sql`
      with cleared as (
        delete from shutdowns where over_at < ${endedBefore} returning id, version
      )
      insert into removals select 'shutdown', id, version from cleared
      on conflict ("of", id) do update set version = excluded.version`.execute(trx),
  );
}

/** The job library keeps a job that it has given up on, and with it the message that it held. */
async function clearAbandonedJobs({ db }: Context): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null
    ))`.execute(db);
}

export async function clearOldRecords(ctx: Context): Promise<void> {
  await clearExpiredClaims(ctx);
  await clearEndedShutdowns(ctx);
  await clearAbandonedJobs(ctx);
  await ctx.db
    .deleteFrom('setAsideChanges')
    .where('setAsideAt', '<', addMs(ctx.now(), -KEEP_SET_ASIDE_MS))
    .execute();
}
