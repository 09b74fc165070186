import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { IncomingMessage, RequestListener, Server, ServerResponse } from 'node:http';

import { acceptFirst } from './accept-first';
import type { Prepared } from './prepared-answer';

declare module 'fastify' {
  interface FastifyInstance {
    frontDoor: FrontDoor;
  }
}

/** What the log and the metrics are told of a request. */
export interface Answered {
  reqId: string;
  method: string;
  /** The route's pattern, never its URL, which may hold a unit number or an address. */
  route: string | undefined;
  status: number;
  ms: number;
}

/** An answer that anyone who asked now would get. */
export interface Repeatable extends Pick<Answered, 'route'> {
  answer: Prepared;
}

export function headersOfEveryAnswer(reqId: string): Record<string, string> {
  return { 'x-request-id': reqId, 'x-content-type-options': 'nosniff' };
}

/**
 * Repeats public answers, and refuses in an overload, ahead of Fastify, whose work on a request
 * costs more than sending either.
 */
export class FrontDoor extends EventEmitter<{ answered: [Answered] }> {
  /** How many requests are held back while connections are accepted. */
  waiting = 0;
  private readonly sources: ((url: string) => Repeatable | undefined)[] = [];
  private refusalOf?: (request: IncomingMessage) => Repeatable | undefined;

  repeatFrom(source: (url: string) => Repeatable | undefined): void {
    this.sources.push(source);
  }

  refuseBy(refusalOf: (request: IncomingMessage) => Repeatable | undefined): void {
    this.refusalOf = refusalOf;
  }

  /** Takes a server's requests, and passes on those that it has no answer to. */
  guard(server: Server, passOn: RequestListener): Server {
    const afterAccepting = acceptFirst(server);
    return server.on('request', (request, response) => {
      this.waiting++;
      afterAccepting(() => {
        this.waiting--;
        const known = this.find(request) ?? this.refusalOf?.(request);
        if (known) this.send(known, request, response);
        else passOn(request, response);
      });
    });
  }

  /** Another origin's request is left to Fastify, since it needs CORS. */
  private find({ method, url = '', headers }: IncomingMessage): Repeatable | undefined {
    if (method !== 'GET' || headers.origin) return undefined;
    for (const source of this.sources) {
      const known = source(url);
      if (known) return known;
    }
    return undefined;
  }

  private send(
    { route, answer }: Repeatable,
    { method = '', headers }: IncomingMessage,
    response: ServerResponse,
  ): void {
    const reqId = randomUUID();
    const form = answer(headers);
    response.writeHead(form.status, Object.assign(headersOfEveryAnswer(reqId), form.headers));
    response.end(form.body);
    this.emit('answered', { reqId, method, route, status: form.status, ms: 0 });
  }
}
