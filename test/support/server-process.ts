import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { DEMO_PROFILE_FILE } from '@minha-luz/dev/demo/profile';
import type { Stack } from '@minha-luz/dev/stack';

const MAIN = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));

/** The settings with which the production entry points join a stack. */
export function environmentOf({ addresses, server }: Pick<Stack, 'addresses' | 'server'>) {
  return {
    DATABASE_URL: addresses.databaseUrl,
    PROFILE_FILE: DEMO_PROFILE_FILE,
    PUBLIC_URL: server.ctx.settings.publicUrl,
    SIGNING_KEY: server.ctx.settings.signingKey,
    UTILITY_URL: addresses.utility.url,
    UTILITY_API_KEY: addresses.utility.apiKey,
    UTILITY_TIMEOUT_MS: addresses.utility.timeoutMs?.toString(),
    SMTP_URL: addresses.smtpUrl,
    MAIL_FROM: addresses.mailFrom,
    SMS_URL: addresses.smsUrl,
    HOST: '127.0.0.1',
    PORT: '0',
  };
}

interface ProcessOptions {
  env?: NodeJS.ProcessEnv;
  /** Node's arguments, to run a build in place of the source. */
  args?: string[];
}

/**
 * The production entry in a process of its own, on a world's database and stand-ins. It has the
 * real clock and does background work, so give the world `now: () => new Date()`.
 */
export async function startServerProcess(
  world: Parameters<typeof environmentOf>[0],
  { env, args = ['--import', 'tsx', MAIN] }: ProcessOptions = {},
) {
  const child = spawn(process.execPath, args, { env: { ...environmentOf(world), ...env } });
  const exited = once(child, 'close').then(([code, signal]) => code ?? signal);
  const logLines: string[] = [];
  let errors = '';
  child.stderr.on('data', (chunk) => (errors += chunk));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const address = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    void exited.then((end) => reject(new Error(`The server ended with ${end}:\n${errors}`)));
  });

  return {
    url,
    pid: child.pid,
    logLines,
    /** Resolves to the exit code, or to the signal that ended the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
