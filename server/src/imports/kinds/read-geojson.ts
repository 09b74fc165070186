import type { Readable } from 'node:stream';

import { blankOr } from '@minha-luz/core/formats/text';
import * as v from 'valibot';

import { ImportError } from '../import-error';
import { BRAZIL, textCell } from '../table/cells';

// JSON is parsed whole, unlike the tables.
const MAX_MEGABYTES = 100;

function degrees(min: number, max: number): v.GenericSchema<number> {
  const cause = 'is not in Brazil; positions must be [longitude, latitude] in decimal degrees';
  return v.pipe(v.number('is not a number'), v.minValue(min, cause), v.maxValue(max, cause));
}

const Position = v.tuple(
  [degrees(BRAZIL.west, BRAZIL.east), degrees(BRAZIL.south, BRAZIL.north)],
  'is not a position',
);

const Ring = v.pipe(
  v.array(Position, 'is not a ring'),
  v.minLength(4, 'has fewer than four positions'),
  v.check((ring) => String(ring[0]) === String(ring.at(-1)), 'does not end where it starts'),
);

const Polygon = v.pipe(v.array(Ring, 'is not a list of rings'), v.nonEmpty('is empty'));
const Polygons = v.pipe(v.array(Polygon, 'is not a list of polygons'), v.nonEmpty('is empty'));

const Feature = v.object(
  {
    id: v.optional(v.unknown()),
    properties: v.nullish(v.record(v.string(), v.unknown(), 'is not an object'), {}),
    geometry: v.variant(
      'type',
      [
        v.object({ type: v.literal('Polygon'), coordinates: Polygon }, 'is missing'),
        v.object({ type: v.literal('MultiPolygon'), coordinates: Polygons }, 'is missing'),
      ],
      'is not a Polygon or a MultiPolygon',
    ),
  },
  'is missing',
);
export type Feature = v.InferOutput<typeof Feature>;

const FeatureCollection = v.pipe(
  v.string(),
  v.parseJson(undefined, ({ received }) => `is not JSON: ${received.replace(/\s+/g, ' ')}`),
  v.object(
    {
      attribution: v.optional(blankOr(textCell(200)), null),
      features: v.array(Feature, 'is not a list'),
    },
    'is missing; expected a GeoJSON FeatureCollection',
  ),
);

export async function readGeoJson(
  text: Readable,
): Promise<v.InferOutput<typeof FeatureCollection>> {
  let json = '';
  for await (const chunk of text as AsyncIterable<string>) {
    json += chunk;
    if (json.length > MAX_MEGABYTES * 1e6)
      throw new ImportError(`the limit is ${MAX_MEGABYTES} MB`);
  }
  const result = v.safeParse(FeatureCollection, json, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new ImportError(`${v.getDotPath(issue) ?? 'the content'} ${issue.message}`);
}
