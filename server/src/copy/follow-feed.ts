import { cursorExpired, utilityContract } from '@minha-luz/core/utility/contract';

import type { Loop, NextStep } from '../background/loops';
import type { Context } from '../context';
import { beginResync, continueResync } from './resync';

/** While the feed has no news, how often it is written down that the copy is still current. */
const CONFIRM_EVERY_MS = 5000;

function isRecent(instant: Date | null, now: Date): boolean {
  return instant !== null && Math.abs(now.getTime() - instant.getTime()) < CONFIRM_EVERY_MS;
}

/** Keeps the copy current. Each page is committed together with the cursor that follows it. */
export function feedFollower(ctx: Context): Loop {
  const { db, copy, now, log } = ctx;

  async function step(stopping: AbortSignal): Promise<NextStep> {
    const call = ctx.utility.inBackground(stopping);
    const feed = await db.selectFrom('feed').selectAll().executeTakeFirstOrThrow();
    if (feed.cursor === null) {
      await beginResync(ctx, call);
      return 'now';
    }

    try {
      const page = await call(utilityContract.readChanges, { query: { cursor: feed.cursor } });
      const caughtUp = !page.more && feed.resyncPhase === null;
      const hasNews = page.changes.length > 0 || page.cursor !== feed.cursor;
      if (caughtUp && !hasNews && isRecent(feed.caughtUpAt, now())) return 'soon';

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
      return caughtUp ? 'soon' : 'now';
    } catch (error) {
      if (!cursorExpired.matches(error)) throw error;
      log.warn('The feed cursor expired, so everything is being read again');
      await beginResync(ctx, call);
      return 'now';
    }
  }

  return { name: 'follow-feed', pauseMs: 400, step };
}
