import { internalError, invalidInput, overloaded, tooLarge } from '@minha-luz/core/api/refusals';
import { Refusal } from '@minha-luz/core/http/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnreachable } from '../db/unreachable';

/** Made once, because turning a request away must cost less than serving it. */
export const TRY_AGAIN_SOON = overloaded({ retryAfterSeconds: 3 });

type HttpError = Error & { statusCode?: number; code?: string };

function refusalFor(error: HttpError, { log }: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error as Refusal;
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return invalidInput({ fields: [{ field: '', code: 'unreadable' }] });
  }
  if (isDatabaseUnreachable(error)) {
    log.warn({ reason: error.code ?? error.message }, 'The database is out of reach');
    return TRY_AGAIN_SOON;
  }
  log.error({ err: error }, 'A request failed');
  return internalError();
}

/** The one error handler. A refusal is answered as it is, and anything else is a bug to log. */
export function answerProblem(
  error: HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = refusalFor(error, request);
  if ('retryAfterSeconds' in refusal.data) {
    reply.header('retry-after', refusal.data.retryAfterSeconds);
  }
  void reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify(refusal.toProblem()));
}
