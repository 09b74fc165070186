import type { ParsedInput, Route, RouteOutput } from '@minha-luz/core/http/route';
import type { FastifyReply } from 'fastify';

import { createGate } from '../access/gate';
import type { Basics } from '../context';
import type { Api } from './api';
import type { Repeatable } from './front-door';
import { prepare, type Prepared } from './prepared-answer';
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
  readonly byUrl = new Map<string, Repeatable>();
  bytes = 0;

  constructor(readonly period: number) {}
}

function deliver(reply: FastifyReply, answer: Prepared): ReadyAnswer {
  const { status, headers, body } = answer(reply.request.headers);
  reply.code(status).headers(headers);
  return body;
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

  function obtain(
    edition: Edition,
    key: string,
    mediaType: string,
    build: () => Promise<string>,
  ): Promise<Prepared> {
    const known = edition.byKey.get(key);
    if (known) return known;

    const preparing = gate(async () => {
      const text = await build();
      edition.bytes += text.length;
      return prepare(text, mediaType, freshSeconds);
    });
    edition.byKey.set(key, preparing);
    preparing.catch(() => edition.byKey.delete(key));
    return preparing;
  }

  // The clock is read only for a URL that is ours.
  api.fastify.frontDoor.repeatFrom(
    (url) => latest?.byUrl.get(url) && currentEdition().byUrl.get(url),
  );

  return {
    clear: () => (latest = undefined),

    send: async (reply, key, mediaType, build) =>
      deliver(reply, await obtain(currentEdition(), key, mediaType, build)),

    handle(route, read) {
      api.handle(route, async (exchange) => {
        const { request, reply } = exchange;
        const { params, query } = exchange as { params?: object; query?: object };
        const key = route.path + JSON.stringify([params, query]);
        const edition = currentEdition();
        const answer = await obtain(edition, key, JSON_TYPE, () =>
          read(exchange).then((output) => JSON.stringify(output)),
        );
        edition.byUrl.set(request.url, { route: request.routeOptions.url, answer });
        edition.bytes += request.url.length;
        return deliver(reply, answer);
      });
    },
  };
}
