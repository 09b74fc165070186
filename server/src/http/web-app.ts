import staticFiles from '@fastify/static';
import { notFound } from '@minha-luz/core/api/refusals';
import type { FastifyInstance } from 'fastify';

import { API_PREFIX } from './api';

/** Serves the exported web app, whose one page answers for every address that the app routes. */
export async function serveWebApp(
  fastify: FastifyInstance,
  root: string | undefined,
): Promise<void> {
  if (root) await fastify.register(staticFiles, { root, wildcard: false, preCompressed: true });

  fastify.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!root || !wantsPage || request.url.startsWith(`${API_PREFIX}/`)) throw notFound();
    return reply.sendFile('index.html');
  });
}
