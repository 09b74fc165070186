import { foldText } from '@minha-luz/core/formats/text';

import {
  FILLERS,
  NUMBERS,
  OTHER_ABBREVIATIONS,
  OTHER_TYPES,
  ROAD_TYPES,
  TITLES,
} from './vocabulary';

// Without k, w and y, which sound like letters that are here.
const ALPHABET = 'abcdefghijlmnopqrstuvxz';
const MIN_LETTERS_FOR_TYPO = 4;
const MAX_LETTERS_FOR_TYPO = 16;

const SAME_SOUND: Record<string, string> = { ph: 'f', th: 't', y: 'i', w: 'v', z: 's', k: 'c' };

/** Names keep old spellings that nobody can hear: Luiz, Mattos, Westphalen. */
function bySound(word: string): string {
  return word
    .replace(/ph|th|[ywzk]/g, (letters) => SAME_SOUND[letters] ?? letters)
    .replace(/([a-z])\1/g, '$1');
}

const KNOWN_KEYS = new Map(
  [...ROAD_TYPES, ...OTHER_TYPES, ...TITLES, ...OTHER_ABBREVIATIONS, ...NUMBERS].flatMap(
    (spellings) => spellings.map((spelling) => [spelling, bySound(spellings[0] ?? spelling)]),
  ),
);

/** The form in which all ways to write a word are equal: "mal" and "marechal", "xv" and "15". */
export function wordKey(word: string): string {
  return KNOWN_KEYS.get(word) ?? bySound(word);
}

export function keysOf(entries: string[][]): Set<string> {
  return new Set(entries.flat().map(wordKey));
}

/** "vinte e quatro" becomes "24". */
function joinTens(phrase: string, tens: string, unit: string): string {
  return /^\d$/.test(wordKey(unit))
    ? String(Number(wordKey(tens)) + Number(wordKey(unit)))
    : phrase;
}

export function splitWords(text: string): string[] {
  const words = foldText(text)
    .replace(/\b(\d)o\b/g, '$1')
    .replace(/\b(vinte|trinta) e (\w+)/g, joinTens)
    .replace(/\b0+(?=\d)/g, '')
    .match(/\d+|[a-z]+/g);
  // A letter after a street's type and before no other word is its name: "Rua D", "Rua E, 40".
  const isName = (word: string, index: number): boolean =>
    word.length === 1 && index === 1 && !/^[a-z]/.test(words?.[2] ?? '');
  return words?.filter((word, index) => !FILLERS.has(word) || isName(word, index)) ?? [];
}

/** Every word that is one letter added, dropped, changed or swapped away. */
function oneSlipAway(word: string): string[] {
  const words: string[] = [];
  for (let at = 0; at <= word.length; at++) {
    const [head, tail] = [word.slice(0, at), word.slice(at)];
    words.push(head + tail.slice(1), head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) words.push(head + letter + tail, head + letter + tail.slice(1));
  }
  return words;
}

export interface TypedWord {
  key: string;
  /** The keys of all that it may be a typo for. */
  slips: Set<string>;
}

export function typedWord(word: string): TypedWord {
  const mayBeTypo =
    /^[a-z]{3}/.test(word) && word.length <= MAX_LETTERS_FOR_TYPO && !KNOWN_KEYS.has(word);
  const slips = (mayBeTypo ? oneSlipAway(word) : [])
    .filter(({ length }) => length >= MIN_LETTERS_FOR_TYPO)
    .map(wordKey);
  return { key: wordKey(word), slips: new Set(slips) };
}

export function fits(typed: TypedWord | undefined, key: string | undefined): boolean {
  return !!typed && !!key && (typed.key === key || typed.slips.has(key));
}
