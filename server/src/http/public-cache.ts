import type { ParsedInput, Route, RouteOutput } from '@minha-luz/core/http/route';
import type { FastifyReply, onRequestHookHandler } from 'fastify';

import { createGate } from '../access/gate';
import type { Basics } from '../context';
import type { Api } from './api';
import { prepare, type Prepared, present } from './prepared-answer';
import type { ReadyAnswer } from './serve-route';

const JSON_TYPE = 'application/json; charset=utf-8';
const MAX_BYTES = 32_000_000;

/** Anyone can make up a query that nobody has asked, and must not take the reports' connections. */
const BUILDING = { atOnce: 4, waiting: 1000 };

/** Serves answers that are the same for everyone. */
export interface PublicCache {
  /** Serves a public GET route. `read` runs once a period for each distinct input. */
  handle: <R extends Route & { public: true }>(
    route: R,
    read: (input: ParsedInput<R>) => Promise<RouteOutput<R>>,
  ) => void;
  /** The same for a page, whose `key` must hold all that its text depends on. */
  send: (
    reply: FastifyReply,
    key: string,
    mediaType: string,
    build: () => Promise<string>,
  ) => Promise<ReadyAnswer>;
  /** Forgets what this copy of the server holds. The others catch up within the period. */
  clear: () => void;
}

/** The answers of one period. */
class Edition {
  readonly byKey = new Map<string, Promise<Prepared>>();
  /** Those that have been sent, so that the same address is not validated again. */
  readonly byUrl = new Map<string, Prepared>();
  bytes = 0;

  constructor(readonly period: number) {}
}

/** An answer's bytes are built once in each period of `freshSeconds`, however many ask at once. */
export function createPublicCache(api: Api, { now }: Basics, freshSeconds: number): PublicCache {
  const gate = createGate(BUILDING);
  let latest: Edition | undefined;

  function currentEdition(): Edition {
    const period = Math.floor(now().getTime() / (freshSeconds * 1000));
    if (latest?.period !== period || latest.bytes > MAX_BYTES) latest = new Edition(period);
    return latest;
  }

  const send: PublicCache['send'] = async (reply, key, mediaType, build) => {
    const edition = currentEdition();
    let preparing = edition.byKey.get(key);
    if (!preparing) {
      preparing = gate(async () => prepare(await build(), mediaType, freshSeconds));
      edition.byKey.set(key, preparing);
      preparing.then(
        ({ plain }) => (edition.bytes += plain.length),
        () => edition.byKey.delete(key),
      );
    }
    const answer = await preparing;
    edition.byUrl.set(reply.request.url, answer);
    edition.bytes += reply.request.url.length;
    return present(reply, answer);
  };

  const sendAgain: onRequestHookHandler = (request, reply, done) => {
    const answer = currentEdition().byUrl.get(request.url);
    if (answer) void reply.send(present(reply, answer));
    else done();
  };

  return {
    send,
    clear: () => (latest = undefined),
    handle(route, read) {
      api.handle(
        route,
        (exchange) => {
          const { params, query } = exchange as { params?: object; query?: object };
          const key = route.path + JSON.stringify([params, query]);
          const build = async (): Promise<string> => JSON.stringify(await read(exchange));
          return send(exchange.reply, key, JSON_TYPE, build);
        },
        { onRequest: [sendAgain] },
      );
    },
  };
}
