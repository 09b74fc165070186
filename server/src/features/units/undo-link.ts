import { hash, randomBytes } from 'node:crypto';

import { addMs, DAY_MS } from '@minha-luz/core/time/days';

import type { Basics } from '../../context';
import { barLink, digestsOf } from './link-bars';
import { changeAccess } from './queries';
import type { LinkKey, UndoableLink } from './tables';

export const UNDO_PATH = '/p/desfazer';
export const UNDO_DAYS = 90;

export async function issueUndoUrl(ctx: Basics, link: LinkKey): Promise<string> {
  const token = randomBytes(16).toString('hex');
  const expiresAt = addMs(ctx.now(), UNDO_DAYS * DAY_MS);
  const barDigests = await digestsOf(ctx, link);
  await ctx.db
    .insertInto('undoTokens')
    .values({ ...link, barDigests, digest: hash('sha256', token), expiresAt })
    .execute();
  return `${ctx.settings.publicUrl}${UNDO_PATH}/${token}`;
}

export function findLinkToUndo(ctx: Basics, token: string): Promise<UndoableLink | undefined> {
  return ctx.db
    .selectFrom('undoTokens')
    .select(['userId', 'unitId', 'contractId', 'barDigests'])
    .where('digest', '=', hash('sha256', token))
    .where('expiresAt', '>', ctx.now())
    .executeTakeFirst();
}

/** Ends a link, and keeps the account from making it again for as long as the contract lasts. */
export async function undoLink(ctx: Basics, link: UndoableLink): Promise<void> {
  const { userId, unitId, contractId } = link;
  await changeAccess(ctx.db, unitId, async (trx) => {
    await barLink({ ...ctx, db: trx }, link);
    if (userId === null) return;
    await trx
      .deleteFrom('unitLinks')
      .where((where) => where.and({ userId, unitId, contractId }))
      .execute();
  });
}

export async function forgetExpiredUndoTokens({ db, now }: Basics): Promise<void> {
  await db.deleteFrom('undoTokens').where('expiresAt', '<=', now()).execute();
}
