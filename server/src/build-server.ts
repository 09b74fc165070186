import { type Context, createContext, type Dependencies } from './context';
import { feedFollower } from './copy/follow-feed';
import { migrate } from './db/migrate';
import { registerAccounts } from './features/accounts/routes';
import { registerBills } from './features/bills/routes';
import { registerContact } from './features/contact/routes';
import { registerDigitalBill } from './features/digital-bill/routes';
import { registerDueDay } from './features/due-day/routes';
import { registerFamily } from './features/family/routes';
import { registerGeocoding } from './features/geocoding/routes';
import { registerHome } from './features/home/routes';
import { registerNotices } from './features/notices/routes';
import { registerOmbudsman } from './features/ombudsman/routes';
import { registerOperations } from './features/operations/routes';
import { registerOutages } from './features/outages/routes';
import { registerPrivacy } from './features/privacy/routes';
import { registerProtocols } from './features/protocols/routes';
import { registerReconnection } from './features/reconnection/routes';
import { registerReferenceData } from './features/reference-data/routes';
import { registerSelfReading } from './features/self-reading/routes';
import { registerShutdowns } from './features/shutdowns/routes';
import { registerUnits } from './features/units/routes';
import { type Api, createApi } from './http/api';
import { createFastify } from './http/create-fastify';
import { serveWebApp } from './http/web-app';
import { releaseClaims } from './requests/claims';
import { adoptProtocolRange } from './requests/protocol-range';
import { requestWorkers } from './requests/workers';
import { dropSilentConnections } from './db/silence';

const FEATURES: ((api: Api, ctx: Context) => void | Promise<void>)[] = [
  registerOperations,
  registerAccounts,
  registerPrivacy,
  registerUnits,
  registerFamily,
  registerHome,
  registerBills,
  registerOutages,
  registerSelfReading,
  registerDueDay,
  registerReconnection,
  registerContact,
  registerDigitalBill,
  registerOmbudsman,
  registerProtocols,
  registerShutdowns,
  registerNotices,
  registerReferenceData,
  registerGeocoding,
];

export interface Server {
  api: Api;
  ctx: Context;
  /** Finishes the requests and the work under way. */
  close: () => Promise<void>;
}

/** Migrates and builds. Listening and starting the background work are up to the entry point. */
export async function buildServer(dependencies: Dependencies): Promise<Server> {
  await migrate(dependencies.pool);
  // Only now, since a migration may take as long as it needs.
  for (const pool of [dependencies.pool, dependencies.workerPool]) dropSilentConnections(pool);
  const ctx = createContext(dependencies);
  await adoptProtocolRange(ctx.db, ctx.profile.protocolRange);

  ctx.copy.onChanges(releaseClaims);
  for (const loop of [...requestWorkers(ctx), feedFollower(ctx)]) ctx.background.loop(loop);

  const fastify = await createFastify(ctx);
  const api = createApi(fastify, ctx.sessions);
  for (const register of FEATURES) await register(api, ctx);
  await serveWebApp(fastify, ctx.settings.webRoot);

  return {
    api,
    ctx,
    async close() {
      await fastify.close();
      await ctx.background.stop();
    },
  };
}
