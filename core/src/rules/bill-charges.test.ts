import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sumCents } from '../formats/numbers';
import { addDays } from '../time/days';
import { chargedFor, daysBilled, isUseAtTariff } from './bill-charges';

const SEEDED = { seed: 291, numRuns: 100 };
const KINDS = ['energy', 'flag', 'tax', 'lighting', 'other'];

test('a reading in the middle of a period neither adds a day nor loses one', () => {
  const anyDay = fc.nat(7300).map((count) => addDays('2020-01-01', count));
  const readings = fc.uniqueArray(anyDay, { minLength: 3, maxLength: 3 });
  const billed = (startDate, endDate) => daysBilled({ period: { startDate, endDate } });
  fc.assert(
    fc.property(readings, (days) => {
      const [first, middle, last] = days.toSorted();
      expect(billed(first, middle) + billed(middle, last)).toBe(billed(first, last));
    }),
    SEEDED,
  );
});

test('the charges of each kind add up to all the items', () => {
  const anyItem = fc.record({ kind: fc.constantFrom(...KINDS), amountCents: fc.integer() });
  fc.assert(
    fc.property(fc.array(anyItem), (items) => {
      const charges = KINDS.map((kind) => ({ amountCents: chargedFor({ items }, kind) }));
      expect(sumCents(charges)).toBe(sumCents(items));
    }),
    SEEDED,
  );
});

test('use is at the tariff whichever way its cents were rounded, but not with a kWh more', () => {
  const anyTariff = fc.integer({ min: 10_000, max: 300_000 });
  fc.assert(
    fc.property(fc.nat(100_000), anyTariff, (kwh, tariffMillicents) => {
      const atTariff = (amountCents) =>
        isUseAtTariff({ kwh, tariffMillicents }, { kind: 'energy', amountCents });
      for (const round of [Math.floor, Math.ceil]) {
        expect(atTariff(round((kwh * tariffMillicents) / 1000))).toBe(true);
        expect(atTariff(round(((kwh + 1) * tariffMillicents) / 1000))).toBe(false);
      }
    }),
    SEEDED,
  );
});
