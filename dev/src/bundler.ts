import { type ChildProcess, spawn } from 'node:child_process';
import { createRequire } from 'node:module';

interface BundlerOptions {
  port: number;
  apiUrl: string;
  /** This machine's address on the local network, to serve a phone. */
  lanAddress: string | undefined;
}

/** Starts Expo's dev server on the app's dev entry, in a way that needs no internet. */
export function startBundler({ port, apiUrl, lanAddress }: BundlerOptions): ChildProcess {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const flags = ['--port', String(port), lanAddress ? '--lan' : '--localhost'];
  return spawn(process.execPath, [cli, 'start', ...flags], {
    cwd: new URL('../app', import.meta.url),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
  });
}
