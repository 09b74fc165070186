import { randomUUID } from 'node:crypto';

import { reportOutage } from '@minha-luz/core/api/outages';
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

  /** A customer with something to show on every screen, and the id of one of each such thing. */
  async function customerWithEverything() {
    const { token, call, unit, bills } = await world.customer({ billing: { unpaid: 2 } });
    const body = { requestId: randomUUID(), kind: 'house' } as const;
    const { protocol } = await call(reportOutage, { params: { id: unit.id }, body });
    const [shutdown] = world.utility.ledger.all('shutdown');
    return {
      token,
      samples: {
        units: unit.id,
        bills: bills[1].id,
        protocols: protocol.number,
        shutdowns: shutdown.id,
      },
    };
  }

  return { ...world, customerWithEverything };
}
