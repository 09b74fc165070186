import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addBusinessDays, isBusinessDay } from './business-days';
import { addDays, daysBetween } from './days';
import { isHoliday } from './holidays';

const daysFrom = (day, count) => Array.from({ length: count }, (_, index) => addDays(day, index));

test('a year has ten national holidays, and Carnival is not one of them', () => {
  const holidays = daysFrom('2027-01-01', 365).filter((day) => isHoliday(day, []));
  expect(holidays.map((day) => day.slice(5)).join(' ')).toBe(
    '01-01 03-26 04-21 05-01 09-07 10-12 11-02 11-15 11-20 12-25',
  );
});

test.each(['2024-03-29', '2025-04-18', '2035-03-23', '2038-04-23', '2049-04-16', '2076-04-17'])(
  '%s is Good Friday',
  (day) => expect(isHoliday(day, [])).toBe(true),
);

test('a local holiday holds every year, or in the one year that it names', () => {
  const local = ['09-08', '2027-05-27'];
  expect(isHoliday('2031-09-08', local)).toBe(true);
  expect(isHoliday('2027-05-27', local)).toBe(true);
  expect(isHoliday('2028-05-27', local)).toBe(false);
});

test('counting business days skips the first day and ends on a business day', () => {
  const anyDay = fc.nat(7300).map((offset) => addDays('2024-01-01', offset));
  fc.assert(
    fc.property(anyDay, fc.integer({ min: 1, max: 30 }), (start, count) => {
      const end = addBusinessDays(start, count, ['09-08']);
      const counted = daysFrom(addDays(start, 1), daysBetween(start, end)).filter((day) =>
        isBusinessDay(day, ['09-08']),
      );
      expect(counted).toHaveLength(count);
      expect(counted.at(-1)).toBe(end);
    }),
    { seed: 656 },
  );
});

/** The anonymous Gregorian computus, which reaches Easter by other steps than Gauss's. */
function easterOf(year) {
  const over = (dividend, divisor) => Math.floor(dividend / divisor);
  const [cycle, century, rest] = [year % 19, over(year, 100), year % 100];
  const drift = over(century - over(century + 8, 25) + 1, 3);
  const toMoon = (19 * cycle + century - over(century, 4) - drift + 15) % 30;
  const toSunday = (32 + 2 * (century % 4) + 2 * over(rest, 4) - toMoon - (rest % 4)) % 7;
  const weeksBack = over(cycle + 11 * toMoon + 22 * toSunday, 451);
  return addDays(`${year}-03-22`, toMoon + toSunday - 7 * weeksBack);
}

test('Good Friday is a holiday in any year', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1900, max: 2999 }), (year) =>
      isHoliday(addDays(easterOf(year), -2), []),
    ),
    { seed: 656, numRuns: 500 },
  );
});
