import { randomBytes } from 'node:crypto';
import type { AddressInfo } from 'node:net';

import type { Profile } from '@minha-luz/core/profile';
import { buildServer, type Server } from '@minha-luz/server/build-server';
import { type Addresses, connect, disconnect } from '@minha-luz/server/connect';
import type { ServerSettings } from '@minha-luz/server/context';
import type { Logger } from 'pino';

import { Inbox, startMailbox, startSmsSink } from './inbox';
import { Ledger } from './utility/ledger';
import { type StandInUtility, startUtility } from './utility/start-utility';

export interface StackOptions {
  databaseUrl: string;
  profile: Profile;
  log: Logger;
  now?: () => Date;
  ledger?: Ledger;
  listen?: { host: string; port: number };
  settings?: Partial<ServerSettings>;
  utilityTimeoutMs?: number;
}

export interface RunningServer extends Server {
  url: string;
}

export interface Stack {
  server: RunningServer;
  utility: StandInUtility;
  inbox: Inbox;
  /** What a server in another process needs in order to join this stack. */
  addresses: Addresses;
  /** Another copy of the server, on the same database and stand-ins. */
  addServer: () => Promise<RunningServer>;
  stop: () => Promise<void>;
}

/**
 * The real server on real stand-ins, for development, tests and benchmarks alike. Its background
 * work is left for the caller to start or to drain.
 */
export async function startStack(options: StackOptions): Promise<Stack> {
  const { databaseUrl, profile, log, now = () => new Date() } = options;
  const inbox = new Inbox();
  const [utility, mailbox, smsSink] = await Promise.all([
    startUtility(options.ledger ?? new Ledger(), profile, now),
    startMailbox(inbox),
    startSmsSink(inbox),
  ]);
  const addresses: Addresses = {
    databaseUrl,
    utility: { url: utility.url, apiKey: utility.apiKey, timeoutMs: options.utilityTimeoutMs },
    smtpUrl: mailbox.url,
    mailFrom: 'nao-responda@example.com',
    smsUrl: smsSink.url,
  };
  const settings = {
    signingKey: randomBytes(32).toString('hex'),
    publicUrl: '',
    ...options.settings,
  };
  const servers = new Set<RunningServer>();

  async function addServer(listen = { host: '127.0.0.1', port: 0 }): Promise<RunningServer> {
    const clients = connect(addresses, profile, log);
    const server = await buildServer({ ...clients, now, log, profile, settings });
    await server.api.fastify.listen(listen);
    const running: RunningServer = {
      ...server,
      url: `http://127.0.0.1:${(server.api.fastify.server.address() as AddressInfo).port}`,
      async close() {
        if (!servers.delete(running)) return;
        await server.close();
        await disconnect(clients);
      },
    };
    // A free port is known only once it is taken.
    settings.publicUrl ||= running.url;
    servers.add(running);
    return running;
  }

  return {
    server: await addServer(options.listen),
    utility,
    inbox,
    addresses,
    addServer,
    async stop() {
      await utility.stop();
      await Promise.all([...servers].map((server) => server.close()));
      await Promise.all([mailbox.stop(), smsSink.stop()]);
    },
  };
}
