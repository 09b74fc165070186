import { addMs, MINUTE_MS } from '@minha-luz/core/time/days';
import { utilityContract } from '@minha-luz/core/utility/contract';

import type { Loop } from '../background/loops';
import type { Context } from '../context';
import { forwarders } from './forwarders';
import { readOutgoing, settle } from './outbox';
import { takeTurns } from './take-turns';

/** How long a customer has to retry a request before we ask the utility what became of it. */
const RETRY_WINDOW_MS = 5 * MINUTE_MS;
const ABANDONED_BATCH_SIZE = 20;

/** A request that no retry got an answer for still ends up showing its true outcome. */
function abandonedRequestSettler(ctx: Context): Loop {
  return {
    name: 'settle-abandoned-requests',
    pauseMs: 10_000,
    async step(stopping) {
      const call = ctx.utility.inBackground(stopping);
      const abandoned = await readOutgoing(ctx.db, (requests) =>
        requests
          .where('state', '=', 'pending')
          .where('createdAt', '<=', addMs(ctx.now(), -RETRY_WINDOW_MS))
          .orderBy('turnedAwayAt', (order) => order.asc().nullsFirst())
          .orderBy('createdAt')
          .limit(ABANDONED_BATCH_SIZE),
      );
      await takeTurns(ctx, abandoned, async (request) => {
        const params = { key: request.message.key };
        await settle(ctx, [request], [await call(utilityContract.withdrawRequest, { params })]);
      });
      return abandoned.length === ABANDONED_BATCH_SIZE ? 'now' : 'soon';
    },
  };
}

export function requestWorkers(ctx: Context): Loop[] {
  return [...forwarders(ctx), abandonedRequestSettler(ctx)];
}
