import { hash, timingSafeEqual } from 'node:crypto';

import { signInRequired } from '@minha-luz/core/api/refusals';
import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

import type { Context } from '../../context';
import { NEVER_SHED } from '../../http/shed-load';
import { readVitals, type Vital, VITALS } from './read-vitals';

const PREFIX = 'minha_luz_';

function timeAnswers(fastify: FastifyInstance, registry: Registry): void {
  const durations = new Histogram({
    name: `${PREFIX}request_duration_seconds`,
    help: "Time from the start of work on a request to its answer's last byte",
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 0.5, 1, 2.5, 10],
    registers: [registry],
  });
  fastify.frontDoor.on('answered', ({ method, route = 'none', status, ms }) => {
    durations.observe({ method, route, status }, ms / 1000);
  });
}

/** Gives the function that brings the gauges up to date. */
function createGauges(
  fastify: FastifyInstance,
  ctx: Context,
  registry: Registry,
): () => Promise<void> {
  const gauge = (name: string, help: string): Gauge =>
    new Gauge({ name: PREFIX + name, help, registers: [registry] });
  const sockets = gauge('sockets', 'WebSockets open on this copy');
  const databaseUp = gauge('database_up', 'Whether this copy can read the database');
  const vitals = Object.entries(VITALS).map(
    ([name, help]) => [name as Vital, gauge(name, help)] as const,
  );

  return async () => {
    // The process's own figures matter most when the database is gone.
    const values = await readVitals(ctx).catch((error: unknown) => {
      ctx.log.warn({ err: error }, 'Could not read the figures for metrics');
      return undefined;
    });
    for (const [name, vital] of vitals) vital.set(values?.[name] ?? NaN);
    databaseUp.set(values ? 1 : 0);
    sockets.set(fastify.openSockets());
  };
}

export function serveMetrics(fastify: FastifyInstance, ctx: Context, token: string): void {
  const digestOf = (authorization = ''): Buffer => hash('sha256', authorization, 'buffer');
  const expected = digestOf(`Bearer ${token}`);
  const registry = new Registry();
  const refreshGauges = createGauges(fastify, ctx, registry);
  timeAnswers(fastify, registry);
  collectDefaultMetrics({ register: registry });

  fastify.get('/metrics', NEVER_SHED, async (request, reply) => {
    if (!timingSafeEqual(digestOf(request.headers.authorization), expected)) throw signInRequired();
    await refreshGauges();
    reply.header('cache-control', 'no-store').type(registry.contentType);
    return registry.metrics();
  });
}
