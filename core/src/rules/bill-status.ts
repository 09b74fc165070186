import * as v from 'valibot';

export const BillStatus = v.picklist(['open', 'overdue', 'paid']);
export type BillStatus = v.InferOutput<typeof BillStatus>;

interface Payable {
  dueDate: string;
  payableUntil: string | null;
  payment?: object | null;
}

/** `today` is the distributor's. A bill due on a day off may be paid on the next one (art. 339). */
export function billStatus(bill: Payable, today: string): BillStatus {
  if (bill.payment) return 'paid';
  return today > (bill.payableUntil ?? bill.dueDate) ? 'overdue' : 'open';
}
