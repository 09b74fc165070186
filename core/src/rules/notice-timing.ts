import { addDays, HOUR_MS } from '../time/days';
import type { Bill, Shutdown } from '../utility/records';
import { billStatus } from './bill-status';

export const REMINDER_AFTER_DAYS = 3;

/** Art. 436. */
const SCHEDULED_NOTICE_MS = 72 * HOUR_MS;

/** From the third day after the due date, on any day on which the bill is overdue. */
export function isReminderDue(
  bill: Pick<Bill, 'dueDate' | 'payableUntil' | 'payment'>,
  today: string,
): boolean {
  return (
    billStatus(bill, today) === 'overdue' && today >= addDays(bill.dueDate, REMINDER_AFTER_DAYS)
  );
}

/** A planned shutdown that is near enough for its units to be told. */
export function isImminent(shutdown: Pick<Shutdown, 'status' | 'start'>, now: Date): boolean {
  const aheadMs = Date.parse(shutdown.start) - now.getTime();
  return shutdown.status === 'planned' && aheadMs > 0 && aheadMs <= SCHEDULED_NOTICE_MS;
}
