import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { estimateHome, estimateSurcharge, estimateUse, MAX_WATTS, TypedUse } from './appliances';

const SEEDED = { seed: 60, numRuns: 1000 };
const EIGHTY_CENTS = 80_000;

const anyPrice = fc.nat(300_000);
const anyUse = fc.record({
  watts: fc.integer({ min: 1, max: MAX_WATTS }),
  hoursPerDay: fc.nat(2400).map((hundredths) => hundredths / 100),
  daysPerMonth: fc.integer({ min: 1, max: 31 }),
});

const typed = (watts, hoursPerDay, daysPerMonth) =>
  v.safeParse(TypedUse, { watts, hoursPerDay, daysPerMonth });

test.each([
  ['1000', '2', '30', 60, 4800],
  ['1000', '1,5', '30', 45, 3600],
  ['1000', '1.5', '30', 45, 3600],
  ['5.500', '0,5', '30', 82.5, 6600],
  ['1000', '0', '1', 0, 0],
  ['1000', '24', '31', 744, 59_520],
])('%s W for %s h on %s days is %d kWh and %d cents', (watts, hours, days, kwh, amountCents) => {
  expect(estimateUse(typed(watts, hours, days).output, EIGHTY_CENTS)).toEqual({ kwh, amountCents });
});

test.each([
  ['0', '1', '30'],
  ['50001', '1', '30'],
  ['5,5', '1', '30'],
  ['100', '24,1', '30'],
  ['100', '-1', '30'],
  ['100', '1', '0'],
  ['100', '1', '32'],
  ['100', '1', '1,5'],
])('%s W for %s h on %s days is refused', (watts, hours, days) => {
  expect(typed(watts, hours, days).success).toBe(false);
});

test('half a cent rounds up, where floating point would round it down', () => {
  expect(estimateUse({ watts: 1005, hoursPerDay: 1, daysPerMonth: 1 }, 100_000).amountCents).toBe(
    101,
  );
});

test('an estimate follows the formula to within half a cent', () => {
  fc.assert(
    fc.property(anyUse, anyPrice, (use, price) => {
      const kwh = (use.watts * use.hoursPerDay * use.daysPerMonth) / 1000;
      const estimate = estimateUse(use, price);
      expect(estimate.kwh).toBeCloseTo(kwh, 6);
      expect(Math.abs(estimate.amountCents - (kwh * price) / 1000)).toBeLessThan(0.500001);
    }),
    SEEDED,
  );
});

test('the total is the sum of its lines, in any order', () => {
  fc.assert(
    fc.property(fc.array(anyUse), anyPrice, (uses, price) => {
      const lines = uses.reduce((sum, use) => sum + estimateUse(use, price).amountCents, 0);
      expect(estimateHome(uses, price).amountCents).toBe(lines);
      expect(estimateHome(uses.toReversed(), price)).toEqual(estimateHome(uses, price));
    }),
    SEEDED,
  );
});

test('the flag is rounded once, so that small appliances count', () => {
  const chargers = Array(100).fill({ watts: 5, hoursPerDay: 1, daysPerMonth: 20 });
  expect(estimateSurcharge(chargers, 1885)).toEqual({ kwh: 10, amountCents: 19 });
});
