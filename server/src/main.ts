import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import { connect, disconnect } from './connect';
import { createLog } from './log';
import { readProfile } from './read-profile';
import { blaming, readSettings, Settings, SettingsError, utilityAddressOf } from './settings';

// Longer than a call to the utility, and shorter than the 30 s that orchestrators usually allow.
const STOP_WITHIN_MS = 25_000;
// Past this many waiting connections the kernel drops one, and its client retries a second later.
const BACKLOG = 4096;

async function main(): Promise<void> {
  const env = readSettings(Settings, process.env);
  const profile = await blaming('PROFILE_FILE', readProfile(env.PROFILE_FILE));
  const log = createLog(env.LOG_LEVEL);
  const addresses = {
    databaseUrl: env.DATABASE_URL,
    utility: utilityAddressOf(env),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    smsUrl: env.SMS_URL,
  };
  const settings = {
    signingKey: env.SIGNING_KEY,
    publicUrl: env.PUBLIC_URL,
    trustedProxies: env.TRUSTED_PROXIES,
    appOrigins: env.APP_ORIGINS,
    metricsToken: env.METRICS_TOKEN,
    alertsPerSecond: env.ALERTS_PER_SECOND,
    maxSockets: env.MAX_SOCKETS,
    webRoot: fileURLToPath(new URL('web', import.meta.url)),
  };

  const clients = connect(addresses, profile, log);
  await blaming('DATABASE_URL', clients.pool.query('select'));
  const server = await buildServer({ ...clients, now: () => new Date(), log, profile, settings });
  await server.ctx.background.start();

  closeWithGrace({ delay: STOP_WITHIN_MS, logger: log }, async ({ err, signal }) => {
    if (err) log.fatal({ err }, 'Stopping after a failure');
    else log.info({ signal }, 'Stopping');
    await server.close();
    await disconnect(clients);
  });
  const listening = server.api.fastify.listen({ host: env.HOST, port: env.PORT, backlog: BACKLOG });
  await blaming('PORT', listening);
}

try {
  await main();
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}
