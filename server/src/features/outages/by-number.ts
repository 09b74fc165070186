import type { UnitNumbers } from '@minha-luz/core/api/units';
import { OPEN_STATUSES } from '@minha-luz/core/rules/protocol-status';
import type { Unit } from '@minha-luz/core/utility/records';
import { sql } from 'kysely';

import type { Basics } from '../../context';
import { claimKey, OUTAGE_CLAIM } from '../../requests/claims';

/** Typed numbers prove nothing, so their report's claim is on the account and not on the unit. */
export function claimByNumber({ unitId, taxId }: UnitNumbers): string {
  return `${OUTAGE_CLAIM}/${unitId}/${taxId}`;
}

/**
 * Once the same numbers have made a link, their report is the unit's and the next one joins it,
 * unless the power has come back since.
 */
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
        and number = protocol_number and unit_id is null and status = any(${OPEN_STATUSES})
        and not exists (
          select from shutdowns where id = any(${unit.shutdownIds}) and status = 'restored'
            and (record->>'end')::timestamptz >= protocols.created_at)
      returning number, expires_at, held_when_done
    )
    insert into claims as held
    select ${claimKey(unit, OUTAGE_CLAIM)}, number, expires_at, held_when_done from adopted
    on conflict (key) do update
      set protocol_number = excluded.protocol_number, expires_at = excluded.expires_at
      where held.expires_at <= ${now()}`.execute(db);
}
