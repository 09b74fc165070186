import { Readable } from 'node:stream';

import { TypedInteger } from '@minha-luz/core/formats/numbers';
import type { Coordinates } from '@minha-luz/core/profile';
import { sql } from 'kysely';
import * as v from 'valibot';

import type { StreetBlock } from '../../features/geocoding/tables';
import { counted, type Importer, type ImportSettings } from '../importer';
import { insertRows } from '../store-rows';
import { LatitudeCell, LongitudeCell, parsed, textCell, withoutZeroDecimals } from '../table/cells';
import { type Column, optional } from '../table/header';
import { municipalityColumn } from '../table/municipality-column';
import { readRows } from '../table/read-rows';
import type { Row } from '../table/row';
import { indexPlaces } from './index-places';

const BATCH_SIZE = 1000;
const MAX_HOUSE_NUMBER = 999_999;

const HouseNumberCell = parsed((text) => {
  const { success, output } = v.safeParse(TypedInteger, withoutZeroDecimals(text));
  return success && output <= MAX_HOUSE_NUMBER ? output : undefined;
}, 'is not a house number');

// A spreadsheet drops the zero that São Paulo's CEPs begin with.
const CepCell = parsed((text) => {
  const digits = withoutZeroDecimals(text).replace(/[\s.-]/g, '');
  return /^\d{7,8}$/.test(digits) ? digits.padStart(8, '0') : undefined;
}, 'is not a CEP such as 80020-310');

// A file of points is a file of blocks with fewer columns.
const COLUMNS = {
  street: { names: ['street', 'logradouro', 'rua'], cell: textCell(150) },
  lat: { names: ['lat', 'mid_lat', 'latitude'], cell: LatitudeCell },
  lng: { names: ['lng', 'mid_lng', 'longitude', 'lon', 'long'], cell: LongitudeCell },
  streetCode: optional(textCell(40), 'street_code', 'codigo_logradouro'),
  numberFrom: optional(HouseNumberCell, 'number_from', 'numero_inicial'),
  numberTo: optional(HouseNumberCell, 'number_to', 'numero_final'),
  neighbourhoodLeft: optional(
    textCell(100),
    'neighbourhood_left',
    'bairro_esquerdo',
    'neighbourhood',
    'bairro',
  ),
  neighbourhoodRight: optional(textCell(100), 'neighbourhood_right', 'bairro_direito'),
  cepLeft: optional(CepCell, 'cep_left', 'cep_esquerdo', 'cep'),
  cepRight: optional(CepCell, 'cep_right', 'cep_direito'),
  startLat: optional(LatitudeCell, 'start_lat'),
  startLng: optional(LongitudeCell, 'start_lng'),
  endLat: optional(LatitudeCell, 'end_lat'),
  endLng: optional(LongitudeCell, 'end_lng'),
};

type BlockRow = Row<typeof COLUMNS & { municipality: Column<string> }>;

/** Half a position, completed from the block's middle, would be a point off the street. */
function readTip(row: BlockRow, tip: 'start' | 'end'): Coordinates | undefined {
  const [lat, lng] = [row.read(`${tip}Lat`), row.read(`${tip}Lng`)];
  if (lat === null && lng === null) return undefined;
  if (lat === null) throw row.refusal(`${tip}Lat`, 'is empty, and its longitude is not');
  if (lng === null) throw row.refusal(`${tip}Lng`, 'is empty, and its latitude is not');
  return { lat, lng };
}

function readBlock(row: BlockRow): StreetBlock {
  const middle = { lat: row.read('lat'), lng: row.read('lng') };
  const start = readTip(row, 'start') ?? middle;
  const end = readTip(row, 'end') ?? middle;
  return {
    municipalityId: row.read('municipality'),
    street: row.read('street'),
    streetCode: row.read('streetCode'),
    numberFrom: row.read('numberFrom'),
    numberTo: row.read('numberTo'),
    neighbourhoodLeft: row.read('neighbourhoodLeft'),
    neighbourhoodRight: row.read('neighbourhoodRight'),
    cepLeft: row.read('cepLeft'),
    cepRight: row.read('cepRight'),
    ...middle,
    startLat: start.lat,
    startLng: start.lng,
    endLat: end.lat,
    endLng: end.lng,
  };
}

async function* readBatches(
  text: Readable,
  settings: ImportSettings,
): AsyncGenerator<StreetBlock[]> {
  const batch: StreetBlock[] = [];
  for await (const row of readRows(text, {
    ...COLUMNS,
    municipality: municipalityColumn(settings),
  })) {
    if (batch.push(readBlock(row)) === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}

/** Replaces the streets of each municipality in the file. */
export const importStreets: Importer = async (text, settings) => {
  const { db } = settings;
  const municipalityIds = new Set<string>();
  let count = 0;

  // As a stream, the next batch is read while PostgreSQL stores this one.
  const batches: AsyncIterable<StreetBlock[]> = Readable.from(readBatches(text, settings));
  for await (const blocks of batches) {
    for (const { municipalityId } of blocks) {
      if (municipalityIds.has(municipalityId)) continue;
      municipalityIds.add(municipalityId);
      await db.deleteFrom('streetBlocks').where('municipalityId', '=', municipalityId).execute();
    }
    await insertRows(db, 'streetBlocks', blocks);
    count += blocks.length;
  }

  for (const municipalityId of municipalityIds) await indexPlaces(db, municipalityId);
  // Without fresh statistics, the first searches would be planned for empty tables.
  await sql`analyze street_blocks (municipality_id, street, cep_left, cep_right), place_words (word, municipality_id)`.execute(
    db,
  );
  return `${counted(count, 'street block')} in ${counted(municipalityIds.size, 'municipality', 'municipalities')}`;
};
