import { sql } from 'kysely';

import type { Db } from '../../db/database';
import { parseName } from '../../features/geocoding/names';
import type { NamedPlace, PlaceWord } from '../../features/geocoding/tables';
import { insertRows } from '../store-rows';

function entriesOf(place: NamedPlace): PlaceWord[] {
  const { words } = parseName(place.name);
  const needed = new Set(words.filter(({ optional }) => !optional).map(({ word }) => word)).size;
  return [...new Set(words.map(({ word }) => word))].map((word) => ({ ...place, word, needed }));
}

/** Derives from a municipality's blocks what the address search starts from. */
export async function indexPlaces(db: Db, municipalityId: string): Promise<void> {
  await db.deleteFrom('neighbourhoods').where('municipalityId', '=', municipalityId).execute();
  await db.deleteFrom('placeWords').where('municipalityId', '=', municipalityId).execute();

  const { rows: places } = await sql<NamedPlace>`
    with added as (
      insert into neighbourhoods
      select municipality_id, name, avg(lat), avg(lng)
      from street_blocks, lateral (values (neighbourhood_left), (neighbourhood_right)) sides (name)
      where municipality_id = ${municipalityId} and name is not null
      group by municipality_id, name
      returning municipality_id, name
    )
    select municipality_id, name, 'neighbourhood' as kind from added
    union all
    select distinct municipality_id, street, 'street'
    from street_blocks where municipality_id = ${municipalityId}`.execute(db);

  await insertRows(db, 'placeWords', places.flatMap(entriesOf));
}
