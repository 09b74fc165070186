import { splitWords, type TypedWord, typedWord } from './words';

const MAX_WORDS = 24;

const CEP = /(?:\bcep\W*)?(?<!\d)(\d\d)\.?(\d{3})[- ]?(\d{3})(?!\d)/i;
const THOUSANDS_MARK = /(?<=\b\d\d?)\.(?=\d{3}\b)/g;
const NO_NUMBER = /\b(s\/?n[º°o]?|sem n[uú]mero)(?!\p{L})/giu;
const NUMBER_SIGN = /(?<!\p{L})(n[º°o]?|nr|nro|n[uú]m|n[uú]mero)[.:º°\s]*(?=\d)/giu;
const LETTER_AFTER_NUMBER = /(?<=\d\d)-?[a-z](?!\p{L})/giu;
const PLACE_IN_BUILDING =
  /(?<=\d.*)(?<!\p{L})((ap|apt|apto|apartamento|bl|bloco|casa|sobrado|sala|loja|cj|conj|torre|lote|quadra)[.\s]*(\d+[a-z]?|\b[a-z])|\d+[º°o]? andar|fundos|frente|t[eé]rreo)(?![\p{L}\d])/giu;

export interface TypedAddress {
  words: TypedWord[];
  cep: string | undefined;
}

/** Sets the CEP apart, and drops what says nothing about where the building is: "nº", "apto 12". */
export function parseAddress(text: string): TypedAddress {
  const rest = text
    .normalize()
    .replace(CEP, ' ')
    .replace(THOUSANDS_MARK, '')
    .replace(NO_NUMBER, ' ')
    .replace(NUMBER_SIGN, ' ')
    .replace(PLACE_IN_BUILDING, ' ')
    .replace(LETTER_AFTER_NUMBER, '');
  return {
    words: splitWords(rest).slice(0, MAX_WORDS).map(typedWord),
    cep: CEP.exec(text)?.slice(1).join(''),
  };
}

export function houseNumberOf(word: TypedWord | undefined): number | undefined {
  return word && /^\d{1,6}$/.test(word.key) ? Number(word.key) : undefined;
}
