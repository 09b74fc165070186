import { addressNotFound, type Place } from '@minha-luz/core/api/geocoding';
import { municipalityName, type Profile } from '@minha-luz/core/profile';
import { distanceKm } from '@minha-luz/core/rules/distance';

import type { Db } from '../../db/database';
import { type Answer, cepAnswers, municipalityAnswers, placeAnswers } from './answers';
import { COST } from './costs';
import { cheapest } from './locate';
import { matchPlaces, type PlaceMatch } from './match-places';
import { parseName } from './names';
import { blocksWithCep, findNamedPlaces } from './queries';
import { createReader, type Reading } from './readings';
import { parseAddress } from './typed-address';
import type { TypedWord } from './words';

const MAX_SUGGESTIONS = 5;
const MAX_PLACES_LOOKED_UP = 8;
const SAME_PLACE_KM = 0.25;

/** The streets and neighbourhoods most worth looking up, each by its best match. */
async function shortlist(
  db: Db,
  words: TypedWord[],
  readings: Reading[],
  hint?: string,
): Promise<PlaceMatch[]> {
  const likely = readings.flatMap(({ municipality }) => municipality?.id ?? hint ?? []);
  const places = await findNamedPlaces(db, words, likely);
  const candidates = places.map((place) => ({ ...place, parsed: parseName(place.name) }));
  const matches = readings.flatMap((reading) => {
    const expected = reading.municipality?.id ?? hint;
    return matchPlaces(reading, candidates).map((match) => {
      const outside = expected !== undefined && match.place.municipalityId !== expected;
      return { ...match, cost: match.cost + (outside ? COST.outsideHint : 0) };
    });
  });
  return matches
    .sort(surestFirst)
    .filter(({ place }, index) => matches.findIndex((other) => other.place === place) === index)
    .slice(0, MAX_PLACES_LOOKED_UP);
}

function surestFirst<Item extends Answer | PlaceMatch>(a: Item, b: Item): number {
  return Number(b.certain) - Number(a.certain) || a.cost - b.cost;
}

function distinct(answers: Answer[]): Answer[] {
  return answers.filter(
    (answer, index) =>
      answers.findIndex((other) => distanceKm(answer, other) < SAME_PLACE_KM) === index,
  );
}

function toPlace({ lat, lng, municipalityId, precision, within }: Answer, profile: Profile): Place {
  const label = [within, municipalityName(profile, municipalityId)].filter(Boolean).join(', ');
  return {
    lat: Number(lat.toFixed(5)),
    lng: Number(lng.toFixed(5)),
    label,
    municipalityId,
    precision,
  };
}

/** Answers only where one place accounts for the text better than any other. */
function decide(answers: Answer[], profile: Profile): Place {
  const sure = answers.filter(({ certain }) => certain);
  const [best, rival] = distinct(cheapest(sure, ({ cost }) => cost));
  if (best && !rival) return toPlace(best, profile);
  const candidates = distinct((best ? sure : answers).sort(surestFirst))
    .map((answer) => toPlace(answer, profile))
    .filter(({ label }, index, places) => label !== places[index - 1]?.label)
    .slice(0, MAX_SUGGESTIONS);
  throw addressNotFound({ candidates });
}

export function createGeocoder(
  db: Db,
  profile: Profile,
): (text: string, hint?: string) => Promise<Place> {
  const readingsOf = createReader(profile.municipalities);

  return async (text, hint) => {
    const { words, cep } = parseAddress(text);
    const readings = readingsOf(words);
    const cepBlocks = cep ? await blocksWithCep(db, cep) : [];
    const answers = readings.flatMap((reading) => [
      ...(cep ? cepAnswers(reading, cep, cepBlocks) : []),
      ...municipalityAnswers(reading, cepBlocks),
    ]);
    for (const match of await shortlist(
      db,
      words,
      readings,
      cepBlocks[0]?.municipalityId ?? hint,
    )) {
      // Looking a place up can only add to its cost.
      if (answers.some(({ certain, cost }) => certain && cost < match.cost)) continue;
      answers.push(...(await placeAnswers(db, match, cep)));
    }
    return decide(answers, profile);
  };
}
