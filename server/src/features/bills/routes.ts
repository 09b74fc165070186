import { checkPaymentCode } from '@minha-luz/core/api/bill-check';
import { exportBills, getBillPdf, listBills } from '@minha-luz/core/api/bills';
import { HOUR_MS } from '@minha-luz/core/time/days';

import { createProcessorGate } from '../../access/gate';
import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import { requireUnit } from '../../access/units';
import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { billsCsv } from './bills-csv';
import { checkCode } from './check-code';
import { duplicatePdf } from './duplicate-pdf';
import { presentBill } from './present-bill';
import { findBills, findBillsOfAllUnits } from './queries';

// High enough for a landlord who goes through 400 units in one sitting.
const PDFS: RateLimit = { name: 'bill-pdf', max: 600, windowMs: HOUR_MS };
const CHECKS: RateLimit = { name: 'code-check', max: 600, windowMs: HOUR_MS };
const EXPORTS: RateLimit = { name: 'bill-export', max: 20, windowMs: HOUR_MS };

export function registerBills(api: Api, ctx: Context): void {
  // Two, so that nobody's bill waits behind a landlord's spreadsheets.
  const pdfGate = createProcessorGate();
  const csvGate = createProcessorGate();

  api.handle(listBills, async ({ caller, params }) => {
    const bills = await findBills(ctx, await requireUnit(ctx.db, caller, params.id, 'linked'));
    return {
      bills: bills.map((bill) => presentBill(ctx, bill)),
      outdatedSince: await ctx.copy.outdatedSince(),
    };
  });

  api.handle(getBillPdf, async ({ caller, params }) => {
    const access = await requireUnit(ctx.db, caller, params.id, 'linked');
    await spendAttempt(ctx, PDFS, caller.userId);
    return duplicatePdf(ctx, access, params.billId, pdfGate);
  });

  api.handle(exportBills, async ({ caller, reply }) => {
    await spendAttempt(ctx, EXPORTS, caller.userId);
    reply.type(`${exportBills.file}; charset=utf-8`);
    return csvGate(async () =>
      billsCsv(await findBillsOfAllUnits(ctx, caller.userId), ctx.profile, ctx.today()),
    );
  });

  api.handle(checkPaymentCode, async ({ caller, body }) => {
    await spendAttempt(ctx, CHECKS, caller.userId);
    return checkCode(ctx, caller.userId, body.code);
  });
}
