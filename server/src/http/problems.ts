import { internalError, invalidInput, overloaded, tooLarge } from '@minha-luz/core/api/refusals';
import { Refusal } from '@minha-luz/core/http/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { isDatabaseUnreachable } from '../db/unreachable';
import type { Form } from './prepared-answer';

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

export function formOfProblem(refusal: Refusal): Form {
  const { status, data } = refusal;
  const body = Buffer.from(JSON.stringify(refusal.toProblem()));
  const headers = {
    ...('retryAfterSeconds' in data && { 'retry-after': String(data.retryAfterSeconds) }),
    'cache-control': 'no-store',
    'content-type': 'application/problem+json; charset=utf-8',
    'content-length': `${body.length}`,
  };
  return { status, headers, body };
}

/** The one error handler. A refusal is answered as it is, and anything else is a bug to log. */
export function answerProblem(
  error: HttpError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, headers, body } = formOfProblem(refusalFor(error, request));
  void reply.code(status).headers(headers).send(body);
}
