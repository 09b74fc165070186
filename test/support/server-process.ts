import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { environmentOf } from '@minha-luz/dev/environment';

interface ProcessOptions {
  env?: NodeJS.ProcessEnv;
  /** Node's arguments, to run another build than the one made for this run. */
  args?: string[];
}

/**
 * The production build in a process of its own, on a world's database and stand-ins. It has the
 * real clock and does background work, so give the world `now: () => new Date()`.
 */
export async function startServerProcess(
  world: Parameters<typeof environmentOf>[0],
  { env, args = [process.env.TEST_SERVER_MAIN] }: ProcessOptions = {},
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
