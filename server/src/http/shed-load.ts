import type { FastifyInstance, FastifyRequest } from 'fastify';

import { API_PREFIX } from './api';
import { CHECK_EVERY_MS, LoadGauge, SHED } from './load-gauge';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** When the route is turned away in an overload. Unless it says, it is among the first. */
    shed?: keyof typeof SHED;
  }
}

export const SHED_LAST = { config: { shed: 'last' } } as const;

/** For the probes: a busy copy that failed them would be taken away, leaving more for the others. */
export const NEVER_SHED = { config: { shed: 'never' } } as const;

function rankOf(request: FastifyRequest): number {
  return SHED[request.routeOptions.config.shed ?? 'first'];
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
