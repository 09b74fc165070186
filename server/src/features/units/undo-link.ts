import { hash, randomBytes } from 'node:crypto';

import { addMs, DAY_MS } from '@minha-luz/core/time/days';
import { sql } from 'kysely';

import { findAccess } from '../../access/units';
import type { Basics } from '../../context';
import { barLink, digestsOf, isBarred } from './link-bars';
import { changeAccess, deleteLink } from './queries';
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
    .where(sql<boolean>`(user_id is not null or bar_digests <> '{}')`)
    .executeTakeFirst();
}

/** Ends a link, and keeps the account from making it again for as long as the contract lasts. */
export async function undoLink(ctx: Basics, link: UndoableLink): Promise<void> {
  const { unitId, contractId } = link;
  await changeAccess(ctx.db, unitId, async (trx) => {
    await barLink({ ...ctx, db: trx }, link);
    // By now the barred e-mail may have linked the unit from a new account.
    const links = await trx
      .selectFrom('unitLinks')
      .select(['userId', 'unitId', 'contractId', 'role'])
      .where((where) => where.and({ unitId, contractId }))
      .execute();
    for (const other of links) {
      const ends =
        other.userId === link.userId ||
        (other.role === 'holder' && (await isBarred({ ...ctx, db: trx }, other)));
      if (ends) await deleteLink(trx, other.userId, unitId);
    }
  });
}

/** A bar alone does not show it: a linked account can move to an e-mail that was barred before. */
export async function isUndone(ctx: Basics, link: UndoableLink): Promise<boolean> {
  const access = link.userId ? await findAccess(ctx.db, link.userId, link.unitId) : undefined;
  return access?.contractId !== link.contractId && (await isBarred(ctx, link));
}

export async function forgetExpiredUndoTokens({ db, now }: Basics): Promise<void> {
  await db.deleteFrom('undoTokens').where('expiresAt', '<=', now()).execute();
}
