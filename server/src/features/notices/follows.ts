import {
  type Followed,
  followShutdown,
  listFollowed,
  MAX_FOLLOWED_SHUTDOWNS,
  tooManyFollowed,
  unfollowShutdown,
} from '@minha-luz/core/api/notices';
import { notFound } from '@minha-luz/core/api/refusals';

import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Api } from '../../http/api';

export const FOLLOWABLE = ['active', 'planned'] as const;

async function readFollowed(db: Db, userId: string): Promise<Followed> {
  const follows = await db
    .selectFrom('shutdownFollows')
    .innerJoin('shutdowns', 'id', 'shutdownId')
    .select('id')
    .where('userId', '=', userId)
    .where('status', 'in', FOLLOWABLE)
    .execute();
  return { shutdownIds: follows.map(({ id }) => id) };
}

export function registerFollows(api: Api, { db, now }: Context): void {
  api.handle(listFollowed, ({ caller }) => readFollowed(db, caller.userId));

  api.handle(followShutdown, ({ caller: { userId }, params: { shutdownId } }) =>
    db.transaction().execute(async (trx) => {
      // One user's follows take turns, so that the limit holds for those that come at once. A
      // stronger lock would hold up the user's outage report, and all that share its statement.
      await trx
        .selectFrom('users')
        .select('id')
        .where('id', '=', userId)
        .forNoKeyUpdate()
        .execute();
      await trx
        .selectFrom('shutdowns')
        .select('id')
        .where('id', '=', shutdownId)
        .where('status', 'in', FOLLOWABLE)
        .executeTakeFirstOrThrow(() => notFound());
      await trx
        .insertInto('shutdownFollows')
        .values({ userId, shutdownId, followedAt: now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      const followed = await readFollowed(trx, userId);
      if (followed.shutdownIds.length > MAX_FOLLOWED_SHUTDOWNS) throw tooManyFollowed();
      return followed;
    }),
  );

  api.handle(unfollowShutdown, async ({ caller: { userId }, params }) => {
    await db
      .deleteFrom('shutdownFollows')
      .where('userId', '=', userId)
      .where('shutdownId', '=', params.shutdownId)
      .execute();
    return readFollowed(db, userId);
  });
}
