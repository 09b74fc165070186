import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { TypedInteger } from '../formats/numbers';
import { Refusal } from '../http/refusal';
import { estimateBill, judgeReading, recentAverageKwh } from './self-reading';
import { addMonths } from '../time/days';

const SEEDED = { seed: 291, numRuns: 1000 };

const anyMeter = fc.integer({ min: 4, max: 9 }).chain((digits) =>
  fc.record({
    digits: fc.constant(digits),
    constant: fc.integer({ min: 1, max: 200 }),
    lastReading: fc.nat(10 ** digits - 1),
  }),
);

test('a dial that advanced by under 5% of a turn gives that advance, wrapped or not', () => {
  fc.assert(
    fc.property(anyMeter, fc.nat(), (meter, seed) => {
      const turn = 10 ** meter.digits;
      const advance = seed % (turn / 20);
      const value = (meter.lastReading + advance) % turn;
      expect(judgeReading({ meter, averageKwh: null }, value)).toEqual({
        consumptionKwh: advance * meter.constant,
        doubts: value < meter.lastReading ? ['wrapped'] : [],
      });
    }),
    SEEDED,
  );
});

test('no reading gives a negative consumption, and no lower one passes unquestioned', () => {
  fc.assert(
    fc.property(anyMeter, fc.nat(), (meter, seed) => {
      const value = seed % 10 ** meter.digits;
      const reading = judgeReading({ meter, averageKwh: null }, value);
      if (reading instanceof Refusal) return value < meter.lastReading;
      return (
        reading.consumptionKwh >= 0 && (value >= meter.lastReading || reading.doubts.length > 0)
      );
    }),
    SEEDED,
  );
});

const monthly = (history: number[]) =>
  history.map((kwh, age) => ({ kwh, refMonth: addMonths('2026-12', -age) }));

test('the average is of twelve months, however many bills they had', () => {
  const bills = monthly([...Array<number>(12).fill(200), 9000]);
  expect(recentAverageKwh(bills)).toBe(200);
  expect(recentAverageKwh([{ refMonth: '2026-11', kwh: 12 }, ...bills])).toBe(201);
  expect(recentAverageKwh([])).toBeNull();
});

test('the question starts exactly above three times the average, whatever its decimals', () => {
  const meter = { digits: 9, constant: 1, lastReading: 0 };
  fc.assert(
    fc.property(fc.array(fc.nat(100_000), { minLength: 1, maxLength: 12 }), (history) => {
      const terms = { meter, averageKwh: recentAverageKwh(monthly(history)) };
      const limit = Math.floor((3 * history.reduce((a, b) => a + b)) / history.length);
      expect(judgeReading(terms, limit).doubts).toEqual([]);
      expect(judgeReading(terms, limit + 1).doubts).toEqual(['high']);
    }),
    SEEDED,
  );
});

test.each([
  ['single_phase', 29, 30, 2400],
  ['single_phase', 31, 31, 2480],
  ['two_phase', 0, 50, 4000],
  ['three_phase', 99, 100, 8000],
  ['three_phase', 220, 220, 17_600],
])('%s, %i kWh is billed as %i', (connection, kwh, billedKwh, amountCents) => {
  expect(estimateBill({ connection, tariffMillicents: 80_000 }, kwh)).toEqual({
    billedKwh,
    amountCents,
  });
});

test('a reading is typed with a thousands mark, or with the zeros of the dial', () => {
  expect(['10.720', '00120'].map((typed) => v.parse(TypedInteger, typed))).toEqual([10_720, 120]);
});
