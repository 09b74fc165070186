import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { renderUnicodeCompact } from 'uqr';

import { startBundler } from './bundler';
import { startConsole } from './console/start-console';
import { SetupError } from './database';
import { DEMO_PASSWORD, DEMO_SIGN_INS } from './demo/seed-customers';
import { startDemo } from './demo/start-demo';

const FLAG = { type: 'boolean', default: false } as const;

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new SetupError('--lan needs a network, and this machine is on none.');
  return found.address;
}

async function main(): Promise<void> {
  const { values: flags } = parseArgs({ options: { reset: FLAG, lan: FLAG, 'api-only': FLAG } });
  const lanAddress = flags.lan ? findLanAddress() : undefined;
  const host = lanAddress ?? 'localhost';
  const port = Number(process.env.PORT ?? 3000);
  const consolePort = Number(process.env.CONSOLE_PORT ?? 3001);
  const appPort = await getPort({ port: 8081 });
  const apiUrl = `http://${host}:${port}`;
  const appUrl = `http://localhost:${appPort}`;

  const options = {
    listen: { host: lanAddress ? '0.0.0.0' : 'localhost', port },
    settings: { publicUrl: apiUrl, appOrigins: [appUrl, `http://${host}:${appPort}`] },
  };
  let stack = await startDemo({ ...options, reset: flags.reset });
  async function reset(): Promise<void> {
    await stack.stop();
    stack = await startDemo({ ...options, reset: true });
  }
  const devConsole = await startConsole({ stack: () => stack, reset }, consolePort);
  const bundler = flags['api-only']
    ? undefined
    : startBundler({ port: appPort, apiUrl, lanAddress });

  closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    if (err) console.error(err);
    bundler?.kill();
    await Promise.all([devConsole.stop(), stack.stop()]);
  });

  if (bundler) console.log(`App      ${appUrl}`);
  console.log(`API      ${apiUrl}/api/openapi.json`);
  console.log(`Console  http://localhost:${consolePort}\n`);
  console.log(`Sign in with the password ${DEMO_PASSWORD}:`);
  for (const [email, has] of Object.entries(DEMO_SIGN_INS))
    console.log(`  ${email.padEnd(21)}${has}`);
  if (bundler && lanAddress) {
    const link = `exp://${lanAddress}:${appPort}`;
    console.log(
      `\nOn a phone, scan this with Expo Go, or open ${link}\n${renderUnicodeCompact(link)}`,
    );
  }
}

try {
  await main();
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') console.error(`${message}. Set PORT or CONSOLE_PORT to a free one.`);
  else console.error(error instanceof SetupError ? message : error);
  process.exit(1);
}
