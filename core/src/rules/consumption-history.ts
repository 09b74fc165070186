import { addMonths } from '../time/days';
import type { Bill } from '../utility/records';

/** A year, and so far back that the first is the last one's month a year before. */
const MONTHS_SHOWN = 13;

export interface ConsumptionPoint {
  month: string;
  /** Null for a month with no bill. */
  kwh: number | null;
}

/** The thirteen months that end in `lastMonth`, oldest first. */
export function consumptionHistory(
  bills: readonly Pick<Bill, 'refMonth' | 'kwh'>[],
  lastMonth: string,
): ConsumptionPoint[] {
  const kwhIn = new Map<string, number>();
  for (const { refMonth, kwh } of bills) kwhIn.set(refMonth, (kwhIn.get(refMonth) ?? 0) + kwh);
  return Array.from({ length: MONTHS_SHOWN }, (_, place) => {
    const month = addMonths(lastMonth, place + 1 - MONTHS_SHOWN);
    return { month, kwh: kwhIn.get(month) ?? null };
  });
}

/** Of the months that were billed. */
export function averageKwh(history: readonly ConsumptionPoint[]): number {
  const billed = history.flatMap(({ kwh }) => kwh ?? []);
  return Math.round(billed.reduce((total, kwh) => total + kwh, 0) / Math.max(1, billed.length));
}

/** What a chart's tallest bar stands for. It is never zero. */
export function peakKwh(history: readonly ConsumptionPoint[]): number {
  return Math.max(1, ...history.map(({ kwh }) => kwh ?? 0));
}
