import {
  readingBelowLast,
  type ReadingDoubt,
  type ReadingTerms,
  readingTooLong,
} from '../api/self-reading';
import { energyCostCents } from '../formats/numbers';
import type { Refusal } from '../http/refusal';
import type { Bill, Unit } from '../utility/records';
import { averageKwh, consumptionHistory } from './consumption-history';

type Meter = Unit['meter'];

const AVERAGED_MONTHS = 12;

const HIGH_TIMES_AVERAGE = 3;

/** A dial is taken to have wrapped only from its top twentieth to its bottom twentieth. */
const DIAL_PARTS = 20;

/** What is billed however little is used (art. 291). */
const MINIMUM_KWH: Record<Unit['connection'], number> = {
  single_phase: 30,
  two_phase: 50,
  three_phase: 100,
};

export type ReadingWindow = Meter['readingWindows'][number];

export function readingWindows(
  meter: Meter,
  today: string,
): Record<'open' | 'next', ReadingWindow | null> {
  const windows = [...meter.readingWindows].sort((a, b) => a.startDate.localeCompare(b.startDate));
  return {
    open: windows.find(({ startDate, endDate }) => startDate <= today && today <= endDate) ?? null,
    next: windows.find(({ startDate }) => today < startDate) ?? null,
  };
}

/** Of the twelve months up to the newest bill's. A month with two bills counts once. */
export function recentAverageKwh(bills: readonly Pick<Bill, 'refMonth' | 'kwh'>[]): number | null {
  const lastMonth = bills
    .map(({ refMonth }) => refMonth)
    .sort()
    .at(-1);
  if (!lastMonth) return null;
  return averageKwh(consumptionHistory(bills, lastMonth).slice(-AVERAGED_MONTHS));
}

export interface Reading {
  consumptionKwh: number;
  /** Why the customer must confirm it, if they must. */
  doubts: ReadingDoubt[];
}

export function judgeReading(
  { meter, averageKwh }: Pick<ReadingTerms, 'meter' | 'averageKwh'>,
  value: number,
): Reading | Refusal {
  const { digits, constant, lastReading } = meter;
  const turn = 10 ** digits;
  if (value >= turn) return readingTooLong({ digits });

  const edge = turn / DIAL_PARTS;
  const wrapped = lastReading >= turn - edge && value < edge;
  const advance = value - lastReading + (wrapped ? turn : 0);
  if (advance < 0) return readingBelowLast({ lastReading });

  const consumptionKwh = advance * constant;
  const doubts: ReadingDoubt[] = wrapped ? ['wrapped'] : [];
  if (averageKwh !== null && consumptionKwh > HIGH_TIMES_AVERAGE * averageKwh) doubts.push('high');
  return { consumptionKwh, doubts };
}

/** The energy's part of the bill, without taxes, tariff flag or street lighting. */
export function estimateBill(
  { connection, tariffMillicents }: Pick<ReadingTerms, 'connection' | 'tariffMillicents'>,
  consumptionKwh: number,
): { billedKwh: number; amountCents: number } {
  const billedKwh = Math.max(consumptionKwh, MINIMUM_KWH[connection]);
  return { billedKwh, amountCents: energyCostCents(billedKwh, tariffMillicents) };
}
