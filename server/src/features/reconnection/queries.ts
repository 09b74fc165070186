import { UnpaidBill } from '@minha-luz/core/api/home';
import type { Receipt } from '@minha-luz/core/api/protocols';
import { billStatus } from '@minha-luz/core/rules/bill-status';
import type { Unit } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import type { Context } from '../../context';
import { claimHolder } from '../../requests/claims';
import type { UnitAccess } from '../../access/units';
import { findBills } from '../bills/queries';

/** Only this holder's debts at this unit stand in the way (art. 346). */
export async function findOverdueBills(ctx: Context, access: UnitAccess): Promise<UnpaidBill[]> {
  return (await findBills(ctx, access))
    .filter((bill) => billStatus(bill, ctx.today()) === 'overdue')
    .sort((a, b) => a.dueDate.localeCompare(b.dueDate))
    .map((bill) => v.parse(UnpaidBill, { ...bill, status: 'overdue' }));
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
