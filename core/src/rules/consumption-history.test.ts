import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMonths } from '../time/days';
import {
  averageKwh,
  consumptionHistory,
  peakKwh,
  percentOverLastYear,
} from './consumption-history';

const SEEDED = { seed: 13, numRuns: 100 };

const billsOf = (...months) => months.map(([refMonth, kwh]) => ({ refMonth, kwh }));

test('a month with no bill is a gap, which does not pull the average down', () => {
  const bills = billsOf(['2026-12', 200], ['2026-12', 40], ['2026-10', 0], ['2025-11', 900]);
  const history = consumptionHistory(bills, '2026-12');
  expect(history).toHaveLength(13);
  expect(history[0]).toEqual({ month: '2025-12', kwh: null });
  expect(history.slice(-3).map(({ kwh }) => kwh)).toEqual([0, null, 240]);
  expect(averageKwh(history)).toBe(120);
});

test.each([
  [197, 234, 19],
  [200, 0, -100],
  [0, 234, null],
])('from %i kWh a year ago to %i is %s per cent', (before, now, percent) => {
  const bills = billsOf(['2025-12', before], ['2026-12', now]);
  expect(percentOverLastYear(bills, '2026-12')).toBe(percent);
  expect(percentOverLastYear(bills, '2025-12')).toBeNull();
});

const anyMonth = fc.nat(30).map((count) => addMonths('2025-01', count));
const anyBills = fc.array(fc.record({ refMonth: anyMonth, kwh: fc.nat(5000) }));
const yearBefore = (month) => month.replace(/^\d+/, (year) => year - 1);
const totalKwh = (parts) => parts.reduce((total, { kwh }) => total + (kwh ?? 0), 0);

test('the chart holds every kWh billed since the same month last year, and no other', () => {
  fc.assert(
    fc.property(anyBills, anyMonth, (bills, last) => {
      const since = bills.filter(
        ({ refMonth }) => refMonth >= yearBefore(last) && refMonth <= last,
      );
      expect(totalKwh(consumptionHistory(bills, last))).toBe(totalKwh(since));
    }),
    SEEDED,
  );
});

test('the average lies among the billed months, and no bar outgrows the chart', () => {
  fc.assert(
    fc.property(anyBills, anyMonth, fc.nat(5000), (bills, last, lastKwh) => {
      const history = consumptionHistory([...bills, ...billsOf([last, lastKwh])], last);
      const bars = history.map(({ kwh }) => kwh).filter((kwh) => kwh !== null);
      expect(averageKwh(history)).toBeGreaterThanOrEqual(Math.min(...bars));
      expect(averageKwh(history)).toBeLessThanOrEqual(Math.max(...bars));
      expect(bars.every((kwh) => kwh / peakKwh(history) <= 1)).toBe(true);
    }),
    { ...SEEDED, examples: [[[], '2026-12', 0]] },
  );
});
