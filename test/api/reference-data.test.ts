import {
  getTariff,
  listBoundaries,
  listLightingBodies,
  listServiceCentres,
} from '@minha-luz/core/api/reference-data';
import { CURITIBA, LONDRINA, MARINGA, PONTA_GROSSA } from '@minha-luz/dev/demo/profile';
import { seedReferenceData } from '@minha-luz/dev/demo/seed-reference-data';
import { beforeEach, expect, test } from 'vitest';

import { importerOf, samplesOf } from '../support/imports';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const load = importerOf(world);
const [TARIFFS] = samplesOf('tariffs');
const HOUSEHOLD_ROW = TARIFFS.split('\n')[1];

beforeEach(async () => {
  await world.ctx.pool.query('truncate lighting_bodies, tariffs, tariff_flags, boundaries');
});

function tariffAt(instant) {
  world.clock.set(instant);
  return world.visitor(getTariff);
}

test("a tariff starts at the distributor's midnight, and the profile's holds before it", async () => {
  await load('tariffs', Buffer.from(TARIFFS, 'latin1'));
  expect(await tariffAt('2026-06-24T02:59:00Z')).toMatchObject({
    priceMillicents: 80_000,
    validFrom: null,
  });
  expect(await tariffAt('2026-06-24T03:00:00Z')).toMatchObject({
    priceMillicents: 76_802,
    validFrom: '2026-06-24',
  });
});

test("other distributors' tariffs are passed over, unless the operator names one", async () => {
  const other = HOUSEHOLD_ROW.replace('PINHÃO;11222333000181', 'OUTRA;4111222000100');
  const file = TARIFFS + other.replace('457,17', '1.000,00').replace('2026-06-24', '24/06/2026');
  await load('tariffs', file);
  expect(await world.visitor(getTariff)).toMatchObject({ priceMillicents: 76_802 });
  for (const distributor of ['Outra', '04.111.222/0001-00']) {
    await load('tariffs', file, { distributor });
    expect(await world.visitor(getTariff)).toMatchObject({ priceMillicents: 131_085 });
  }
});

test('a later resolution corrects the tariff, wherever it stands in the file', async () => {
  await load('tariffs', TARIFFS + HOUSEHOLD_ROW.replace('3.600', '3.599').replace('457', '999'));
  expect(await world.visitor(getTariff)).toMatchObject({ priceMillicents: 76_802 });
});

test("the flag is this month's, and a month that ANEEL has not published has none", async () => {
  await load('flags', Buffer.from(samplesOf('flags')[0], 'latin1'));
  const flagAt = async (instant) => (await tariffAt(instant)).flag;
  expect(await flagAt('2021-12-15T12:00:00Z')).toMatchObject({ colour: 'scarcity' });
  expect(await flagAt('2027-01-01T02:59:00Z')).toEqual({
    month: '2026-12',
    colour: 'green',
    surchargeMillicents: 0,
  });
  expect(await flagAt('2027-01-01T03:00:00Z')).toEqual({
    month: '2027-01',
    colour: 'red1',
    surchargeMillicents: 4463,
  });
  expect(await flagAt('2027-02-01T03:00:00Z')).toBeNull();
});

test('a lighting file changes only its own municipalities, and its contacts can be dialled and opened', async () => {
  await load('lighting', samplesOf('lighting')[0]);
  await load(
    'lighting',
    'Município;Tipo;Nome;Telefone;Site\nMaringá;Prefeitura;Luz de Maringá;8006431234;luz.example',
  );
  expect((await world.visitor(listLightingBodies)).bodies).toEqual([
    {
      municipalityId: MARINGA,
      kind: 'city_hall',
      name: 'Luz de Maringá',
      phone: '0800 643 1234',
      website: 'https://luz.example/',
    },
    {
      municipalityId: PONTA_GROSSA,
      kind: 'utility',
      name: 'Pinhão Energia',
      phone: '0800 000 0116',
      website: null,
    },
  ]);
});

test('simplified neighbours keep one border between them, and outsiders are left out', async () => {
  const river = Array.from({ length: 2001 }, (_, n) => [
    -50 + Math.sin(n / 97) / 20,
    -25 + n / 2000,
  ]);
  const feature = (code, ring) => ({
    properties: { CD_MUN: code },
    geometry: { type: 'MultiPolygon', coordinates: [[[...ring, ring[0]]]] },
  });
  const features = [
    feature(CURITIBA, [[-49, -24.5], ...river]),
    feature(
      Number(LONDRINA),
      [...river.slice(700), [-51, -24.5], ...river.slice(0, 700)].reverse(),
    ),
    feature('3550308', [
      [-46, -23],
      [-47, -23],
      [-47, -24],
    ]),
  ];
  await load('boundaries', JSON.stringify({ features }));

  const { boundaries } = await world.visitor(listBoundaries);
  const [east, west] = boundaries.map(
    ({ rings: [ring] }) => new Set(ring.filter(([lng]) => Math.abs(lng + 50) < 1).map(String)),
  );
  expect(boundaries).toHaveLength(2);
  expect(east).toEqual(west);
  expect(east.size).toBeGreaterThan(10);
  expect(east.size).toBeLessThan(100);
});

test("the map credits the outlines' source", async () => {
  await load('boundaries', samplesOf('boundaries')[0]);
  expect((await world.visitor(listBoundaries)).credits).toEqual(['Limites: IBGE']);
});

test('the demo has a tariff, a flag, centres in a dozen cities, and a body and an outline everywhere', async () => {
  world.clock.set('2028-03-10T12:00:00Z');
  await seedReferenceData(world);
  const { centres } = await world.visitor(listServiceCentres);
  expect(new Set(centres.map(({ municipalityId }) => municipalityId)).size).toBe(12);
  expect((await world.visitor(listLightingBodies)).bodies).toHaveLength(399);
  const { boundaries } = await world.visitor(listBoundaries);
  expect(boundaries.filter(({ rings }) => rings.length > 0)).toHaveLength(399);
  expect(await world.visitor(getTariff)).toMatchObject({
    priceMillicents: 80_000,
    flag: { colour: 'yellow' },
  });
});
