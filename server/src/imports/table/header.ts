import { blankOr, foldText } from '@minha-luz/core/formats/text';
import Papa from 'papaparse';
import type * as v from 'valibot';

export const MAX_LINES_ABOVE_HEADER = 20;
const DELIMITERS = [';', ',', '\t', '|'];

export interface Column<Value = unknown> {
  /** What the header may call it, the documented name first. */
  names: readonly string[];
  cell: v.GenericSchema<string, Value>;
  /** A column that is absent reads as empty cells. */
  optional?: true;
  /** What else an operator can do about a file that lacks it. */
  advice?: string;
}

export type Columns = Record<string, Column>;

/** A column that may be absent or have empty cells, which read as null. */
export function optional<Value>(
  cell: Column<Value>['cell'],
  ...names: string[]
): Column<Value | null> {
  return { names, cell: blankOr(cell) as Column<Value | null>['cell'], optional: true };
}

export interface Header {
  titles: string[];
  /** Where each column that was found stands. */
  positions: Map<string, number>;
  /** The required columns that were not found, as a refusal names them. */
  missing: string[];
  /** A title of ours that stands twice, so that nobody can tell which is meant. */
  repeated: string | undefined;
}

/** "Código IBGE" and "codigo_ibge" are one name. */
export function compact(name: string): string {
  return foldText(name).replaceAll(' ', '');
}

export function readHeader(cells: string[], columns: Columns): Header {
  const found = cells.map(compact);
  const titles = cells.map((cell) => cell.trim());
  const header: Header = { titles, positions: new Map(), missing: [], repeated: undefined };
  for (const [key, { names, optional, advice }] of Object.entries(columns)) {
    const name = names.map(compact).find((candidate) => found.includes(candidate));
    if (name) {
      const position = found.indexOf(name);
      header.positions.set(key, position);
      if (found.lastIndexOf(name) !== position) header.repeated = titles[position];
    } else if (!optional) {
      header.missing.push(`"${names[0] ?? key}"${advice ? ` (${advice})` : ''}`);
    }
  }
  return header;
}

/** The one that reveals the header. Counting marks is misled by titles and by decimal commas. */
export function delimiterOf(opening: string, columns: Columns): string {
  const namesFound = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(opening, {
      delimiter,
      preview: MAX_LINES_ABOVE_HEADER + 1,
    });
    return Math.max(0, ...data.map((cells) => readHeader(cells, columns).positions.size));
  });
  return DELIMITERS[namesFound.indexOf(Math.max(...namesFound))] ?? ',';
}
