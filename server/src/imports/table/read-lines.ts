import { Readable } from 'node:stream';

import Papa from 'papaparse';

import { ImportError } from '../import-error';

// After an unclosed quote, the parser would gather the whole rest of the file as one cell.
const MAX_CHUNKS_IN_A_ROW = 16;

type Chunk = Papa.ParseResult<string[]>;
type ChooseDelimiter = (opening: string) => string;

export interface Line {
  /** Counts from 1, as an editor does. */
  number: number;
  cells: string[];
}

/** Reads no further ahead than its consumer, so memory stays flat however long the file. */
function parseChunks(text: Readable, delimiter: ChooseDelimiter): AsyncIterable<Chunk> {
  const chunks = new Readable({ objectMode: true, read: () => void text.resume() });
  Papa.parse<string[]>(text, {
    delimiter,
    chunk(chunk) {
      if (!chunks.push(chunk)) text.pause();
    },
    complete: () => chunks.push(null),
    error: (error) => chunks.destroy(error),
  });
  return chunks;
}

function lineBreaksIn(cells: string[]): number {
  return cells.reduce(
    (sum, cell) => sum + (cell.includes('\n') ? cell.split('\n').length - 1 : 0),
    0,
  );
}

/** The rows of a CSV text that hold anything. */
export async function* readLines(text: Readable, delimiter: ChooseDelimiter): AsyncGenerator<Line> {
  let number = 1;
  let chunksInRow = 0;
  const badQuote = (): Error =>
    new ImportError(`line ${number}: a quotation mark is out of place or never closed`);

  for await (const { data, errors } of parseChunks(text, delimiter)) {
    chunksInRow = data.length > 0 ? 0 : chunksInRow + 1;
    if (chunksInRow > MAX_CHUNKS_IN_A_ROW) throw badQuote();
    for (const [index, cells] of data.entries()) {
      if (errors.some(({ row }) => row === index)) throw badQuote();
      if (cells.some((cell) => cell.trim())) yield { number, cells };
      number += 1 + lineBreaksIn(cells);
    }
  }
}
