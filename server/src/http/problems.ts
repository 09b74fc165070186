import { internalError, invalidInput, tooLarge } from '@minha-luz/core/api/refusals';
import { Refusal } from '@minha-luz/core/http/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';

type HttpError = Error & { statusCode?: number };

function refusalFor(error: HttpError): Refusal | undefined {
  if (error instanceof Refusal) return error as Refusal;
  if (error.statusCode === 413) return tooLarge();
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return invalidInput({ fields: [{ field: '', code: 'unreadable' }] });
  }
  return undefined;
}

/** The one error handler. A refusal is answered as it is, and anything else is a bug to log. */
export function answerProblem(
  error: HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  let refusal = refusalFor(error);
  if (!refusal) {
    request.log.error({ err: error }, 'A request failed');
    refusal = internalError();
  }
  if ('retryAfterSeconds' in refusal.data) {
    reply.header('retry-after', refusal.data.retryAfterSeconds);
  }
  void reply
    .code(refusal.status)
    .header('cache-control', 'no-store')
    .type('application/problem+json')
    .send(JSON.stringify(refusal.toProblem()));
}
