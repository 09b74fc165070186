import { addressOf, type Recipient, wrongCode } from '@minha-luz/core/api/codes';
import type { signIn } from '@minha-luz/core/api/sessions';
import type { ParsedInput } from '@minha-luz/core/http/route';

import { type CodeScope, issueCode, redeemCode } from '../../access/one-time-codes';
import { countAttempt } from '../../access/rate-limit';
import { smsCounter, transmitCode } from '../../access/send-code';
import { type Admitted, type Entrance, needsLongCode } from './entrance';
import { wrongPasswordCounters } from './limits';
import { finishSignUp } from './sign-up';
import { findUser, type User } from './users';

function scopeOf(recipient: Recipient): CodeScope {
  return { purpose: 'sign-in', subject: addressOf(recipient) };
}

/** Once a stranger has used up a mobile's SMS for the day, its codes go to the account's e-mail. */
async function sendToOwner(ctx: Entrance, recipient: Recipient, code: string): Promise<void> {
  const user = await findUser(ctx.db, recipient);
  if (!user) return;
  const bySms =
    'mobile' in recipient &&
    ctx.sms &&
    (await countAttempt(ctx, ...smsCounter(scopeOf(recipient)))).allowed;
  await transmitCode(
    ctx,
    { to: bySms ? recipient : { email: user.email }, action: 'entrar' },
    code,
  );
}

/** Any address is issued a code. Whether it has an account is looked up only after the answer. */
export async function sendSignInCode(
  ctx: Entrance,
  recipient: Recipient,
  network: string,
): Promise<void> {
  const code = await ctx.codeGate(async () =>
    issueCode(ctx, { ...scopeOf(recipient), long: await needsLongCode(ctx, network) }),
  );
  ctx.background.detach('send-sign-in-code', sendToOwner(ctx, recipient, code));
}

export function redeemSignInCode(ctx: Entrance, recipient: Recipient, code: string): Promise<User> {
  return ctx.codeGate(async () => {
    await redeemCode(ctx, scopeOf(recipient), code);
    const user = await findUser(ctx.db, recipient);
    if (!user) throw wrongCode();
    return user;
  });
}

type Attempt = ParsedInput<typeof signIn>['body'];

function recogniseCustomer(ctx: Entrance, attempt: Attempt, network: string): Promise<User> {
  if ('mobile' in attempt) return redeemSignInCode(ctx, { mobile: attempt.mobile }, attempt.code);
  const { email } = attempt;
  if ('code' in attempt) return redeemSignInCode(ctx, { email }, attempt.code);
  const counters = wrongPasswordCounters(email, network);
  return ctx.passwords.check(() => findUser(ctx.db, { email }), attempt.password, counters);
}

export async function admit(ctx: Entrance, attempt: Attempt, network: string): Promise<Admitted> {
  try {
    return { user: await recogniseCustomer(ctx, attempt, network), newAccount: false };
  } catch (error) {
    const maybeSignUp = 'email' in attempt && 'code' in attempt && !attempt.existingOnly;
    if (maybeSignUp && wrongCode.matches(error)) return finishSignUp(ctx, attempt);
    throw error;
  }
}
