import { notFound } from '@minha-luz/core/api/refusals';
import {
  getShutdown,
  getShutdownTotals,
  listShutdowns,
  listUnitShutdowns,
} from '@minha-luz/core/api/shutdowns';

import type { Context } from '../../context';
import type { Api } from '../../http/api';
import { createPublicCache } from '../../http/public-cache';
import { serveOutagePages } from './outage-pages';
import { findShutdown, findShutdowns, findTotals, findUnitShutdowns } from './queries';

const PAGE_SIZE = 100;
const FRESH_SECONDS = 1;

export function registerShutdowns(api: Api, ctx: Context): void {
  const { db, copy } = ctx;
  const cache = createPublicCache(api, ctx, FRESH_SECONDS);

  copy.onChanges((_trx, { shutdowns }) => {
    if (shutdowns.length > 0) cache.clear();
    return Promise.resolve();
  });

  cache.handle(listShutdowns, async ({ query: { municipalityId, ...filter } }) => {
    const found = await findShutdowns(ctx, {
      ...filter,
      municipalityIds: municipalityId,
      limit: PAGE_SIZE + 1,
    });
    const page = found.slice(0, PAGE_SIZE);
    return {
      shutdowns: page.map(({ shutdown }) => shutdown),
      cursor: found.length > PAGE_SIZE ? (page.at(-1)?.cursor ?? null) : null,
      outdatedSince: await copy.outdatedSince(),
    };
  });

  cache.handle(getShutdown, async ({ params }) => {
    const shutdown = await findShutdown(db, params.id);
    if (!shutdown) throw notFound();
    return { shutdown, outdatedSince: await copy.outdatedSince() };
  });

  cache.handle(getShutdownTotals, async () => ({
    totals: await findTotals(db),
    outdatedSince: await copy.outdatedSince(),
  }));

  api.handle(listUnitShutdowns, async ({ caller }) => ({
    shutdowns: await findUnitShutdowns(ctx, caller.userId),
  }));

  serveOutagePages(api.fastify, ctx, cache);
}
