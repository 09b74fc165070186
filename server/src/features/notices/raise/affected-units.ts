import type { Unit } from '@minha-luz/core/utility/records';
import { sql } from 'kysely';

import type { Transitions } from '../../../copy/store-changes';
import type { Db } from '../../../db/database';

interface Membership {
  shutdownId: string;
  unit: Unit;
}

/** The shutdowns that one state of a unit names and another does not. */
export function namedOnlyBy(unit: Unit | null, other: Unit | null): Membership[] {
  if (!unit) return [];
  return unit.shutdownIds
    .filter((id) => !other?.shutdownIds.includes(id))
    .map((shutdownId) => ({ shutdownId, unit }));
}

/** A unit names its shutdowns, and the alerts need to walk the other way, in order. */
export async function indexAffectedUnits(trx: Db, { units }: Transitions): Promise<void> {
  const joined = units.flatMap(({ before, after }) => namedOnlyBy(after, before));
  const left = units.flatMap(({ before, after }) => namedOnlyBy(before, after));
  const [joinedRows, leftRows] = [joined, left].map(
    (memberships) => sql`select * from unnest(
      ${memberships.map(({ shutdownId }) => shutdownId)}::text[],
      ${memberships.map(({ unit }) => unit.id)}::text[])`,
  );
  if (joined.length > 0) {
    await sql`insert into affected_units ${joinedRows} on conflict do nothing`.execute(trx);
  }
  if (left.length > 0) {
    await sql`delete from affected_units where (shutdown_id, unit_id) in (${leftRows})`.execute(
      trx,
    );
  }
}
