import type { MunicipalityTotal, UnitShutdown } from '@minha-luz/core/api/shutdowns';
import { addMs, DAY_MS } from '@minha-luz/core/time/days';
import type { Shutdown } from '@minha-luz/core/utility/records';
import { sql } from 'kysely';

import type { Basics } from '../../context';
import { anyOf, type Db } from '../../db/database';
import { ISSUE_ORDER } from '../../requests/issue-order';

const LISTED_AFTER_END_MS = DAY_MS;
const MAX_UNIT_SHUTDOWNS = 100;

const RANK = sql<number>`case status when 'active' then 0 when 'planned' then 1 else 2 end`;

/** The next to come is first among the planned, and the latest among the rest. */
const POSITION = sql<number>`
  extract(epoch from (record->>'start')::timestamptz)::bigint
  * case status when 'planned' then 1 else -1 end`;

interface ShutdownFilter {
  ids?: string[];
  municipalityIds?: string[];
  kind?: Shutdown['kind'];
  /** Only those after the one that has this cursor. */
  cursor?: string;
  limit: number;
}

export interface ListedShutdown {
  shutdown: Shutdown;
  cursor: string;
}

/** Instants decide what is listed, never days, so a shutdown across midnight stays whole. */
export async function findShutdowns(
  { db, now }: Basics,
  { ids, municipalityIds, kind, cursor, limit }: ShutdownFilter,
): Promise<ListedShutdown[]> {
  let query = db
    .selectFrom('shutdowns')
    .select('record as shutdown')
    .select(sql<string>`concat_ws('~', ${RANK}, ${POSITION}, id)`.as('cursor'))
    .where('overAt', '>', addMs(now(), -LISTED_AFTER_END_MS).toISOString())
    .orderBy(sql`${RANK}, ${POSITION}, id`)
    .limit(limit);
  if (ids) query = query.where('id', '=', anyOf(ids));
  if (municipalityIds) query = query.where('municipalityId', '=', anyOf(municipalityIds));
  if (kind) query = query.where(sql`record->>'kind'`, '=', kind);
  if (cursor) {
    query = query.where(
      sql`(${RANK}, ${POSITION}, id)`,
      '>',
      sql`(${sql.join(cursor.split('~'))})`,
    );
  }
  return query.execute();
}

export async function findShutdown(db: Db, id: string): Promise<Shutdown | undefined> {
  const row = await db
    .selectFrom('shutdowns')
    .select('record')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.record;
}

export function findTotals(db: Db): Promise<MunicipalityTotal[]> {
  return db
    .selectFrom('shutdowns')
    .select([
      'municipalityId',
      sql<number>`count(*)`.as('shutdowns'),
      sql<number>`count(*) filter (where record->>'kind' = 'emergency')`.as('emergencies'),
      sql<number>`sum((record->'unitsOut')::bigint)::bigint`.as('unitsOut'),
    ])
    .where('status', '=', 'active')
    .groupBy('municipalityId')
    .orderBy('unitsOut', 'desc')
    .orderBy('municipalityId')
    .execute();
}

/** The number of the user's latest report of each of these shutdowns. */
async function findReports(db: Db, userId: string, ids: string[]): Promise<Map<string, string>> {
  const reportedId = sql<string>`details->>'shutdownId'`;
  const reports = await db
    .selectFrom('requests')
    .innerJoin('protocols', 'number', 'protocolNumber')
    .select([reportedId.as('id'), 'protocolNumber'])
    .where('userId', '=', userId)
    .where(reportedId, '=', anyOf(ids))
    .orderBy(ISSUE_ORDER)
    .execute();
  return new Map(reports.map(({ id, protocolNumber }) => [id, protocolNumber]));
}

export async function findUnitShutdowns(ctx: Basics, userId: string): Promise<UnitShutdown[]> {
  const named = await ctx.db
    .selectFrom('unitAccess')
    .select(['unitId', sql<string>`jsonb_array_elements_text(unit->'shutdownIds')`.as('id')])
    .where('userId', '=', userId)
    .execute();
  if (named.length === 0) return [];

  const ids = named.map(({ id }) => id);
  const listed = await findShutdowns(ctx, { ids, limit: MAX_UNIT_SHUTDOWNS });
  const reports = await findReports(ctx.db, userId, ids);
  return listed.map(({ shutdown }) => ({
    shutdown,
    unitIds: named.filter(({ id }) => id === shutdown.id).map(({ unitId }) => unitId),
    protocolNumber: reports.get(shutdown.id) ?? null,
  }));
}
