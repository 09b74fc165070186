import { reportOutage, reportUnlinkedOutage } from '@minha-luz/core/api/outages';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { API_PREFIX } from './api';
import { CHECK_EVERY_MS, LoadGauge, SHED } from './load-gauge';

const RANKS = new Map<string | undefined, number>([
  [API_PREFIX + reportOutage.path, SHED.last],
  [API_PREFIX + reportUnlinkedOutage.path, SHED.last],
  // A busy copy that failed its probes would be taken away, leaving more for the others.
  ['/health', SHED.never],
  ['/ready', SHED.never],
  ['/metrics', SHED.never],
]);

function rankOf(request: FastifyRequest): number {
  return RANKS.get(request.routeOptions.url) ?? SHED.first;
}

/** Gives the question to ask of every request: is there room for it? */
export function watchLoad(fastify: FastifyInstance): (request: FastifyRequest) => boolean {
  const gauge = new LoadGauge(performance.now());
  const checks = setInterval(() => gauge.check(performance.now()), CHECK_EVERY_MS).unref();
  fastify.addHook('onClose', () => clearInterval(checks));

  // A phone that is slow to send or to receive says nothing about this server. So only the time in
  // a handler counts, and not in a file's, which lasts as long as the download.
  fastify.addHook('onRoute', (route) => {
    if (!route.url.startsWith(API_PREFIX)) return;
    const { handler } = route;
    route.handler = async function (request, reply) {
      gauge.begin();
      try {
        return await handler.call(this, request, reply);
      } finally {
        gauge.end();
      }
    };
  });

  return (request) => gauge.admits(request, rankOf);
}
