import { sql } from 'kysely';

import type { Db } from '../../db/database';
import type { NamedPlace, Neighbourhood, StreetBlock } from './tables';
import type { TypedWord } from './words';

const MAX_CANDIDATES = 80;
const MAX_BLOCKS = 2000;

/** The places whose names share the most with the typed words, in the likely municipalities first. */
export async function findNamedPlaces(
  db: Db,
  words: TypedWord[],
  likely: string[],
): Promise<NamedPlace[]> {
  const keys = new Set(words.flatMap(({ key, slips }) => [key, ...slips]));
  // The subquery hides the thousands of keys from the planner, which would weigh them one by one.
  const { rows } = await sql<NamedPlace>`
    select municipality_id, kind, name
    from place_words
    where word = any((select string_to_array(${[...keys].join(' ')}, ' '))::text[])
    group by name, municipality_id, kind, needed
    order by count(*) >= least(needed, 2) desc, municipality_id = any(${likely}) desc,
      greatest(needed - count(*), 0), count(*) desc, name, municipality_id
    limit ${MAX_CANDIDATES}`.execute(db);
  return rows;
}

export function blocksOfStreet(
  db: Db,
  { municipalityId, name }: NamedPlace,
): Promise<StreetBlock[]> {
  return db
    .selectFrom('streetBlocks')
    .selectAll()
    .where((where) => where.and({ municipalityId, street: name }))
    .limit(MAX_BLOCKS)
    .execute();
}

export function blocksWithCep(db: Db, cep: string): Promise<StreetBlock[]> {
  return db
    .selectFrom('streetBlocks')
    .selectAll()
    .where((where) => where.or({ cepLeft: cep, cepRight: cep }))
    .limit(MAX_BLOCKS)
    .execute();
}

export function findNeighbourhood(
  db: Db,
  { municipalityId, name }: NamedPlace,
): Promise<Neighbourhood | undefined> {
  return db
    .selectFrom('neighbourhoods')
    .selectAll()
    .where((where) => where.and({ municipalityId, name }))
    .executeTakeFirst();
}
