import type { Profile } from '@minha-luz/core/profile';
import { createTransport } from 'nodemailer';

/** Plain text only, so that nothing a customer typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
  close: () => void;
}

/** The paragraphs that have something to say, signed by the distributor. */
export function signedText({ name }: Profile, paragraphs: (string | undefined)[]): string {
  return [...paragraphs, name].filter(Boolean).join('\n\n');
}

/** The mail server is up, and turned this one mail away. Its own words would quote the address. */
export class MailRefused extends Error {
  /** It will never take mail for this recipient, so trying again is useless. */
  readonly forGood: boolean;

  constructor(command: string, responseCode: number) {
    super(`The mail server answered ${responseCode} to ${command}`);
    this.forGood = command === 'RCPT TO' && responseCode >= 500;
  }
}

/** Each mailer has its own connections, so one's backlog never delays another's mail. */
export function createMailer(smtpUrl: string, from: { name: string; address: string }): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });
  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
      } catch (error) {
        const { command, responseCode } = error as { command?: string; responseCode?: number };
        const aboutThisMail = command === 'RCPT TO' || command === 'DATA';
        throw aboutThisMail && responseCode ? new MailRefused(command, responseCode) : error;
      }
    },
    close() {
      transport.close();
    },
  };
}

/** For mail that is retried when it fails. One to an address that does not exist is dropped. */
export async function sendOrDrop(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.send(mail);
  } catch (error) {
    if (!(error instanceof MailRefused && error.forGood)) throw error;
  }
}
