import { geocode } from '@minha-luz/core/api/geocoding';
import { CASCAVEL, CURITIBA, MARINGA } from '@minha-luz/dev/demo/profile';
import { seedReferenceData } from '@minha-luz/dev/demo/seed-reference-data';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { importerOf } from '../support/imports';
import { useWorld } from '../support/use-world';
import { unitsOf } from '../support/units';

const world = await useWorld();
await seedReferenceData(world);
await importerOf(world)(
  'streets',
  `municipality,street_code,street,neighbourhood,lat,lng
  Pinhais,,RUA PONTA GROSSA,CENTRO,-25.44,-49.19
  Pinhais,,RUA PAULISTA,CENTRO,-25.44,-49.18
  Pinhais,,TRAV TERNURA DA,PARQUE SÃO PAULO,-25.43,-49.18
  Pinhais,,R. 24 DE MAIO,CENTRO,-25.43,-49.19
  Pinhais,,R. DR. LUIZ MATTOS (LULA),CENTRO,-25.42,-49.19
  Pinhais,,RUA D,CENTRO,-25.42,-49.18
  Pinhais,A,RUA 1,WEISSÓPOLIS,-25.45,-49.18
  Pinhais,B,RUA 1,ATUBA,-25.41,-49.18`,
);

const find = (q, municipalityId?) => world.visitor(geocode, { query: { q, municipalityId } });
const labelsOffered = async (q) => (await refusalOf(find(q))).candidates.map(({ label }) => label);

test.each([
  'Rua XV de Novembro, 700 - Centro, Curitiba - PR, 80020-310, Brasil',
  'r xv de novembro 700',
  'RUA 15 DE NOVEMBRO Nº700 APTO 12',
  'quinze de novembro, n. 700-A, centro',
  'rua xv novembor 700 curtiba',
  'Av. XV de Novembro 700',
  'Curitiba, Centro, Rua XV de Novembro, 700',
  'Rua XV de Novembro 700, Boca Maldita, Curitiba',
  'CEP 80.020-310, 700',
])('a customer finds the same door by typing "%s"', async (q) => {
  expect(await find(q)).toEqual({
    lat: -25.4295,
    lng: -49.2673,
    label: 'Rua XV de Novembro, 700 - Centro, Curitiba',
    municipalityId: CURITIBA,
    precision: 'number',
  });
});

test('a house number is placed along its own block', async () => {
  expect(await find('rua xv de novembro 2.600')).toMatchObject({ lat: -25.42585, lng: -49.2491 });
});

test.each([
  [
    'av mal floriano 8000',
    'number',
    'Avenida Marechal Floriano Peixoto, 8000 - Boqueirão, Curitiba',
  ],
  ['rua anchieta 2000', 'number', 'Rua Padre Anchieta, 2000 - Bigorrilho, Curitiba'],
  ['rua sergipe 99999', 'street', 'Rua Sergipe - Centro, Londrina'],
  ['avenida paraná, s/n, umuarama', 'street', 'Avenida Paraná - Zona I, Umuarama'],
  ['travessa da ternura', 'street', 'Trav Ternura Da - Parque São Paulo, Pinhais'],
  ['rua vinte e quatro de maio', 'street', 'R. 24 de Maio - Centro, Pinhais'],
  ['rua doutor luis matos', 'street', 'R. Dr. Luiz Mattos (Lula) - Centro, Pinhais'],
  ['rua luiz matatos', 'street', 'R. Dr. Luiz Mattos (Lula) - Centro, Pinhais'],
  ['rua marechal deooro', 'street', 'Rua Marechal Deodoro - Centro, Curitiba'],
  ['rua d, 40', 'street', 'Rua D - Centro, Pinhais'],
  ['rua um, atuba', 'street', 'Rua 1 - Atuba, Pinhais'],
  ['rua ponta grossa', 'street', 'Rua Ponta Grossa - Centro, Pinhais'],
  ['86020080 londrina', 'cep', 'Avenida Higienópolis - Centro, Londrina'],
  ['batel', 'neighbourhood', 'Batel, Curitiba'],
  ['centro de londrina', 'neighbourhood', 'Centro, Londrina'],
  ['ponta grossa', 'municipality', 'Ponta Grossa'],
  ['s. jose dos pinhais/pr', 'municipality', 'São José dos Pinhais'],
  ['Alto Paraná', 'municipality', 'Alto Paraná'],
])('"%s" is found as a %s', async (q, precision, label) => {
  expect(await find(q)).toMatchObject({ precision, label });
});

test('every municipality is found by its name', async () => {
  for (const { id, name } of world.ctx.profile.municipalities) {
    expect(await find(name, CURITIBA)).toMatchObject({
      municipalityId: id,
      precision: 'municipality',
    });
  }
});

describe('it does not guess', () => {
  test.each([
    'Rua Inexistente, 10, Curitiba',
    'Rua XV de Novembro 700, Londrina',
    'Rua XV de Novembro 700, Blumenau',
    'Rua XV de Novembro 700, 01013-001',
    'Rua XIV de Novembro 700',
    'Praça XV de Novembro',
    'Rua Coronel Anchieta 2000',
    'Av. Paulista 1000, São Paulo',
    'Rua Paulista 10, São José dos Pinhais',
    '80020-310 Londrina',
    '99999-999',
    'rua',
    "%'; --",
  ])('at "%s"', async (q) => {
    expect(await refusalOf(find(q))).toMatchObject({ status: 404, code: 'address_not_found' });
  });

  test('between namesakes, but offers them', async () => {
    expect(await labelsOffered('avenida brasil')).toEqual([
      'Avenida Brasil - Centro, Cascavel',
      'Avenida Brasil - Zona 1, Maringá',
    ]);
    expect(await labelsOffered('rua 1 pinhais')).toHaveLength(2);
  });

  test('at an unknown street, but offers its municipality', async () => {
    expect(await labelsOffered('Rua Inexistente 10 Toledo')).toEqual(['Toledo']);
  });
});

test('the chosen municipality decides between namesakes, unless the text names another', async () => {
  expect(await find('av brasil', MARINGA)).toMatchObject({ municipalityId: MARINGA });
  expect(await find('av brasil cascavel', MARINGA)).toMatchObject({ municipalityId: CASCAVEL });
});

test('no text makes the search fail, and none is logged or left in a cache', async () => {
  const piece = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('rua', 'sergipe', '7', 'pr', '\0'),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece), async (pieces) => {
      const query = new URLSearchParams({ q: `sergipe ${pieces.join(' ')}` });
      const { status, headers } = await fetch(`${world.url}/api/geocode?${query}`);
      expect([200, 404]).toContain(status);
      expect(headers.get('cache-control')).toBe('no-store');
    }),
    { seed: 5, numRuns: 100 },
  );
  expect(world.logLines.join()).not.toContain('sergipe');
});

test('a crowd of searches that the database keeps waiting leaves room for Home', async () => {
  const ana = await world.customer();
  const blocker = await world.ctx.workerPool.connect();
  await blocker.query('begin; lock table place_words');
  const searches = Array.from({ length: 104 }, () => find('Pinhais').catch((error) => error));
  try {
    expect(await Promise.race(searches)).toMatchObject({ status: 503, code: 'overloaded' });
    expect(await unitsOf(ana)).toHaveLength(1);
  } finally {
    blocker.release(true);
    await Promise.all(searches);
  }
});
