import { UPLOAD_MAX_BODY_BYTES } from '@minha-luz/core/api/uploads';
import type { onRequestHookHandler } from 'fastify';

import type { TokenClaims } from '../access/tokens';
import { MAX_BODY_BYTES } from '../http/create-fastify';
import { TRY_AGAIN_SOON } from '../http/problems';

const ROOM_BYTES = 10 * UPLOAD_MAX_BODY_BYTES;
/** Enough for a retry while the server still waits on the connection that died. */
const ACCOUNT_BYTES = 2 * UPLOAD_MAX_BODY_BYTES;
/** A handler goes on without its client, for as long as the utility may take. */
const ABANDONED_FOR_MS = 15_000;

interface Upload {
  account: string;
  bytes: number;
}

function bytesOf(uploads: Upload[]): number {
  return uploads.reduce((sum, { bytes }) => sum + bytes, 0);
}

/** Bounds the uploads that one route has in memory, by their declared size, before any is read. */
export function createUploadRoom(): onRequestHookHandler {
  const inHand = new Set<Upload>();

  return (request, reply, done) => {
    const account = request.getDecorator<TokenClaims>('claims').sub;
    const bytes = Math.min(
      Number(request.headers['content-length'] ?? Infinity),
      UPLOAD_MAX_BODY_BYTES,
    );
    // Any route takes a body of this size, such as a reading without its photo.
    if (bytes <= MAX_BODY_BYTES) {
      done();
      return;
    }

    // Nothing would tell of its end.
    if (request.socket.destroyed) throw TRY_AGAIN_SOON;

    const upload = { account, bytes };
    const all = [...inHand, upload];
    const own = all.filter((other) => other.account === account);
    if (bytesOf(all) > ROOM_BYTES || bytesOf(own) > ACCOUNT_BYTES) throw TRY_AGAIN_SOON;

    // A pipelined request's response is never closed if its connection goes first.
    const endings = [reply.raw, request.socket];
    function leave(): void {
      for (const ending of endings) ending.off('close', leave);
      const stillHandled = request.raw.complete && !reply.sent;
      if (stillHandled) setTimeout(() => inHand.delete(upload), ABANDONED_FOR_MS).unref();
      else inHand.delete(upload);
    }
    for (const ending of endings) ending.on('close', leave);
    inHand.add(upload);
    done();
  };
}
