import type { UnitNumbers } from '@minha-luz/core/api/units';
import type { Unit } from '@minha-luz/core/utility/records';
import { sql } from 'kysely';

import type { Basics } from '../../context';
import { claimKey, OUTAGE_CLAIM } from '../../requests/claims';

/** Typed numbers prove nothing, so their report's claim is on the account and not on the unit. */
export function claimByNumber({ unitId, taxId }: UnitNumbers): string {
  return `${OUTAGE_CLAIM}/${unitId}/${taxId}`;
}

/** Once the same numbers have made a link, their report is the unit's, and the next one joins it. */
export async function adoptReportByNumber(
  { db, now }: Basics,
  userId: string,
  typed: UnitNumbers,
  unit: Unit,
): Promise<void> {
  await sql`
    with adopted as (
      update protocols set unit_id = ${unit.id}, contract_id = ${unit.contractId}
      from claims
      where key = ${claimKey({ userId }, claimByNumber(typed))} and expires_at > ${now()}
        and number = protocol_number and unit_id is null
      returning number, expires_at, held_when_done
    )
    insert into claims as held
    select ${claimKey(unit, OUTAGE_CLAIM)}, number, expires_at, held_when_done from adopted
    on conflict (key) do update
      set protocol_number = excluded.protocol_number, expires_at = excluded.expires_at
      where held.expires_at <= ${now()}`.execute(db);
}
