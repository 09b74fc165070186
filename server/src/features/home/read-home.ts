import type { Home, HomeUnit, UnpaidBill } from '@minha-luz/core/api/home';
import { billStatus } from '@minha-luz/core/rules/bill-status';

import { LIVE_SESSION } from '../../access/sessions';
import type { TokenClaims } from '../../access/tokens';
import type { Context } from '../../context';
import { coalesce } from '../../db/coalesce';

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
  from unnest($2::uuid[], $3::uuid[]) with ordinality as input (sid, sub, ordinal)
  cross join lateral ${LIVE_SESSION} session`;

interface HomeRow {
  ordinal: number;
  idle: boolean;
  invited: boolean;
  units: (Omit<HomeUnit, 'unpaidBills'> & { unpaidBills: Omit<UnpaidBill, 'status'>[] })[];
}

export type ReadHome = (claims: TokenClaims) => Promise<Pick<Home, 'units' | 'invited'>>;

/** One statement checks the sessions and reads the units of all who are asking at once. */
export function createReadHome({ pool, sessions, now, today }: Context): ReadHome {
  const readRow = coalesce(async (batch: TokenClaims[]) => {
    const values = [now(), batch.map(({ sid }) => sid), batch.map(({ sub }) => sub)];
    return (await pool.query<HomeRow>({ name: 'home', text: HOME, values })).rows;
  });

  return async (claims) => {
    const { units, invited } = sessions.admit(claims, await readRow(claims));
    const day = today();
    return {
      invited,
      units: units.map((unit) => ({
        ...unit,
        unpaidBills: unit.unpaidBills.map((bill) => ({ ...bill, status: billStatus(bill, day) })),
      })),
    };
  };
}
