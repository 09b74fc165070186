import type { Bill, Unit } from '@minha-luz/core/utility/records';
import type { Context } from '@minha-luz/server/context';
import type { Tables } from '@minha-luz/server/db/tables';

import type { StandInUtility } from '../utility/start-utility';
import { type Billing, makeBills } from './make-bills';
import { makeUnit, type UnitFields } from './make-unit';

// Shortcuts that put customers in place without their journeys, for the demo and for tests.

export interface Account {
  id: string;
  authId: string;
}

export interface AccountFields {
  email: string;
  taxId: string;
  mobile?: string;
  passwordHash?: string;
}

/** Enters a unit and its bills, newest first, in the utility's books. */
export function addUnit(
  { ledger, office }: StandInUtility,
  fields: UnitFields,
  billing?: Billing,
): { unit: Unit; bills: Bill[] } {
  const unit = ledger.put('unit', makeUnit(fields, office.today()));
  return {
    unit,
    bills: makeBills(unit, office.today(), billing).map((bill) => ledger.put('bill', bill)),
  };
}

export function addAccount({ db, now }: Context, fields: AccountFields): Promise<Account> {
  return db
    .insertInto('users')
    .values({ ...fields, createdAt: now() })
    .returning(['id', 'authId'])
    .executeTakeFirstOrThrow();
}

export async function addLink(
  { db, copy, now }: Context,
  account: Account,
  { id: unitId, contractId }: Unit,
  link: Partial<Tables['unitLinks']> = {},
): Promise<void> {
  await copy.watchUnit(unitId);
  await db
    .insertInto('unitLinks')
    .values({
      userId: account.id,
      unitId,
      contractId,
      role: 'holder',
      confirmed: true,
      linkedAt: now(),
      ...link,
    })
    .execute();
}
