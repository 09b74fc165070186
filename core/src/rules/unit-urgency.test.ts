import { expect, test } from 'vitest';

import { sortByUrgency, totalOwed, urgencyOf } from './unit-urgency';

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
