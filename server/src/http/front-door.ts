import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';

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

/** What a route gave to a URL, and would give to anyone who asked now. */
export interface Repeatable extends Pick<Answered, 'route'> {
  answer: Prepared;
}

export function headersOfEveryAnswer(reqId: string): Record<string, string> {
  return { 'x-request-id': reqId, 'x-content-type-options': 'nosniff' };
}

/** Repeats public answers ahead of Fastify, whose work on a request costs more than sending one. */
export class FrontDoor extends EventEmitter<{ answered: [Answered] }> {
  private readonly sources: ((url: string) => Repeatable | undefined)[] = [];

  repeatFrom(source: (url: string) => Repeatable | undefined): void {
    this.sources.push(source);
  }

  /** False leaves the request to Fastify, as it does for another origin's, which needs CORS. */
  answers({ method, url = '', headers }: IncomingMessage, response: ServerResponse): boolean {
    const known = method === 'GET' && !headers.origin && this.find(url);
    if (!known) return false;

    const reqId = randomUUID();
    const form = known.answer(headers);
    response.writeHead(form.status, Object.assign(headersOfEveryAnswer(reqId), form.headers));
    response.end(form.body);
    this.emit('answered', { reqId, method, route: known.route, status: form.status, ms: 0 });
    return true;
  }

  private find(url: string): Repeatable | undefined {
    for (const source of this.sources) {
      const known = source(url);
      if (known) return known;
    }
    return undefined;
  }
}
