import { fetch } from 'undici';

export interface TextMessage {
  /** Eleven digits, with the area code. */
  to: string;
  text: string;
}

export interface Sms {
  send: (message: TextMessage) => Promise<void>;
}

/** `sendsmsUrl` is Kannel's, with the user name, the password and the sender in its query. */
export function createKannelSms(sendsmsUrl: string): Sms {
  return {
    async send({ to, text }) {
      const url = new URL(sendsmsUrl);
      url.searchParams.set('to', `+55${to}`);
      url.searchParams.set('text', text);
      url.searchParams.set('charset', 'UTF-8');
      const response = await fetch(url, { signal: AbortSignal.timeout(10_000) });
      await response.arrayBuffer();
      if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`);
    },
  };
}
