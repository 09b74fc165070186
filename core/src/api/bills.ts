import * as v from 'valibot';

import { RecordId } from '../formats/ids';
import { defineRoute } from '../http/route';
import { BillStatus } from '../rules/bill-status';
import { Bill } from '../utility/records';
import { UnitParams } from './access';
import { OutdatedSince } from './home';
import { notFound, rateLimited } from './refusals';

export const IssuedBill = v.object({
  ...Bill.entries,
  status: BillStatus,
  /** It takes the same Bearer token as any other route. */
  pdfUrl: v.string(),
});
export type IssuedBill = v.InferOutput<typeof IssuedBill>;

export const listBills = defineRoute({
  method: 'GET',
  path: '/units/:id/bills',
  summary: "The contract's unpaid bills and those of the last two years, newest first",
  params: UnitParams,
  response: v.object({ bills: v.array(IssuedBill), outdatedSince: OutdatedSince }),
  refusals: [notFound],
});
export type BillList = v.InferOutput<typeof listBills.response>;

/** The keyword in the metadata of a PDF that the server made itself. */
export const OUR_DUPLICATE = 'non-fiscal-duplicate';

/** The official PDF may still carry the codes of a paid bill, where ours has a stamp. */
export function expectsOfficialPdf({ hasOfficialPdf, payment }: Bill): boolean {
  return hasOfficialPdf && !payment;
}

export const getBillPdf = defineRoute({
  method: 'GET',
  path: '/units/:id/bills/:billId/pdf',
  summary:
    "A bill's duplicate: the utility's own while it is unpaid, or else one made from our copy",
  params: v.object({ ...UnitParams.entries, billId: RecordId }),
  file: 'application/pdf',
  refusals: [notFound, rateLimited],
});

export const exportBills = defineRoute({
  method: 'GET',
  path: '/bills.csv',
  summary: "The bills and consumption of all the caller's units, for a Brazilian spreadsheet",
  file: 'text/csv',
  refusals: [rateLimited],
});
