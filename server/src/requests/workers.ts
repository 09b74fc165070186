import { addMs, MINUTE_MS } from '@minha-luz/core/time/days';
import { utilityContract } from '@minha-luz/core/utility/contract';

import type { Loop } from '../background/loops';
import type { Context } from '../context';
import { deliver, readOutgoing, settle } from './outbox';
import { PRIORITY } from './priority';

/** How long a customer has to retry a request before we ask the utility what became of it. */
const RETRY_WINDOW_MS = 5 * MINUTE_MS;
const ABANDONED_BATCH_SIZE = 20;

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

function forwarder(ctx: Context, { name, priorities: [from, to], batchSize }: Lane): Loop {
  return {
    name,
    idleMs: 250,
    async step(stopping) {
      const batch = await readOutgoing(ctx.db, (requests) =>
        requests
          .where('state', '=', 'queued')
          .where((where) => where.between('priority', from, to))
          .orderBy('priority')
          .orderBy('createdAt')
          .limit(batchSize),
      );
      if (batch.length > 0) await deliver(ctx, ctx.utility.until(stopping), batch);
      return batch.length === batchSize;
    },
  };
}

/** A request that timed out and was never retried still ends up showing its true outcome. */
function abandonedRequestSettler(ctx: Context): Loop {
  return {
    name: 'settle-abandoned-requests',
    idleMs: 10_000,
    async step(stopping) {
      const call = ctx.utility.until(stopping);
      const abandoned = await readOutgoing(ctx.db, (requests) =>
        requests
          .where('state', '=', 'pending')
          .where('createdAt', '<=', addMs(ctx.now(), -RETRY_WINDOW_MS))
          .orderBy('createdAt')
          .limit(ABANDONED_BATCH_SIZE),
      );
      for (const request of abandoned) {
        const params = { key: request.message.key };
        await settle(ctx, [request], [await call(utilityContract.withdrawRequest, { params })]);
      }
      return abandoned.length === ABANDONED_BATCH_SIZE;
    },
  };
}

export function requestWorkers(ctx: Context): Loop[] {
  return [...LANES.map((lane) => forwarder(ctx, lane)), abandonedRequestSettler(ctx)];
}
