import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import type { Municipality } from '@minha-luz/core/profile';

import { COST } from './costs';
import { matchWholeName, type Name } from './names';
import { fits, splitWords, type TypedWord, wordKey } from './words';

/** One way to take the typed words: "Rua Ponta Grossa" may name a municipality, or only a street. */
export interface Reading {
  /** Without the municipality, the state and the country. */
  words: TypedWord[];
  municipality: Municipality | undefined;
  cost: number;
}

function keysIn(text: string): string[] {
  return splitWords(text).map(wordKey);
}

/** The readings, and each again without any of these endings. */
function alsoWithout(endings: string[][], readings: Reading[]): Reading[] {
  return readings.flatMap((reading) => [
    reading,
    ...endings
      .filter((keys) => keys.every((key, at) => reading.words.at(at - keys.length)?.key === key))
      .map(({ length }) => ({
        ...reading,
        words: reading.words.slice(0, -length),
        cost: reading.cost + COST.extraPart,
      })),
  ]);
}

export function createReader(municipalities: Municipality[]): (words: TypedWord[]) => Reading[] {
  const states = getStates()
    .filter(({ ibgeCode }) => municipalities.some(({ id }) => id.startsWith(String(ibgeCode))))
    .flatMap(({ code, name }) => [keysIn(code), keysIn(name)]);
  const names = municipalities.map((municipality) => {
    const words = keysIn(municipality.name).map((word) => ({ word, optional: false }));
    return { municipality, name: { type: undefined, words } satisfies Name };
  });

  /** Only the longest name counts: "São José dos Pinhais" does not name Pinhais. */
  function naming({ words, cost }: Reading, side: 'start' | 'end'): Reading[] {
    const readings = names.flatMap(({ municipality, name }) => {
      const { length } = name.words;
      if (!fits(words.at(side === 'end' ? -length : 0), name.words[0]?.word)) return [];
      const match = matchWholeName(
        side === 'end' ? words.slice(-length) : words.slice(0, length),
        name,
      );
      if (!match?.certain || match.length < length || match.cost > COST.typo) return [];
      const rest = side === 'end' ? words.slice(0, -length) : words.slice(length);
      return { words: rest, municipality, cost: cost + match.cost };
    });
    const fewestLeft = Math.min(...readings.map((reading) => reading.words.length));
    return readings.filter((reading) => reading.words.length === fewestLeft);
  }

  return (words) => {
    const whole = { words, municipality: undefined, cost: 0 };
    return alsoWithout(states, alsoWithout([keysIn('Brasil')], [whole])).flatMap((reading) => [
      ...naming(reading, 'end'),
      ...naming(reading, 'start'),
      reading,
    ]);
  };
}
