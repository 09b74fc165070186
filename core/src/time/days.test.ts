import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { addDays, addMonths, Day, daysBetween, Instant, monthOf, weekdayOf } from './days';

const SEEDED = { seed: 365, numRuns: 1000 };

const anyInstant = fc.date({ min: new Date('1990'), max: new Date('2110'), noInvalidDate: true });
const anyDay = anyInstant.map((instant) => instant.toISOString().slice(0, 10));
const anyCount = fc.integer({ min: -3000, max: 3000 });

test('adding days gives a real day that far away, on the right weekday', () => {
  fc.assert(
    fc.property(anyDay, anyCount, (day, count) => {
      const moved = v.parse(Day, addDays(day, count));
      expect(daysBetween(day, moved)).toBe(count);
      expect(moved > day).toBe(count > 0);
      expect(weekdayOf(moved)).toBe((weekdayOf(day) + count + 7000) % 7);
    }),
    SEEDED,
  );
});

test('adding months carries into the year', () => {
  const ordinal = (month) => Number(month.slice(0, 4)) * 12 + Number(month.slice(5));
  fc.assert(
    fc.property(anyDay.map(monthOf), anyCount, (month, count) => {
      expect(ordinal(addMonths(month, count))).toBe(ordinal(month) + count);
    }),
    SEEDED,
  );
});

test('29 February is a day only in leap years', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1900, max: 2400 }), (year) => {
      const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
      expect(v.is(Day, `${year}-02-29`)).toBe(leap);
      expect(v.is(Instant, `${year}-02-29T12:00:00Z`)).toBe(leap);
    }),
    SEEDED,
  );
});

test('an instant reads the same whichever offset it was written in', () => {
  fc.assert(
    fc.property(anyInstant, fc.integer({ min: 2, max: 5 }), (instant, hours) => {
      const local = new Date(instant.getTime() - hours * 3_600_000).toISOString();
      expect(v.parse(Instant, local.replace('Z', `-0${hours}:00`))).toBe(instant.toISOString());
    }),
    SEEDED,
  );
});

test('an instant that would not be valid once in UTC is not valid with its offset', () => {
  expect(v.is(Instant, '2999-12-31T20:59:59-03:00')).toBe(true);
  expect(v.is(Instant, '2999-12-31T23:59:59-03:00')).toBe(false);
});
