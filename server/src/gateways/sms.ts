import { fetch } from 'undici';

export interface TextMessage {
  /** Eleven digits, with the area code. */
  to: string;
  text: string;
  /** Lets every other message, a sign-in code above all, pass it in the gateway's queue. */
  bulk?: boolean;
}

export interface Sms {
  send: (message: TextMessage) => Promise<void>;
}

/**
 * The GSM alphabet has "é" and lacks most other Portuguese accents, which Kannel would send as "?".
 * The alternative, UCS-2, would more than double the cost of every message.
 */
function inGsmAlphabet(text: string): string {
  return text.replace(/[^é]+/g, (run) => run.normalize('NFKD').replace(/\p{M}/gu, ''));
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
      const response = await fetch(url, { signal: AbortSignal.timeout(10_000) });
      await response.arrayBuffer();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
