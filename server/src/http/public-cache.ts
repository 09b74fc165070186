import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { ParsedInput, Route, RouteOutput } from '@minha-luz/core/http/route';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Basics } from '../context';
import type { Api } from './api';
import type { ReadyAnswer } from './serve-route';

const JSON_TYPE = 'application/json; charset=utf-8';
const MAX_ANSWERS = 1000;
const STALE_IF_ERROR_SECONDS = 3600;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

const compress = promisify(gzip);

interface Prepared {
  digest: string;
  headers: Record<string, string>;
  plain: Buffer;
  gzipped: Buffer;
}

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

async function prepare(text: string, freshSeconds: number): Promise<Prepared> {
  const plain = Buffer.from(text);
  const digest = createHash('sha256').update(plain).digest('base64url').slice(0, 22);
  const headers = {
    // Weak, since the plain and the compressed bytes share it.
    etag: `W/"${digest}"`,
    'cache-control': `public, max-age=${freshSeconds}, stale-if-error=${STALE_IF_ERROR_SECONDS}`,
    vary: 'accept-encoding, origin',
  };
  return { digest, headers, plain, gzipped: await compress(plain) };
}

function deliver(reply: FastifyReply, mediaType: string, answer: Prepared): ReadyAnswer {
  const { 'if-none-match': held, 'accept-encoding': accepted = '' } = reply.request.headers;
  reply.headers(answer.headers);
  if (held?.includes(answer.digest)) return reply.code(304).send();
  reply.type(mediaType);
  if (!ACCEPTS_GZIP.test(accepted)) return answer.plain;
  reply.header('content-encoding', 'gzip');
  return answer.gzipped;
}

/**
 * An answer's bytes are built once in each period of `freshSeconds`, however many ask at once. A CDN
 * may keep them as long again, and for an hour while this server fails.
 */
export function createPublicCache(api: Api, { now }: Basics, freshSeconds: number): PublicCache {
  const answers = new LRUCache<string, { period: number; prepared: Promise<Prepared> }>({
    max: MAX_ANSWERS,
  });

  function obtain(key: string, build: () => Promise<string>): Promise<Prepared> {
    const period = Math.floor(now().getTime() / (freshSeconds * 1000));
    const known = answers.get(key);
    if (known?.period === period) return known.prepared;

    const prepared = build().then((text) => prepare(text, freshSeconds));
    answers.set(key, { period, prepared });
    prepared.catch(() => answers.delete(key));
    return prepared;
  }

  const send: PublicCache['send'] = async (reply, key, mediaType, build) =>
    deliver(reply, mediaType, await obtain(key, build));

  return {
    send,
    clear: () => answers.clear(),
    handle(route, read) {
      api.handle(route, (exchange) => {
        const { params, query } = exchange as { params?: object; query?: object };
        const key = route.path + JSON.stringify([params, query]);
        return send(exchange.reply, key, JSON_TYPE, () =>
          read(exchange).then((answer) => JSON.stringify(answer)),
        );
      });
    },
  };
}
