import { isAscii } from 'node:buffer';
import { Readable } from 'node:stream';
import { TextDecoder } from 'node:util';

import jschardet from 'jschardet';

// Left to choose among all encodings, the detector takes upper-case Portuguese for Thai.
const DETECTION = {
  detectEncodings: ['UTF-8', 'windows-1252', 'UTF-16LE', 'UTF-16BE'],
  minimumThreshold: 0,
};

async function* decodeChunks(bytes: AsyncIterable<Buffer>): AsyncGenerator<string> {
  let decoder: TextDecoder | undefined;
  for await (const chunk of bytes) {
    // ASCII says nothing about the encoding, and reads the same in either.
    if (!isAscii(chunk)) decoder ??= new TextDecoder(jschardet.detect(chunk, DETECTION).encoding);
    yield decoder?.decode(chunk, { stream: true }) ?? chunk.toString();
  }
  if (decoder) yield decoder.decode();
}

/** A file that was pasted together from several may end its lines in several ways. */
async function* withPlainLineEnds(text: AsyncIterable<string>): AsyncGenerator<string> {
  let afterReturn = false;
  for await (const chunk of text) {
    yield (afterReturn ? chunk.replace(/^\n/, '') : chunk).replace(/\r\n?/g, '\n');
    afterReturn = chunk.endsWith('\r');
  }
}

export function decode(bytes: AsyncIterable<Buffer>): Readable {
  return Readable.from(withPlainLineEnds(decodeChunks(bytes)));
}
