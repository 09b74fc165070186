import * as v from 'valibot';

import { ImportError } from '../import-error';
import type { Columns, Header } from './header';
import type { Line } from './read-lines';

const MAX_QUOTED_LENGTH = 60;

/** A cell is checked when it is read, so rows that an importer passes over cannot fail it. */
export class Row<C extends Columns> {
  constructor(
    private readonly columns: C,
    private readonly header: Header,
    readonly line: Line,
  ) {}

  read<Key extends keyof C & string>(key: Key): v.InferOutput<C[Key]['cell']> {
    const text = this.textOf(key);
    const { cell } = this.columns[key] as C[Key];
    const result = v.safeParse(cell, text, { abortPipeEarly: true });
    if (result.success) return result.output;
    throw this.refusal(key, text ? result.issues[0].message : 'is empty');
  }

  /** `cause` follows the cell's text: "is not a date". */
  refusal(key: keyof C & string, cause: string): ImportError {
    const title = this.header.titles[this.header.positions.get(key) ?? -1];
    const text = this.textOf(key).slice(0, MAX_QUOTED_LENGTH);
    const where = `line ${this.line.number}, column "${title ?? this.columns[key]?.names[0] ?? key}"`;
    return new ImportError(`${where}: ${text ? JSON.stringify(text) : 'the cell'} ${cause}`);
  }

  private textOf(key: string): string {
    return this.line.cells[this.header.positions.get(key) ?? -1]?.trim() ?? '';
  }
}
