import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { addDays, Day } from '../time/days';
import { dueDayFixedUntil, dueDayRefusal, nextChangeDateAfter } from './due-day';

test('the next change falls on the first real day that is twelve months on', () => {
  const anyDay = fc.nat(7300).map((offset) => addDays('2024-01-01', offset));
  fc.assert(
    fc.property(anyDay, (dueDayChangeDate) => {
      const next = nextChangeDateAfter(dueDayChangeDate);
      const anniversary = dueDayChangeDate.replace(/^\d+/, (year) => Number(year) + 1);
      const eve = addDays(next, -1);
      expect(v.is(Day, next) && eve < anniversary && anniversary <= next).toBe(true);
      expect(dueDayFixedUntil({ dueDayChangeDate }, eve)).toBe(next);
      expect(dueDayFixedUntil({ dueDayChangeDate }, next)).toBeNull();
    }),
    { seed: 338, numRuns: 1000, examples: [['2028-02-29'], ['2027-12-31']] },
  );
});

test("the days on offer are the profile's", () => {
  const refusalOf = (dueDay) =>
    dueDayRefusal(
      { dueDay: 1, dueDayChangeDate: null },
      dueDay,
      [1, 6, 11, 16, 21, 26],
      '2027-01-07',
    );
  expect(refusalOf(26)).toBeNull();
  expect(refusalOf(25).code).toBe('due_day_not_offered');
});
