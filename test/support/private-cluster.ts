import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { administer } from '@minha-luz/dev/database';

/** PostgreSQL refuses to run as root. */
const OWNER = process.getuid() === 0 ? { uid: 65_534, gid: 65_534 } : undefined;

async function findPrograms(): Promise<string | undefined> {
  const folder = await administer((admin) =>
    admin.query(`select setting from pg_config where name = 'BINDIR'`).then(
      ({ rows }) => rows[0].setting,
      // Only a superuser may ask.
      () => undefined,
    ),
  );
  return folder && existsSync(join(folder, 'initdb')) ? folder : undefined;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** A PostgreSQL that the test may crash. There is none where its programs are on another machine. */
export async function startPrivateCluster() {
  const programs = await findPrograms();
  if (!programs) return undefined;

  const folder = await mkdtemp(join(tmpdir(), 'minha-luz-cluster-'));
  const options = { ...OWNER, cwd: folder, env: { LC_ALL: 'C', PGDATA: join(folder, 'data') } };
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(programs, program), args, options);

  const [password, passwordFile] = [randomUUID(), join(folder, 'password')];
  await writeFile(passwordFile, password);
  if (OWNER) for (const path of [folder, passwordFile]) await chown(path, OWNER.uid, OWNER.gid);

  // This acts when its input closes, so the cluster goes even if the test's process dies.
  const sweep = 'read _; "$0" stop --mode=immediate; rm -r "$1"';
  const sweeper = spawn('/bin/sh', ['-c', sweep, join(programs, 'pg_ctl'), folder], {
    ...options,
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });

  const access = ['--username=postgres', '--auth=md5', `--pwfile=${passwordFile}`];
  await run('initdb', ...access, '--encoding=UTF8', '--no-sync');

  const port = await findFreePort();
  // Only PostgreSQL crashes, not the machine, so what it wrote is kept without fsync.
  const settings = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c fsync=off`;
  const start = () => run('pg_ctl', 'start', '--log=log', `--options=${settings}`);
  await start();

  return {
    url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
    start,
    /** With no checkpoint, so that the next start has to recover from the log. */
    crash: () => run('pg_ctl', 'stop', '--mode=immediate'),
    async remove() {
      sweeper.stdin.end();
      await once(sweeper, 'exit');
    },
  };
}
