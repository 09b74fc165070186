import { execFileSync } from 'node:child_process';
import { cp, rm } from 'node:fs/promises';

import { bundleServer } from './bundle-server';

// Makes dist/: the server, its admin command and the web app that it serves.

execFileSync('npm', ['run', 'export:web'], { stdio: 'inherit' });

await rm('dist', { recursive: true, force: true });
await bundleServer('dist');
await cp('mobile/dist/web', 'dist/web', { recursive: true });

console.log('Built dist/. Copy it anywhere, run `npm ci` in it, then `node main.js`.');
