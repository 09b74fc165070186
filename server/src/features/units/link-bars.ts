import { type Keyholder, keyOf } from '../../access/key-of';
import type { Db } from '../../db/database';
import { readUser } from '../accounts/users';
import type { LinkKey, UndoableLink } from './tables';

// What keeps a link that the holder undid from being made again.

export interface BarKeeper extends Keyholder {
  db: Db;
}

/** Two, so that neither a new e-mail nor a new account on the same e-mail gets back in. */
export async function digestsOf(ctx: BarKeeper, link: UndoableLink): Promise<string[]> {
  if (link.userId === null) return link.barDigests;
  const { userId, unitId, contractId } = link;
  const { id, email } = await readUser(ctx.db, { userId });
  return [id, email].map((identity) =>
    keyOf(ctx, 'undone-link', `${unitId}/${contractId}/${identity}`),
  );
}

export async function isBarred(ctx: BarKeeper, link: UndoableLink): Promise<boolean> {
  const bar = await ctx.db
    .selectFrom('undoneLinks')
    .select('digest')
    .where('digest', 'in', await digestsOf(ctx, link))
    .executeTakeFirst();
  return bar !== undefined;
}

export async function barLink(ctx: BarKeeper, link: UndoableLink): Promise<void> {
  const digests = await digestsOf(ctx, link);
  await ctx.db
    .insertInto('undoneLinks')
    .values(digests.map((digest) => ({ digest })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Gives whether there was one. */
export async function liftBar(ctx: BarKeeper, link: LinkKey): Promise<boolean> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('undoneLinks')
    .where('digest', 'in', await digestsOf(ctx, link))
    .executeTakeFirst();
  return numDeletedRows > 0n;
}
