import { Day } from '@minha-luz/core/time/days';
import * as v from 'valibot';

import { compact } from './header';

// Each message follows the cell's text in a refusal.

type Cell<Value> = v.GenericSchema<string, Value>;

/** Brazil with its islands. Swapped columns and projected metres both fall outside. */
export const BRAZIL = { south: -34, north: 6, west: -74, east: -28 };

/** A cell that `parse` understands, or refuses by answering undefined. */
export function parsed<Value>(
  parse: (text: string) => Value | undefined,
  cause: string,
): Cell<Value> {
  return v.pipe(
    v.string(),
    v.transform(parse),
    v.custom<Value>((value) => value !== undefined, cause),
  );
}

/** A code or a whole number, from a column that a spreadsheet formatted with decimals. */
export function withoutZeroDecimals(text: string): string {
  return text.replace(/[.,]00?$/, '');
}

export function textCell(maxLength: number): Cell<string> {
  return v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s+/g, ' ').normalize()),
    v.nonEmpty(),
    v.maxLength(maxLength, `is longer than ${maxLength} characters`),
    v.regex(/^[^\p{Cc}\p{Cs}\ufffd]*$/u, 'has unreadable characters; save the file as UTF-8'),
  );
}

/** One of a few values, each by any of its spellings, blind to case and accents. */
export function choiceCell<Value extends string>(spellings: Record<Value, string[]>): Cell<Value> {
  const entries = Object.entries(spellings) as [Value, string[]][];
  return parsed(
    (text) => entries.find(([, names]) => names.map(compact).includes(compact(text)))?.[0],
    `is not one of: ${entries.map(([, names]) => names[0]).join(', ')}`,
  );
}

function degreesCell(name: string, min: number, max: number): Cell<number> {
  return parsed((text) => {
    const plain = text.replace(',', '.').replace('\u2212', '-');
    const degrees = /^[-+]?\d+(\.\d+)?(e[-+]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
    return degrees >= min && degrees <= max ? degrees : undefined;
  }, `is not a ${name} in Brazil, in decimal degrees from ${min} to ${max}`);
}

export const LatitudeCell = degreesCell('latitude', BRAZIL.south, BRAZIL.north);
export const LongitudeCell = degreesCell('longitude', BRAZIL.west, BRAZIL.east);

const YEAR_FIRST = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)([T ]\d.*)?$/;
const DAY_FIRST = /^(?<day>\d\d?)[-/.](?<month>\d\d?)[-/.](?<year>\d{4}|\d\d)(,? \d.*)?$/;

export function parseDay(text: string): string | undefined {
  const {
    year,
    month = '',
    day = '',
  } = (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups ?? {};
  const iso = year && `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return v.is(Day, iso) ? iso : undefined;
}

export const DayCell = parsed(parseDay, 'is not a date such as 2027-01-31 or 31/01/2027');

// "1.234" fits neither: it could be a thousands mark or three decimals.
const PLAIN_PRICE = /^(?=.*\d)(\d{0,5})(?:[.,](\d\d?)(?:00+)?)?$/;
const GROUPED_PRICE = /^(\d\d?[.,\s]\d{3})[.,](\d\d?)$/;

/** Reads R$ per MWh as millicents per kWh, which is the same figure as cents per MWh. */
export const PricePerMwhCell = parsed((text) => {
  const amount = text.replace(/^R\$\s*/, '');
  const [match, reais = '', cents = ''] =
    PLAIN_PRICE.exec(amount) ?? GROUPED_PRICE.exec(amount) ?? [];
  return match ? Number(reais.replace(/\D/g, '') + cents.padEnd(2, '0')) : undefined;
}, 'is not a price in R$ per MWh with up to two decimals, such as 18,85');
