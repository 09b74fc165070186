import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type JsMinifyOptions, minify } from '@swc/core';

import { filesIn } from './files-in';

const OPTIONS: JsMinifyOptions = {
  module: false,
  compress: true,
  mangle: true,
  // The comments that stay are the libraries' licences.
  format: { asciiOnly: true, comments: 'some' },
};

async function minifyScript(file: string): Promise<void> {
  const { code } = await minify(await readFile(file, 'utf8'), OPTIONS);
  await writeFile(file, code);
}

/** Given whole scripts, SWC makes them smaller than Metro does, in a tenth of the time. */
export async function minifyScripts(folder: string): Promise<void> {
  const scripts = await filesIn(folder, /\.js$/);
  await Promise.all(scripts.map((name) => minifyScript(join(folder, name))));
}
