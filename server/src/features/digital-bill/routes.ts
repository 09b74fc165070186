import {
  type BillDelivery,
  changeBillDelivery,
  deliveryUnchanged,
  getBillDelivery,
} from '@minha-luz/core/api/digital-bill';
import { addMs, MINUTE_MS } from '@minha-luz/core/time/days';

import { requireUnit, type UnitAccess } from '../../access/units';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Api } from '../../http/api';
import { askUtility } from '../../requests/ask-utility';
import { emailHint } from '../units/contact-on-file';
import { ISSUE_ORDER } from '../../requests/issue-order';

/**
 * One change at a time, so that a delayed one cannot overtake the next. The claim is short,
 * because consent may be withdrawn at any time (art. 333), however long a protocol stays open.
 */
const CLAIM_MS = 10 * MINUTE_MS;

/** The caller's last accepted request, unless the delivery has since changed some other way. */
async function findConsent(db: Db, access: UnitAccess): Promise<BillDelivery['consent']> {
  const { userId, unitId, contractId, unit } = access;
  const last = await db
    .selectFrom('requests')
    .innerJoin('protocols', 'number', 'protocolNumber')
    .select(['number', 'details', 'requests.createdAt'])
    .where((where) => where.and({ userId, unitId, contractId }))
    .where('type', '=', 'digitalBill')
    .where('state', '=', 'accepted')
    .orderBy(ISSUE_ORDER, 'desc')
    .limit(1)
    .executeTakeFirst();
  if (last?.details.type !== 'digitalBill' || last.details.email !== unit.billEmail) return null;
  return { protocolNumber: last.number, recordedAt: last.createdAt.toISOString() };
}

export function registerDigitalBill(api: Api, ctx: Context): void {
  api.handle(getBillDelivery, async ({ caller, params }) => {
    const access = await requireUnit(ctx.db, caller, params.id, 'holder');
    const { billEmail } = access.unit;
    const hint = billEmail && (billEmail.includes('@') ? emailHint(billEmail) : '•••');
    return {
      email: access.confirmed ? billEmail : hint,
      consent: await findConsent(ctx.db, access),
      outdatedSince: await ctx.copy.outdatedSince(),
    };
  });

  api.handle(changeBillDelivery, async ({ caller, params, body }) => {
    const { unit } = await requireUnit(ctx.db, caller, params.id, 'confirmedHolder');
    return askUtility(ctx, caller, { type: 'digitalBill', unitId: unit.id, body }, () => {
      if (body.email === unit.billEmail) throw deliveryUnchanged();
      return {
        details: { type: 'digitalBill', email: body.email },
        claim: { name: 'digital-bill', expiresAt: addMs(ctx.now(), CLAIM_MS) },
      };
    });
  });
}
