import { energyCostCents, sumCents } from '../formats/numbers';
import type { Bill } from '../utility/records';
import { chargedFor, daysBilled } from './bill-charges';

type Charged = Pick<Bill, 'amountCents' | 'kwh' | 'period' | 'tariffMillicents' | 'items'>;

export type ChangeCause = 'days' | 'dailyUse' | 'tariff' | 'flag' | 'taxes' | 'other';

export interface ChangePart {
  cause: ChangeCause;
  amountCents: number;
}

/**
 * Splits the difference between two bills by cause. The energy's cost goes from the old to the new
 * one factor at a time, and each step is rounded once, so that no cent is lost between them.
 */
export function billChange(before: Charged, after: Charged): ChangePart[] {
  const kwhAtOldPace = (before.kwh * daysBilled(after)) / daysBilled(before);
  const oldCost = energyCostCents(before.kwh, before.tariffMillicents);
  const withNewDays = energyCostCents(kwhAtOldPace, before.tariffMillicents);
  const withNewUse = energyCostCents(after.kwh, before.tariffMillicents);
  const newCost = energyCostCents(after.kwh, after.tariffMillicents);

  const explained: ChangePart[] = [
    { cause: 'days', amountCents: withNewDays - oldCost },
    { cause: 'dailyUse', amountCents: withNewUse - withNewDays },
    { cause: 'tariff', amountCents: newCost - withNewUse },
    { cause: 'flag', amountCents: chargedFor(after, 'flag') - chargedFor(before, 'flag') },
    { cause: 'taxes', amountCents: chargedFor(after, 'tax') - chargedFor(before, 'tax') },
  ];
  // Street lighting, fines, credits, and what a minimum bill charges beyond the use (art. 291).
  const restCents = after.amountCents - before.amountCents - sumCents(explained);
  return [...explained, { cause: 'other', amountCents: restCents }];
}

/** The cause that pushed hardest the way the bill went. An unchanged bill has none. */
export function mainCause(parts: readonly ChangePart[]): ChangeCause | undefined {
  const direction = Math.sign(sumCents(parts));
  const pushing = parts.filter(({ amountCents }) => amountCents * direction > 0);
  return pushing.sort((a, b) => (b.amountCents - a.amountCents) * direction)[0]?.cause;
}
