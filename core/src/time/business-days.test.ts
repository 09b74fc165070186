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
