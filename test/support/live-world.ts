import { seedDemo } from '@minha-luz/dev/demo/seed';

import { startWorld } from './world';

/** A world for the app's tests: the demo's data, the real clock and background work running. */
export async function startLiveWorld(webRoot?: string) {
  const world = await startWorld({
    now: () => new Date(),
    settings: { webRoot },
    utilityTimeoutMs: 5000,
  });
  await seedDemo(world);
  await world.ctx.background.start();
  return world;
}
