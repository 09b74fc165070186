import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sortByUrgency, totalOwed, urgencyOf } from './unit-urgency';

const SEEDED = { seed: 360, numRuns: 100 };

const TODAY = '2027-01-20';
const bill = (dueDate, amountCents = 100, payableUntil = null) => ({
  dueDate,
  payableUntil,
  amountCents,
});
const unit = (id, fields = {}) => ({
  id,
  supplyStatus: 'normal',
  cutNoticeDate: null,
  unpaidBills: [],
  ...fields,
});

test('units are ordered cut, cut notice, outage, overdue, and otherwise stay as they were', () => {
  const units = [
    unit('paid'),
    unit('overdue', { unpaidBills: [bill('2027-01-19')] }),
    unit('open', { unpaidBills: [bill('2027-01-25')] }),
    unit('outage', { supplyStatus: 'outage', unpaidBills: [bill('2026-12-10')] }),
    unit('notice', { supplyStatus: 'outage', cutNoticeDate: '2027-02-01' }),
    unit('cut', { supplyStatus: 'cut', cutNoticeDate: '2027-01-02' }),
  ];
  const order = sortByUrgency(units, TODAY).map(({ id }) => id);
  expect(order).toEqual(['cut', 'notice', 'outage', 'overdue', 'paid', 'open']);
});

test('a bill that can still be paid on time today makes no unit urgent', () => {
  const unpaidBills = [bill(TODAY), bill('2027-01-17', 100, TODAY)];
  expect(urgencyOf(unit('a', { unpaidBills }), TODAY)).toBe('none');
  expect(urgencyOf(unit('a', { unpaidBills }), '2027-01-21')).toBe('overdue');
});

test('the total owed counts every unpaid bill, and says how much of it is overdue', () => {
  const units = [
    unit('a', { unpaidBills: [bill('2026-12-20', 18_745), bill(TODAY, 23_618)] }),
    unit('b', { unpaidBills: [bill('2027-01-19', 1)] }),
    unit('c'),
  ];
  expect(totalOwed(units, TODAY)).toEqual({ owedCents: 42_364, overdueCents: 18_746 });
});

const anyBill = fc.record({
  dueDate: fc.constantFrom('2026-12-20', '2027-01-19', TODAY),
  payableUntil: fc.constantFrom(null, TODAY),
  amountCents: fc.integer({ min: 1, max: 1_000_000 }),
  noCodeReason: fc.constantFrom(null, 'too_small', 'direct_debit'),
});
const anySituation = fc.record({
  supplyStatus: fc.constantFrom('normal', 'outage', 'cut'),
  cutNoticeDate: fc.constantFrom(null, '2027-02-01'),
  unpaidBills: fc.array(anyBill, { maxLength: 3 }),
});
const anyUnits = fc.array(anySituation).map((all) => all.map((fields, id) => unit(id, fields)));

test('sorting shows every unit once, and never swaps two that are equally urgent', () => {
  const idsByUrgency = (units) => {
    const ids = {};
    for (const one of units) (ids[urgencyOf(one, TODAY)] ??= []).push(one.id);
    return ids;
  };
  fc.assert(
    fc.property(anyUnits, (units) => {
      const before = idsByUrgency(units);
      expect(idsByUrgency(sortByUrgency(units, TODAY))).toEqual(before);
    }),
    SEEDED,
  );
});

test('as days pass the same amount is owed, and it goes from none overdue to all', () => {
  fc.assert(
    fc.property(anyUnits, (units) => {
      const { owedCents, overdueCents } = totalOwed(units, TODAY);
      expect(totalOwed(units, '2026-01-01')).toEqual({ owedCents, overdueCents: 0 });
      expect(overdueCents).toBeLessThanOrEqual(owedCents);
      expect(totalOwed(units, '2028-01-01')).toEqual({ owedCents, overdueCents: owedCents });
    }),
    SEEDED,
  );
});
