import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { build } from 'esbuild';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const BUNDLED_WORKSPACES = ['core', 'server'];

interface LockedPackage {
  dependencies?: Record<string, string>;
  engines?: object;
  /** An optional peer that is installed only because development needs it. */
  devOptional?: true;
}

type LockedPackages = Record<string, LockedPackage | undefined>;

/** The server's libraries and theirs, at the very versions that the tests ran on. */
async function lockedForProduction(packages: LockedPackages): Promise<LockedPackages> {
  const { stdout } = await promisify(execFile)(
    'npm',
    ['ls', '--workspace=server', '--omit=dev', '--all', '--parseable', '--package-lock-only'],
    { cwd: ROOT },
  );
  const locations = stdout.split('\n').map((path) => relative(ROOT, path));
  const kept: LockedPackages = {};
  for (const location of locations.filter((path) => /node_modules\/(?!@minha-luz)/.test(path))) {
    const target = location.slice(location.indexOf('node_modules/'));
    if (target in kept) throw new Error(`The server needs two versions of ${target}`);
    if (!packages[location]?.devOptional) kept[target] = packages[location];
  }
  return kept;
}

/**
 * Writes the server and its admin command to a folder that needs only `npm ci`. Our code is
 * bundled, and libraries are not. Resolves to the source files that went in.
 */
export async function bundleServer(folder: string): Promise<string[]> {
  const { packages } = JSON.parse(await readFile(join(ROOT, 'package-lock.json'), 'utf8')) as {
    packages: LockedPackages;
  };
  const dependencies = Object.fromEntries(
    BUNDLED_WORKSPACES.flatMap((name) => Object.entries(packages[name]?.dependencies ?? {}))
      .filter(([name]) => !name.startsWith('@minha-luz/'))
      .sort(),
  );
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/main.ts', 'server/src/admin.ts'],
    outdir: folder,
    bundle: true,
    external: Object.keys(dependencies),
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    metafile: true,
  });

  const root = { name: 'minha-luz-server', engines: packages['']?.engines, dependencies };
  const scripts = { start: 'node main.js', admin: 'node admin.js' };
  const files = {
    'package.json': { ...root, private: true, type: 'module', scripts },
    'package-lock.json': {
      name: root.name,
      lockfileVersion: 3,
      packages: { '': root, ...(await lockedForProduction(packages)) },
    },
  };
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(folder, name), `${JSON.stringify(content, null, 2)}\n`);
  }
  return Object.keys(metafile.inputs);
}
