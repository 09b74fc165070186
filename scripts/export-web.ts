import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { minifyScripts } from './minify-scripts';
import { writeServiceWorker } from './service-worker';
import { writeWebManifest } from './web-manifest';

// Exports the web app to mobile/dist/web, with the service worker that lets it start offline.

const mobile = fileURLToPath(new URL('../mobile', import.meta.url));
const output = `${mobile}/dist/web`;

execFileSync(
  'npx',
  ['expo', 'export', '--platform', 'web', '--no-minify', '--output-dir', output],
  {
    cwd: mobile,
    stdio: 'inherit',
    // The web app calls the server that serves it, whatever address phone builds are given.
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: undefined,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  },
);

await minifyScripts(output);
await writeWebManifest(mobile, output);
await writeServiceWorker(mobile, output);
