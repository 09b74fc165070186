import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { bundleServer } from '../../scripts/bundle-server';

/** Bundles the server once for a run, where it finds its libraries. */
export default async function setUpServerBuild() {
  const folder = fileURLToPath(new URL(`../../server/dist/test-${process.pid}`, import.meta.url));
  await bundleServer(folder);
  process.env.TEST_SERVER_MAIN = `${folder}/main.js`;
  return () => rm(folder, { recursive: true });
}
