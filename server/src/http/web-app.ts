import { join } from 'node:path';

import staticFiles from '@fastify/static';
import { notFound } from '@minha-luz/core/api/refusals';
import type { FastifyInstance } from 'fastify';

import { API_PREFIX } from './api';

/** Expo names the files in these folders after their content. */
const HASHED_FOLDERS = ['_expo/static/', 'assets/'];

/** Serves the exported web app, whose one page answers for every address that the app routes. */
export async function serveWebApp(
  fastify: FastifyInstance,
  root: string | undefined,
): Promise<void> {
  if (root) {
    await fastify.register(staticFiles, {
      root,
      wildcard: false,
      preCompressed: true,
      globIgnore: ['**/*.{br,gz}'],
      cacheControl: false,
      setHeaders(response, file) {
        const hashed = HASHED_FOLDERS.some((folder) => file.startsWith(join(root, folder)));
        const caching = hashed ? 'public, max-age=31536000, immutable' : 'no-cache';
        response.setHeader('cache-control', caching);
        response.setHeader('vary', 'accept-encoding');
      },
    });
  }

  fastify.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!root || !wantsPage || request.url.startsWith(`${API_PREFIX}/`)) throw notFound();
    return reply.sendFile('index.html');
  });
}
