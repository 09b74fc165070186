import * as v from 'valibot';

import { Email } from '../formats/contact';
import { ProtocolNumber } from '../formats/ids';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Instant } from '../time/days';
import { holderOnly, linkNotConfirmed, UnitParams } from './access';
import { OutdatedSince } from './home';
import { decisionRefusals, Receipt, RequestId } from './protocols';
import { notFound } from './refusals';

export const deliveryUnchanged = defineRefusal(
  'delivery_unchanged',
  409,
  'The bill is already delivered this way',
);

export const getBillDelivery = defineRoute({
  method: 'GET',
  path: '/units/:id/digital-bill',
  summary: "How a unit's bill is delivered",
  params: UnitParams,
  response: v.object({
    /** Null means paper. A link that is not confirmed gets only a hint of the address. */
    email: v.nullable(v.string()),
    /** The caller's request that chose this delivery, if one did (art. 333). */
    consent: v.nullable(v.object({ protocolNumber: ProtocolNumber, recordedAt: Instant })),
    outdatedSince: OutdatedSince,
  }),
  refusals: [notFound, holderOnly],
});
export type BillDelivery = v.InferOutput<typeof getBillDelivery.response>;

export const changeBillDelivery = defineRoute({
  method: 'POST',
  path: '/units/:id/digital-bill',
  summary: 'Consent to bills by e-mail in place of paper, or withdraw that with a null e-mail',
  params: UnitParams,
  body: v.object({ requestId: RequestId, email: v.nullable(Email) }),
  response: Receipt,
  refusals: [...decisionRefusals, holderOnly, linkNotConfirmed, deliveryUnchanged],
});
