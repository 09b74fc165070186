import * as v from 'valibot';

import type { ImportSettings } from '../importer';
import { parsed, withoutZeroDecimals } from './cells';
import { type Column, compact } from './header';

export const MUNICIPALITY_CODE_NAMES = [
  'ibge_code',
  'municipality_id',
  'codigo_ibge',
  'cod_ibge',
  'ibge',
  'cd_mun',
];

/** A municipality of the profile, by its code or its name, or else the one on the command line. */
export function municipalityColumn({ profile, municipalityId }: ImportSettings): Column<string> {
  const ids = new Map([['', municipalityId]]);
  for (const { id, name } of profile.municipalities) {
    // A name that two states share identifies neither.
    ids.set(id, id).set(compact(name), ids.has(compact(name)) ? undefined : id);
  }
  return {
    names: [...MUNICIPALITY_CODE_NAMES, 'municipality', 'municipio', 'cidade'],
    optional: municipalityId ? true : undefined,
    advice: 'or pass --municipality CODE',
    cell: v.pipe(
      parsed(
        (text) => ids.get(text) ?? ids.get(compact(withoutZeroDecimals(text))),
        'is not the IBGE code or the name of one municipality in the profile',
      ),
      v.check((id) => id === (municipalityId ?? id), 'is not the one given with --municipality'),
    ),
  };
}
