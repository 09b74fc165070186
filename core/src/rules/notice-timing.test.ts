import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, addMs, HOUR_MS } from '../time/days';
import { billStatus } from './bill-status';
import { isImminent, isReminderDue } from './notice-timing';

const SEEDED = { seed: 436, numRuns: 200 };

const anyDay = fc.nat(20_000).map((count) => addDays('2000-01-01', count));
const anyInstant = fc.date({ min: new Date('2000'), max: new Date('2060'), noInvalidDate: true });
const upTo = (length: number): number[] => Array.from({ length }, (_, index) => index);

test('a reminder falls due on the first overdue day from the third on, and stays due', () => {
  fc.assert(
    fc.property(anyDay, fc.nat(5), (dueDate, grace) => {
      const bill = { dueDate, payableUntil: grace ? addDays(dueDate, grace) : null, payment: null };
      const days = upTo(15).map((count) => addDays(dueDate, count - 5));
      const dueOn = days.filter((day) => isReminderDue(bill, day));

      expect(dueOn[0]).toBe(addDays(dueDate, Math.max(3, grace + 1)));
      expect(dueOn).toEqual(days.slice(-dueOn.length));
      expect(dueOn.every((day) => billStatus(bill, day) === 'overdue')).toBe(true);
    }),
    SEEDED,
  );
});

test('hourly checks find a planned shutdown imminent on the 72 before it starts, and no other', () => {
  const phase = fc.oneof(fc.constant(0), fc.nat(HOUR_MS - 1));
  const anyStatus = fc.constantFrom('planned', 'active', 'restored', 'cancelled');
  fc.assert(
    fc.property(anyInstant, phase, anyStatus, (start, phaseMs, status) => {
      const checks = upTo(100).map((hour) => addMs(start, (hour - 90) * HOUR_MS + phaseMs));
      const found = checks.filter((now) => isImminent({ status, start: start.toISOString() }, now));
      const beforeStart = checks.filter((now) => now < start);
      expect(found).toEqual(status === 'planned' ? beforeStart.slice(-72) : []);
    }),
    SEEDED,
  );
});
