import type { ContactStatus } from '@minha-luz/core/api/contact';

import type { Caller } from '../../access/sessions';
import type { UnitAccess } from '../../access/units';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { readUser } from '../accounts/users';

const FIELDS = ['email', 'mobile', 'landline'] as const;

type HeldUnit = Pick<UnitAccess, 'unitId' | 'contractId' | 'confirmed' | 'unit'>;

/** A relative's details are their own, and never those of the unit's holder. */
export function findHeldUnits(db: Db, { userId }: Caller): Promise<HeldUnit[]> {
  return db
    .selectFrom('unitAccess')
    .select(['unitId', 'contractId', 'confirmed', 'unit'])
    .where('userId', '=', userId)
    .where('role', '=', 'holder')
    .orderBy('unitId')
    .execute();
}

/** A caller that has read the `held` units already passes them in. */
export async function readContact(
  { db, sms }: Context,
  caller: Caller,
  held?: HeldUnit[],
): Promise<ContactStatus> {
  const { email, mobile, unconfirmedMobile, landline } = await readUser(db, caller);
  const contact = { email, mobile: mobile ?? (sms ? null : unconfirmedMobile), landline };

  const links = held ?? (await findHeldUnits(db, caller));
  const confirmed = links.filter((link) => link.confirmed);

  return {
    contact,
    confirmsMobile: sms !== undefined,
    unitIds: confirmed.map(({ unitId }) => unitId),
    unverifiedUnitIds: links.filter((link) => !link.confirmed).map(({ unitId }) => unitId),
    differsOnFile: confirmed.some(({ unit }) =>
      FIELDS.some((field) => unit.holder[field] !== contact[field]),
    ),
  };
}
