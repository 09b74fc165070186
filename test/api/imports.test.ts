import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { Readable } from 'node:stream';

import { geocode } from '@minha-luz/core/api/geocoding';
import { listServiceCentres } from '@minha-luz/core/api/reference-data';
import { CURITIBA, LONDRINA } from '@minha-luz/dev/demo/profile';
import { importCommand } from '@minha-luz/server/imports/import-command';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { refusalOf } from '../support/client';
import { importerOf, samplesOf } from '../support/imports';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const load = importerOf(world);
const centres = async () => (await world.visitor(listServiceCentres)).centres;
const find = (q) => world.visitor(geocode, { query: { q } });

const [CENTRES] = samplesOf('centres');
const SPREADSHEET = [
  'Agências, postos e horários;;;;;',
  '',
  'MUNICÍPIO;Nome;Endereço;Latitude;Longitude;Horário;Observação',
  'CURITIBA; Agência Centro ;Rua XV de Novembro, 900;-25,4288;-49,2655;"seg-sex 8-18;\nsáb 8-12";',
  ';;;;;;',
  'Maringa;Agência Maringá;Av. Brasil, 3500;-23,4205;-51,9365;seg a sex 8h–12h, 13h30–17h;nova',
  '',
].join('\r\n');

describe('a file as a Brazilian spreadsheet saves it imports the same as a clean one', () => {
  test.each([
    ['UTF-8', Buffer.from(SPREADSHEET)],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${SPREADSHEET}`)],
    ['UTF-8 with mixed line ends', Buffer.from(SPREADSHEET.replace(';;;;;;\r', ';;;;;;'))],
    ['UTF-16', Buffer.from(`\ufeff${SPREADSHEET}`, 'utf16le')],
    ['Windows-1252', Buffer.from(SPREADSHEET.replaceAll('–', '\x96'), 'latin1')],
  ])('in %s', async (_, bytes) => {
    await load('centres', CENTRES);
    const clean = await centres();
    expect(await load('centres', bytes)).toBe('2 service centres');
    expect(await centres()).toEqual(clean);
  });
});

describe('a refusal names the line, the column and the cause', () => {
  test.each([
    ['centres', '-23.4205', '-51.9', 'line 3, column "lat": "-51.9" is not a latitude in Brazil'],
    ['centres', '4115200', '3550308', 'line 3, column "ibge_code": "3550308" is not the IBGE code'],
    ['centres', 'Agência Maringá', '', 'line 3, column "name": the cell is empty'],
    ['centres', 'Segunda a', 'Comercial', /line 3, column "hours": .* is not opening hours/],
    ['centres', ',hours', ',notes', 'line 1: the header has no column "hours"'],
    ['centres', ',hours', ',hours,LAT', 'line 1: the header has two columns "lat"'],
    ['centres', '"Av. Brasil, 3500"', 'Av. Brasil, 3500', 'line 3: the row has 7 cells'],
    ['centres', '3500"', '3500', 'line 3: a quotation mark'],
    ['centres', 'Maringá', 'Mar\0ingá', /line 3, column "name": .* has unreadable characters/],
    ['lighting', '4119905', '4115200', /line 3, .* is also on line 2, with other values/],
    ['lighting', '0800 000 0116', '', 'line 3, column "phone": the cell is empty, and so is'],
    ['lighting', 'https://maringa', 'javascript://maringa', 'is not the address of a web page'],
    ['flags', 'Verde', 'Azul', 'line 3, column "NomBandeiraAcionada": "Azul" is not one of'],
    ['flags', '2026-12-01', '12/01/2026', /line 3, .* is not a month's first day/],
    ['flags', '44,63', '0,04463', /line 4, .* is not a price in R\$ per MWh/],
    ['tariffs', '457,17', '1.234', 'line 2, column "VlrTUSD": "1.234" is not a price'],
    ['tariffs', '2026-06-24', '31/06/2026', /line 2, .* is not a date/],
    ['tariffs', ';MWh', ';kW', 'line 2, column "DscUnidadeTerciaria"'],
    ['tariffs', '11222333000181', '99', 'no row has the B1 conventional residential tariff'],
    ['streets', 'ibge_code', 'zone', 'no column "ibge_code" (or pass --municipality CODE)'],
    ['boundaries', '-49.34', '673000', 'features.0.geometry.coordinates.0.1.0 is not in Brazil'],
    ['boundaries', '"id"', '"nome"', 'features.0.properties has no seven-digit IBGE code'],
    ['boundaries', '{', '<', 'the content is not JSON'],
  ])('%s with %j as %j', async (kind, good, bad, message) => {
    await expect(load(kind, samplesOf(kind)[0].replace(good, bad))).rejects.toThrow(message);
  });

  test.each([
    ['-25.4285', 'line 2, column "start_lat": the cell is empty, and its longitude is not'],
    ['-49.2936', 'line 3, column "end_lng": the cell is empty, and its latitude is not'],
  ])('a block without the %s of one of its ends', async (half, message) => {
    const [, blocks] = samplesOf('streets');
    await expect(load('streets', blocks.replace(half, ''))).rejects.toThrow(message);
  });

  test('counting the title, empty rows and breaks inside cells', async () => {
    await expect(load('centres', SPREADSHEET.replace('-23,4205', 'x'))).rejects.toThrow(
      'line 7, column "Latitude"',
    );
  });
});

test('an empty file does not wipe the list', async () => {
  await load('centres', CENTRES);
  await expect(load('centres', '')).rejects.toThrow('expected CSV text with a header');
  await expect(load('centres', CENTRES.split('\n')[0])).rejects.toThrow('no rows below the header');
  expect(await centres()).toHaveLength(2);
});

function longStreetFile(lastRow) {
  const rows = Array.from(
    { length: 5000 },
    (_, n) => `${LONDRINA},Rua Projetada ${n},-23.3,-51.1\n`,
  );
  const lines = ['ibge_code,street,lat,lng\n', ...rows, lastRow];
  return Readable.from(lines.map((line) => Buffer.from(line)));
}

test('a fault on the last line of a long file leaves the old streets in place', async () => {
  await load('streets', `ibge_code,street,lat,lng\n${LONDRINA},Rua Sergipe,-23.31,-51.16`);
  await expect(load('streets', longStreetFile(`${LONDRINA},Rua Final,-23.3,`))).rejects.toThrow(
    'line 5002, column "lng"',
  );
  expect(await find('rua sergipe')).toMatchObject({ lat: -23.31 });
  expect(await refusalOf(find('rua projetada 77'))).toMatchObject({ status: 404 });
});

test('the first accent of a long UTF-8 file may come on its last line', async () => {
  await load('streets', longStreetFile(`${LONDRINA},Rua Piauí,-23.3,-51.1`));
  expect(await find('rua piaui')).toMatchObject({ label: 'Rua Piauí, Londrina' });
});

test('upper-case Portuguese in Windows-1252 keeps its accents', async () => {
  await load('streets', Buffer.from(samplesOf('streets')[0], 'latin1'));
  expect(await find('parque sao paulo')).toMatchObject({ label: 'Parque São Paulo, Cascavel' });
});

test('numbers mean the same in any format that a spreadsheet gives them', async () => {
  await load(
    'streets',
    'ibge;rua;cep;numero_inicial;numero_final;lat;lng\n4113700,00;Rua Pará;1310100;1\u00a0000;1.200,00;-2,33E+01;−51,1',
  );
  expect(await find('01310-100 1150')).toMatchObject({
    lat: -23.3,
    lng: -51.1,
    precision: 'number',
  });
});

test('the same file imported three times at once is stored once', async () => {
  const [, blocks] = samplesOf('streets');
  await Promise.all([1, 2, 3].map(() => load('streets', blocks)));
  const stored = world.ctx.db.selectFrom('streetBlocks').where('municipalityId', '=', CURITIBA);
  expect(await stored.select('street').execute()).toHaveLength(2);
});

describe('the command', () => {
  test("imports a file that has no municipality column, and keeps other places' centres", async () => {
    const folder = await mkdtemp(`${tmpdir()}/centres-`);
    const printed = vi.spyOn(console, 'log').mockReturnValue();
    onTestFinished(() => printed.mockRestore());
    onTestFinished(() => rm(folder, { recursive: true }));
    await load('centres', CENTRES);

    await writeFile(`${folder}/a.csv`, 'name,address,lat,lng,hours\nPosto,Rua A,-25,-49,seg 8-9');
    await importCommand(['centres', `${folder}/a.csv`, '--municipality', CURITIBA], world.ctx);

    expect(printed).toHaveBeenCalledWith('Imported 1 service centre.');
    expect((await centres()).map(({ name }) => name)).toEqual(['Agência Maringá', 'Posto']);
  });

  test.each([
    [['centres'], 'Usage: import centres|lighting'],
    [['towns', 'a.csv'], 'There is no kind "towns"'],
    [['centres', 'a.csv', '--force'], "Unknown option '--force'"],
    [['centres', 'a.csv', '--municipality', '123'], '"123" is not the IBGE code'],
    [['centres', 'no-such.csv'], 'no-such.csv cannot be read'],
    [['centres', tmpdir()], 'is a folder'],
  ])('explains what is wrong with %j', async (args, message) => {
    await expect(importCommand(args, world.ctx)).rejects.toThrow(message);
  });
});
