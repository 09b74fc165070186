import { randomUUID } from 'node:crypto';

import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';
import { listProtocols } from '@minha-luz/core/api/protocols';
import { expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { testRequestGuarantees } from '../support/request-guarantees';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, office } = world.utility;

const LETTER = { kind: 'complaint', subject: 'Religação atrasada', text: 'Esperei três dias.' };

const write = ({ call }, body = {}) =>
  call(writeToOmbudsman, { body: { requestId: randomUUID(), ...LETTER, ...body } });

testRequestGuarantees(world, {
  utilityDecides: false,
  customer: () => world.account(),
  send: (ana, requestId) => write(ana, { requestId }),
  sendOther: (ana, requestId) => write(ana, { requestId, kind: 'praise' }),
});

test.each(['complaint', 'praise', 'suggestion', 'report'])(
  'someone with no unit sends a %s and reads the written answer',
  async (kind) => {
    const ana = await world.account();
    const { protocol } = await write(ana, { kind });
    await world.drain();
    office.moveProtocol(protocol.number, 'done', 'Agradecemos o seu contato.');
    await world.drain();

    const { protocols } = await ana.call(listProtocols, { query: { type: 'ombudsman' } });
    expect(protocols).toMatchObject([
      {
        unitId: null,
        requests: [{ details: { ...LETTER, kind, priorProtocol: null } }],
        events: [{ status: 'done', note: 'Agradecemos o seu contato.' }],
      },
    ]);
  },
);

test.each([
  ['late on a Thursday', '2027-01-07T23:59:00', '2027-01-21'],
  ['on a Saturday', '2027-01-09T10:00:00', '2027-01-22'],
  ['before Christmas and New Year', '2026-12-23T10:00:00', '2027-01-08'],
])('sent %s, the answer is due in ten business days', async (_when, sentAt, dueDate) => {
  world.clock.set(`${sentAt}-03:00`);
  const { protocol } = await write(await world.account());
  expect(protocol.deadline).toBe(new Date(`${dueDate}T23:59-03:00`).toISOString());
});

test('an earlier protocol from another channel is passed on as its digits', async () => {
  const { protocol } = await write(await world.account(), { priorProtocol: '2026.0045-1187' });
  await world.drain();
  expect(ledger.requestsOf(protocol.number)[0].details.priorProtocol).toBe('202600451187');
});

test('the subject holds 100 characters and the text 2,000', async () => {
  const ana = await world.account();
  await write(ana, { subject: 'ã'.repeat(100), text: 'ã'.repeat(2000) });
  const { fields } = await refusalOf(
    write(ana, { subject: 'a'.repeat(101), text: 'a'.repeat(2001) }),
  );
  expect(fields).toEqual([
    { field: 'subject', code: 'too_long' },
    { field: 'text', code: 'too_long' },
  ]);
});

test('each mistake is named by its field', async () => {
  const letter = { kind: 'rant', subject: ' ', text: '', priorProtocol: 'não lembro' };
  expect((await refusalOf(write(await world.account(), letter))).fields).toEqual([
    { field: 'kind', code: 'invalid' },
    { field: 'subject', code: 'required' },
    { field: 'text', code: 'required' },
    { field: 'priorProtocol', code: 'invalid_protocol_number' },
  ]);
});

test('an account may write fifty times a day', async () => {
  const ana = await world.account();
  await Promise.all(Array.from({ length: 50 }, () => write(ana)));
  expect(await refusalOf(write(ana))).toMatchObject({ status: 429, code: 'rate_limited' });
});
