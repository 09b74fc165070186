import { COST } from './costs';
import { matchName, matchWholeName, type Name } from './names';
import type { Reading } from './readings';
import type { NamedPlace } from './tables';
import { houseNumberOf } from './typed-address';
import type { TypedWord } from './words';

export interface Candidate extends NamedPlace {
  parsed: Name;
}

export interface PlaceMatch {
  place: NamedPlace;
  cost: number;
  certain: boolean;
  number?: number;
  /** The spellings, in the street's municipality, of the neighbourhood that was typed beside it. */
  neighbourhoods?: string[];
  municipalityNamed?: boolean;
}

function matchNeighbourhoods(words: TypedWord[], neighbourhoods: Candidate[]): PlaceMatch[] {
  return neighbourhoods.flatMap((place) => {
    const match = matchWholeName(words, place.parsed);
    return match ? { place, certain: match.certain, cost: match.cost + COST.extraPart } : [];
  });
}

/** What the words beside a street's name say, if they are a neighbourhood of its municipality. */
function explain(
  words: TypedWord[],
  nearby: Candidate[],
): Omit<PlaceMatch, 'place' | 'certain'> | undefined {
  if (words.length === 0) return { cost: 0 };
  const matches = matchNeighbourhoods(words, nearby).filter(({ certain }) => certain);
  if (matches.length === 0) return undefined;
  return {
    cost: Math.min(...matches.map(({ cost }) => cost)),
    neighbourhoods: matches.map(({ place }) => place.name),
  };
}

function matchStreet(
  reading: Reading,
  start: number,
  place: Candidate,
  nearby: Candidate[],
): PlaceMatch[] {
  const match = matchName(reading.words.slice(start), place.parsed);
  if (!match) return [];

  const rest = [...reading.words.slice(start + match.length), ...reading.words.slice(0, start)];
  const [leading, trailing] = [houseNumberOf(rest[0]), houseNumberOf(rest.at(-1))];
  const splits = [
    { number: undefined, words: rest },
    ...(leading === undefined ? [] : [{ number: leading, words: rest.slice(1) }]),
    ...(trailing === undefined ? [] : [{ number: trailing, words: rest.slice(0, -1) }]),
  ];
  for (const { number, words } of splits) {
    const beside = explain(words, nearby);
    if (beside)
      return [{ ...beside, place, number, certain: match.certain, cost: match.cost + beside.cost }];
  }
  if (start > 0 || !match.certain) return [];

  // Between a house number and a municipality, unknown words can only be a local name for the area.
  const certain = leading !== undefined && reading.municipality !== undefined;
  return [{ place, number: leading, certain, cost: match.cost + COST.unknownWords }];
}

/** Where a street's name may begin: at once, or after a house number or a neighbourhood. */
function startsIn(words: TypedWord[], neighbourhoods: Candidate[]): number[] {
  return [...words.keys()].filter((start) => {
    const ahead = words.slice(0, start).filter((word) => houseNumberOf(word) === undefined);
    return ahead.length === 0 || explain(words.slice(0, start), neighbourhoods);
  });
}

/** Every street and neighbourhood that the words may mean. */
export function matchPlaces(reading: Reading, candidates: Candidate[]): PlaceMatch[] {
  const { words, municipality, cost } = reading;
  const inScope = candidates.filter(
    ({ municipalityId }) => municipalityId === (municipality?.id ?? municipalityId),
  );
  const neighbourhoods = inScope.filter(({ kind }) => kind === 'neighbourhood');
  const starts = startsIn(words, neighbourhoods);
  const streets = inScope
    .filter(({ kind }) => kind === 'street')
    .flatMap((street) => {
      const nearby = neighbourhoods.filter(
        ({ municipalityId }) => municipalityId === street.municipalityId,
      );
      return starts.flatMap((start) => matchStreet(reading, start, street, nearby));
    });
  return [...matchNeighbourhoods(words, neighbourhoods), ...streets].map((match) => ({
    ...match,
    cost: match.cost + cost,
    municipalityNamed: municipality !== undefined,
  }));
}
