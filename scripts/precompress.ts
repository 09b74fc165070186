import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { filesIn } from './files-in';

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Puts compressed twins beside a folder's text files, so that serving them costs no CPU. */
export async function precompress(folder: string): Promise<void> {
  const texts = await filesIn(folder, /\.(html|js|css|json|svg|webmanifest)$/);
  await Promise.all(texts.map((name) => compress(join(folder, name))));
}
