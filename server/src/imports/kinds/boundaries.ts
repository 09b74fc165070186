import { MunicipalityId } from '@minha-luz/core/formats/ids';
import * as v from 'valibot';

import { ImportError } from '../import-error';
import type { Importer } from '../importer';
import { replaceRows } from '../store-rows';
import { compact } from '../table/header';
import { MUNICIPALITY_CODE_NAMES } from '../table/municipality-column';
import { type Feature, readGeoJson } from './read-geojson';
import { createSimplifier, type Ring } from './simplify-rings';

const CODE_PROPERTIES = [...MUNICIPALITY_CODE_NAMES, 'id', 'codarea', 'cd_geocmu'].map(compact);

function codeOf({ id, properties }: Feature): string | undefined {
  const named = Object.entries(properties).filter(([name]) =>
    CODE_PROPERTIES.includes(compact(name)),
  );
  return [...named.map(([, value]) => value), id]
    .map((value) => String(value).trim())
    .find((code) => v.is(MunicipalityId, code));
}

function ringsOf({ geometry }: Feature): Ring[] {
  return geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
}

/** IBGE publishes whole states, so the municipalities that the profile lacks are passed over. */
export const importBoundaries: Importer = async (text, { db, profile, municipalityId }) => {
  const { features, attribution } = await readGeoJson(text);
  const served = new Set(profile.municipalities.map(({ id }) => id));
  const outlines = new Map<string, Ring[]>();
  for (const [index, feature] of features.entries()) {
    const id = codeOf(feature) ?? municipalityId;
    if (!id) {
      throw new ImportError(
        `features.${index}.properties has no seven-digit IBGE code in "id", "CD_MUN" or "codarea"; add one or pass --municipality CODE`,
      );
    }
    if (served.has(id)) outlines.set(id, [...(outlines.get(id) ?? []), ...ringsOf(feature)]);
  }
  if (outlines.size === 0) throw new ImportError('no feature is a municipality in the profile');

  const simplify = createSimplifier([...outlines.values()].flat());
  const boundaries = [...outlines].map(([id, rings]) => ({
    municipalityId: id,
    rings: rings.flatMap(simplify),
    credit: attribution,
  }));
  await replaceRows(db, 'boundaries', 'municipalityId', boundaries);
  return `the boundaries of ${outlines.size} of the profile's ${served.size} municipalities`;
};
