import { capitalize } from '@brazilian-utils/brazilian-utils/capitalize';
import { formatCep } from '@brazilian-utils/brazilian-utils/format-cep';
import type { Place } from '@minha-luz/core/api/geocoding';

import type { Db } from '../../db/database';
import { COST } from './costs';
import { hasCep, locate, neighbourhoodsOf, type Spot } from './locate';
import type { PlaceMatch } from './match-places';
import { blocksOfStreet, findNeighbourhood } from './queries';
import type { Reading } from './readings';
import type { StreetBlock } from './tables';
import { houseNumberOf } from './typed-address';

// Registers lag behind the post office, but a CEP never moves to another postal subregion.
const CEP_SUBREGION_DIGITS = 2;

export interface Answer extends Omit<Place, 'label'> {
  /** What the label says ahead of the municipality. */
  within: string | undefined;
  cost: number;
  certain: boolean;
}

function describe({ block, number }: Spot, typedNeighbourhoods: string[] = []): string {
  const sides = neighbourhoodsOf(block);
  const neighbourhood = sides.find((name) => typedNeighbourhoods.includes(name)) ?? sides[0];
  const address = capitalize(block.street) + (number === undefined ? '' : `, ${number}`);
  return neighbourhood ? `${address} - ${capitalize(neighbourhood)}` : address;
}

/** "Av. Paulista, São Paulo" is not the Rua Paulista of a town that has a Parque São Paulo elsewhere. */
function isInTypedArea(
  { neighbourhoods, municipalityNamed }: PlaceMatch,
  blocks: StreetBlock[],
): boolean {
  if (!neighbourhoods || municipalityNamed) return true;
  return blocks.flatMap(neighbourhoodsOf).some((name) => neighbourhoods.includes(name));
}

/** A CEP settles a doubtful name where it agrees, and casts doubt where it is from far away. */
function verdictOfCep(cep: string | undefined, block: StreetBlock): boolean | undefined {
  if (!cep || !block.cepLeft) return undefined;
  if (hasCep(block, cep)) return true;
  return block.cepLeft.startsWith(cep.slice(0, CEP_SUBREGION_DIGITS)) ? undefined : false;
}

async function streetAnswers(
  db: Db,
  match: PlaceMatch,
  cep: string | undefined,
): Promise<Answer[]> {
  const blocks = await blocksOfStreet(db, match.place);
  const certain = match.certain && isInTypedArea(match, blocks);
  return [...new Set(blocks.map(({ streetCode }) => streetCode))]
    .map((code) => blocks.filter(({ streetCode }) => streetCode === code))
    .flatMap((street) => locate(street, { ...match, cep }))
    .map((spot) => ({
      ...spot,
      municipalityId: spot.block.municipalityId,
      precision: spot.number === undefined ? 'street' : 'number',
      within: describe(spot, match.neighbourhoods),
      cost: match.cost + spot.cost,
      certain: verdictOfCep(cep, spot.block) ?? certain,
    }));
}

export async function placeAnswers(
  db: Db,
  match: PlaceMatch,
  cep: string | undefined,
): Promise<Answer[]> {
  if (match.place.kind === 'street') return streetAnswers(db, match, cep);
  const found = await findNeighbourhood(db, match.place);
  return found
    ? [{ ...match, ...found, precision: 'neighbourhood', within: capitalize(found.name) }]
    : [];
}

/** Beside words that were not understood, or a CEP from elsewhere, it is only a suggestion. */
export function municipalityAnswers(
  { municipality, words, cost }: Reading,
  cepBlocks: StreetBlock[],
): Answer[] {
  if (!municipality) return [];
  const certain =
    words.length === 0 &&
    cepBlocks.every(({ municipalityId }) => municipalityId === municipality.id);
  return [
    {
      ...municipality,
      municipalityId: municipality.id,
      precision: 'municipality',
      within: undefined,
      cost: cost + (certain ? 0 : COST.unknownWords),
      certain,
    },
  ];
}

/** A CEP answers by itself, or with only a house number and its municipality beside it. */
export function cepAnswers(reading: Reading, cep: string, blocks: StreetBlock[]): Answer[] {
  const { words, municipality } = reading;
  const number = words.length === 1 ? houseNumberOf(words[0]) : undefined;
  const oneStreet = new Set(blocks.map(({ street }) => street)).size === 1;
  return locate(blocks, oneStreet ? { number } : {}).map((spot) => {
    const { municipalityId } = spot.block;
    const alone = words.length === 0 || number !== undefined;
    const certain = alone && municipalityId === (municipality?.id ?? municipalityId);
    return {
      ...spot,
      municipalityId,
      precision: spot.number === undefined ? 'cep' : 'number',
      within: oneStreet ? describe(spot) : `CEP ${formatCep(cep)}`,
      cost: certain ? COST.exactCep : COST.shortenedName,
      certain,
    };
  });
}
