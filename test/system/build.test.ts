import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';

import { getHome } from '@minha-luz/core/api/home';
import {
  createDatabaseIfMissing,
  dropDatabase,
  siblingUrl,
  withClient,
} from '@minha-luz/dev/database';
import { DEMO_PASSWORD } from '@minha-luz/dev/demo/seed-customers';
import { environmentOf } from '@minha-luz/dev/environment';
import { MIGRATIONS } from '@minha-luz/server/db/migrate';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { bundleServer } from '../../scripts/bundle-server';
import { precompress } from '../../scripts/precompress';
import { writeServerPackage } from '../../scripts/server-package';
import { clientOf } from '../support/client';
import { runNode } from '../support/run-node';
import { startServerProcess } from '../support/server-process';
import { useWorld } from '../support/use-world';

const SCRIPT = '/_expo/static/index-0123abcd.js';
const PAGE = '<!doctype html><title>Minha Luz</title>';

const world = await useWorld({ now: () => new Date() });
const folder = await mkdtemp(join(tmpdir(), 'minha-luz-'));
afterAll(() => rm(folder, { recursive: true }));

async function place(path: string) {
  await mkdir(dirname(join(folder, path)), { recursive: true });
  return join(folder, path);
}

// What `npm ci` would do there, with no network: only the packages in the build's lockfile are
// linked in. With --preserve-symlinks, Node looks for their own dependencies there too.
const sources = await bundleServer(folder);
await writeServerPackage(folder);
const { packages } = JSON.parse(await readFile(join(folder, 'package-lock.json'), 'utf8'));
for (const path of Object.keys(packages).filter((key) => key.lastIndexOf('node_modules') === 0)) {
  const installed = [resolve('server', path), resolve(path)].find(existsSync);
  if (installed) await symlink(installed, await place(path));
}
const argsOf = (entry: string) => ['--preserve-symlinks', join(folder, entry)];

await writeFile(await place('web/index.html'), PAGE);
await writeFile(await place(`web${SCRIPT}`), 'start();');
await precompress(join(folder, 'web'));

async function startBuild(env = {}) {
  const server = await startServerProcess(world, { env, args: argsOf('main.js') });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

test('the build holds no stand-in, no demo data and no development package', async () => {
  expect(sources.filter((source) => !/^(core|server)\/src\//.test(source))).toEqual([]);
  expect(Object.values(packages).filter(({ dev, link }) => dev || link)).toEqual([]);
  for (const name of ['smtp-server', 'tsx', 'typescript', 'expo', 'vitest']) {
    expect(Object.keys(packages)).not.toContain(`node_modules/${name}`);
  }
  for (const entry of ['main.js', 'admin.js']) {
    const code = await readFile(join(folder, entry), 'utf8');
    expect(code.match(new RegExp(`${DEMO_PASSWORD}|@example\\.com|Pinhão`))).toBeNull();
  }
});

test('outside the checkout, the build serves the API and the web app', async () => {
  const [ana, { url }] = await Promise.all([world.customer(), startBuild()]);
  expect((await clientOf(url, ana.token)(getHome)).units).toMatchObject([{ id: ana.unit.id }]);

  const page = await fetch(`${url}/protocols/1`, { headers: { accept: 'text/html' } });
  expect(await page.text()).toBe(PAGE);
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");

  for (const encoding of ['br', 'gzip']) {
    const script = await fetch(url + SCRIPT, { headers: { 'accept-encoding': encoding } });
    expect(await script.text()).toBe('start();');
    expect(Object.fromEntries(script.headers)).toMatchObject({
      'content-encoding': encoding,
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'accept-encoding',
    });
  }
  expect((await fetch(`${url}/_expo/static/gone.js`)).status).toBe(404);
  expect((await fetch(`${url}/package.json`)).status).toBe(404);
});

test("the build's admin command checks a utility, and ends by what it found", async () => {
  const check = () => runNode([...argsOf('admin.js'), 'check-utility'], environmentOf(world));
  expect(await check()).toMatchObject({ code: 0, stdout: expect.stringContaining('9 of 9') });
  world.utility.availability = 'down';
  expect(await check()).toMatchObject({ code: 1, stdout: expect.stringContaining('0 of 9') });
});

test('a missing or weak setting stops the start, and is named', async () => {
  const env = { ...environmentOf(world), SMTP_URL: '', SIGNING_KEY: 'changeme' };
  const { code, stderr } = await runNode(argsOf('main.js'), env);
  expect(code).toBe(1);
  expect(stderr).toMatch(/^SIGNING_KEY is too weak.*\nSMTP_URL is not set\.\n$/);
});

test('copies that start together on an empty database all come up, and migrate once', async () => {
  const name = `minha_luz_test_${randomUUID().replaceAll('-', '')}`;
  await createDatabaseIfMissing(name);
  onTestFinished(() => dropDatabase(name));

  const env = { DATABASE_URL: siblingUrl(name) };
  for (const { url } of await Promise.all([startBuild(env), startBuild(env), startBuild(env)])) {
    expect((await fetch(`${url}/ready`)).status).toBe(200);
  }
  const applied = await withClient(env.DATABASE_URL, (db) => db.query('table kysely_migration'));
  expect(applied.rows.map(({ name }) => name).sort()).toEqual(Object.keys(MIGRATIONS));
});

test('on SIGTERM a report that is under way is finished, and the process ends cleanly', async () => {
  const [ana, server] = await Promise.all([world.customer(), startBuild()]);
  const upload = request(`${server.url}/api/units/${ana.unit.id}/outage-reports`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${ana.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(upload, 'continue');

  const ended = server.stop('SIGTERM');
  await vi.waitFor(() => expect(server.logLines.join()).toContain('Stopping'), 20_000);
  upload.end(JSON.stringify({ requestId: randomUUID(), kind: 'house' }));
  const [answer] = await once(upload, 'response');
  expect(answer.statusCode).toBe(200);
  expect(await ended).toBe(0);
});
