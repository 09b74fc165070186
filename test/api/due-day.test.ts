import { randomUUID } from 'node:crypto';

import { changeDueDay, getDueDayTerms } from '@minha-luz/core/api/due-day';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import { expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { testRequestGuarantees } from '../support/request-guarantees';
import { useWorld } from '../support/use-world';

const world = await useWorld({ utilityTimeoutMs: 3000 });

const change = ({ call, unit }, dueDay, requestId = randomUUID()) =>
  call(changeDueDay, { params: { id: unit.id }, body: { requestId, dueDay } });
const termsOf = ({ call, unit }) => call(getDueDayTerms, { params: { id: unit.id } });

/** The customer at another time, by which her old session has lapsed. */
async function at(localTime, customer) {
  world.clock.set(`${localTime}-03:00`);
  return { ...customer, ...(await world.signIn(customer)) };
}

testRequestGuarantees(world, {
  utilityDecides: true,
  onceOnly: true,
  customer: () => world.customer(),
  send: (ana, requestId) => change(ana, 15, requestId),
  sendOther: (ana, requestId) => change(ana, 20, requestId),
});

test('a change shows at once, and a second one is refused with the date of the next', async () => {
  const ana = await world.customer();
  const { protocol } = await change(ana, 15);
  expect(await termsOf(ana)).toMatchObject({ dueDay: 15, protocolNumber: protocol.number });

  for (const dueDay of [15, 20]) {
    expect(await refusalOf(change(ana, dueDay))).toEqual({
      status: 409,
      code: 'due_day_changed_recently',
      nextChangeDate: '2028-01-07',
    });
  }
});

test.each([
  ['2027-01-07', '2028-01-06', '2028-01-07'],
  ['2028-02-29', '2029-02-28', '2029-03-01'],
])('changed on %s, the day is fixed through %s and free on %s', async (changed, last, next) => {
  const ana = await world.customer();
  await change(await at(`${changed}T23:30:00`, ana), 15);

  const tooSoon = change(await at(`${last}T23:59:59`, ana), 20);
  expect(await refusalOf(tooSoon)).toMatchObject({ nextChangeDate: next });
  await change(await at(`${next}T00:00:00`, ana), 20);
  expect(world.utility.ledger.get('unit', ana.unit.id).dueDay).toBe(20);
});

test('a change made by phone or at a counter counts too', async () => {
  const ana = await world.customer({ unit: { dueDayChangeDate: '2026-01-08' } });
  expect(await refusalOf(change(ana, 15))).toMatchObject({ nextChangeDate: '2027-01-08' });
});

test('only an offered day other than the present one is taken', async () => {
  const ana = await world.customer();
  for (const dueDay of [0, 4, 16, 26]) {
    expect(await refusalOf(change(ana, dueDay))).toEqual({
      status: 422,
      code: 'due_day_not_offered',
      dueDays: [5, 10, 15, 20, 25],
    });
  }
  expect(await refusalOf(change(ana, 10))).toMatchObject({ code: 'due_day_unchanged' });
});

test("a refusal by the utility gives its reason, and does not spend the year's change", async () => {
  const ana = await world.customer();
  world.utility.ledger.update('unit', ana.unit.id, { dueDay: 15 });
  expect(await refusalOf(change(ana, 15))).toMatchObject({
    code: 'refused_by_utility',
    reason: 'Este já é o dia de vencimento da unidade.',
  });
  await change(ana, 25);
  expect(await termsOf(ana)).toMatchObject({ dueDay: 25 });
});

test("a request that was lost does not spend the year's change", async () => {
  const [ana, requestId] = [await world.customer(), randomUUID()];
  world.utility.availability = 'down';
  await refusalOf(change(ana, 15, requestId));
  world.utility.availability = 'up';
  world.clock.advance(5 * MINUTE_MS);
  await world.drain();

  expect(await refusalOf(change(ana, 15, requestId))).toMatchObject({ code: 'request_lost' });
  await change(ana, 5);
  expect(await termsOf(ana)).toMatchObject({ dueDay: 5 });
});
