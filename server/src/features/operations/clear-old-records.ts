import { addMs, DAY_MS } from '@minha-luz/core/time/days';
import { type RawBuilder, sql } from 'kysely';

import type { Context } from '../../context';
import { firstListedDate } from '../bills/queries';

const KEEP_SET_ASIDE_MS = 30 * DAY_MS;
const KEEP_ENDED_SHUTDOWNS_MS = 90 * DAY_MS;
/** As far back as the contract lets the feed be replayed. */
const KEEP_REMOVALS_MS = 365 * DAY_MS;

const ROWS_A_STATEMENT = 5000;
const UNITS_A_STATEMENT = 500;

/** A few at a time, and around those that are in use, so that no report waits for it. */
async function clearExpiredClaims({ db, now }: Context): Promise<void> {
  const expired = db
    .selectFrom('claims')
    .select('key')
    .where('expiresAt', '<=', now())
    .limit(ROWS_A_STATEMENT)
    .forUpdate()
    .skipLocked();
  const clearSome = db.deleteFrom('claims').where('key', '=', sql<string>`any(array${expired})`);
  while ((await clearSome.executeTakeFirstOrThrow()).numDeletedRows > 0);
}

/** Each record leaves its version behind, so that a replay cannot bring back an earlier state. */
async function clearFromCopy(
  { copy, now }: Context,
  kind: 'shutdown' | 'bill',
  deletion: RawBuilder<unknown>,
): Promise<void> {
  await copy.write((trx) =>
    sql`
      with cleared as (${deletion} returning id, version)
      insert into removals select ${kind}, id, version, ${now()} from cleared
      on conflict ("of", id) do update
        set version = excluded.version, removed_at = excluded.removed_at`.execute(trx),
  );
}

async function clearEndedShutdowns(ctx: Context): Promise<void> {
  const endedBefore = addMs(ctx.now(), -KEEP_ENDED_SHUTDOWNS_MS).toISOString();
  await clearFromCopy(ctx, 'shutdown', sql`delete from shutdowns where over_at < ${endedBefore}`);
}

/**
 * Unit by unit, which needs no index of its own. An old debt that was paid lately stays, since its
 * code may still be checked.
 */
async function clearOldPaidBills(ctx: Context): Promise<void> {
  const firstKeptDate = firstListedDate(ctx.today());
  const units = ctx.db.selectFrom('watchedUnits').select('id').orderBy('id');
  let after: string | undefined = '';
  while (after !== undefined) {
    const page = await units.where('id', '>', after).limit(UNITS_A_STATEMENT).execute();
    const unitIds: string[] = page.map(({ id }) => id);
    const deletion = sql`
      delete from bills where unit_id = any(${unitIds}) and due_date < ${firstKeptDate}
        and record->'payment'->>'paidDate' < ${firstKeptDate}`;
    await clearFromCopy(ctx, 'bill', deletion);
    after = unitIds[UNITS_A_STATEMENT - 1];
  }
}

async function clearOldRemovals({ copy, now }: Context): Promise<void> {
  const clearSome = sql`
    delete from removals where ctid = any(array(
      select ctid from removals where removed_at < ${addMs(now(), -KEEP_REMOVALS_MS)}
      limit ${ROWS_A_STATEMENT}
    ))`;
  while ((await copy.write((trx) => clearSome.execute(trx))).numAffectedRows);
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
  await clearOldPaidBills(ctx);
  await clearOldRemovals(ctx);
  await clearAbandonedJobs(ctx);
  await ctx.db
    .deleteFrom('setAsideChanges')
    .where('setAsideAt', '<', addMs(ctx.now(), -KEEP_SET_ASIDE_MS))
    .execute();
}
