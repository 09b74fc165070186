import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';

const STALE_IF_ERROR_SECONDS = 3600;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

const compress = promisify(gzip);

/** A public answer, ready to be sent any number of times. */
export interface Prepared {
  digest: string;
  mediaType: string;
  headers: Record<string, string>;
  plain: Buffer;
  gzipped: Buffer;
}

/** A CDN may keep it for `freshSeconds`, and for an hour while this server fails. */
export async function prepare(
  text: string,
  mediaType: string,
  freshSeconds: number,
): Promise<Prepared> {
  const plain = Buffer.from(text);
  const digest = createHash('sha256').update(plain).digest('base64url').slice(0, 22);
  const headers = {
    // Weak, since the plain and the compressed bytes share it.
    etag: `W/"${digest}"`,
    'cache-control': `public, max-age=${freshSeconds}, stale-if-error=${STALE_IF_ERROR_SECONDS}`,
    vary: 'accept-encoding, origin',
  };
  return { digest, mediaType, headers, plain, gzipped: await compress(plain) };
}

/** Sets the reply's status and headers, and gives the body that goes with them. */
export function present(reply: FastifyReply, answer: Prepared): Buffer | undefined {
  const { 'if-none-match': held, 'accept-encoding': accepted = '' } = reply.request.headers;
  reply.headers(answer.headers);
  if (held?.includes(answer.digest)) return void reply.code(304);
  reply.type(answer.mediaType);
  if (!ACCEPTS_GZIP.test(accepted)) return answer.plain;
  reply.header('content-encoding', 'gzip');
  return answer.gzipped;
}
