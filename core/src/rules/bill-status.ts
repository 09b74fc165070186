import * as v from 'valibot';

import type { Bill } from '../utility/records';

export const BillStatus = v.picklist(['open', 'overdue', 'paid']);
export type BillStatus = v.InferOutput<typeof BillStatus>;

interface Payable {
  dueDate: string;
  payableUntil: string | null;
  payment?: object | null;
  noCodeReason?: Bill['noCodeReason'];
}

/** A bill too small to collect is added to a later one. Nobody can pay it, so it is never late. */
export function isCarriedOver({ noCodeReason }: Pick<Payable, 'noCodeReason'>): boolean {
  return noCodeReason === 'too_small';
}

/** `today` is the distributor's. A bill due on a day off may be paid on the next one (art. 339). */
export function billStatus(bill: Payable, today: string): BillStatus {
  if (bill.payment) return 'paid';
  if (isCarriedOver(bill)) return 'open';
  return today > (bill.payableUntil ?? bill.dueDate) ? 'overdue' : 'open';
}

export type NoCodeCase = 'carriedOver' | 'awaitsDebit' | 'debitMissed' | 'unexplained';

/** What to tell of an unpaid bill with no code. In the last two cases the customer must ask for one. */
export function noCodeCase(bill: Payable, today: string): NoCodeCase {
  if (isCarriedOver(bill)) return 'carriedOver';
  if (bill.noCodeReason !== 'direct_debit') return 'unexplained';
  return billStatus(bill, today) === 'overdue' ? 'debitMissed' : 'awaitsDebit';
}
