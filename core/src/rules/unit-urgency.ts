import type { HomeUnit } from '../api/home';
import { sumCents } from '../formats/numbers';
import { billStatus, isCarriedOver } from './bill-status';

/** Most urgent first. */
const URGENCIES = ['cut', 'cutNotice', 'outage', 'overdue', 'none'] as const;
type Urgency = (typeof URGENCIES)[number];

type Situation = Pick<HomeUnit, 'supplyStatus' | 'cutNoticeDate' | 'unpaidBills'>;

export function billsToPay({ unpaidBills }: Situation): HomeUnit['unpaidBills'] {
  return unpaidBills.filter((bill) => !isCarriedOver(bill));
}

/** The day from which the power may be cut. The notice outlasts the cut, and then warns of nothing. */
export function comingCutDate({ supplyStatus, cutNoticeDate }: Situation): string | null {
  return supplyStatus === 'cut' ? null : cutNoticeDate;
}

export function overdueBills({ unpaidBills }: Situation, today: string): HomeUnit['unpaidBills'] {
  return unpaidBills.filter((bill) => billStatus(bill, today) === 'overdue');
}

export function urgencyOf(unit: Situation, today: string): Urgency {
  if (unit.supplyStatus === 'cut') return 'cut';
  if (unit.cutNoticeDate !== null) return 'cutNotice';
  if (unit.supplyStatus === 'outage') return 'outage';
  return overdueBills(unit, today).length > 0 ? 'overdue' : 'none';
}

/** Units that are equally urgent keep their order, so the list does not shift from day to day. */
export function sortByUrgency<Unit extends Situation>(units: Unit[], today: string): Unit[] {
  return URGENCIES.flatMap((urgency) => units.filter((unit) => urgencyOf(unit, today) === urgency));
}

export function totalOwed(
  units: Situation[],
  today: string,
): { owedCents: number; overdueCents: number } {
  return {
    owedCents: sumCents(units.flatMap(billsToPay)),
    overdueCents: sumCents(units.flatMap((unit) => overdueBills(unit, today))),
  };
}
