import { isDeepStrictEqual } from 'node:util';

import type { Columns } from './header';
import type { Row } from './row';

/** One record for each key. A row may repeat an earlier one, but not contradict it. */
export class DistinctRecords<Record> {
  private readonly entries = new Map<string, { line: number; record: Record }>();

  add<C extends Columns>(key: string, record: Record, row: Row<C>, column: keyof C & string): void {
    const earlier = this.entries.get(key);
    if (!earlier) this.entries.set(key, { line: row.line.number, record });
    else if (!isDeepStrictEqual(earlier.record, record)) {
      throw row.refusal(column, `is also on line ${earlier.line}, with other values`);
    }
  }

  all(): Record[] {
    return [...this.entries.values()].map(({ record }) => record);
  }
}
