import { sql } from 'kysely';

import type { Db } from '../../db/database';
import type { Draft } from './notice';

export const NEWEST_NOTICE = /* sql */ `(select coalesce(max(id), 0) from notices)`;

/** Whether a row of `notices` is still true and still news at `now`, which is an SQL expression. */
export function stillMatters(now: string): string {
  return /* sql */ `case facts->>'kind'
    when 'overdue' then (select not paid from bills where id = facts->>'billId')
    when 'cutNotice' then (
      select record->'cutNoticeDate' = facts->'cutDate' and record->>'cut' is null
      from units where id = facts->>'unitId')
    when 'protocol' then (
      select status = facts->>'status' from protocols where number = facts->>'protocolNumber')
    else (
      select case facts->>'kind'
        when 'estimate' then
          status = 'active' and record->'estimate'->>'restoreAt' is not distinct from facts->>'restoreAt'
        when 'restored' then status = 'restored'
          and least(notices.created_at, (facts->>'end')::timestamptz) > ${now} - interval '6 hours'
        when 'scheduled' then status = 'planned' and record->'start' = facts->'start'
          and (facts->>'start')::timestamptz > ${now}
        when 'cancelled' then status = 'cancelled' and (facts->>'start')::timestamptz > ${now}
        else status = 'active' end
      from shutdowns where id = facts->>'shutdownId')
    end`;
}

export async function newestNoticeId(db: Db): Promise<number> {
  const newest = db.selectNoFrom(sql.raw<number>(NEWEST_NOTICE).as('id'));
  return (await newest.executeTakeFirstOrThrow()).id;
}

/**
 * Only inside `copy.write`. Its lock makes notices commit in the order of their ids, which is what
 * keeps a cursor from skipping one.
 */
export async function storeNotices(trx: Db, drafts: Draft[], now: Date): Promise<void> {
  if (drafts.length === 0) return;
  await sql`
    with stored as (
      insert into notices (topic, key, facts, created_at)
      select topic, key, facts, ${now}
      from json_to_recordset(${JSON.stringify(drafts)}) as draft (topic text, key text, facts jsonb)
      on conflict (topic, key) do nothing
      returning id
    )
    select pg_notify('notice_stored', max(id)::text) from stored having count(*) > 0`.execute(trx);
}
