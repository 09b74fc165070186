import { addMonths } from '../time/days';
import type { Bill } from '../utility/records';

/** So many that the first is the last one's month, a year before. */
const MONTHS_SHOWN = 13;

type Bills = readonly Pick<Bill, 'refMonth' | 'kwh'>[];

export interface ConsumptionPoint {
  month: string;
  kwh: number | null;
}

/** Null for a month with no bill. A month with a supplementary bill has the use of both. */
export function kwhIn(bills: Bills, month: string): number | null {
  const billed = bills.filter(({ refMonth }) => refMonth === month);
  return billed.length === 0 ? null : billed.reduce((total, { kwh }) => total + kwh, 0);
}

/** The thirteen months that end in `lastMonth`, oldest first. */
export function consumptionHistory(bills: Bills, lastMonth: string): ConsumptionPoint[] {
  return Array.from({ length: MONTHS_SHOWN }, (_, place) => {
    const month = addMonths(lastMonth, place + 1 - MONTHS_SHOWN);
    return { month, kwh: kwhIn(bills, month) };
  });
}

/** Against the same month a year before. Null if either had no bill, or the earlier had no use. */
export function percentOverLastYear(bills: Bills, month: string): number | null {
  const kwh = kwhIn(bills, month);
  const kwhBefore = kwhIn(bills, addMonths(month, -12));
  return kwh === null || !kwhBefore ? null : Math.round((100 * kwh) / kwhBefore) - 100;
}

/** Of the months that were billed. */
export function averageKwh(history: readonly ConsumptionPoint[]): number {
  const billed = history.flatMap(({ kwh }) => kwh ?? []);
  return billed.reduce((total, kwh) => total + kwh, 0) / Math.max(1, billed.length);
}

/** What a chart's longest bar stands for. It is never zero. */
export function peakKwh(history: readonly ConsumptionPoint[]): number {
  return Math.max(1, ...history.map(({ kwh }) => kwh ?? 0));
}
