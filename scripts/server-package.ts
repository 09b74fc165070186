import { execFile } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import { SERVER_LIBRARIES } from './bundle-server';

const ROOT = fileURLToPath(new URL('..', import.meta.url));

interface LockedPackage {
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

/** Writes the two files with which `npm ci` installs what the bundled server imports. */
export async function writeServerPackage(folder: string): Promise<void> {
  const { packages } = JSON.parse(await readFile(join(ROOT, 'package-lock.json'), 'utf8')) as {
    packages: LockedPackages;
  };
  const name = 'minha-luz-server';
  const root = { name, engines: packages['']?.engines, dependencies: SERVER_LIBRARIES };
  const scripts = { start: 'node main.js', admin: 'node admin.js' };
  const files = {
    'package.json': { ...root, private: true, type: 'module', scripts },
    'package-lock.json': {
      name,
      lockfileVersion: 3,
      packages: { '': root, ...(await lockedForProduction(packages)) },
    },
  };
  for (const [file, content] of Object.entries(files)) {
    await writeFile(join(folder, file), `${JSON.stringify(content, null, 2)}\n`);
  }
}
