import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { build } from 'esbuild';

import { filesIn } from './files-in';

/** Writes the service worker of an exported web app, with the list of files that it keeps. */
export async function writeServiceWorker(project: string, folder: string): Promise<void> {
  const names = await filesIn(folder, /\.(html|js|css|png|webmanifest)$/);
  const files = names.map(async (url) => ({
    url,
    revision: hash('sha1', await readFile(join(folder, url))),
  }));
  await build({
    entryPoints: [join(project, 'src/device/offline-app.worker.ts')],
    outfile: join(folder, 'sw.js'),
    define: { APP_FILES: JSON.stringify(await Promise.all(files)) },
    bundle: true,
    minify: true,
  });
}
