import { reportOutage, reportUnlinkedOutage } from '@minha-luz/core/api/outages';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { API_PREFIX } from './api';
import { CHECK_EVERY_MS, LoadGauge, type Rank, SHED } from './load-gauge';

const RANKS = new Map<string | undefined, Rank>([
  [API_PREFIX + reportOutage.path, SHED.last],
  [API_PREFIX + reportUnlinkedOutage.path, SHED.last],
  // A busy copy that failed its probes would be taken away, leaving more for the others.
  ['/health', SHED.never],
  ['/ready', SHED.never],
  ['/metrics', SHED.never],
]);

function rankOf({ request }: FastifyReply): Rank {
  return RANKS.get(request.routeOptions.url) ?? SHED.first;
}

/** A phone that is slow to send, or to receive, says nothing about this server. */
function waitsForUs({ request, raw, sent }: FastifyReply): boolean {
  return request.raw.complete && !raw.headersSent && !sent;
}

/** Gives the question to ask of every request: is there room for it? */
export function watchLoad(fastify: FastifyInstance): (reply: FastifyReply) => boolean {
  const gauge = new LoadGauge(waitsForUs, performance.now());
  const checks = setInterval(() => gauge.check(performance.now()), CHECK_EVERY_MS).unref();
  fastify.addHook('onClose', () => clearInterval(checks));
  return (reply) => gauge.admits(reply, rankOf);
}
