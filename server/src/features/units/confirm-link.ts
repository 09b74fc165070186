import { isDeepStrictEqual } from 'node:util';

import { type Channel, noContactOnFile } from '@minha-luz/core/api/units';
import { DAY_MS } from '@minha-luz/core/time/days';

import { type CodeScope, redeemCode } from '../../access/one-time-codes';
import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import { sendCode } from '../../access/send-code';
import type { UnitAccess } from '../../access/units';
import type { Context } from '../../context';
import type { Reaction } from '../../copy/reactions';
import { anyOf, type Db } from '../../db/database';
import { contactsOnFile, needsNoCode } from './contact-on-file';
import { updateLink } from './queries';

const LINK_CODES: RateLimit = { name: 'link-code', max: 10, windowMs: DAY_MS };

function scopeOf({ userId, unitId, contractId }: UnitAccess): CodeScope {
  return { purpose: 'confirm-link', subject: `${userId}/${unitId}/${contractId}` };
}

export async function sendCodeToHolder(
  ctx: Context,
  access: UnitAccess,
  channel: Channel,
): Promise<void> {
  const contacts = contactsOnFile(ctx, access.unit.holder);
  const to = contacts.find((contact) => contact.channel === channel)?.to;
  if (!to) throw noContactOnFile();

  const scope = scopeOf(access);
  await spendAttempt(ctx, LINK_CODES, scope.subject);
  await sendCode(ctx, {
    ...scope,
    to: channel === 'email' ? { email: to } : { mobile: to },
    action: `confirmar a unidade ${access.unitId}`,
    note: 'Quem tiver este código poderá mudar os seus dados de contato e a entrega da conta, e convidar outras pessoas.',
  });
}

export async function confirmByCode(ctx: Context, access: UnitAccess, code: string): Promise<void> {
  await redeemCode(ctx, scopeOf(access), code);
  await updateLink(ctx.db, access, { confirmed: true });
}

async function confirmMatching(db: Db, column: 'userId' | 'unitId', ids: string[]): Promise<void> {
  const waiting = await db
    .selectFrom('unitAccess')
    .innerJoin('users', 'users.id', 'userId')
    .select(['userId', 'unitId', 'unit', 'email', 'mobile'])
    .where(column, '=', anyOf(ids))
    .where('role', '=', 'holder')
    .where('confirmed', '=', false)
    .execute();
  for (const link of waiting) {
    if (needsNoCode(link, link.unit.holder)) await updateLink(db, link, { confirmed: true });
  }
}

/** For when an account's e-mail or mobile has changed, perhaps to the one on file. */
export function confirmOwnLinks(db: Db, userId: string): Promise<void> {
  return confirmMatching(db, 'userId', [userId]);
}

/** This is how it ends for a customer who lost the old contact, once an agent files the new one. */
export const confirmLinksOfNewContacts: Reaction = async (trx, { units }) => {
  const unitIds = units.flatMap(({ before, after }) =>
    before && after && !isDeepStrictEqual(before.holder, after.holder) ? after.id : [],
  );
  if (unitIds.length > 0) await confirmMatching(trx, 'unitId', unitIds);
};
