import { randomUUID } from 'node:crypto';

import { getReconnectionTerms, requestReconnection } from '@minha-luz/core/api/reconnection';
import { DAY_MS } from '@minha-luz/core/time/days';
import { expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { testRequestGuarantees } from '../support/request-guarantees';
import { useWorld } from '../support/use-world';

const world = await useWorld({ utilityTimeoutMs: 3000 });
const { ledger, office } = world.utility;

const CUT = { supplyStatus: 'cut', cut: { reason: 'debt', at: '2027-01-06T13:00:00.000Z' } };

const cutCustomer = ({ unpaid = 0, ...unit } = {}) =>
  world.customer({ unit: { ...CUT, ...unit }, billing: { unpaid } });
const ask = ({ call, unit }, body = {}) =>
  call(requestReconnection, {
    params: { id: unit.id },
    body: { requestId: randomUUID(), phone: '(41) 99999-0000', ...body },
  });
const termsOf = ({ call, unit }) => call(getReconnectionTerms, { params: { id: unit.id } });

testRequestGuarantees(world, {
  utilityDecides: true,
  onceOnly: true,
  customer: () => cutCustomer(),
  send: (ana, requestId) => ask(ana, { requestId }),
  sendOther: (ana, requestId) => ask(ana, { requestId, phone: '4133330000' }),
});

test('each overdue bill stands in the way until it is paid, and one not yet due does not', async () => {
  const ana = await cutCustomer({ unpaid: 3 });
  const [, newer, older] = ana.bills;
  expect((await termsOf(ana)).overdueBills).toMatchObject(
    [older, newer].map(({ id, barcode, pixCode }) => ({ id, barcode, pixCode })),
  );

  office.payBill(older.id);
  await world.drain();
  expect(await refusalOf(ask(ana))).toEqual({
    status: 409,
    code: 'bills_overdue',
    billIds: [newer.id],
  });

  office.payBill(newer.id);
  await world.drain();
  expect(ledger.requestsOf((await ask(ana)).protocol.number)).toMatchObject([
    { details: { phone: '41999990000', feeCents: 1180 } },
  ]);
});

test('a bill due on a Sunday stands in the way only from Tuesday', async () => {
  const [ana, bia] = [await cutCustomer({ unpaid: 1 }), await cutCustomer({ unpaid: 1 })];
  world.clock.set('2027-01-11T23:59:59-03:00');
  await ask(ana);
  world.clock.advance(1000);
  expect(await refusalOf(ask(bia))).toMatchObject({ code: 'bills_overdue' });
});

test("neither the last holder's debts nor those of another unit stand in the way", async () => {
  const { unit } = await cutCustomer({ unpaid: 3 });
  const bia = await world.customer({ billing: { unpaid: 3 } });
  await world.link(bia, office.changeHolder(unit.id, bia.unit.holder));
  const { protocol } = await ask({ ...bia, unit });
  expect(ledger.requestsOf(protocol.number)).toMatchObject([{ unitId: unit.id }]);
});

test.each([
  ['Friday at 17h', 'urban', '2027-01-08T17:00:00', '2027-01-09T17:00:00'],
  ['Friday at 18h sharp', 'urban', '2027-01-08T18:00:00', '2027-01-09T18:00:00'],
  ['Friday just after 18h', 'urban', '2027-01-08T18:00:01', '2027-01-12T08:00:00'],
  ['Friday at 19h', 'urban', '2027-01-08T19:00:00', '2027-01-12T08:00:00'],
  ['Friday before 8h', 'urban', '2027-01-08T07:59:59', '2027-01-09T08:00:00'],
  ['Saturday at noon', 'urban', '2027-01-09T12:00:00', '2027-01-12T08:00:00'],
  ['Good Friday at noon', 'urban', '2027-03-26T12:00:00', '2027-03-30T08:00:00'],
  ['Friday at 17h', 'rural', '2027-01-08T17:00:00', '2027-01-10T17:00:00'],
])('the deadline for a request on %s, %s', async (_when, zone, askedAt, due) => {
  world.clock.set(`${askedAt}-03:00`);
  const { protocol } = await ask(await cutCustomer({ zone }));
  const deadline = new Date(`${due}-03:00`).toISOString();
  expect(protocol.deadline).toBe(deadline);
  expect(ledger.requestsOf(protocol.number)).toMatchObject([{ deadline }]);
});

test('a second request is refused while the first is open, and taken once it is rejected', async () => {
  const ana = await cutCustomer();
  const { protocol } = await ask(ana);
  office.moveProtocol(protocol.number, 'in_progress');
  await world.drain();
  expect((await termsOf(ana)).reconnection).toEqual(protocol);
  expect(await refusalOf(ask(ana))).toEqual({
    status: 409,
    code: 'request_in_progress',
    protocolNumber: protocol.number,
  });

  office.moveProtocol(protocol.number, 'rejected', 'Sem acesso ao medidor.');
  await world.drain();
  expect((await ask(ana)).protocol.number).not.toBe(protocol.number);
});

test('a protocol left open from an earlier cut does not block the next one', async () => {
  const ana = await cutCustomer();
  const { protocol } = await ask(ana);
  office.reconnect(ana.unit.id);
  world.clock.advance(60 * DAY_MS);
  office.cut(ana.unit.id, 'debt');
  await world.drain();
  expect((await ask(ana)).protocol.number).not.toBe(protocol.number);
});

test.each([
  ['is supplied', { supplyStatus: 'normal', cut: null }, 'unit_not_cut'],
  ['is in an outage', { supplyStatus: 'outage', cut: null }, 'unit_not_cut'],
  ['was cut for safety', { cut: { ...CUT.cut, reason: 'safety' } }, 'cut_for_safety'],
])('a unit that %s is told so', async (_state, unit, code) => {
  expect(await refusalOf(ask(await cutCustomer(unit)))).toEqual({ status: 409, code });
});

test('a debt that only the utility knows of yet is refused by it, with the reason', async () => {
  const ana = await cutCustomer();
  office.makeOverdue(ana.bills[0].id, 3);
  expect(await refusalOf(ask(ana))).toMatchObject({
    code: 'refused_by_utility',
    reason: 'Ainda há conta vencida nesta unidade.',
  });
});

test('the contact phone needs its area code', async () => {
  expect(await refusalOf(ask(await cutCustomer(), { phone: '99999-0000' }))).toMatchObject({
    fields: [{ field: 'phone', code: 'invalid_phone' }],
  });
});
