import { energyCostCents, sumCents } from '../formats/numbers';
import { daysBetween } from '../time/days';
import type { Bill, BillItem } from '../utility/records';

/** A period that starts and ends on one day counts as that day. */
export function daysBilled({ period }: Pick<Bill, 'period'>): number {
  return Math.max(1, daysBetween(period.startDate, period.endDate));
}

export function chargedFor({ items }: Pick<Bill, 'items'>, kind: BillItem['kind']): number {
  return sumCents(items.filter((item) => item.kind === kind));
}

/** Whether an item is simply the kWh times the tariff. On a minimum bill it is not (art. 291). */
export function isUseAtTariff(
  bill: Pick<Bill, 'kwh' | 'tariffMillicents'>,
  item: BillItem,
): boolean {
  const useCents = energyCostCents(bill.kwh, bill.tariffMillicents);
  // Some billing systems drop a fraction of a cent where others round it.
  return item.kind === 'energy' && Math.abs(item.amountCents - useCents) <= 1;
}
