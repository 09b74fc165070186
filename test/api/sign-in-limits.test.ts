import { confirmAccount, createAccount } from '@minha-luz/core/api/accounts';
import { reportOutage } from '@minha-luz/core/api/outages';
import { requestSignInCode, signIn } from '@minha-luz/core/api/sessions';
import { createClient } from '@minha-luz/core/http/client';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@minha-luz/core/time/days';
import { describe, expect, test } from 'vitest';

import {
  newEmail,
  newMobile,
  otherThan,
  PASSWORD,
  signInCode,
  tally,
  WITH_PASSWORD,
} from '../support/accounts';
import { refusalOf } from '../support/client';
import { holdMail, whileLocked } from '../support/stalls';
import { useWorld } from '../support/use-world';

const world = await useWorld({ settings: { trustedProxies: ['127.0.0.1'] } });
const copies = [world.url, (await world.addServer()).url];
let turn = 0;

/** A visitor behind a proxy, which names their address and alternates between two server copies. */
function from(address: string) {
  return createClient(async ({ route: { method }, target, headers, body }, read) => {
    const forwarded = { ...headers, 'x-forwarded-for': address };
    return read(
      await fetch(`${copies[turn++ % 2]}/api${target}`, { method, headers: forwarded, body }),
    );
  });
}

async function guessPasswords(address: string, email: string) {
  for (let guess = 0; guess < 10; guess++) {
    const attempt = from(address)(signIn, { body: { email, password: `guess ${guess}` } });
    expect(await refusalOf(attempt)).toMatchObject({ code: 'wrong_password' });
  }
}

async function expectEntry(body, address = '192.0.2.1') {
  expect(await from(address)(signIn, { body })).toHaveProperty('token');
}

describe('a stranger cannot lock a customer out', () => {
  test('ten wrong passwords stop only their own address, for an hour', async () => {
    const { email } = await world.account(WITH_PASSWORD);
    const body = { email, password: PASSWORD };
    await guessPasswords('2001:db8:1:2::1', email);

    const sameSubscriber = '2001:db8:1:2:a:b:c:d';
    expect(await refusalOf(from(sameSubscriber)(signIn, { body }))).toEqual({
      status: 429,
      code: 'rate_limited',
      retryAfterSeconds: 3600,
    });
    await expectEntry(body);
    world.clock.advance(HOUR_MS);
    await expectEntry(body, sameSubscriber);
  });

  test('fifty from many addresses pause the password, and a code still signs in', async () => {
    const { email } = await world.account(WITH_PASSWORD);
    await Promise.all([1, 2, 3, 4, 5].map((host) => guessPasswords(`198.51.100.${host}`, email)));

    const attempt = from('198.51.100.6')(signIn, { body: { email, password: PASSWORD } });
    expect(await refusalOf(attempt)).toMatchObject({ code: 'rate_limited' });
    await expectEntry({ email, code: await signInCode(world, { email }) });
  });

  test('after six burnt codes the next is long, and no number of tries burns it', async () => {
    const { email } = await world.account();
    const burn = (code, tries) =>
      tally(tries, () => from('198.51.100.7')(signIn, { body: { email, code: otherThan(code) } }));
    for (let round = 0; round < 6; round++) {
      const code = await signInCode(world, { email });
      expect(code).toMatch(/^\d{6}$/);
      await burn(code, 5);
    }

    const code = await signInCode(world, { email });
    expect(code).toMatch(/^\d{4}( \d{4}){3}$/);
    expect(await burn(code, 30)).toEqual({ wrong_code: 30 });
    await expectEntry({ email, code });
    expect(await signInCode(world, { email })).toMatch(/^\d{6}$/);
  });

  test('using up the quota of codes leaves three in the inbox, which work', async () => {
    const { email } = await world.account();
    const ask = () => from('198.51.100.8')(requestSignInCode, { body: { email } });
    expect(await tally(20, ask)).toEqual({ ok: 3, codes_already_sent: 17 });

    await expect.poll(() => world.inbox.to(email), { timeout: 30_000 }).toHaveLength(3);
    await expectEntry({ email, code: await world.codeSentTo(email) });
  });

  test("using up a mobile's SMS for the day sends its codes to the e-mail", async () => {
    const { email, mobile } = await world.account({ mobile: newMobile() });
    for (let request = 0; request < 11; request++) {
      world.clock.advance(10 * MINUTE_MS);
      await signInCode(world, { mobile });
    }
    expect(world.inbox.to(mobile)).toHaveLength(10);
    await expectEntry({ mobile, code: await world.codeSentTo(email) });
  });

  test('nor keep a newcomer from signing up with a password of their own', async () => {
    const newcomer = { email: newEmail(), taxId: '12345678909', password: PASSWORD };
    const { email } = newcomer;
    await tally(5, () => world.visitor(requestSignInCode, { body: { email } }));
    await tally(5, () =>
      world.visitor(createAccount, { body: { ...newcomer, password: 'planted here' } }),
    );

    await world.visitor(confirmAccount, {
      body: { ...newcomer, code: await world.codeSentTo(email) },
    });
    await expectEntry({ email, password: PASSWORD });
  });
});

test('guesses sent all at once do not get around the limit', async () => {
  const { email } = await world.account(WITH_PASSWORD);
  const guess = (index) =>
    from('198.51.100.9')(signIn, { body: { email, password: `guess ${index}` } });
  // Ten, and the three that the two copies may be checking as the tenth is counted.
  expect((await tally(40, guess)).wrong_password).toBeLessThanOrEqual(13);
});

test('behind a busy carrier address customers still sign in, with longer codes', async () => {
  const carrier = '203.0.113.1';
  const ask = (email = newEmail()) => from(carrier)(requestSignInCode, { body: { email } });
  for (let wave = 0; wave < 5; wave++) expect(await tally(100, () => ask())).toEqual({ ok: 100 });

  const { email } = await world.account(WITH_PASSWORD);
  await ask(email);
  await expect.poll(() => world.codeSentTo(email), { timeout: 30_000 }).toHaveLength(19);
  await expectEntry({ email, code: await world.codeSentTo(email) }, carrier);
  await expectEntry({ email, password: PASSWORD }, carrier);
});

test('sixty right passwords at once all pass', async () => {
  const body = { email: (await world.account(WITH_PASSWORD)).email, password: PASSWORD };
  expect(await tally(60, () => world.visitor(signIn, { body }))).toEqual({ ok: 60 });
});

describe('an outage report goes through in the middle of', () => {
  const post = (url, body) => world.server.api.fastify.inject({ method: 'POST', url, body });

  async function expectReportFrom({ call, unit }) {
    const body = { requestId: crypto.randomUUID(), kind: 'house' };
    expect(await call(reportOutage, { params: { id: unit.id }, body })).toHaveProperty('protocol');
  }

  test('a flood of sign-ins, whose excess is turned away', async () => {
    const ana = await world.customer();
    const guess = () => post('/api/sessions', { email: newEmail(), password: 'a guess' });
    const flood = await whileLocked(world, 'rate_limits', async () => {
      const guesses = Array.from({ length: 70 }, guess);
      const turnedAway = await Promise.race(guesses);
      expect(turnedAway.json()).toMatchObject({ status: 503, code: 'overloaded' });
      expect(turnedAway.headers['retry-after']).toBe('2');
      await expectReportFrom(ana);
      return guesses;
    });
    await Promise.all(flood);
  });

  test('a flood of sign-ups, which holds three connections', async () => {
    const ana = await world.customer();
    const signUp = () => post('/api/accounts', { email: newEmail(), taxId: ana.taxId });
    const flood = await whileLocked(world, 'one_time_codes', async (countHanging) => {
      const signUps = Array.from({ length: 15 }, signUp);
      await expect.poll(countHanging, { timeout: 30_000 }).toBeGreaterThanOrEqual(3);
      await expectReportFrom(ana);
      expect(await countHanging()).toBe(3);
      return signUps;
    });
    await Promise.all(flood);
  });
});

describe('behind a slow mail server', () => {
  const signUp = (email = newEmail()) =>
    world.visitor(createAccount, { body: { email, taxId: '12345678909' } });
  const queueCodes = (count) =>
    tally(count, () => world.ctx.codeMailer.send({ to: newEmail(), subject: 'Código', text: '' }));

  test('a hundred codes wait at most, and none that waited long goes ahead of a fresh one', async () => {
    await world.drain();
    const mail = holdMail(world.inbox, Infinity);
    const queued = queueCodes(110);
    await mail.arrived;
    expect(await refusalOf(signUp())).toMatchObject({ code: 'code_not_sent' });

    world.clock.advance(MINUTE_MS);
    mail.release();
    expect(await queued).toEqual({ ok: 10, 'The mail server is too far behind': 100 });
    const email = newEmail();
    await signUp(email);
    await expectEntry({ email, code: await world.codeSentTo(email) });
  });
});

test('expired codes, counters and sessions are cleared away, and live ones stay', async () => {
  const rowsIn = (table) => world.ctx.db.selectFrom(table).selectAll().execute();
  await signInCode(world, { email: (await world.account()).email });
  world.clock.advance(91 * DAY_MS);
  const { email, sessionId } = await world.account();
  const code = await signInCode(world, { email });

  await world.ctx.background.runSchedules();
  expect(await rowsIn('sessions')).toMatchObject([{ id: sessionId }]);
  expect(await rowsIn('oneTimeCodes')).toHaveLength(1);
  expect(await rowsIn('rateLimits')).toHaveLength(2);
  await expectEntry({ email, code });
});
