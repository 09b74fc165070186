import { createHash } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

const STALE_IF_ERROR_SECONDS = 3600;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

const compress = promisify(gzip);

/** One way of sending an answer. */
export interface Form {
  status: number;
  headers: Record<string, string>;
  body?: Buffer;
}

/** A public answer, ready to be sent any number of times. It gives the form that suits a request. */
export type Prepared = (requestHeaders: IncomingHttpHeaders) => Form;

/** A CDN may keep it for `freshSeconds`, and for an hour while this server fails. */
export async function prepare(
  text: string,
  mediaType: string,
  freshSeconds: number,
): Promise<Prepared> {
  const digest = createHash('sha256').update(text).digest('base64url').slice(0, 22);
  const caching = {
    // Weak, since the plain and the compressed bytes share it.
    etag: `W/"${digest}"`,
    'cache-control': `public, max-age=${freshSeconds}, stale-if-error=${STALE_IF_ERROR_SECONDS}`,
    vary: 'accept-encoding, origin',
  };
  const formOf = (body: Buffer, encoding?: object): Form => ({
    status: 200,
    headers: {
      ...caching,
      ...encoding,
      'content-type': mediaType,
      'content-length': `${body.length}`,
    },
    body,
  });
  const unchanged = { status: 304, headers: caching };
  const plain = formOf(Buffer.from(text));
  const gzipped = formOf(await compress(text), { 'content-encoding': 'gzip' });

  return ({ 'if-none-match': held, 'accept-encoding': accepted = '' }) => {
    if (held?.includes(digest)) return unchanged;
    return ACCEPTS_GZIP.test(accepted) ? gzipped : plain;
  };
}
