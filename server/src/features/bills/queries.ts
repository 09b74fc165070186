import { addMonths, monthOf } from '@minha-luz/core/time/days';
import type { Bill, Unit } from '@minha-luz/core/utility/records';
import { type RawBuilder, sql } from 'kysely';

import type { UnitAccess } from '../../access/units';
import type { Basics } from '../../context';

const MONTHS_LISTED = 24;
const MAX_BILLS_A_UNIT = 120;

/** A bill that is too small to collect cannot be paid: it is added to a later one. */
export const AWAITS_PAYMENT = sql<boolean>`not paid and record->>'noCodeReason' is distinct from 'too_small'`;

export function firstListedDate(today: string): string {
  return `${addMonths(monthOf(today), -MONTHS_LISTED)}-01`;
}

/** A debt is listed however old it is. */
function isListed(today: string): RawBuilder<boolean> {
  const firstDay = firstListedDate(today);
  return sql`(not paid or due_date >= ${firstDay})`;
}

export function newestFirst(a: Bill, b: Bill): number {
  return b.refMonth.localeCompare(a.refMonth) || b.dueDate.localeCompare(a.dueDate);
}

/** The unpaid and the recent bills of the link's own contract, newest first. */
export async function findBills({ db, today }: Basics, access: UnitAccess): Promise<Bill[]> {
  const rows = await db
    .selectFrom('bills')
    .select('record')
    .where('unitId', '=', access.unitId)
    .where('contractId', '=', access.contractId)
    .where(isListed(today()))
    .orderBy('paid')
    .orderBy('dueDate', 'desc')
    .limit(MAX_BILLS_A_UNIT)
    .execute();
  return rows.map(({ record }) => record).sort(newestFirst);
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers it
function billsOfUser({ db }: Basics, userId: string) {
  return db
    .selectFrom('unitAccess')
    .innerJoin('bills', (join) =>
      join
        .onRef('bills.unitId', '=', 'unitAccess.unitId')
        .onRef('bills.contractId', '=', 'unitAccess.contractId'),
    )
    .where('userId', '=', userId);
}

/** The user's bill that carries this line or Pix code. If several do, the oldest unpaid one. */
export async function findBillByCode(
  basics: Basics,
  userId: string,
  code: string,
): Promise<Bill | undefined> {
  const row = await billsOfUser(basics, userId)
    .select('record')
    .where(sql<boolean>`${code} in (record->>'barcode', record->>'pixCode')`)
    .orderBy('paid')
    .orderBy('dueDate')
    .limit(1)
    .executeTakeFirst();
  return row?.record;
}

/** The user's payable bill of this amount, since a fake tends to copy one, or else their oldest. */
export async function findBillToPay(
  basics: Basics,
  userId: string,
  amountCents: number | null,
): Promise<Bill | undefined> {
  const row = await billsOfUser(basics, userId)
    .select('record')
    .where(AWAITS_PAYMENT)
    .orderBy(sql`(record->'amountCents')::bigint = ${amountCents}`, 'desc')
    .orderBy('dueDate')
    .orderBy('bills.id')
    .limit(1)
    .executeTakeFirst();
  return row?.record;
}

export interface BilledUnit extends Pick<Unit, 'address' | 'municipalityId'> {
  nickname: string | null;
  bill: Bill;
}

/** The listed bills of all the user's units, unit by unit and newest first. */
export function findBillsOfAllUnits(basics: Basics, userId: string): Promise<BilledUnit[]> {
  return billsOfUser(basics, userId)
    .select(['nickname', 'municipalityId', 'record as bill'])
    .select(sql<string>`unit->>'address'`.as('address'))
    .where(isListed(basics.today()))
    .orderBy('bills.unitId')
    .orderBy('dueDate', 'desc')
    .execute();
}
