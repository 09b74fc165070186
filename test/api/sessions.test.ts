import { getAccount, setPassword } from '@minha-luz/core/api/accounts';
import {
  endOtherSessions,
  endSession,
  listSessions,
  proveIdentity,
  requestProofCode,
  signIn,
  signOut,
} from '@minha-luz/core/api/sessions';
import { DAY_MS, MINUTE_MS } from '@minha-luz/core/time/days';
import { describe, expect, test } from 'vitest';

import { newMobile, PASSWORD, signInCode, tally, WITH_PASSWORD } from '../support/accounts';
import { refusalOf } from '../support/client';
import { beginRival } from '../support/rival';
import { useWorld } from '../support/use-world';

const world = await useWorld();

const isLive = async ({ call }) => 'ok' in (await tally(1, () => call(getAccount)));

test('signing out ends that session and no other', async () => {
  const ana = await world.account();
  const tablet = await world.signIn(ana);
  await ana.call(signOut);
  expect([await isLive(ana), await isLive(tablet)]).toEqual([false, true]);
});

test('a session lasts 90 days from its last use', async () => {
  const ana = await world.account();
  const unused = await world.signIn(ana);
  world.clock.advance(90 * DAY_MS - 1);
  await ana.call(getAccount);
  await world.drain();

  world.clock.advance(1);
  expect(await isLive(unused)).toBe(false);
  expect((await ana.call(listSessions)).sessions).toMatchObject([{ id: ana.sessionId }]);
});

test('a customer sees their devices, and ends one or all the others', async () => {
  const ana = await world.account(WITH_PASSWORD);
  const tablet = await world.signIn(ana);
  world.clock.advance(MINUTE_MS);
  await world.visitor(signIn, {
    body: { email: ana.email, password: PASSWORD, deviceName: 'Moto G' },
  });
  expect((await ana.call(listSessions)).sessions).toMatchObject([
    { id: ana.sessionId, current: true },
    { deviceName: 'Moto G', current: false },
    { id: tablet.sessionId, current: false },
  ]);

  await ana.call(endSession, { params: { sessionId: tablet.sessionId } });
  expect(await isLive(tablet)).toBe(false);
  await ana.call(endOtherSessions);
  expect((await ana.call(listSessions)).sessions).toMatchObject([{ current: true }]);
});

test("nobody ends another customer's session", async () => {
  const [ana, bia] = [await world.account(), await world.account()];
  const attempt = bia.call(endSession, { params: { sessionId: ana.sessionId } });
  expect(await refusalOf(attempt)).toMatchObject({ code: 'not_found' });
  await bia.call(endOtherSessions);
  expect(await isLive(ana)).toBe(true);
});

describe('setting a password', () => {
  const change = ({ call }) =>
    tally(1, () => call(setPassword, { body: { password: 'a new password' } }));

  async function signedInLongAgo(fields) {
    const ana = await world.account(fields);
    world.clock.advance(15 * MINUTE_MS);
    expect(await change(ana)).toEqual({ proof_required: 1 });
    return ana;
  }

  test('soon after signing in, it ends the other sessions and tells the customer', async () => {
    const ana = await world.account();
    const tablet = await world.signIn(ana);
    world.clock.advance(15 * MINUTE_MS - 1);
    await change(ana);
    await world.drain();

    expect([await isLive(ana), await isLive(tablet)]).toEqual([true, false]);
    expect(world.inbox.to(ana.email)).toMatchObject([{ subject: 'Sua senha foi alterada' }]);
    const body = { email: ana.email, password: 'a new password' };
    expect(await world.visitor(signIn, { body })).toHaveProperty('token');
  });

  test('later it needs the current one, typed in that same session', async () => {
    const ana = await world.account(WITH_PASSWORD);
    const tablet = await world.signIn(ana);
    world.clock.advance(DAY_MS);
    await ana.call(proveIdentity, { body: { password: PASSWORD } });
    expect([await change(tablet), await change(ana)]).toEqual([{ proof_required: 1 }, { ok: 1 }]);
  });

  test.each(['email', 'mobile'])('or a code sent to the %s', async (by) => {
    const ana = await signedInLongAgo({ mobile: newMobile() });
    await ana.call(requestProofCode, { body: { by } });
    await ana.call(proveIdentity, { body: { code: await world.codeSentTo(ana[by]) } });
    expect(await change(ana)).toEqual({ ok: 1 });
  });

  test('guessed passwords and a code for another purpose prove nothing', async () => {
    const ana = await signedInLongAgo(WITH_PASSWORD);
    const prove = (body) => ana.call(proveIdentity, { body });
    const code = await signInCode(world, { email: ana.email });

    expect(await refusalOf(prove({ code }))).toMatchObject({ code: 'wrong_code' });
    expect(await tally(10, () => prove({ password: 'a guess' }))).toEqual({ wrong_password: 10 });
    expect(await refusalOf(prove({ password: PASSWORD }))).toMatchObject({ code: 'rate_limited' });
    expect(await change(ana)).toEqual({ proof_required: 1 });
  });
});

test.each([
  ['a new password', `password_hash = 'another'`],
  ["the account's deletion", 'email = null'],
])('a sign-in that races with %s gets no session', async (_, change) => {
  const { id, email } = await world.account(WITH_PASSWORD);
  const rival = await beginRival(world);
  await rival.query(`update users set ${change} where id = $1`, [id]);
  const late = refusalOf(world.visitor(signIn, { body: { email, password: PASSWORD } }));
  await rival.holdsUp(1);
  await rival.query('commit');
  expect(await late).toMatchObject({ code: 'wrong_password' });
});
