import type { Readable } from 'node:stream';

import { ImportError } from '../import-error';
import { counted } from '../importer';
import {
  type Columns,
  delimiterOf,
  type Header,
  MAX_LINES_ABOVE_HEADER,
  readHeader,
} from './header';
import { type Line, readLines } from './read-lines';
import { Row } from './row';

const MAX_ROWS = 5_000_000;

/** Reads up to and including the header, past any title above it. */
async function findHeader(lines: AsyncIterator<Line>, columns: Columns): Promise<Header> {
  let closest = { number: 1, header: readHeader([], columns) };
  for (let next = await lines.next(); !next.done; next = await lines.next()) {
    const { number, cells } = next.value;
    const header = readHeader(cells, columns);
    if (header.positions.size > closest.header.positions.size) closest = { number, header };
    if (header.missing.length === 0 || number > MAX_LINES_ABOVE_HEADER) break;
  }

  const { number, header } = closest;
  const missing = header.missing.join(', ');
  if (header.positions.size === 0) {
    throw new ImportError(`line 1: expected CSV text with a header that names ${missing}`);
  }
  if (missing) throw new ImportError(`line ${number}: the header has no column ${missing}`);
  if (header.repeated) {
    throw new ImportError(`line ${number}: the header has two columns "${header.repeated}"`);
  }
  return header;
}

/** A row of another width has its values under the wrong titles, or was cut short. */
function checkWidth({ number, cells }: Line, width: number): void {
  if (cells.length >= width && !cells.slice(width).some((cell) => cell.trim())) return;
  const advice =
    cells.length > width ? '; a value that holds the separator needs quotation marks' : '';
  throw new ImportError(
    `line ${number}: the row has ${counted(cells.length, 'cell')} and the header ${width}${advice}`,
  );
}

/** The rows below the header of a CSV text, however a spreadsheet saved it. There is at least one. */
export async function* readRows<C extends Columns>(
  text: Readable,
  columns: C,
  maxRows = MAX_ROWS,
): AsyncGenerator<Row<C>> {
  const lines = readLines(text, (opening) => delimiterOf(opening, columns));
  const header = await findHeader(lines, columns);
  const width = header.titles.findLastIndex(Boolean) + 1;
  let count = 0;
  for await (const line of lines) {
    checkWidth(line, width);
    if (++count > maxRows) {
      throw new ImportError(`line ${line.number}: the limit is ${counted(maxRows, 'row')}`);
    }
    yield new Row(columns, header, line);
  }
  if (count === 0) throw new ImportError('there are no rows below the header');
}
