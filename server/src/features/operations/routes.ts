import { getMinimumVersion } from '@minha-luz/core/api/update';
import { utilityContract } from '@minha-luz/core/utility/contract';

import type { Context } from '../../context';
import { type Api, API_PREFIX } from '../../http/api';
import { openApiDocument } from '../../http/openapi';
import { NEVER_SHED } from '../../http/shed-load';
import { serveAppLinks } from './app-links';
import { clearOldRecords } from './clear-old-records';
import { serveMetrics } from './metrics';

function serveDocuments({ fastify, routes }: Api, appName: string): void {
  const utilityRoutes = Object.values(utilityContract);
  let apiDocument: object | undefined;
  let utilityDocument: object | undefined;

  fastify.get(
    `${API_PREFIX}/openapi.json`,
    () => (apiDocument ??= openApiDocument(appName, API_PREFIX, routes)),
  );
  fastify.get(
    `${API_PREFIX}/utility-openapi.json`,
    () => (utilityDocument ??= openApiDocument('Utility contract', '/', utilityRoutes)),
  );
}

function serveProbes({ fastify }: Api, { pool }: Context): void {
  fastify.get('/health', NEVER_SHED, (_request, reply) => {
    reply.header('cache-control', 'no-store');
    return { status: 'up' };
  });

  // The utility is left out on purpose: it is when it is down that this server is needed most.
  fastify.get('/ready', NEVER_SHED, async (_request, reply) => {
    await pool.query('select');
    reply.header('cache-control', 'no-store');
    return { status: 'ready' };
  });
}

export function registerOperations(api: Api, ctx: Context): void {
  const { app } = ctx.profile;
  serveDocuments(api, app.name);
  serveProbes(api, ctx);
  serveAppLinks(api.fastify, app);
  if (ctx.settings.metricsToken) serveMetrics(api.fastify, ctx, ctx.settings.metricsToken);

  api.handle(getMinimumVersion, ({ reply }) => {
    reply.header('cache-control', 'public, max-age=300');
    return { minimumVersion: app.minimumVersion };
  });

  ctx.background.schedule('clear-old-records', '35 6 * * *', () => clearOldRecords(ctx));
}
