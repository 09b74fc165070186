import { randomUUID } from 'node:crypto';

import cors from '@fastify/cors';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  LogController,
  type onResponseHookHandler,
} from 'fastify';

import type { Context } from '../context';
import { acceptFirst } from './accept-first';
import { API_PREFIX } from './api';
import { PAGE_HEADERS } from './page-headers';
import { answerProblem, TRY_AGAIN_SOON } from './problems';
import { watchLoad } from './shed-load';
import { UpgradesToWebSocketOnly } from './websocket-only';

const MAX_BODY_BYTES = 32_000;
/** Time enough for a photo on one bar of signal. */
const MAX_UPLOAD_MS = 120_000;
const API_ROOT = `${API_PREFIX}/`;

/** The route's pattern, never its URL, which may hold a unit number or an address. */
const logAnswer: onResponseHookHandler = (request, reply, done) => {
  request.log.info({
    reqId: request.id,
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
  done();
};

/** Node closes idle connections once. One that was busy then would hold up the stop for a minute. */
function closeConnectionsAsTheyFinish(fastify: FastifyInstance): void {
  let sweep: NodeJS.Timeout | undefined;
  fastify.addHook('preClose', (done) => {
    sweep = setInterval(() => fastify.server.closeIdleConnections(), 50);
    done();
  });
  fastify.addHook('onClose', () => clearInterval(sweep));
}

export async function createFastify({ log, settings }: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const fastify = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    // A logger for each request would cost as much as its line. Those few lines name the id.
    childLoggerFactory: (logger) => logger,
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: MAX_UPLOAD_MS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: answerProblem,
    http: { IncomingMessage: UpgradesToWebSocketOnly },
  });
  fastify.setErrorHandler(answerProblem);
  closeConnectionsAsTheyFinish(fastify);

  if (settings.appOrigins) {
    await fastify.register(cors, {
      origin: settings.appOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  }

  const hasRoomFor = watchLoad(fastify);
  const afterAccepting = acceptFirst(fastify.server);
  // Every request pays for this, so it is one hook with no promise in it.
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id).header('x-content-type-options', 'nosniff');
    if (!request.url.startsWith(API_ROOT)) reply.headers(PAGE_HEADERS);
    afterAccepting(() => {
      if (hasRoomFor(request)) done();
      else answerProblem(TRY_AGAIN_SOON, request, reply);
    });
  });
  fastify.addHook('onResponse', logAnswer);
  return fastify;
}
