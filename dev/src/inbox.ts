import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import Fastify from 'fastify';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface Message {
  channel: 'mail' | 'sms';
  /** An e-mail address, or a mobile's eleven digits. */
  to: string;
  subject: string;
  text: string;
}

/** Everything that the server has sent, by mail and by SMS. */
export class Inbox extends EventEmitter<{ message: [Message] }> {
  readonly messages: Message[] = [];
  /** While set, the mail server and the SMS gateway turn everything away. */
  refusing = false;
  /** Addresses and mobiles that are turned away, each with the reply: "550 5.1.1 No such user". */
  readonly bouncing = new Map<string, string>();
  /** The mail server waits for this before it accepts each mail. */
  admitMail = (): Promise<void> => Promise.resolve();

  to(recipient: string): Message[] {
    return this.messages.filter(({ to }) => to === recipient);
  }

  receive(message: Message): void {
    this.messages.push(message);
    this.emit('message', message);
  }
}

/** The one-time code in a message that carries one, which says "código … é 123456". */
export function codeIn({ text }: Message): string | undefined {
  return /c[óo]digo[^.\n]* é (\d{6}|\d{4}( \d{4}){3})\b/i.exec(text)?.[1];
}

export interface Sink {
  url: string;
  stop: () => Promise<void>;
}

function bounceOf(inbox: Inbox, to: string): { code: number; text: string } | undefined {
  const reply = inbox.bouncing.get(to);
  return reply ? { code: parseInt(reply), text: `${reply.slice(4)} <${to}>` } : undefined;
}

/** A real SMTP server on loopback. */
export async function startMailbox(inbox: Inbox): Promise<Sink> {
  async function receive(
    source: NodeJS.ReadableStream,
    recipients: { address: string }[],
  ): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(source));
    await inbox.admitMail();
    for (const { address } of recipients)
      inbox.receive({ channel: 'mail', to: address, subject, text });
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom(_address, _session, done) {
      done(inbox.refusing ? Object.assign(new Error('Try later'), { responseCode: 451 }) : null);
    },
    onRcptTo({ address }, _session, done) {
      const bounce = bounceOf(inbox, address);
      done(bounce && Object.assign(new Error(bounce.text), { responseCode: bounce.code }));
    },
    onData(source, { envelope }, done) {
      receive(source, envelope.rcptTo).then(() => {
        done();
      }, done);
    },
  });
  // A server that is killed in a fault test leaves its connections broken.
  smtp.on('error', () => undefined);
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () =>
      new Promise((resolve) => {
        smtp.close(resolve);
      }),
  };
}

/** Kannel's `sendsms` interface on loopback. */
export async function startSmsSink(inbox: Inbox): Promise<Sink> {
  const fastify = Fastify({ forceCloseConnections: true });
  fastify.get<{ Querystring: { to: string; text: string } }>(
    '/cgi-bin/sendsms',
    ({ query }, reply) => {
      if (inbox.refusing) return reply.code(503).send('Temporal failure, try again later.');
      const to = query.to.replace('+55', '');
      const bounce = bounceOf(inbox, to);
      if (bounce) return reply.code(bounce.code).send(bounce.text);
      inbox.receive({ channel: 'sms', to, subject: '', text: query.text });
      return reply.code(202).send('0: Accepted for delivery');
    },
  );
  const origin = await fastify.listen({ host: '127.0.0.1', port: 0 });
  return {
    url: `${origin}/cgi-bin/sendsms?username=dev&password=dev`,
    stop: () => fastify.close(),
  };
}
