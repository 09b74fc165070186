import { utilityUnavailable } from '@minha-luz/core/api/refusals';
import { linkUndone, unitNotFound, type UnitNumbers } from '@minha-luz/core/api/units';
import { DAY_MS, HOUR_MS } from '@minha-luz/core/time/days';
import { unitNotMatched, utilityContract } from '@minha-luz/core/utility/contract';
import { Change, type Unit } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import {
  type Counter,
  hasAttemptsLeft,
  type RateLimit,
  requireAttemptsLeft,
  spendAttempt,
} from '../../access/rate-limit';
import { findAccess } from '../../access/units';
import type { Context } from '../../context';
import type { User } from '../accounts/users';
import { isContactOnFile, startsConfirmed } from './contact-on-file';
import { isBarred } from './link-bars';
import { changeAccess, deleteLink, requireRoomForUnit } from './queries';
import { tellHolder } from './tell-holder';

const MISSES_OF_ACCOUNT: RateLimit = { name: 'link-miss-account', max: 10, windowMs: HOUR_MS };
// Anyone can open many accounts under someone else's tax number, and guess from each of them.
const MISSES_OF_TAX_ID: RateLimit = { name: 'link-miss-tax-id', max: 30, windowMs: HOUR_MS };
// Each new link writes to the holder, who must not be flooded by linking and unlinking.
const NEW_LINKS: RateLimit = { name: 'new-link', max: 5, windowMs: DAY_MS };

/** The unit's id, or null unless the typed, the account's and the holder's tax numbers agree. */
async function matchUnit(
  { utility }: Pick<Context, 'utility'>,
  account: User,
  { unitId: unitNumber, taxId }: UnitNumbers,
): Promise<string | null> {
  if (taxId !== account.taxId) return null;
  try {
    return (await utility.call(utilityContract.matchUnit, { body: { unitNumber, taxId } })).unitId;
  } catch (error) {
    if (unitNotMatched.matches(error)) return null;
    throw error;
  }
}

/** The holder's unit, straight from the utility. A miss makes the same two calls as a hit. */
export async function fetchHeldUnit(
  { utility }: Pick<Context, 'utility'>,
  account: User,
  typed: UnitNumbers,
): Promise<Unit | undefined> {
  const id = await matchUnit({ utility }, account, typed);
  const query = { ids: id ?? typed.unitId };
  const { changes } = await utility.call(utilityContract.readUnits, { query });
  for (const change of changes) {
    const { success, output } = v.safeParse(Change, change);
    if (success && output.kind === 'unit' && output.record.id === id) return output.record;
  }
  return undefined;
}

async function matchContactOnFile(
  ctx: Context,
  account: User,
  typed: UnitNumbers,
): Promise<string | null> {
  const unit = await fetchHeldUnit(ctx, account, typed);
  return unit && isContactOnFile(account, unit.holder) ? unit.id : null;
}

/**
 * Only a miss stays counted: a landlord links hundreds, and a storm calls for many retries. Once a
 * tax number's misses are used up, the right unit is a miss too, but for the holder on file.
 */
async function matchWithinLimits(ctx: Context, account: User, typed: UnitNumbers): Promise<string> {
  const own: Counter = [MISSES_OF_ACCOUNT, account.id];
  const shared: Counter = [MISSES_OF_TAX_ID, account.taxId];
  await requireAttemptsLeft(ctx, [own]);
  const guessable = await hasAttemptsLeft(ctx, shared);
  const unitId = await (guessable ? matchUnit : matchContactOnFile)(ctx, account, typed);
  if (unitId === null) {
    for (const counter of [own, shared]) await spendAttempt(ctx, ...counter);
    throw unitNotFound();
  }
  // Again, since guesses that were sent all at once have all passed the first check.
  await requireAttemptsLeft(ctx, guessable ? [own, shared] : [own]);
  return unitId;
}

function storeLink(ctx: Context, account: User, unitId: string): Promise<void> {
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
        confirmed: startsConfirmed(account, unit.holder),
        nickname: earlier?.nickname,
        linkedAt: ctx.now(),
      })
      .execute();
    await tellHolder({ ...ctx, db: trx }, account, unit);
  });
}

/** Links the unit as its holder's, and gives its id, which may differ from the number typed. */
export async function linkAsHolder(
  ctx: Context,
  account: User,
  typed: UnitNumbers,
): Promise<string> {
  const unitId = await matchWithinLimits(ctx, account, typed);
  await ctx.copy.watchUnit(unitId);
  await storeLink(ctx, account, unitId);
  return unitId;
}
