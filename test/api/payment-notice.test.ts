import { randomUUID } from 'node:crypto';

import { getReconnectionTerms, sendPaymentNotice } from '@minha-luz/core/api/reconnection';
import { expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { testRequestGuarantees } from '../support/request-guarantees';
import { UPLOADS } from '../support/uploads';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, office } = world.utility;

// It could be cut from the 4th, and was cut on the 6th at 22h, when it is the 7th in UTC.
const CUT = {
  supplyStatus: 'cut',
  cutNoticeDate: '2027-01-04',
  cut: { reason: 'debt', at: '2027-01-07T01:00:00.000Z' },
};
const NOTICE = {
  phone: '41999990000',
  paidDate: '2027-01-07',
  channel: 'bank',
  proof: UPLOADS.pdf,
};

const cutCustomer = ({ unpaid = 2, ...unit } = {}) =>
  world.customer({ unit: { ...CUT, ...unit }, billing: { unpaid } });
const send = ({ call, unit }, body = {}) =>
  call(sendPaymentNotice, {
    params: { id: unit.id },
    body: { requestId: randomUUID(), ...NOTICE, ...body },
  });
const termsOf = ({ call, unit }) => call(getReconnectionTerms, { params: { id: unit.id } });

testRequestGuarantees(world, {
  utilityDecides: false,
  onceOnly: true,
  customer: () => cutCustomer(),
  send: (ana, requestId) => send(ana, { requestId }),
  sendOther: (ana, requestId) => send(ana, { requestId, channel: 'lottery' }),
});

test('the proof reaches the utility, and the power returns when it is accepted', async () => {
  const ana = await cutCustomer();
  const { protocol } = await send(ana);
  await world.drain();
  expect((await termsOf(ana)).paymentNotice).toEqual(protocol);
  expect(ledger.requestsOf(protocol.number)).toMatchObject([
    { attachment: { mediaType: 'application/pdf', base64: UPLOADS.pdf } },
  ]);

  office.moveProtocol(protocol.number, 'done');
  await world.drain();
  expect(await termsOf(ana)).toMatchObject({
    unit: { supplyStatus: 'normal' },
    paymentNotice: null,
  });
});

test('after a proof is rejected, another can be sent', async () => {
  const ana = await cutCustomer();
  const { protocol } = await send(ana);
  office.moveProtocol(protocol.number, 'rejected', 'O comprovante está ilegível.');
  await world.drain();
  expect((await send(ana, { proof: UPLOADS.jpeg })).protocol.number).not.toBe(protocol.number);
});

test.each([
  [{ channel: 'bank', paidDate: '2027-01-03' }, true],
  [{ channel: 'bank', paidDate: '2027-01-04' }, false],
  [{ channel: 'bank', paidDate: '2027-01-06', paidBeforeCut: true }, false],
  [{ channel: 'pix', paidDate: '2027-01-05' }, true],
  [{ channel: 'pix', paidDate: '2027-01-06', paidBeforeCut: true }, true],
  [{ channel: 'pix', paidDate: '2027-01-06' }, false],
  [{ channel: 'pix', paidDate: '2027-01-07', paidBeforeCut: true }, false],
])(
  'on a Friday night, %o gets the four hours of a wrongful cut: %s',
  async (payment, wrongfulCut) => {
    const ana = await cutCustomer();
    world.clock.set('2027-01-08T22:00:00-03:00');
    const { protocol } = await send(ana, payment);
    await world.drain();

    const due = wrongfulCut ? '2027-01-09T02:00:00-03:00' : '2027-01-12T08:00:00-03:00';
    expect(protocol.deadline).toBe(new Date(due).toISOString());
    expect(ledger.requestsOf(protocol.number)).toMatchObject([{ details: { wrongfulCut } }]);
  },
);

test('once the payment has shown, only a wrongful cut is left to claim', async () => {
  const ana = await cutCustomer({ unpaid: 0 });
  expect(await refusalOf(send(ana))).toEqual({ status: 409, code: 'nothing_overdue' });
  const { protocol } = await send(ana, { paidDate: '2027-01-03' });
  expect(protocol.deadline).toBe('2027-01-07T19:00:00.000Z');
});

test('only a unit that is cut for debt takes a notice', async () => {
  const supplied = await cutCustomer({ supplyStatus: 'normal', cut: null });
  const unsafe = await cutCustomer({ cut: { ...CUT.cut, reason: 'safety' } });
  expect(await refusalOf(send(supplied))).toMatchObject({ code: 'unit_not_cut' });
  expect(await refusalOf(send(unsafe))).toMatchObject({ code: 'cut_for_safety' });
});

test.each([
  ['dated tomorrow', { paidDate: '2027-01-08' }, { code: 'paid_in_future' }],
  ['dated 30 February', { paidDate: '2026-02-30' }, { fields: [{ code: 'invalid_day' }] }],
  ['without proof', { proof: undefined }, { fields: [{ field: 'proof', code: 'required' }] }],
  ['whose proof is a web page', { proof: UPLOADS.html }, { code: 'unsupported_file' }],
])('a notice %s is refused', async (_fault, body, refusal) => {
  expect(await refusalOf(send(await cutCustomer(), body))).toMatchObject(refusal);
});
