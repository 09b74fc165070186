import {
  getReconnectionTerms,
  requestReconnection,
  sendPaymentNotice,
} from '@minha-luz/core/api/reconnection';
import { Refusal } from '@minha-luz/core/http/refusal';
import { reconnectionDeadline } from '@minha-luz/core/rules/deadlines';
import { judgePaymentNotice, reconnectionRefusal } from '@minha-luz/core/rules/reconnection';
import type { Unit } from '@minha-luz/core/utility/records';

import { requireUnit } from '../../access/units';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { askUtility, tellUtility } from '../../requests/ask-utility';
import { admitUpload, PHOTO_TYPES } from '../../requests/attachments';
import { createUploadRoom } from '../../requests/upload-room';
import { findOpenProtocol, findOverdueBills } from './queries';
import { readUser } from '../accounts/users';

const PROOF_TYPES = [...PHOTO_TYPES, 'application/pdf'] as const;

/** Named for the cut, so that a protocol that nobody closed cannot keep a later cut in the dark. */
function claimName(type: 'reconnection' | 'paymentNotice', { cut }: Unit): string {
  return `${type}/${cut?.at ?? ''}`;
}

export function registerReconnection(api: Api, ctx: Context): void {
  api.handle(getReconnectionTerms, async ({ caller, params }) => {
    const access = await requireUnit(ctx.db, caller, params.id, 'holder');
    const { unit } = access;
    const { id, supplyStatus, cut, cutNoticeDate, zone, reconnectionFeeCents } = unit;
    const { mobile, landline } = await readUser(ctx.db, caller);
    return {
      unit: { id, supplyStatus, cut, cutNoticeDate, zone, reconnectionFeeCents },
      overdueBills: await findOverdueBills(ctx, access),
      reconnection: await findOpenProtocol(ctx, unit, claimName('reconnection', unit)),
      paymentNotice: await findOpenProtocol(ctx, unit, claimName('paymentNotice', unit)),
      phone: mobile ?? landline,
      outdatedSince: await ctx.copy.outdatedSince(),
    };
  });

  api.handle(requestReconnection, async ({ caller, params, body }) => {
    const access = await requireUnit(ctx.db, caller, params.id, 'holder');
    const { unit } = access;
    return askUtility(ctx, caller, { type: 'reconnection', unitId: unit.id, body }, async () => {
      const overdueBills = await findOverdueBills(ctx, access);
      const refusal = reconnectionRefusal({ unit, overdueBills });
      if (refusal) throw refusal;
      return {
        details: { type: 'reconnection', phone: body.phone, feeCents: unit.reconnectionFeeCents },
        deadline: reconnectionDeadline(unit.zone, ctx.now(), ctx.profile),
        claim: { name: claimName('reconnection', unit) },
      };
    });
  });

  api.handle(
    sendPaymentNotice,
    async ({ caller, params, body }) => {
      const access = await requireUnit(ctx.db, caller, params.id, 'holder');
      const { unit } = access;
      const { phone, paidDate, channel, proof } = body;
      return tellUtility(
        ctx,
        caller,
        { type: 'paymentNotice', unitId: unit.id, body },
        async () => {
          const overdueBills = await findOverdueBills(ctx, access);
          const verdict = judgePaymentNotice({ unit, overdueBills }, body, ctx.now(), ctx.profile);
          if (verdict instanceof Refusal) throw verdict;
          const { wrongfulCut, deadline } = verdict;
          return {
            details: { type: 'paymentNotice', phone, paidDate, channel, wrongfulCut },
            deadline,
            attachment: await admitUpload(ctx, caller, proof, PROOF_TYPES),
            claim: { name: claimName('paymentNotice', unit) },
          };
        },
      );
    },
    { onRequest: [createUploadRoom()] },
  );
}
