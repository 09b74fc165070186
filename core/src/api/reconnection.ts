import * as v from 'valibot';

import { Phone } from '../formats/contact';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Unit } from '../utility/records';
import { ClaimedPayment } from '../utility/requests';
import { holderOnly, UnitParams } from './access';
import { OutdatedSince, UnpaidBill } from './home';
import {
  decisionRefusals,
  Receipt,
  RequestId,
  requestIdReused,
  requestInProgress,
} from './protocols';
import { notFound, rateLimited } from './refusals';
import { unsupportedFile, Upload, UPLOAD_MAX_BODY_BYTES } from './uploads';

export const unitNotCut = defineRefusal('unit_not_cut', 409, "The unit's supply is not cut");

export const cutForSafety = defineRefusal(
  'cut_for_safety',
  409,
  'A cut for safety ends with a repair, not a payment',
);

export const billsOverdue = defineRefusal(
  'bills_overdue',
  409,
  'The overdue bills must be paid first',
  { billIds: v.array(v.string()) },
);

export const nothingOverdue = defineRefusal(
  'nothing_overdue',
  409,
  'No payment is left to prove; ask for the reconnection',
);

export const paidInFuture = defineRefusal('paid_in_future', 422, 'That day has not come yet');

const OpenProtocol = v.nullable(Receipt.entries.protocol);

export const getReconnectionTerms = defineRoute({
  method: 'GET',
  path: '/units/:id/reconnections',
  summary: 'What stands between this unit and its reconnection',
  params: UnitParams,
  response: v.object({
    unit: v.pick(Unit, [
      'id',
      'supplyStatus',
      'cut',
      'cutNoticeDate',
      'zone',
      'reconnectionFeeCents',
    ]),
    /** Oldest first. */
    overdueBills: v.array(UnpaidBill),
    reconnection: OpenProtocol,
    paymentNotice: OpenProtocol,
    /** The account's own, to start the form with. */
    phone: v.nullable(v.string()),
    outdatedSince: OutdatedSince,
  }),
  refusals: [notFound, holderOnly],
});
export type ReconnectionTerms = v.InferOutput<typeof getReconnectionTerms.response>;

export const Reconnection = v.object({ phone: Phone });

export const requestReconnection = defineRoute({
  method: 'POST',
  path: '/units/:id/reconnections',
  summary: 'Ask for the power back after a cut for debt',
  params: UnitParams,
  body: v.object({ requestId: RequestId, ...Reconnection.entries }),
  response: Receipt,
  refusals: [...decisionRefusals, holderOnly, unitNotCut, cutForSafety, billsOverdue],
});

export const Payment = v.object({
  ...ClaimedPayment.entries,
  /** For a Pix on the very day of the cut: whether it came first. */
  paidBeforeCut: v.optional(v.boolean(), false),
});
export type Payment = v.InferOutput<typeof Payment>;

export const sendPaymentNotice = defineRoute({
  method: 'POST',
  path: '/units/:id/payment-notices',
  summary: 'Prove, with a JPEG, PNG or PDF, a payment that the utility has not seen',
  params: UnitParams,
  body: v.object({
    requestId: RequestId,
    ...Reconnection.entries,
    ...Payment.entries,
    proof: Upload,
  }),
  maxBodyBytes: UPLOAD_MAX_BODY_BYTES,
  response: Receipt,
  refusals: [
    notFound,
    holderOnly,
    requestIdReused,
    requestInProgress,
    unitNotCut,
    cutForSafety,
    nothingOverdue,
    paidInFuture,
    unsupportedFile,
    rateLimited,
  ],
});
