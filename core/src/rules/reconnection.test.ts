import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Payment } from '../api/reconnection';
import { Refusal } from '../http/refusal';
import { addDays, addMs, HOUR_MS } from '../time/days';
import { hourOfPaymentMatters, judgePaymentNotice, reconnectionRefusal } from './reconnection';

const SEEDED = { seed: 362, numRuns: 300 };

type Standing = Parameters<typeof reconnectionRefusal>[0];

const CALENDAR = { timeZone: 'America/Sao_Paulo', localHolidays: [] };
const FIRST_DAY = '2027-01-04';
const hoursIn = (hours: number): Date =>
  addMs(new Date(`${FIRST_DAY}T00:00-03:00`), hours * HOUR_MS);

// The cut, the notice's limit and the payment fall within four days, and the claim comes after.
const anyDay = fc.nat(3).map((count) => addDays(FIRST_DAY, count));
const cutHour = fc.nat(95);
const claimedAt = fc.integer({ min: 96, max: 300 }).map(hoursIn);
const anyPayment: fc.Arbitrary<Payment> = fc.record({
  paidDate: anyDay,
  channel: fc.constantFrom('pix', 'bank', 'lottery', 'other'),
  paidBeforeCut: fc.boolean(),
});
const cutForDebt: fc.Arbitrary<Standing> = fc.record({
  unit: fc.record({
    id: fc.constant('123456'),
    supplyStatus: fc.constant('cut'),
    cut: cutHour.map((hour) => ({ reason: 'debt' as const, at: hoursIn(hour).toISOString() })),
    cutNoticeDate: fc.option(anyDay),
    zone: fc.constantFrom('urban', 'rural'),
    reconnectionFeeCents: fc.nat(),
  }),
  overdueBills: fc.subarray([{ id: 'november' }, { id: 'december' }]),
});

function isWrongful(standing: Standing, payment: Payment): boolean {
  const verdict = judgePaymentNotice(standing, payment, hoursIn(96), CALENDAR);
  return !(verdict instanceof Refusal) && verdict.wrongfulCut;
}

test('a customer who was cut for debt and has paid always has a way to ask for power', () => {
  fc.assert(
    fc.property(cutForDebt, anyPayment, claimedAt, (standing, payment, now) => {
      const mayAsk = reconnectionRefusal(standing) === null;
      const mayProve = !(judgePaymentNotice(standing, payment, now, CALENDAR) instanceof Refusal);
      expect(mayAsk || mayProve).toBe(true);
      expect(mayAsk).toBe(standing.overdueBills.length === 0);
    }),
    SEEDED,
  );
});

test('no payment brings a crew to a unit that is supplied, or cut for safety', () => {
  const beyondPayment = fc.constantFrom<[Partial<Standing['unit']>, string]>(
    [{ supplyStatus: 'normal', cut: null }, 'unit_not_cut'],
    [{ supplyStatus: 'outage', cut: null }, 'unit_not_cut'],
    [{ cut: { reason: 'safety', at: hoursIn(95).toISOString() } }, 'cut_for_safety'],
  );
  fc.assert(
    fc.property(cutForDebt, beyondPayment, anyPayment, (base, [supply, code], payment) => {
      const standing = { ...base, unit: { ...base.unit, ...supply } };
      expect(reconnectionRefusal(standing)).toMatchObject({ code });
      expect(judgePaymentNotice(standing, payment, hoursIn(96), CALENDAR)).toMatchObject({ code });
    }),
    SEEDED,
  );
});

test('a wrongful cut is due back in four hours, and any other in no less than a day', () => {
  fc.assert(
    fc.property(cutForDebt, anyPayment, claimedAt, (standing, payment, now) => {
      const verdict = judgePaymentNotice(standing, payment, now, CALENDAR);
      fc.pre(!(verdict instanceof Refusal));
      const hours = (verdict.deadline.getTime() - now.getTime()) / HOUR_MS;
      if (verdict.wrongfulCut) expect(hours).toBe(4);
      else expect(hours).toBeGreaterThanOrEqual(24);
    }),
    SEEDED,
  );
});

test('having paid earlier, or by Pix, never weakens a claim of a wrongful cut', () => {
  fc.assert(
    fc.property(cutForDebt, anyPayment, (standing, payment) => {
      fc.pre(isWrongful(standing, payment));
      const dayBefore = { paidDate: addDays(payment.paidDate, -1), paidBeforeCut: false };
      expect(isWrongful(standing, { ...payment, ...dayBefore })).toBe(true);
      expect(isWrongful(standing, { ...payment, channel: 'pix' })).toBe(true);
    }),
    SEEDED,
  );
});

test("past the notice's limit, only a Pix that came first makes a cut wrongful, by the local day", () => {
  fc.assert(
    fc.property(cutForDebt, anyPayment, cutHour, (base, { channel }, paidHour) => {
      const standing = { ...base, unit: { ...base.unit, cutNoticeDate: FIRST_DAY } };
      const cameFirst = hoursIn(paidHour).toISOString() < (base.unit.cut?.at ?? '');
      const paidDate = addDays(FIRST_DAY, Math.floor(paidHour / 24));
      const unasked = { paidDate, channel, paidBeforeCut: false };

      // The form asks for the hour only where it matters, and the verdict must not suffer by that.
      const asked = hourOfPaymentMatters(standing.unit, unasked, CALENDAR.timeZone);
      const payment = { ...unasked, paidBeforeCut: asked && cameFirst };
      expect(isWrongful(standing, payment)).toBe(channel === 'pix' && cameFirst);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});
