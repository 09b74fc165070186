import { CODE_MINUTES, codeNotSent, type Recipient } from '@minha-luz/core/api/codes';
import { DAY_MS } from '@minha-luz/core/time/days';

import type { Context } from '../context';
import { signedText } from '../gateways/mailer';
import { type CodeOrder, type CodeScope, issueCode, withdrawCode } from './one-time-codes';
import { type Counter, spendAttempt } from './rate-limit';

export interface CodeMessage {
  to: Recipient;
  /** Completes "Seu código para …", with no full stop. */
  action: string;
  /** A further paragraph, in mail only. */
  note?: string;
  /** For a code that has less than its whole life. */
  minutesLeft?: number;
}

/** Sends at once, since the job queue would store the code. */
export async function transmitCode(
  { codeMailer, sms, profile }: Context,
  { to, action, note, minutesLeft = CODE_MINUTES }: CodeMessage,
  code: string,
): Promise<void> {
  const sentence = `Seu código para ${action} é ${code.replace(/\d{4}(?=\d{4})/g, '$& ')}.`;
  const validity = minutesLeft > 1 ? `Vale por ${minutesLeft} minutos` : 'Use agora';
  const caution = `${validity}. Não informe a ninguém.`;
  if ('mobile' in to) {
    if (!sms) throw new Error('There is no SMS gateway');
    return sms.send({ to: to.mobile, text: `${profile.name}: ${sentence} ${caution}` });
  }
  const paragraphs = [sentence, caution, note, 'Se não foi você que pediu, ignore esta mensagem.'];
  return codeMailer.send({
    to: to.email,
    subject: `Seu código para ${action}`,
    text: signedText(profile, paragraphs),
  });
}

/** Each SMS costs the distributor money. */
export function smsCounter({ purpose, subject }: CodeScope): Counter {
  return [{ name: `${purpose}-sms`, max: 10, windowMs: DAY_MS }, subject];
}

/** A code that could not be sent is withdrawn, so that another can be asked for at once. */
export async function sendIssuedCode(
  ctx: Context,
  order: CodeScope & CodeMessage,
  code: string,
): Promise<void> {
  try {
    await transmitCode(ctx, order, code);
  } catch (error) {
    ctx.log.warn({ err: error, purpose: order.purpose }, 'A code could not be sent');
    await withdrawCode(ctx, order, code);
    throw codeNotSent();
  }
}

export async function sendCode(ctx: Context, order: CodeOrder & CodeMessage): Promise<void> {
  if ('mobile' in order.to) await spendAttempt(ctx, ...smsCounter(order));
  await sendIssuedCode(ctx, order, await issueCode(ctx, order));
}
