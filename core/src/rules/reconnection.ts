import {
  billsOverdue,
  cutForSafety,
  nothingOverdue,
  paidInFuture,
  type Payment,
  type ReconnectionTerms,
  unitNotCut,
} from '../api/reconnection';
import type { Refusal } from '../http/refusal';
import { wallClock } from '../time/wall-clock';
import { type Calendar, reconnectionDeadline, wrongfulCutDeadline } from './deadlines';

type Supply = ReconnectionTerms['unit'];

interface Standing {
  unit: Supply;
  overdueBills: readonly { id: string }[];
}

/** Why no payment would bring the power back. */
export function cutRefusal({ supplyStatus, cut }: Supply): Refusal | null {
  if (supplyStatus !== 'cut') return unitNotCut();
  return cut?.reason === 'safety' ? cutForSafety() : null;
}

export function reconnectionRefusal({ unit, overdueBills }: Standing): Refusal | null {
  const billIds = overdueBills.map(({ id }) => id);
  return cutRefusal(unit) ?? (billIds.length > 0 ? billsOverdue({ billIds }) : null);
}

/** The bill was paid within the cut notice's limit, or by Pix before the cut (art. 361). */
function isWrongfulCut(
  { cut, cutNoticeDate }: Supply,
  { paidDate, channel, paidBeforeCut }: Payment,
  timeZone: string,
): boolean {
  if (cutNoticeDate !== null && paidDate < cutNoticeDate) return true;
  if (!cut || channel !== 'pix') return false;
  const cutDate = wallClock(new Date(cut.at), timeZone).day;
  return paidDate === cutDate ? paidBeforeCut : paidDate < cutDate;
}

export function hourOfPaymentMatters(unit: Supply, payment: Payment, timeZone: string): boolean {
  const wrongfulIf = (paidBeforeCut: boolean): boolean =>
    isWrongfulCut(unit, { ...payment, paidBeforeCut }, timeZone);
  return wrongfulIf(true) !== wrongfulIf(false);
}

export interface PaymentNoticeVerdict {
  wrongfulCut: boolean;
  deadline: Date;
}

/** A wrongful cut can be claimed even after the payment has shown, for its shorter deadline. */
export function judgePaymentNotice(
  { unit, overdueBills }: Standing,
  payment: Payment,
  now: Date,
  calendar: Calendar,
): PaymentNoticeVerdict | Refusal {
  const refusal = cutRefusal(unit);
  if (refusal) return refusal;
  if (payment.paidDate > wallClock(now, calendar.timeZone).day) return paidInFuture();
  if (isWrongfulCut(unit, payment, calendar.timeZone)) {
    return { wrongfulCut: true, deadline: wrongfulCutDeadline(now) };
  }
  if (overdueBills.length === 0) return nothingOverdue();
  return { wrongfulCut: false, deadline: reconnectionDeadline(unit.zone, now, calendar) };
}
