import { foldText } from '../formats/text';
import type { Shutdown } from '../utility/records';
import { createNameSearch } from './name-search';

/** People type "Rua" where the utility wrote "R.", so the kind of place is left out. */
const KIND_OF_PLACE =
  /^(r|rua|av|avenida|al|alameda|tv|travessa|rod|rodovia|estrada|praca|bairro)( |$)/;

/** The shutdowns that name a street or district, each with the areas that match put first. */
export function findByArea<Item extends Pick<Shutdown, 'areas'>>(
  shutdowns: Item[],
  typed: string,
): Item[] {
  const name = foldText(typed).replace(KIND_OF_PLACE, '');
  if (name === '') return shutdowns;
  return shutdowns.flatMap((shutdown) => {
    const matching = createNameSearch(shutdown.areas, (area) => area)(name);
    if (matching.length === 0) return [];
    return { ...shutdown, areas: [...new Set([...matching, ...shutdown.areas])] };
  });
}
