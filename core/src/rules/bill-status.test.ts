import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../time/days';
import { billStatus } from './bill-status';

const SEEDED = { seed: 339, numRuns: 1000 };

const anyDay = fc.nat(20_000).map((count) => addDays('2000-01-01', count));
const daysLate = fc.oneof(fc.integer({ min: -5, max: 5 }), fc.integer({ min: -800, max: 800 }));

test('a bill is overdue from the day after the last on which it may be paid', () => {
  fc.assert(
    fc.property(anyDay, fc.nat(4), daysLate, (dueDate, grace, late) => {
      const bill = { dueDate, payableUntil: grace === 0 ? null : addDays(dueDate, grace) };
      expect(billStatus(bill, addDays(dueDate, late))).toBe(late > grace ? 'overdue' : 'open');
    }),
    SEEDED,
  );
});

test('a paid bill is paid on any day', () => {
  fc.assert(
    fc.property(anyDay, anyDay, (dueDate, today) => {
      expect(billStatus({ dueDate, payableUntil: null, payment: {} }, today)).toBe('paid');
    }),
    SEEDED,
  );
});

test('a bill that is too small to collect is never overdue, unlike a direct debit that failed', () => {
  const bill = { dueDate: '2027-01-20', payableUntil: null };
  expect(billStatus({ ...bill, noCodeReason: 'too_small' }, '2027-03-01')).toBe('open');
  expect(billStatus({ ...bill, noCodeReason: 'direct_debit' }, '2027-03-01')).toBe('overdue');
});
