import type { SignUp } from '@minha-luz/core/api/accounts';
import { wrongCode } from '@minha-luz/core/api/codes';
import * as v from 'valibot';

import { type CodeScope, issueCode, redeemCode } from '../../access/one-time-codes';
import { spendAttempt } from '../../access/rate-limit';
import { sendIssuedCode } from '../../access/send-code';
import { type Admitted, type Entrance, needsLongCode } from './entrance';
import { SIGN_UPS_FROM_NETWORK } from './limits';
import { findUser } from './users';

const NewAccount = v.object({ taxId: v.string(), passwordHash: v.nullable(v.string()) });
type NewAccount = v.InferOutput<typeof NewAccount>;

const FOR_NEWCOMER = { action: 'criar seu cadastro' };
const FOR_CUSTOMER = {
  action: 'entrar',
  note: 'Este e-mail já tem cadastro. O código dá acesso a ele, e a senha continua a mesma.',
};

function scopeOf(email: string): CodeScope {
  return { purpose: 'sign-up', subject: email };
}

export async function prepareAccount(
  { passwords }: Entrance,
  { taxId, password }: SignUp,
): Promise<NewAccount> {
  return { taxId, passwordHash: password && (await passwords.hash(password)) };
}

/** Does the same work whether or not the address has an account. Only its mail tells which. */
export async function startSignUp(ctx: Entrance, signUp: SignUp, network: string): Promise<void> {
  const to = { email: signUp.email };
  const scope = scopeOf(to.email);
  const { long, user } = await ctx.codeGate(async () => {
    await spendAttempt(ctx, SIGN_UPS_FROM_NETWORK, network);
    return { long: await needsLongCode(ctx, network), user: await findUser(ctx.db, to) };
  });
  const payload = await prepareAccount(ctx, signUp);
  const code = await ctx.codeGate(() => issueCode(ctx, { ...scope, long, payload }));
  await sendIssuedCode(ctx, { ...scope, ...(user ? FOR_CUSTOMER : FOR_NEWCOMER), to }, code);
}

/**
 * Creates the account that the code was issued for, or the one that its bearer restates. An
 * account that exists is signed in to, and nothing in it changes.
 */
export function finishSignUp(
  ctx: Entrance,
  { email, code }: { email: string; code: string },
  restated?: NewAccount,
): Promise<Admitted> {
  return ctx.codeGate(async () => {
    const issuedFor = v.parse(NewAccount, await redeemCode(ctx, scopeOf(email), code));
    const created = await ctx.db
      .insertInto('users')
      .values({ email, ...(restated ?? issuedFor), createdAt: ctx.now() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    const user = await findUser(ctx.db, { email });
    if (!user) throw wrongCode();
    return { user, newAccount: created !== undefined };
  });
}
