import { afterAll, beforeEach } from 'vitest';

import { startWorld } from './world';

/** One world for a test file. Tests make their own customers, so none depends on another. */
export async function useWorld(options?: Parameters<typeof startWorld>[0]) {
  const world = await startWorld(options);
  beforeEach(world.mend);
  afterAll(world.stop);
  return world;
}
