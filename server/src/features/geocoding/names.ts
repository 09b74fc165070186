import { COST } from './costs';
import { OTHER_TYPES, ROAD_TYPES, TITLES } from './vocabulary';
import { fits, keysOf, splitWords, type TypedWord, wordKey } from './words';

const ROAD_KEYS = keysOf(ROAD_TYPES);
const TYPE_KEYS = keysOf([...ROAD_TYPES, ...OTHER_TYPES]);
const TITLE_KEYS = keysOf(TITLES);

const LETTERS_PER_TYPO = 5;
const MAX_TYPOS = 2;

export interface Name {
  /** "rua", "praca". */
  type: string | undefined;
  words: { word: string; optional: boolean }[];
}

/** Titles are optional, and so is a nickname or district at the end: "R. Dr. Ivo Leão (Ivinho)". */
export function parseName(name: string): Name {
  const [proper = '', ...notes] = name.split(/- |[("]/);
  const keys = splitWords(proper).map(wordKey);
  const type = keys.length > 1 && TYPE_KEYS.has(keys[0] ?? '') ? keys.shift() : undefined;
  const isSpare = (key: string): boolean => TITLE_KEYS.has(key) || key === type;
  return {
    type,
    words: [
      // The last word is the name even when it is also a title: "Rua Leônidas Marques".
      ...keys.map((word, index) => ({ word, optional: index < keys.length - 1 && isSpare(word) })),
      ...splitWords(notes.join(' ')).map((word) => ({ word: wordKey(word), optional: true })),
    ],
  };
}

export interface NameMatch {
  /** How many of the typed words the name accounts for. */
  length: number;
  cost: number;
  /** False where the place may be offered as a suggestion, but taking it would be a guess. */
  certain: boolean;
}

function matchType([first]: TypedWord[], { type, words }: Name): NameMatch {
  const startsName = first?.key !== type && first?.key === words[0]?.word;
  if (!first || startsName || !(fits(first, type) || TYPE_KEYS.has(first.key))) {
    return { length: 0, cost: type ? COST.omittedWord : 0, certain: true };
  }
  if (fits(first, type)) return { length: 1, cost: 0, certain: true };
  const bothRoads = ROAD_KEYS.has(first.key) && ROAD_KEYS.has(type ?? '');
  return { length: 1, cost: COST.otherType, certain: bothRoads };
}

/** A title that the register lacks. Where the register has another, it may be another person. */
function matchAddedTitle([first]: TypedWord[], { words }: Name): NameMatch {
  const added = TITLE_KEYS.has(first?.key ?? '') && !words.some(({ word }) => fits(first, word));
  if (!added) return { length: 0, cost: 0, certain: true };
  return { length: 1, cost: COST.addedTitle, certain: !words[0]?.optional };
}

function matchWords(typed: TypedWord[], { words }: Name): NameMatch | undefined {
  const found: Name['words'] = [];
  const count = { typos: 0, omitted: 0, missing: 0, skipped: 0 };
  for (const entry of words) {
    const next = typed[found.length];
    if (fits(next, entry.word)) {
      found.push(entry);
      if (next?.key !== entry.word) count.typos++;
      count.skipped = count.missing;
    } else count[entry.optional ? 'omitted' : 'missing']++;
  }
  if (found.every(({ optional }) => optional)) return undefined;

  const { typos, omitted, missing, skipped } = count;
  const letters = found.reduce((sum, { word }) => sum + word.length, 0);
  // "Marechal Floriano" is how people say "Marechal Floriano Peixoto".
  const enough = missing === 0 || (skipped === 0 && typos === 0 && found.length > missing);
  return {
    length: found.length,
    cost: typos * COST.typo + omitted * COST.omittedWord + (missing > 0 ? COST.shortenedName : 0),
    certain: enough && typos <= Math.min(MAX_TYPOS, letters / LETTERS_PER_TYPO),
  };
}

/** How well the typed words begin with this name, if they do. */
export function matchName(typed: TypedWord[], name: Name): NameMatch | undefined {
  const type = matchType(typed, name);
  const title = matchAddedTitle(typed.slice(type.length), name);
  const words = matchWords(typed.slice(type.length + title.length), name);
  return (
    words && {
      length: type.length + title.length + words.length,
      cost: type.cost + title.cost + words.cost,
      certain: type.certain && title.certain && words.certain,
    }
  );
}

/** The same, where the name must account for all of the words. */
export function matchWholeName(typed: TypedWord[], name: Name): NameMatch | undefined {
  const match = matchName(typed, name);
  return match?.length === typed.length ? match : undefined;
}
