import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { changeDueDay } from '@minha-luz/core/api/due-day';
import { geocode } from '@minha-luz/core/api/geocoding';
import { getHome } from '@minha-luz/core/api/home';
import { reportOutage } from '@minha-luz/core/api/outages';
import { requestReconnection } from '@minha-luz/core/api/reconnection';
import { getTariff, listServiceCentres } from '@minha-luz/core/api/reference-data';
import { runAdmin } from '@minha-luz/server/admin/run-admin';
import { readProfile } from '@minha-luz/server/read-profile';
import { expect, onTestFinished, test } from 'vitest';

import { refusalOf } from '../support/client';
import { useWorld } from '../support/use-world';

// Seringueira Energia serves Acre, two hours behind Paraná, on the same code.

const PROFILE_FILE = 'profiles/seringueira.json';
const RIO_BRANCO = '1200401';

const world = await useWorld({ profile: await readProfile(PROFILE_FILE) });
const read = (path: string) => fetch(world.url + path);

async function customer(unit = {}) {
  const person = await world.customer({
    unit: { municipalityId: RIO_BRANCO, ...unit },
    billing: { unpaid: 'cut' in unit ? 0 : 1 },
  });
  const ask = (route, body) =>
    person.call(route, {
      params: { id: person.unit.id },
      body: { requestId: randomUUID(), ...body },
    });
  return { ...person, ask };
}

test('a bill turns overdue at midnight in Acre', async () => {
  const { call } = await customer({ dueDay: 21 });
  const statusAt = async (instant: string) => {
    world.clock.set(instant);
    return (await call(getHome)).units[0].unpaidBills[0].status;
  };
  expect(await statusAt('2027-01-22T04:59:59Z')).toBe('open');
  expect(await statusAt('2027-01-22T05:00:00Z')).toBe('overdue');
});

test('a protocol comes from its range, and is mailed in its name and its time', async () => {
  const { ask, email } = await customer();
  const { protocol } = await ask(reportOutage, { kind: 'house' });
  expect(protocol.number).toMatch(/^680\d{8}$/);

  await world.drain();
  const [{ text }] = world.inbox.to(email);
  expect(text).toContain('07/01/2027, 10h');
  expect(text).toContain('Seringueira Energia');
});

test('customers choose among its due days', async () => {
  const { ask } = await customer();
  expect(await refusalOf(ask(changeDueDay, { dueDay: 15 }))).toMatchObject({
    dueDays: [1, 6, 11, 16, 21, 26],
  });
  expect(await ask(changeDueDay, { dueDay: 26 })).toHaveProperty('protocol');
});

test("a reconnection's clock waits out a holiday of Acre", async () => {
  world.clock.set('2027-06-15T10:00:00-05:00');
  const cut = { reason: 'debt', at: '2027-06-14T15:00:00.000Z' };
  const { ask } = await customer({ supplyStatus: 'cut', cut });
  const { protocol } = await ask(requestReconnection, { phone: '68999990000' });
  expect(new Date(protocol.deadline)).toEqual(new Date('2027-06-17T08:00:00-05:00'));
});

test('visitors find its municipalities, its tariff and its emergency phone', async () => {
  const find = (q: string) => world.visitor(geocode, { query: { q } });
  expect(await find('Xapuri')).toMatchObject({ municipalityId: '1200708' });
  expect(await refusalOf(find('Curitiba'))).toMatchObject({ status: 404 });
  expect(await world.visitor(getTariff)).toMatchObject({ priceMillicents: 87_500 });

  const page = await (await read(`/p/falta-de-luz/${RIO_BRANCO}`)).text();
  expect(page).toContain('tel:08000006896');
  expect(page).not.toMatch(/Pinhão|Paraná|Curitiba/);
});

test('its operator imports its service centres', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'minha-luz-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'agencias.csv');
  await writeFile(
    file,
    'nome;endereco;latitude;longitude;horario\nBosque;Rua das Castanheiras, 250;-9,96;-67,81;seg-sex 07:30-14:30\n',
  );

  const args = ['import', 'centres', file, '--municipality', RIO_BRANCO];
  expect(await runAdmin(args, { DATABASE_URL: world.addresses.databaseUrl, PROFILE_FILE })).toBe(0);
  expect((await world.visitor(listServiceCentres)).centres).toMatchObject([{ name: 'Bosque' }]);
});

test('its server vouches for its apps', async () => {
  expect(await (await read('/.well-known/apple-app-site-association')).json()).toMatchObject({
    applinks: { details: [{ appIDs: ['EXAMPLE000.example.seringueira.luz'] }] },
  });
  expect(await (await read('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'example.seringueira.luz' } },
  ]);
});

test('its store apps have its name, icon and links, and ask only for what they use', async () => {
  const host = 'luz.seringueira.example';
  const env = { ...process.env, PROFILE_FILE, EXPO_PUBLIC_API_URL: `https://${host}` };
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    { cwd: 'mobile', env: { ...env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;

  expect((await readFile(join('mobile', config.icon))).readUInt32BE(16)).toBe(1024);
  expect(ios.infoPlist.CFBundleDisplayName).toBe('Seringueira Luz');
  expect(manifest.$.package).toBe('example.seringueira.luz');
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([`applinks:${host}`]);
  expect(config.android.intentFilters[0].data).toContainEqual({
    scheme: 'https',
    host,
    pathPrefix: '/protocols',
  });

  const usages = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(usages)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('câmera'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('foto'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('localização'),
  });
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
