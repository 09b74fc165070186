import { request } from 'undici';

import { type Gateway, MessageRefused, RecipientRefused } from './delivery';

export interface TextMessage {
  /** Eleven digits, with the area code. */
  to: string;
  text: string;
  /** Lets every other message, a sign-in code above all, pass it in the gateway's queue. */
  bulk?: boolean;
}

export type Sms = Gateway<TextMessage>;

/**
 * The GSM alphabet lacks most Portuguese accents, which Kannel would send as "?", and UCS-2 would
 * more than double the cost. Only the word "é" keeps its own, since "e" is another word.
 */
function inGsmAlphabet(text: string): string {
  return text.replace(/[^ ]+/g, (word) =>
    word === 'é' ? word : word.normalize('NFKD').replace(/\p{M}/gu, ''),
  );
}

/** Only Kannel's lists are about the number. "Not routable" may be a lost route, for everyone. */
function failureOf(status: number, answer: string): Error {
  const reason = `The SMS gateway answered ${status}`;
  if (answer.includes('denied by white- and/or black-lists')) return new RecipientRefused(reason);
  return status < 500 ? new MessageRefused(reason) : new Error(reason);
}

/** `sendsmsUrl` is Kannel's, with the user name, the password and the sender in its query. */
export function createKannelSms(sendsmsUrl: string): Sms {
  return {
    async send({ to, text, bulk }) {
      const url = new URL(sendsmsUrl);
      url.searchParams.set('to', `+55${to}`);
      url.searchParams.set('text', inGsmAlphabet(text));
      url.searchParams.set('priority', bulk ? '0' : '1');
      url.searchParams.set('charset', 'UTF-8');
      const { statusCode, body } = await request(url, { signal: AbortSignal.timeout(10_000) });
      const answer = await body.text();
      if (statusCode >= 300) throw failureOf(statusCode, answer);
    },
  };
}
