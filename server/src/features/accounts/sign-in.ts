import { setImmediate as nextTurn } from 'node:timers/promises';

import { addressOf, codesAlreadySent, type Recipient, wrongCode } from '@minha-luz/core/api/codes';
import type { signIn } from '@minha-luz/core/api/sessions';
import type { ParsedInput } from '@minha-luz/core/http/route';

import {
  type CodeScope,
  issueCode,
  markUnsent,
  redeemCode,
  redrawUnsent,
} from '../../access/one-time-codes';
import { countAttempt } from '../../access/rate-limit';
import { smsCounter, transmitCode } from '../../access/send-code';
import { type Admitted, type Entrance, needsLongCode } from './entrance';
import { wrongPasswordCounters } from './limits';
import { finishSignUp } from './sign-up';
import { findUser, type User } from './users';

interface CodeToSend {
  code: string;
  minutesLeft?: number;
}

function scopeOf(recipient: Recipient): CodeScope {
  return { purpose: 'sign-in', subject: addressOf(recipient) };
}

/** Once a stranger has used up a mobile's SMS for the day, its codes go to the account's e-mail. */
async function sendToOwner(
  ctx: Entrance,
  recipient: Recipient,
  { email }: User,
  { code, minutesLeft }: CodeToSend,
): Promise<void> {
  const scope = scopeOf(recipient);
  const bySms =
    'mobile' in recipient && ctx.sms && (await countAttempt(ctx, ...smsCounter(scope))).allowed;
  const to = bySms ? recipient : { email };
  try {
    await transmitCode(ctx, { to, action: 'entrar', minutesLeft }, code);
  } catch (error) {
    await markUnsent(ctx, scope, code);
    throw error;
  }
}

/**
 * Any address is issued a code, and only an account's is sent it, after the answer. The code opens
 * that account alone, even if the address passes to another before it is used.
 */
export async function sendSignInCode(
  ctx: Entrance,
  recipient: Recipient,
  network: string,
): Promise<void> {
  const scope = scopeOf(recipient);
  await ctx.codeGate(async () => {
    const owner = await findUser(ctx.db, recipient);
    const long = await needsLongCode(ctx, network);
    function send(code: CodeToSend | undefined): void {
      if (!owner || !code) return;
      const sending = nextTurn().then(() => sendToOwner(ctx, recipient, owner, code));
      ctx.background.detach('send-sign-in-code', sending);
    }
    try {
      send({ code: await issueCode(ctx, { ...scope, long, payload: owner?.id }) });
    } catch (error) {
      // Whoever is told to use one of the codes already sent must have one.
      if (codesAlreadySent.matches(error)) send(await redrawUnsent(ctx, scope));
      throw error;
    }
  });
}

export function redeemSignInCode(ctx: Entrance, recipient: Recipient, code: string): Promise<User> {
  return ctx.codeGate(async () => {
    const issuedFor = await redeemCode(ctx, scopeOf(recipient), code);
    const user = await findUser(ctx.db, recipient);
    if (!user || user.id !== issuedFor) throw wrongCode();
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
