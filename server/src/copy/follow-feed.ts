import { cursorExpired, utilityContract } from '@minha-luz/core/utility/contract';

import type { Loop } from '../background/loops';
import type { Context } from '../context';
import { beginResync, continueResync } from './resync';

/** Keeps the copy current. Each page is committed together with the cursor that follows it. */
export function feedFollower(ctx: Context): Loop {
  const { db, copy, now, log } = ctx;

  async function step(stopping: AbortSignal): Promise<boolean> {
    const call = ctx.utility.inBackground(stopping);
    const feed = await db.selectFrom('feed').selectAll().executeTakeFirstOrThrow();
    if (feed.cursor === null) {
      await beginResync(ctx, call);
      return true;
    }

    try {
      const page = await call(utilityContract.readChanges, { query: { cursor: feed.cursor } });
      const caughtUp = !page.more && feed.resyncPhase === null;
      await copy.write(async (trx) => {
        await copy.apply(trx, page.changes);
        await trx
          .updateTable('feed')
          .set({ cursor: page.cursor, caughtUpAt: caughtUp ? now() : feed.caughtUpAt })
          .where('cursor', '=', feed.cursor)
          .execute();
      });
      // A resync takes turns with the feed, so that news keeps arriving however long it runs.
      if (!page.more && feed.resyncPhase) {
        await continueResync(ctx, call, feed.resyncPhase, feed.resyncAfter);
      }
      return !caughtUp;
    } catch (error) {
      if (!cursorExpired.matches(error)) throw error;
      log.warn('The feed cursor expired, so everything is being read again');
      await beginResync(ctx, call);
      return true;
    }
  }

  return { name: 'follow-feed', idleMs: 400, step };
}
