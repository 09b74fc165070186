import type { Home, HomeUnit } from '@minha-luz/core/api/home';
import { billStatus } from '@minha-luz/core/rules/bill-status';

import { CALLERS, readForCallers } from '../../access/live-session';
import type { TokenClaims } from '../../access/tokens';
import type { Context } from '../../context';
import { OUTAGE_CLAIM } from '../../requests/claims';

/** The arguments of `json_build_object` that copy these fields from a stored record. */
function fieldsOf(record: string, names: string[]): string {
  return names.map((name) => `'${name}', ${record}->'${name}'`).join(', ');
}

const UNIT_FIELDS = ['id', 'address', 'municipalityId', 'supplyStatus', 'cut', 'cutNoticeDate'];
const BILL_FIELDS = [
  'id',
  'refMonth',
  'amountCents',
  'dueDate',
  'payableUntil',
  'barcode',
  'pixCode',
  'noCodeReason',
];
const SHUTDOWN_FIELDS = ['id', 'kind', 'status', 'start', 'end', 'estimate'];

const HOME = /* sql */ `
  select input.ordinal, session.idle, array_to_json(array(
    select json_build_object(
      ${fieldsOf('unit', UNIT_FIELDS)},
      'nickname', nickname, 'role', role, 'confirmed', confirmed,
      'unpaidBills', array(
        select json_build_object(${fieldsOf('record', BILL_FIELDS)}) from bills
        where unit_id = access.unit_id and contract_id = access.contract_id and not paid
        order by due_date, id
      ),
      'openReport', (
        select protocol_number from claims
        where key = access.unit_id || '/' || access.contract_id || '/${OUTAGE_CLAIM}'
          and expires_at > $1 and exists (
            select from requests
            where protocol_number = claims.protocol_number and user_id = session.user_id)
      ),
      'shutdowns', case when unit->'shutdownIds' = '[]' then '{}' else array(
        select json_build_object(${fieldsOf('record', SHUTDOWN_FIELDS)}) from shutdowns
        where id = any(array(select jsonb_array_elements_text(unit->'shutdownIds')))
          and status in ('active', 'planned')
        order by status, record->>'start'
      ) end
    )
    from unit_access access where user_id = session.user_id order by linked_at, unit_id
  )) as units,
  exists (select from invitations where email = session.email and expires_at > $1) as invited
  from ${CALLERS}`;

interface HomeRow {
  idle: boolean;
  invited: boolean;
  /** Their bills still lack a status. */
  units: HomeUnit[];
}

export type ReadHome = (claims: TokenClaims) => Promise<Home>;

/** One statement checks the sessions and reads the units of all who are asking at once. */
export function createReadHome(ctx: Context): ReadHome {
  const { sessions, copy, today } = ctx;
  const readRow = readForCallers<HomeRow>(ctx, 'home', HOME);

  return async (claims) => {
    const [row, outdatedSince] = await Promise.all([readRow(claims), copy.outdatedSince()]);
    const { units, invited } = sessions.admit(claims, row);
    for (const { unpaidBills } of units) {
      for (const bill of unpaidBills) bill.status = billStatus(bill, today());
    }
    return { units, invited, outdatedSince };
  };
}
