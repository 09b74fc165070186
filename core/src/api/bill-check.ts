import * as v from 'valibot';

import { Count } from '../formats/numbers';
import { requiredText } from '../formats/text';
import { defineRoute } from '../http/route';
import { IssuedBill } from './bills';
import { OutdatedSince } from './home';
import { rateLimited } from './refusals';

/** Null when the code leaves the amount to the payer or to the bank. */
const amountCents = v.nullable(Count);

/** The amount and the payee, as far as each kind of code holds them. */
const CodeContents = v.variant('kind', [
  v.object({ kind: v.literal('utilityBill'), amountCents, companyCode: v.string() }),
  v.object({
    kind: v.literal('bankSlip'),
    amountCents,
    bankCode: v.string(),
    bankName: v.nullable(v.string()),
  }),
  v.object({
    kind: v.literal('pix'),
    amountCents,
    payeeName: v.string(),
    pixKey: v.nullable(v.string()),
  }),
]);
export type CodeContents = v.InferOutput<typeof CodeContents>;

const CodeCheck = v.variant('verdict', [
  v.object({ verdict: v.literal('yours'), bill: IssuedBill, outdatedSince: OutdatedSince }),
  v.object({
    verdict: v.literal('unknown'),
    contents: CodeContents,
    /** The caller's own bill that the code most likely imitates. */
    realBill: v.nullable(IssuedBill),
    outdatedSince: OutdatedSince,
  }),
  v.object({ verdict: v.literal('invalid') }),
]);
export type CodeCheck = v.InferOutput<typeof CodeCheck>;

export const checkPaymentCode = defineRoute({
  method: 'POST',
  path: '/payment-code-checks',
  summary: "Whether a barcode of 44, 47 or 48 digits, or a Pix code, is on a bill of the caller's",
  body: v.object({ code: requiredText(1000) }),
  response: CodeCheck,
  refusals: [rateLimited],
});
