import { utilityUnavailable } from '@minha-luz/core/api/refusals';
import { type LinkRequest, linkUndone, unitNotFound } from '@minha-luz/core/api/units';
import { DAY_MS } from '@minha-luz/core/time/days';

import { type RateLimit, spendAttempt } from '../../access/rate-limit';
import { findAccess } from '../../access/units';
import type { Context } from '../../context';
import type { User } from '../accounts/users';
import { adoptReportByNumber } from '../outages/by-number';
import { needsNoCode, wouldGoUntold } from './contact-on-file';
import { isBarred } from './link-bars';
import { matchWithinLimits, requireProof } from './match-unit';
import { changeAccess, deleteLink, requireRoomForUnit } from './queries';
import { tellHolder } from './tell-holder';

// Each new link writes to the holder, who must not be flooded by linking and unlinking.
const NEW_LINKS: RateLimit = { name: 'new-link', max: 5, windowMs: DAY_MS };

/** Two typed numbers are enough if the holder will hear of the link, or has no bill to show yet. */
async function needsProof(ctx: Context, account: User, unitId: string): Promise<boolean> {
  const billed = await ctx.db
    .selectFrom('units')
    .innerJoin('bills', 'bills.unitId', 'units.id')
    .select('units.record')
    .where('units.id', '=', unitId)
    .whereRef('bills.contractId', '=', 'units.contractId')
    .limit(1)
    .executeTakeFirst();
  return billed !== undefined && wouldGoUntold(ctx, account, billed.record.holder);
}

function storeLink(ctx: Context, account: User, unitId: string, typed: LinkRequest): Promise<void> {
  return changeAccess(ctx.db, unitId, async (trx, unit) => {
    // The utility knows the unit, and then sent no valid record of it.
    if (!unit) throw utilityUnavailable();
    if (unit.holder.taxId !== account.taxId) throw unitNotFound();

    const earlier = await findAccess(trx, account.id, unitId);
    if (earlier?.role === 'holder') return;

    const link = { userId: account.id, unitId, contractId: unit.contractId };
    if (await isBarred({ ...ctx, db: trx }, link)) throw linkUndone();
    await requireRoomForUnit(trx, account.id, unitId);
    await spendAttempt({ ...ctx, db: trx }, NEW_LINKS, `${account.id}/${unitId}`);

    // A relative who turns out to be the holder stops depending on whoever invited them.
    await deleteLink(trx, account.id, unitId);
    await trx
      .insertInto('unitLinks')
      .values({
        ...link,
        role: 'holder',
        confirmed: needsNoCode(account, unit.holder),
        nickname: earlier?.nickname,
        linkedAt: ctx.now(),
      })
      .execute();
    await tellHolder({ ...ctx, db: trx }, account, unit);
    await adoptReportByNumber({ ...ctx, db: trx }, account.id, typed, unit);
  });
}

/** Links the unit as its holder's, and gives its id, which may differ from the number typed. */
export async function linkAsHolder(
  ctx: Context,
  account: User,
  typed: LinkRequest,
): Promise<string> {
  const unitId = await matchWithinLimits(ctx, account, typed);
  await ctx.copy.watchUnit(unitId);
  if (await needsProof(ctx, account, unitId))
    await requireProof(ctx, account, { ...typed, unitId });
  await storeLink(ctx, account, unitId, typed);
  return unitId;
}
