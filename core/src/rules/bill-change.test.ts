import fc from 'fast-check';
import { expect, test } from 'vitest';

import { energyCostCents, sumCents } from '../formats/numbers';
import { addDays } from '../time/days';
import { billChange, mainCause } from './bill-change';

const SEEDED = { seed: 291, numRuns: 2000 };

function billOf({ days = 30, kwh = 210, tariffMillicents = 80_000, ...charges } = {}) {
  const energy = energyCostCents(kwh, tariffMillicents);
  const items = Object.entries({ energy, tax: 4000, lighting: 1190, ...charges }).map(
    ([kind, amountCents]) => ({ kind, amountCents }),
  );
  const period = { startDate: '2026-11-10', endDate: addDays('2026-11-10', days) };
  return { kwh, tariffMillicents, period, items, amountCents: Math.max(0, sumCents(items)) };
}

const anyBill = fc
  .record(
    {
      days: fc.nat(100),
      kwh: fc.nat(2_000_000),
      tariffMillicents: fc.nat(300_000),
      energy: fc.nat(1_000_000),
      flag: fc.nat(100_000),
      tax: fc.nat(1_000_000),
      other: fc.integer({ min: -1_000_000, max: 1_000_000 }),
    },
    { requiredKeys: [] },
  )
  .map(billOf);

function changeBetween(before, after) {
  const moved = billChange(billOf(before), billOf(after)).filter((part) => part.amountCents !== 0);
  return Object.fromEntries(moved.map(({ cause, amountCents }) => [cause, amountCents]));
}

test('the parts are whole cents that add up to the difference', () => {
  fc.assert(
    fc.property(anyBill, anyBill, (before, after) => {
      const parts = billChange(before, after);
      expect(parts.every(({ amountCents }) => Number.isSafeInteger(amountCents))).toBe(true);
      expect(sumCents(parts)).toBe(after.amountCents - before.amountCents);
    }),
    SEEDED,
  );
});

test('no rounding hides in the other charges', () => {
  const plainBill = fc
    .record({ days: fc.nat(100), kwh: fc.nat(50_000), tariffMillicents: fc.nat(300_000) })
    .map(billOf);
  fc.assert(
    fc.property(plainBill, plainBill, (before, after) => {
      expect(billChange(before, after)).toContainEqual({ cause: 'other', amountCents: 0 });
    }),
    SEEDED,
  );
});

test.each([
  ['three more days at the same pace', { days: 33, kwh: 231 }, { days: 1680 }],
  ['less use in as many days', { kwh: 180 }, { dailyUse: -2400 }],
  ['the same use over more days', { days: 33 }, { days: 1680, dailyUse: -1680 }],
  ['a dearer tariff', { tariffMillicents: 85_000 }, { tariff: 1050 }],
  ['a flag', { flag: 396 }, { flag: 396 }],
  ['less tax', { tax: 3500 }, { taxes: -500 }],
  ['a fine and dearer street lighting', { other: 420, lighting: 1290 }, { other: 520 }],
])('%s is put down to just that', (_, after, parts) => {
  expect(changeBetween({}, after)).toEqual(parts);
});

test('under the minimum bill, what less use saves comes back as another charge', () => {
  const parts = changeBetween({ kwh: 40, energy: 4000 }, { kwh: 10, energy: 4000 });
  expect(parts).toEqual({ dailyUse: -2400, other: 2400 });
});

test('the main cause goes the way the bill went, even when another is larger', () => {
  const [before, after] = [billOf(), billOf({ kwh: 180, flag: 2000, tax: 5000 })];
  expect(mainCause(billChange(before, after))).toBe('flag');
  expect(mainCause(billChange(after, before))).toBe('flag');
  expect(mainCause(billChange(before, before))).toBeUndefined();
});
