import { UnpaidBill } from '@minha-luz/core/api/home';
import type { Receipt } from '@minha-luz/core/api/protocols';
import { billStatus } from '@minha-luz/core/rules/bill-status';
import type { Unit } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import type { Context } from '../../context';
import { claimHolder } from '../../requests/claims';

/** Only this holder's debts at this unit stand in the way (art. 346). */
export async function findOverdueBills({ db, today }: Context, unit: Unit): Promise<UnpaidBill[]> {
  const rows = await db
    .selectFrom('bills')
    .select('record')
    .where('unitId', '=', unit.id)
    .where('contractId', '=', unit.contractId)
    .where('paid', '=', false)
    .orderBy('dueDate')
    .execute();
  return rows
    .map(({ record }) => v.parse(UnpaidBill, { ...record, status: billStatus(record, today()) }))
    .filter(({ status }) => status === 'overdue');
}

export async function findOpenProtocol(
  { db, now }: Context,
  unit: Unit,
  claimName: string,
): Promise<Receipt['protocol'] | null> {
  const number = await claimHolder(db, unit, claimName, now());
  if (number === null) return null;
  const { deadline } = await db
    .selectFrom('protocols')
    .select('deadline')
    .where('number', '=', number)
    .executeTakeFirstOrThrow();
  return { number, deadline: deadline?.toISOString() ?? null };
}

export async function findOwnPhone({ db }: Context, userId: string): Promise<string | null> {
  const { mobile, landline } = await db
    .selectFrom('users')
    .select(['mobile', 'landline'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return mobile ?? landline;
}
