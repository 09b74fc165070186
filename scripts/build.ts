import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { bundleServer } from './bundle-server';
import { precompress } from './precompress';
import { writeServerPackage } from './server-package';

// Makes dist/: the server, its admin command and the web app that it serves.

// Metro's cache, in the temporary folder, holds the profile of whichever export filled it.
const emptyCache = await mkdtemp(join(tmpdir(), 'minha-luz-'));
execFileSync('npm', ['run', 'export:web'], {
  stdio: 'inherit',
  env: { ...process.env, TMPDIR: emptyCache },
});
await rm(emptyCache, { recursive: true });

await rm('dist', { recursive: true, force: true });
await bundleServer('dist');
await writeServerPackage('dist');
await cp('mobile/dist/web', 'dist/web', { recursive: true });
await precompress('dist/web');

console.log('Built dist/. Copy it anywhere, run `npm ci` in it, then `node main.js`.');
