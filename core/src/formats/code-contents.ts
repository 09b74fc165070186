import { getBankByCode } from '@brazilian-utils/brazilian-utils/get-bank-by-code';
import { getPixPayloadInfo } from '@brazilian-utils/brazilian-utils/get-pix-payload-info';
import * as v from 'valibot';

import type { CodeContents } from '../api/bill-check';
import { barsFromLine, PaymentLine } from './payment-code';

/** A pasted or scanned code in the form that bills store: a line, or a Pix code in one piece. */
export function normaliseCode(typed: string): string {
  // Mail and chat apps wrap long codes and add invisible marks. Spaces are a part of a Pix code.
  const unwrapped = typed
    .replace(/[\p{Cc}\p{Cf}]/gu, '')
    .replaceAll('\u00a0', ' ')
    .trim();
  const line = v.safeParse(PaymentLine, unwrapped);
  return line.success ? line.output : unwrapped;
}

function utilityBillContents(bars: string): CodeContents {
  // A third digit of 7 or 9 makes the amount field a reference. Segment 6 has longer company codes.
  const amountCents = /^8\d[68]/.test(bars) ? Number(bars.slice(4, 15)) : 0;
  const companyCode = bars.slice(15, bars.startsWith('86') ? 23 : 19);
  return { kind: 'utilityBill', amountCents: amountCents || null, companyCode };
}

function bankSlipContents(bars: string): CodeContents {
  const bankCode = bars.slice(0, 3);
  return {
    kind: 'bankSlip',
    amountCents: Number(bars.slice(9, 19)) || null,
    bankCode,
    bankName: getBankByCode(bankCode)?.name ?? null,
  };
}

function pixContents(code: string): CodeContents | null {
  const pix = getPixPayloadInfo(code);
  if (!pix) return null;
  return {
    kind: 'pix',
    amountCents: pix.amount ? Math.round(pix.amount * 100) : null,
    payeeName: pix.merchantName,
    pixKey: pix.key ?? null,
  };
}

/** What a code says of itself, or null if it is mistyped. Whoever made the code chose all of it. */
export function readCode(code: string): CodeContents | null {
  const line = v.safeParse(PaymentLine, code);
  if (!line.success) return pixContents(code);
  const bars = barsFromLine(line.output);
  return line.output.length === 48 ? utilityBillContents(bars) : bankSlipContents(bars);
}
