import { addressOf, type Recipient } from '@minha-luz/core/api/codes';
import {
  changeContact,
  confirmContact,
  type ContactData,
  contactNotConfirmed,
  getContact,
  requestContactCode,
} from '@minha-luz/core/api/contact';
import { nextToConfirm } from '@minha-luz/core/rules/contact-change';
import { HOUR_MS } from '@minha-luz/core/time/days';
import { agentDeadline } from '@minha-luz/core/rules/deadlines';
import { notFound } from '@minha-luz/core/api/refusals';

import { type CodeScope, redeemCode } from '../../access/one-time-codes';
import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import { sendCode } from '../../access/send-code';
import type { Caller } from '../../access/sessions';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { askUtility } from '../../requests/ask-utility';
import type { Draft } from '../../requests/commit-request';
import { requireRecentProof } from '../accounts/recent-proof';
import { confirmOwnLinks } from '../units/confirm-link';
import { findHeldUnits, readContact } from './read-contact';
import { saveContact } from './save-contact';

const CONTACT_CODES: RateLimit = { name: 'contact-code', max: 10, windowMs: 3 * HOUR_MS };

function scopeOf({ userId }: Caller, recipient: Recipient): CodeScope {
  return { purpose: 'contact', subject: `${userId} ${addressOf(recipient)}` };
}

/** The account's details are ours to keep, so they are saved whatever the utility then says. */
async function judge(ctx: Context, caller: Caller, wanted: ContactData): Promise<Draft> {
  const { email, mobile, landline } = wanted;
  const held = await findHeldUnits(ctx.db, caller);
  const status = await readContact(ctx, caller, held);
  if (nextToConfirm(status, wanted)) throw contactNotConfirmed();

  if (mobile === status.contact.mobile) {
    await saveContact(ctx, caller, { landline });
  } else {
    await requireRecentProof(ctx, caller);
    await saveContact(ctx, caller, { landline, mobile: null, unconfirmedMobile: mobile });
  }
  const { unitIds, unverifiedUnitIds } = status;
  const contractIds = Object.fromEntries(held.map((link) => [link.unitId, link.contractId]));
  return {
    details: { type: 'contact', email, mobile, landline, unitIds, unverifiedUnitIds, contractIds },
    deadline: unverifiedUnitIds.length > 0 ? agentDeadline(ctx.today(), ctx.profile) : undefined,
  };
}

/** A retry is not judged again, and must not reach a unit that the caller has lost meanwhile. */
async function requireUnitsStillHeld(
  ctx: Context,
  caller: Caller,
  requestId: string,
): Promise<void> {
  const pending = await ctx.db
    .selectFrom('requests')
    .select('details')
    .where((where) => where.and({ userId: caller.userId, requestId, state: 'pending' }))
    .executeTakeFirst();
  if (pending?.details.type !== 'contact') return;
  const { unitIds } = await readContact(ctx, caller);
  if (!pending.details.unitIds.every((id) => unitIds.includes(id))) throw notFound();
}

export function registerContact(api: Api, ctx: Context): void {
  api.handle(getContact, ({ caller }) => readContact(ctx, caller));

  api.handle(requestContactCode, async ({ caller, body: to }) => {
    await requireRecentProof(ctx, caller);
    await spendAttempt(ctx, CONTACT_CODES, caller.userId);
    const action = 'email' in to ? 'confirmar este e-mail' : 'confirmar este celular';
    await sendCode(ctx, { ...scopeOf(caller, to), to, action });
  });

  api.handle(confirmContact, async ({ caller, body: { recipient, code } }) => {
    await redeemCode(ctx, scopeOf(caller, recipient), code);
    await saveContact(ctx, caller, recipient);
    await confirmOwnLinks(ctx.db, caller.userId);
    return readContact(ctx, caller);
  });

  api.handle(changeContact, async ({ caller, body }) => {
    await requireUnitsStillHeld(ctx, caller, body.requestId);
    return askUtility(ctx, caller, { type: 'contact', unitId: null, body }, () =>
      judge(ctx, caller, body),
    );
  });
}
