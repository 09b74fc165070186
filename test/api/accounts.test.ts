import {
  confirmAccount,
  createAccount,
  getAccount,
  resetPassword,
} from '@minha-luz/core/api/accounts';
import { requestSignInCode, signIn } from '@minha-luz/core/api/sessions';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  newEmail,
  newMobile,
  otherThan,
  PASSWORD,
  signInCode,
  tablesHolding,
  tally,
  WITH_PASSWORD,
} from '../support/accounts';
import { clientOf, refusalOf } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { visitor } = world;

const taxId = '12345678909';
const WRONG_CODE = { status: 401, code: 'wrong_code' };
const WRONG_PASSWORD = { status: 401, code: 'wrong_password' };

const enter = (body) => visitor(signIn, { body });
const accountOf = ({ token }) => clientOf(world.url, token)(getAccount);

async function signUp(fields) {
  await visitor(createAccount, { body: { taxId, ...fields } });
  return world.codeSentTo(fields.email);
}

describe('creating an account', () => {
  test('the account and its password exist only once the code is used', async () => {
    const email = newEmail();
    const code = await signUp({ email, password: PASSWORD });
    expect(await refusalOf(enter({ email, password: PASSWORD }))).toEqual(WRONG_PASSWORD);

    const session = await enter({ email, code });
    expect(session.newAccount).toBe(true);
    expect(await accountOf(session)).toEqual({ email, taxId, mobile: null, hasPassword: true });
    expect(await enter({ email, password: PASSWORD })).toMatchObject({ newAccount: false });
  });

  test.each([
    ['012.345.678-90', '01234567890'],
    ['12abc34501de35', '12ABC34501DE35'],
  ])('with no password, and %s kept as %s', async (typed, kept) => {
    const email = newEmail();
    const session = await enter({ email, code: await signUp({ email, taxId: typed }) });
    expect(await accountOf(session)).toMatchObject({ taxId: kept, hasPassword: false });
    expect(await refusalOf(enter({ email, password: PASSWORD }))).toEqual(WRONG_PASSWORD);
  });

  test('each bad field is named', async () => {
    const body = { email: 'ana@casa', taxId: '111.111.111-11', password: '12345678' };
    expect((await refusalOf(visitor(createAccount, { body }))).fields).toEqual([
      { field: 'email', code: 'invalid_email' },
      { field: 'taxId', code: 'invalid_tax_id' },
      { field: 'password', code: 'weak_password' },
    ]);
  });

  test("a stranger's sign-ups before and after the customer's plant no password", async () => {
    const email = newEmail();
    await signUp({ email, password: 'planted before' });
    const code = await signUp({ email });
    const laterCode = await signUp({ email, password: 'planted after' });

    expect(await accountOf(await enter({ email, code }))).toMatchObject({ hasPassword: false });
    expect(await refusalOf(enter({ email, code: laterCode }))).toEqual(WRONG_CODE);
  });

  test("typing a stranger's code into the app plants none either", async () => {
    const email = newEmail();
    const code = await signUp({ email, taxId: '01234567890', password: 'planted here' });
    expect(await refusalOf(enter({ email, code, existingOnly: true }))).toEqual(WRONG_CODE);

    const session = await visitor(confirmAccount, { body: { email, taxId, code } });
    expect(await accountOf(session)).toMatchObject({ taxId, hasPassword: false });
  });

  test('signing up again signs in to the account, and changes nothing in it', async () => {
    const ana = await world.account(WITH_PASSWORD);
    const again = { email: ana.email, taxId, password: 'another password' };
    const code = await signUp(again);
    expect(world.inbox.to(ana.email)[0].text).toContain('já tem cadastro');

    const session = await visitor(confirmAccount, { body: { ...again, code } });
    expect(session.newAccount).toBe(false);
    expect(await accountOf(session)).toMatchObject({ taxId: ana.taxId });
    expect(await refusalOf(enter(again))).toEqual(WRONG_PASSWORD);
  });

  test('a mail server that is down is reported, and uses up no codes', async () => {
    const email = newEmail();
    world.inbox.refusing = true;
    expect(await tally(3, () => signUp({ email }))).toEqual({ code_not_sent: 3 });

    world.inbox.refusing = false;
    expect(await enter({ email, code: await signUp({ email }) })).toHaveProperty('token');
  });
});

describe('signing in', () => {
  test("an e-mail's spaces and capitals, and a password's encoding, do not matter", async () => {
    await world.account({ email: 'demo@example.com', ...WITH_PASSWORD });
    const session = await enter({
      email: ' Demo@Example.com ',
      password: PASSWORD.normalize('NFD'),
    });
    expect(await accountOf(session)).toMatchObject({ email: 'demo@example.com' });
  });

  test('by SMS to a confirmed mobile', async () => {
    const { email, mobile } = await world.account({ mobile: newMobile() });
    const code = await signInCode(world, { mobile });
    expect(await accountOf(await enter({ mobile: `+55 ${mobile}`, code }))).toMatchObject({
      email,
    });
  });

  test('an address with no account gets the same answers, and no message', async () => {
    async function answersFor({ email, mobile }) {
      const code = '0'.repeat(16);
      return [
        await tally(5, () => visitor(requestSignInCode, { body: { email } })),
        await tally(5, () => visitor(requestSignInCode, { body: { mobile } })),
        await refusalOf(enter({ email, code })),
        await refusalOf(enter({ mobile, code })),
        await refusalOf(enter({ email, password: 'a guess' })),
        await refusalOf(visitor(resetPassword, { body: { email, code, password: PASSWORD } })),
        await tally(5, () => visitor(createAccount, { body: { email, taxId } })),
      ];
    }
    const ana = await world.account({ mobile: newMobile(), ...WITH_PASSWORD });
    const nobody = { email: newEmail(), mobile: newMobile() };

    expect(await answersFor(nobody)).toEqual(await answersFor(ana));
    await world.drain();
    expect(world.inbox.to(nobody.mobile)).toEqual([]);
  });

  test('after three codes that could not be sent the next arrives, with no sign of the account', async () => {
    const [{ email }, nobody] = [await world.account(), newEmail()];
    const ask = (email, times) =>
      tally(times, () => visitor(requestSignInCode, { body: { email } }));
    vi.spyOn(console, 'error').mockImplementation(() => undefined);
    onTestFinished(() => void vi.restoreAllMocks());
    world.inbox.refusing = true;
    expect(await ask(email, 3)).toEqual(await ask(nobody, 3));
    await world.drain();

    world.inbox.refusing = false;
    world.clock.advance(6 * MINUTE_MS);
    expect(await ask(email, 5)).toEqual(await ask(nobody, 5));
    const code = await world.codeSentTo(email);
    expect(world.inbox.to(email)).toHaveLength(3);
    expect(world.inbox.to(email)[0].text).toContain('Vale por 4 minutos');
    expect(await accountOf(await enter({ email, code }))).toMatchObject({ email });
  });

  test('a forgotten password is replaced with a code, which ends the other sessions', async () => {
    const { email, call } = await world.account(WITH_PASSWORD);
    const body = { email, code: await signInCode(world, { email }), password: 'a new password' };

    expect(await accountOf(await visitor(resetPassword, { body }))).toMatchObject({ email });
    expect(await refusalOf(call(getAccount))).toMatchObject({ code: 'sign_in_required' });
    expect(await refusalOf(enter({ email, password: PASSWORD }))).toEqual(WRONG_PASSWORD);
    expect(await enter({ email, password: body.password })).toHaveProperty('token');
  });
});

describe('a code', () => {
  test('works once, also when twenty race over two server copies', async () => {
    const { email } = await world.account();
    const body = { email, code: await signInCode(world, { email }) };
    const copies = [visitor, clientOf((await world.addServer()).url)];
    expect(await tally(20, (index) => copies[index % 2](signIn, { body }))).toEqual({
      ok: 1,
      wrong_code: 19,
    });
  });

  test.each([
    [10 * MINUTE_MS - 1, 'ok'],
    [10 * MINUTE_MS, 'wrong_code'],
  ])('lasts ten minutes: after %i ms, %s', async (ms, outcome) => {
    const { email } = await world.account();
    const code = await signInCode(world, { email });
    world.clock.advance(ms);
    expect(await tally(1, () => enter({ email, code }))).toEqual({ [outcome]: 1 });
  });

  test.each([
    [4, 'ok'],
    [5, 'wrong_code'],
  ])('allows five tries: after %i wrong ones at once, %s', async (tries, outcome) => {
    const { email } = await world.account();
    const code = await signInCode(world, { email });
    await tally(tries, () => enter({ email, code: otherThan(code) }));
    expect(await tally(1, () => enter({ email, code }))).toEqual({ [outcome]: 1 });
  });

  test("opens nobody else's account", async () => {
    const [ana, bia] = [await world.account(), await world.account()];
    const code = await signInCode(world, { email: ana.email });
    expect(await refusalOf(enter({ email: bia.email, code }))).toEqual(WRONG_CODE);
  });

  test('is in no table and no log, and neither is the password or the address', async () => {
    const email = newEmail();
    const secrets = `(?<![\\w.])${await signUp({ email, password: PASSWORD })}(?!\\w)|${PASSWORD}|${email}`;
    expect(await tablesHolding(world, secrets)).toEqual([]);
    expect(world.logLines.join()).not.toMatch(new RegExp(`${secrets}|${taxId}`));
  });
});
