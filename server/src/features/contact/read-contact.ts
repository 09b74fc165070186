import type { ContactStatus } from '@minha-luz/core/api/contact';

import type { Caller } from '../../access/sessions';
import type { Context } from '../../context';
import { readUser } from '../accounts/users';

const FIELDS = ['email', 'mobile', 'landline'] as const;

export async function readContact({ db, sms }: Context, caller: Caller): Promise<ContactStatus> {
  const { email, mobile, unconfirmedMobile, landline } = await readUser(db, caller);
  const contact = { email, mobile: mobile ?? (sms ? null : unconfirmedMobile), landline };

  // A relative's details are their own, and never those of the unit's holder.
  const links = await db
    .selectFrom('unitAccess')
    .select(['unitId', 'confirmed', 'unit'])
    .where('userId', '=', caller.userId)
    .where('role', '=', 'holder')
    .orderBy('unitId')
    .execute();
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
