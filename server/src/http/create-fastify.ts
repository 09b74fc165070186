import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import type { Context } from '../context';
import { answerProblem } from './problems';

const MAX_BODY_BYTES = 32_000;

export async function createFastify({ log, settings }: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const fastify = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustedProxies,
    frameworkErrors: answerProblem,
  });
  fastify.setErrorHandler(answerProblem);

  // The route's pattern, never its URL, which may hold a unit number or an address.
  fastify.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });

  if (settings.appOrigins) {
    await fastify.register(cors, {
      origin: settings.appOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  }
  return fastify;
}
