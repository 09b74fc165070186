import type { Profile } from '@minha-luz/core/profile';
import { createTransport } from 'nodemailer';

import { type Gateway, MessageRefused, RecipientRefused } from './delivery';

/**
 * RFC 3463's statuses for a mailbox that is unknown, moved, disabled or full for good. The reply
 * code alone cannot tell: a relay that will not serve us also answers 550 or 554, for everyone.
 */
const DEAD_MAILBOX = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1', '5.2.2'];

/** Plain text only, so that nothing a customer typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer extends Gateway<Mail> {
  close: () => void;
}

/** The paragraphs that have something to say, signed by the distributor. */
export function signedText({ name }: Profile, paragraphs: (string | undefined)[]): string {
  return [...paragraphs, name].filter(Boolean).join('\n\n');
}

function refusalIn(error: unknown): MessageRefused | undefined {
  const { command, response = '' } = error as { command?: string; response?: string };
  const [codes, status = ''] = /^\d{3}(?:[ -](\d\.\d+\.\d+))?/.exec(response) ?? [];
  if (!codes || (command !== 'RCPT TO' && command !== 'DATA')) return undefined;
  const reason = `The mail server answered ${codes} to ${command}`;
  const forGood = command === 'RCPT TO' && DEAD_MAILBOX.includes(status);
  return forGood ? new RecipientRefused(reason) : new MessageRefused(reason);
}

/** Each mailer has its own connections, so one's backlog never delays another's mail. */
export function createMailer(
  smtpUrl: string,
  from: { name: string; address: string },
  maxConnections: number,
): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        throw refusalIn(error) ?? error;
      }
    },
    close() {
      transport.close();
    },
  };
}
