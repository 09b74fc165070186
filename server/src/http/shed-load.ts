import type { IncomingMessage } from 'node:http';

import type { FastifyInstance } from 'fastify';
import createRouter, { type HTTPMethod } from 'find-my-way';

import { API_PREFIX } from './api';
import { CHECK_EVERY_MS, LoadGauge, SHED } from './load-gauge';
import { formOfProblem, TRY_AGAIN_SOON } from './problems';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** When the route is turned away in an overload. Unless it says, it is among the first. */
    shed?: keyof typeof SHED;
  }
}

export const SHED_LAST = { config: { shed: 'last' } } as const;

/** For the probes: a busy copy that failed them would be taken away, leaving more for the others. */
export const NEVER_SHED = { config: { shed: 'never' } } as const;

interface Ranked {
  route: string | undefined;
  rank: number;
}

/** Gives a way to tell a request's route before Fastify has seen it. */
function rankRoutes(fastify: FastifyInstance): (request: IncomingMessage) => Ranked {
  const router = createRouter();
  fastify.addHook('onRoute', ({ method, url, config }) => {
    // A browser on another origin asks this before it sends a report.
    const shed = method === 'OPTIONS' ? 'last' : (config?.shed ?? 'first');
    const ranked: Ranked = { route: url, rank: SHED[shed] };
    router.on(method as HTTPMethod, url, () => undefined, ranked);
  });
  return ({ method, url = '' }) => {
    const found = router.find(method as HTTPMethod, url);
    return found ? (found.store as Ranked) : { route: undefined, rank: SHED.first };
  };
}

/**
 * A phone that is slow to send or to receive says nothing about this server. So only the time in
 * a handler counts, and not in a file's, which lasts as long as the download.
 */
function gaugeHandlers(fastify: FastifyInstance, gauge: LoadGauge): void {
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
}

/** Has the front door turn away what there is no room for. */
export function shedLoad(fastify: FastifyInstance): void {
  const { frontDoor } = fastify;
  const gauge = new LoadGauge(performance.now());
  const check = (): void => gauge.check(performance.now(), frontDoor.waiting);
  const checks = setInterval(check, CHECK_EVERY_MS).unref();
  fastify.addHook('onClose', () => clearInterval(checks));
  gaugeHandlers(fastify, gauge);

  const rankOf = rankRoutes(fastify);
  const refusal = formOfProblem(TRY_AGAIN_SOON);
  // It tells nothing of anyone, and an app on another origin must read it to know when to retry.
  refusal.headers['access-control-allow-origin'] = '*';
  frontDoor.refuseBy((request) => {
    if (!gauge.overloaded) return undefined;
    const { route, rank } = rankOf(request);
    return gauge.admits(rank) ? undefined : { route, answer: () => refusal };
  });
}
