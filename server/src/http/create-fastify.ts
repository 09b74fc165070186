import { randomUUID } from 'node:crypto';
import { createServer, type ServerOptions } from 'node:http';

import cors from '@fastify/cors';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import type { Context } from '../context';
import { API_PREFIX } from './api';
import { FrontDoor, headersOfEveryAnswer } from './front-door';
import { PAGE_HEADERS } from './page-headers';
import { answerProblem } from './problems';
import { shedLoad } from './shed-load';
import { UpgradesToWebSocketOnly } from './websocket-only';

export const MAX_BODY_BYTES = 32_000;
const API_ROOT = `${API_PREFIX}/`;

const HTTP: ServerOptions = {
  IncomingMessage: UpgradesToWebSocketOnly,
  // Time enough for a photo on one bar of signal.
  requestTimeout: 120_000,
  // Longer than a load balancer's, so that it never reuses a connection that we are closing.
  keepAliveTimeout: 72_000,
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

/** Every request pays for these, so there is one hook at each end, with no promise in it. */
function receiveAndRecord(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', (request, reply, done) => {
    reply.headers(headersOfEveryAnswer(request.id));
    if (!request.url.startsWith(API_ROOT)) reply.headers(PAGE_HEADERS);
    done();
  });

  fastify.addHook('onResponse', (request, reply, done) => {
    fastify.frontDoor.emit('answered', {
      reqId: request.id,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}

export async function createFastify({ log, settings }: Context): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = log;
  const frontDoor = new FrontDoor().on('answered', (answered) => log.info(answered));
  const fastify = Fastify({
    serverFactory: (route) => frontDoor.guard(createServer(HTTP), route),
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustedProxies,
    frameworkErrors: answerProblem,
  });
  fastify.decorate('frontDoor', frontDoor).setErrorHandler(answerProblem);
  closeConnectionsAsTheyFinish(fastify);
  shedLoad(fastify);

  if (settings.appOrigins) {
    await fastify.register(cors, {
      origin: settings.appOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 7200,
    });
  }
  receiveAndRecord(fastify);
  return fastify;
}
