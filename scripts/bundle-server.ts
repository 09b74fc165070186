import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import core from '../core/package.json';
import server from '../server/package.json';

/** What the bundle imports. */
export const SERVER_LIBRARIES: Record<string, string> = Object.fromEntries(
  Object.entries({ ...core.dependencies, ...server.dependencies })
    .filter(([name]) => !name.startsWith('@minha-luz/'))
    .sort(),
);

/**
 * Writes the server and its admin command to a folder. Our code is bundled, and libraries are not.
 * Resolves to the source files that went in.
 */
export async function bundleServer(folder: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: ['server/src/main.ts', 'server/src/admin.ts'],
    outdir: folder,
    bundle: true,
    external: Object.keys(SERVER_LIBRARIES),
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    metafile: true,
  });
  return Object.keys(metafile.inputs);
}
