import { expect, test } from 'vitest';

import { averageKwh, consumptionHistory, percentOverLastYear } from './consumption-history';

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
