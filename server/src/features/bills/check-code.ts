import type { CodeCheck } from '@minha-luz/core/api/bill-check';
import { normaliseCode, readCode } from '@minha-luz/core/formats/code-contents';

import type { Context } from '../../context';
import { presentBill } from './present-bill';
import { findBillByCode, findBillToPay } from './queries';

/**
 * Anyone can compute check digits, so a code is the user's only if a bill of theirs carries all of
 * it. No other bills are searched: a neighbour's real code gets the answer that a fake one does.
 */
export async function checkCode(ctx: Context, userId: string, typed: string): Promise<CodeCheck> {
  const code = normaliseCode(typed);
  const outdatedSince = await ctx.copy.outdatedSince();
  const bill = await findBillByCode(ctx, userId, code);
  if (bill) return { verdict: 'yours', bill: presentBill(ctx, bill), outdatedSince };

  const contents = readCode(code);
  if (!contents) return { verdict: 'invalid' };
  const toPay = await findBillToPay(ctx, userId, contents.amountCents);
  const realBill = toPay ? presentBill(ctx, toPay) : null;
  return { verdict: 'unknown', contents, realBill, outdatedSince };
}
