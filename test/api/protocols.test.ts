import { randomUUID } from 'node:crypto';

import { changeDueDay } from '@minha-luz/core/api/due-day';
import { listNotices } from '@minha-luz/core/api/notices';
import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';
import { getProtocol, listProtocols } from '@minha-luz/core/api/protocols';
import { isLate } from '@minha-luz/core/rules/protocol-status';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import { DEMO_PROFILE_FILE } from '@minha-luz/dev/demo/profile';
import { readProfile } from '@minha-luz/server/read-profile';
import { adoptProtocolRange } from '@minha-luz/server/requests/protocol-range';
import { describe, expect, onTestFinished, test } from 'vitest';
import { changeBillDelivery, getBillDelivery } from '@minha-luz/core/api/digital-bill';

import { refusalOf } from '../support/client';
import { meddle } from '../support/meddling';
import { useWorld } from '../support/use-world';
import { startWorld } from '../support/world';

const world = await useWorld();
const { ledger, office } = world.utility;

async function write({ call }) {
  const body = { requestId: randomUUID(), kind: 'praise', subject: 'Equipe', text: 'Obrigada.' };
  return (await call(writeToOmbudsman, { body })).protocol;
}
const changeDay = ({ call, unit }) =>
  call(changeDueDay, { params: { id: unit.id }, body: { requestId: randomUUID(), dueDay: 15 } });
const list = ({ call }, query = {}) => call(listProtocols, { query });
const numbersIn = ({ protocols }) => protocols.map(({ number }) => number);
const protocolOf = ({ call }, number) => call(getProtocol, { params: { number } });

async function worldNumberingFrom(first: number) {
  const profile = await readProfile(DEMO_PROFILE_FILE);
  const small = await startWorld({ profile: { ...profile, protocolRange: { first, last: 999 } } });
  onTestFinished(small.stop);
  return small;
}

test('the consent on record is the latest one, also where the numbers gain a digit', async () => {
  const ana = await (await worldNumberingFrom(99)).customer();
  const params = { id: ana.unit.id };
  for (const email of [ana.email, 'contas@example.com']) {
    await ana.call(changeBillDelivery, { params, body: { requestId: randomUUID(), email } });
  }
  expect((await ana.call(getBillDelivery, { params })).consent.protocolNumber).toBe('100');
});

test('protocols come twenty at a time, newest first, also where their numbers gain a digit', async () => {
  const small = await worldNumberingFrom(90);
  const ana = await small.account();
  const numbers = [];
  while (numbers.length < 21) numbers.unshift((await write(ana)).number);

  const first = await list(ana);
  await write(ana);
  const second = await list(ana, { cursor: first.cursor });
  expect(numbersIn(first)).toEqual(numbers.slice(0, 20));
  expect(second).toMatchObject({ protocols: [{ number: '90' }], cursor: null });
});

test('no number is drawn twice, however the range is changed and changed back', async () => {
  const small = await worldNumberingFrom(100);
  const ana = await small.account();
  const numbers = [];
  for (const first of [100, 500, 100, 500, 101, 50]) {
    await adoptProtocolRange(small.ctx.db, { first, last: first + 99 });
    numbers.push((await write(ana)).number);
    // A commit's second run would step over a single number that is taken.
    await write(ana);
  }
  expect(numbers).toEqual(['100', '500', '102', '502', '104', '106']);
});

test('protocols are filtered by type and by stage', async () => {
  const ana = await world.customer();
  const [letter, change] = [await write(ana), (await changeDay(ana)).protocol];
  expect(numbersIn(await list(ana, { type: 'dueDate' }))).toEqual([change.number]);
  expect(numbersIn(await list(ana, { stage: 'open' }))).toEqual([letter.number]);
  expect(numbersIn(await list(ana, { stage: 'closed' }))).toEqual([change.number]);
  expect(numbersIn(await list(ana, { stage: 'closed', type: 'ombudsman' }))).toEqual([]);
});

test("nobody sees another's protocol", async () => {
  const [ana, bia] = [await world.account(), await world.account()];
  const { number } = await write(ana);
  expect(await refusalOf(protocolOf(bia, number))).toMatchObject({ status: 404 });
  expect(numbersIn(await list(bia))).toEqual([]);
});

test('a protocol keeps its history, with the reason for its rejection', async () => {
  const ana = await world.account();
  const { number } = await write(ana);
  office.moveProtocol(number, 'in_progress');
  world.clock.advance(MINUTE_MS);
  office.moveProtocol(number, 'rejected', 'O assunto é da prefeitura.');
  await world.drain();
  expect((await protocolOf(ana, number)).events).toEqual([
    { status: 'in_progress', at: '2027-01-07T15:00:00.000Z', note: null },
    { status: 'rejected', at: '2027-01-07T15:01:00.000Z', note: 'O assunto é da prefeitura.' },
  ]);
});

test('a refusal rejects a protocol that the utility had listed, and its later word counts', async () => {
  const ana = await world.account();
  const { number } = await write(ana);
  const stopMeddling = meddle(world, {
    path: '/requests',
    before: (_request, reply) => reply.code(500).send(),
  });
  office.moveProtocol(number, 'in_progress');
  const listed = ledger.state.feed.at(-1);
  await world.drain();

  stopMeddling();
  ledger.state.outcomes.set(number, { key: number, verdict: 'refused', reason: 'Duplicado.' });
  await world.drain();
  ledger.state.feed.push(listed);
  await world.drain();
  expect(await protocolOf(ana, number)).toMatchObject({
    status: 'rejected',
    events: [{ status: 'in_progress' }, { status: 'rejected', note: 'Duplicado.' }],
  });
  const { messages } = await ana.call(listNotices, { query: {} });
  expect(messages).toHaveLength(2);

  office.moveProtocol(number, 'done');
  await world.drain();
  ledger.state.feed.push(listed);
  await world.drain();
  expect((await protocolOf(ana, number)).status).toBe('done');
});

test('a protocol is late if it is open past its deadline, and stays so once closed', async () => {
  const ana = await world.account();
  const [prompt, tardy] = [await write(ana), await write(ana)];
  const late = async ({ number }) => {
    await world.drain();
    return isLate(await protocolOf(ana, number), world.clock.now());
  };
  world.clock.set(prompt.deadline);
  office.moveProtocol(prompt.number, 'done');
  expect(await late(tardy)).toBe(false);

  world.clock.advance(1);
  expect(await late(tardy)).toBe(true);
  office.moveProtocol(tardy.number, 'done');
  expect([await late(prompt), await late(tardy)]).toEqual([false, true]);
});

describe("a protocol's e-mail", () => {
  async function mailTo({ email }) {
    await world.drain();
    return world.inbox.to(email).filter(({ subject }) => /^Protocolo \d+:/.test(subject));
  }

  test('has its number, deadline and address, and waits for a mail server that is down', async () => {
    const ana = await world.account();
    world.inbox.refusing = true;
    const { number } = await write(ana);
    expect(await mailTo(ana)).toEqual([]);

    world.inbox.refusing = false;
    const [mail, ...others] = await mailTo(ana);
    expect(others).toEqual([]);
    expect(mail.subject).toBe(`Protocolo ${number}: Ouvidoria`);
    expect(mail.text).toContain('Prazo: 21/01/2027, 23h59');
    expect(mail.text).toContain(`/protocols/${number}`);
  });

  test('gives the reason when the utility refused the request', async () => {
    const ana = await world.customer();
    ledger.update('unit', ana.unit.id, { dueDay: 15 });
    await refusalOf(changeDay(ana));
    expect((await mailTo(ana))[0].text).toContain('Este já é o dia de vencimento da unidade.');
  });

  test('says so when the request never reached the utility', async () => {
    const ana = await world.customer();
    world.utility.availability = 'down';
    await refusalOf(changeDay(ana));
    expect(await mailTo(ana)).toEqual([]);

    world.utility.availability = 'up';
    world.clock.advance(5 * MINUTE_MS);
    expect((await mailTo(ana))[0].text).toContain('nada foi alterado');
  });
});
