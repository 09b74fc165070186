import { randomUUID } from 'node:crypto';

import { getAccount } from '@minha-luz/core/api/accounts';
import { addressOf } from '@minha-luz/core/api/codes';
import {
  changeContact,
  confirmContact,
  getContact,
  requestContactCode,
} from '@minha-luz/core/api/contact';
import { getProtocol } from '@minha-luz/core/api/protocols';
import { signIn } from '@minha-luz/core/api/sessions';
import { HOUR_MS } from '@minha-luz/core/time/days';
import { expect, test } from 'vitest';

import { newEmail, newMobile, signInCode, tally } from '../support/accounts';
import { clientOf, refusalOf } from '../support/client';
import { testRequestGuarantees } from '../support/request-guarantees';
import { useWorld } from '../support/use-world';
import { serveWithoutSms } from '../support/without-sms';

const world = await useWorld({ utilityTimeoutMs: 3000 });

const landline = '4133334444';
const onFile = (unit) => world.utility.ledger.get('unit', unit.id).holder;

function save({ call, email, mobile = null }, fields, requestId = randomUUID()) {
  return call(changeContact, { body: { requestId, email, mobile, landline: null, ...fields } });
}

async function confirm({ call }, recipient) {
  await call(requestContactCode, { body: recipient });
  const code = await world.codeSentTo(addressOf(recipient));
  return call(confirmContact, { body: { recipient, code } });
}

testRequestGuarantees(world, {
  utilityDecides: true,
  customer: () => world.customer(),
  send: (ana, requestId) => save(ana, { landline }, requestId),
  sendOther: (ana, requestId) => save(ana, { landline: '4133335555' }, requestId),
});

test('a new e-mail and mobile reach the utility once confirmed, and the old are told', async () => {
  const ana = await world.customer({ account: { mobile: newMobile() } });
  const wanted = { email: newEmail(), mobile: newMobile(), landline };
  for (const recipient of [{ email: wanted.email }, { mobile: wanted.mobile }]) {
    expect(await refusalOf(save(ana, wanted))).toEqual({
      status: 403,
      code: 'contact_not_confirmed',
    });
    expect(await confirm(ana, recipient)).toMatchObject({
      contact: recipient,
      differsOnFile: true,
    });
  }
  await save(ana, wanted);
  await world.drain();

  expect(onFile(ana.unit)).toMatchObject(wanted);
  expect(await ana.call(getContact)).toMatchObject({ contact: wanted, differsOnFile: false });
  expect(world.inbox.to(ana.email)).toMatchObject([{ subject: 'Seu e-mail foi alterado' }]);
  expect(world.inbox.to(ana.mobile)).toMatchObject([
    { text: expect.stringContaining('saiu do seu cadastro') },
  ]);
});

test('the old e-mail no longer signs in, even with a code sent before', async () => {
  const ana = await world.account();
  const body = { email: ana.email, code: await signInCode(world, { email: ana.email }) };
  await confirm(ana, { email: newEmail() });
  expect(await refusalOf(world.visitor(signIn, { body }))).toMatchObject({ code: 'wrong_code' });
});

test.each([
  ['+55 41 99999-0000', '41999990000'],
  ['(55) 99999-0000', '55999990000'],
])('the mobile %s is kept as %s', async (typed, mobile) => {
  const ana = await world.customer();
  await confirm(ana, { mobile });
  await save(ana, { mobile: typed });
  expect(onFile(ana.unit).mobile).toBe(mobile);
});

test('a code confirms only the address it went to, for the account that asked', async () => {
  const [ana, bia, email] = [await world.account(), await world.account(), newEmail()];
  await ana.call(requestContactCode, { body: { email } });
  const code = await world.codeSentTo(email);
  for (const [{ call }, recipient] of [
    [ana, { email: newEmail() }],
    [bia, { email }],
  ]) {
    expect(await refusalOf(call(confirmContact, { body: { recipient, code } }))).toMatchObject({
      code: 'wrong_code',
    });
  }
});

test('an old sign-in may change the landline, but not the e-mail or the mobile', async () => {
  const ana = await world.customer({ account: { mobile: newMobile() } });
  world.clock.advance(HOUR_MS);
  const refused = { status: 403, code: 'proof_required' };

  expect(await refusalOf(confirm(ana, { email: newEmail() }))).toEqual(refused);
  expect(await refusalOf(save(ana, { mobile: null }))).toEqual(refused);
  await save(ana, { landline });
  expect(onFile(ana.unit)).toMatchObject({ landline, mobile: ana.mobile });
});

test('a mobile removed twenty times at once is told once', async () => {
  const [ana, requestId] = [await world.account({ mobile: newMobile() }), randomUUID()];
  expect(await tally(20, () => save(ana, { mobile: '' }, requestId))).toEqual({ ok: 20 });
  await world.drain();
  expect(await ana.call(getAccount)).toMatchObject({ mobile: null });
  expect(world.inbox.to(ana.mobile)).toHaveLength(1);
});

test("an unconfirmed link waits for an agent, and a relative's unit is left out", async () => {
  const ana = await world.customer();
  const { unit: unconfirmed } = world.unitOf({ taxId: ana.taxId, email: newEmail() });
  const { unit: mothers } = await world.customer();
  await world.link(ana, unconfirmed, { confirmed: false });
  await world.link(ana, mothers, { role: 'relative' });

  const { protocol } = await save(ana, { landline });
  expect(await ana.call(getProtocol, { params: protocol })).toMatchObject({
    status: 'open',
    deadline: '2027-01-15T02:59:00.000Z',
    requests: [{ details: { unitIds: [ana.unit.id], unverifiedUnitIds: [unconfirmed.id] } }],
  });
  expect([ana.unit, unconfirmed, mothers].map((unit) => onFile(unit).landline)).toEqual([
    landline,
    null,
    null,
  ]);
});

test("a retry after a change of holder leaves the new holder's contact alone", async () => {
  const [ana, requestId] = [await world.customer(), randomUUID()];
  world.utility.availability = 'down';
  expect((await refusalOf(save(ana, { landline }, requestId))).status).toBe(503);

  const newHolder = { ...ana.unit.holder, taxId: '01234567890', email: newEmail() };
  world.utility.availability = 'up';
  world.utility.office.changeHolder(ana.unit.id, newHolder);
  await world.drain();
  expect((await refusalOf(save(ana, { landline }, requestId))).code).toBe('not_found');
  expect(onFile(ana.unit)).toEqual(newHolder);
});

test('taking the e-mail on file confirms the link', async () => {
  const [ana, email] = [await world.account(), newEmail()];
  const { unit } = world.unitOf({ taxId: ana.taxId, email });
  await world.link(ana, unit, { confirmed: false });
  expect(await confirm(ana, { email })).toMatchObject({
    unitIds: [unit.id],
    unverifiedUnitIds: [],
  });
});

test("another account's e-mail is refused, and only to whoever has its code", async () => {
  const [ana, { email }] = [await world.account(), await world.account()];
  await ana.call(requestContactCode, { body: { email } });
  expect(await refusalOf(confirm(ana, { email }))).toEqual({ status: 409, code: 'email_in_use' });
});

test('a recycled mobile moves to its new owner, and the former one is told', async () => {
  const [ana, former] = [await world.account(), await world.account({ mobile: newMobile() })];
  await confirm(ana, { mobile: former.mobile });
  await world.drain();
  expect(await former.call(getAccount)).toMatchObject({ mobile: null });
  expect(world.inbox.to(former.email)).toMatchObject([{ subject: 'Seu celular saiu do cadastro' }]);
});

test("a code that a mobile's former owner was sent does not open its new owner's account", async () => {
  const [ana, { mobile }] = [await world.account(), await world.account({ mobile: newMobile() })];
  const code = await signInCode(world, { mobile });
  await confirm(ana, { mobile });
  const refusal = await refusalOf(world.visitor(signIn, { body: { mobile, code } }));
  expect(refusal.code).toBe('wrong_code');
});

test('a first mobile, which is another way in, is told by e-mail', async () => {
  const ana = await world.account();
  await confirm(ana, { mobile: '41977770001' });
  await world.drain();
  expect(world.inbox.to(ana.email)).toMatchObject([
    { text: expect.stringContaining('(41) 97777-0001') },
  ]);
});

test('an account cannot be used to text many numbers', async () => {
  const { call } = await world.account();
  const ask = () => call(requestContactCode, { body: { mobile: newMobile() } });
  expect(await tally(12, ask)).toEqual({ ok: 10, rate_limited: 2 });
});

test('with no SMS gateway a mobile reaches the utility, and is never one to sign in with', async () => {
  const [ana, mobile] = [await world.customer(), newMobile()];
  const call = clientOf(await serveWithoutSms(world), ana.token);

  await save({ ...ana, call }, { mobile });
  expect(onFile(ana.unit).mobile).toBe(mobile);
  expect(await call(getContact)).toMatchObject({ contact: { mobile }, confirmsMobile: false });
  expect(await call(getAccount)).toMatchObject({ mobile: null });
});
