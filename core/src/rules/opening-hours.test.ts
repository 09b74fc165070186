import fc from 'fast-check';
import { expect, test } from 'vitest';

import { openingStatus, weeklySchedule } from './opening-hours';
import { addDays } from '../time/days';

const MORNING = { opens: '08:00', closes: '12:00' };
const AFTERNOON = { opens: '13:30', closes: '17:00' };
const on = (weekdays, ...periods) =>
  weekdays.flatMap((weekday) => periods.map((period) => ({ weekday, ...period })));
const HOURS = [...on([1, 2, 3, 4, 5], MORNING, AFTERNOON), ...on([6], MORNING)];

const closedUntil = (day, time) => ({ open: false, next: { day, time } });

test.each([
  ['before opening', '2027-01-07', '07:59', closedUntil('2027-01-07', '08:00')],
  ['as it opens', '2027-01-07', '08:00', { open: true, closes: '12:00' }],
  ['at lunch', '2027-01-07', '12:00', closedUntil('2027-01-07', '13:30')],
  ['on Saturday afternoon', '2027-01-09', '14:00', closedUntil('2027-01-11', '08:00')],
  ['on a national holiday', '2027-04-21', '10:00', closedUntil('2027-04-22', '08:00')],
  ['before two holidays', '2027-09-06', '17:00', closedUntil('2027-09-09', '08:00')],
])('a customer who looks %s is told when to come', (_, day, time, status) => {
  expect(openingStatus(HOURS, { day, time }, ['09-08'])).toEqual(status);
});

test('a closed centre is open at the time that it names', () => {
  const weekdays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const closedTime = fc.constantFrom('00:00', '07:59', '12:00', '17:00', '23:59');
  fc.assert(
    fc.property(weekdays, fc.nat(3650), closedTime, (days, offset, time) => {
      const hours = on(days, MORNING, AFTERNOON);
      const day = addDays('2027-01-01', offset);
      const { next } = openingStatus(hours, { day, time }, []);
      expect(next.day + next.time > day + time).toBe(true);
      expect(openingStatus(hours, next, []).open).toBe(true);
    }),
    { seed: 8, numRuns: 1000 },
  );
});

test('days in a row with the same hours share a line, and a closed day breaks it', () => {
  expect(weeklySchedule([...on([1, 2, 4], MORNING), ...on([0], AFTERNOON)])).toEqual([
    { firstWeekday: 1, lastWeekday: 2, periods: [MORNING] },
    { firstWeekday: 4, lastWeekday: 4, periods: [MORNING] },
    { firstWeekday: 0, lastWeekday: 0, periods: [AFTERNOON] },
  ]);
});
