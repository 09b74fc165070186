import type { Call } from '@minha-luz/core/http/client';

import type { Loop } from '../background/loops';
import type { Context } from '../context';
import { mayBeAboutContent } from '../gateways/utility';
import { deliver, type Outgoing, readOutgoing } from './outbox';
import { PRIORITY } from './priority';

interface Lane {
  name: string;
  priorities: [from: number, to: number];
  batchSize: number;
}

// Two lanes, so that an outage report never waits behind an upload.
const LANES: Lane[] = [
  { name: 'forward-outages', priorities: [PRIORITY.hazard, PRIORITY.outage], batchSize: 500 },
  { name: 'forward-letters', priorities: [PRIORITY.paymentNotice, PRIORITY.other], batchSize: 4 },
];

/**
 * One note that the utility's firewall or parser dislikes fails its whole batch, every time. So
 * such a batch is halved down to that request, which leaves its lane and lets the others pass.
 */
async function forward(ctx: Context, call: Call, batch: Outgoing[]): Promise<void> {
  const [first] = batch;
  if (!first) return;
  try {
    await deliver(ctx, call, batch);
  } catch (error) {
    if (!mayBeAboutContent(error)) throw error;
    if (batch.length === 1) {
      await ctx.db
        .updateTable('requests')
        .set({ turnedAwayAt: ctx.now() })
        .where('userId', '=', first.userId)
        .where('requestId', '=', first.requestId)
        .execute();
      // The loop then pauses, in case it is every request that fails.
      throw error;
    }
    const half = Math.ceil(batch.length / 2);
    await forward(ctx, call, batch.slice(0, half));
    await forward(ctx, call, batch.slice(half));
  }
}

function laneForwarder(ctx: Context, { name, priorities: [from, to], batchSize }: Lane): Loop {
  return {
    name,
    idleMs: 250,
    async step(stopping) {
      const batch = await readOutgoing(ctx.db, (requests) =>
        requests
          .where('state', '=', 'queued')
          .where('turnedAwayAt', 'is', null)
          .where((where) => where.between('priority', from, to))
          .orderBy('priority')
          .orderBy('createdAt')
          .limit(batchSize),
      );
      await forward(ctx, ctx.utility.until(stopping), batch);
      return batch.length === batchSize;
    },
  };
}

/** The requests that were turned away take turns, each alone, until the utility has them. */
function turnedAwayForwarder(ctx: Context): Loop {
  return {
    name: 'forward-turned-away',
    idleMs: 1000,
    async step(stopping) {
      const next = await readOutgoing(ctx.db, (requests) =>
        requests
          .where('state', '=', 'queued')
          .where('turnedAwayAt', 'is not', null)
          .orderBy('turnedAwayAt')
          .limit(1),
      );
      await forward(ctx, ctx.utility.until(stopping), next);
      return next.length > 0;
    },
  };
}

export function forwarders(ctx: Context): Loop[] {
  return [...LANES.map((lane) => laneForwarder(ctx, lane)), turnedAwayForwarder(ctx)];
}
