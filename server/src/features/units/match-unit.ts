import {
  billAmountNeeded,
  type LinkRequest,
  unitNotFound,
  type UnitNumbers,
} from '@minha-luz/core/api/units';
import { HOUR_MS } from '@minha-luz/core/time/days';
import { unitNotMatched, utilityContract } from '@minha-luz/core/utility/contract';
import { type Bill, Change, type Unit } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import {
  countAttempt,
  type Counter,
  hasAttemptsLeft,
  type RateLimit,
  requireAttemptsLeft,
  spendAttempt,
} from '../../access/rate-limit';
import type { Context } from '../../context';
import type { Utility } from '../../gateways/utility';
import type { User } from '../accounts/users';
import { newestFirst } from '../bills/queries';
import { isContactOnFile } from './contact-on-file';

const MISSES_OF_ACCOUNT: RateLimit = { name: 'link-miss-account', max: 10, windowMs: HOUR_MS };
// Anyone can open many accounts under someone else's tax number, and guess from each of them.
const MISSES_OF_TAX_ID: RateLimit = { name: 'link-miss-tax-id', max: 30, windowMs: HOUR_MS };
const PROOFS_ASKED: RateLimit = { name: 'link-proof-asked', max: 200, windowMs: HOUR_MS };

const RECENT_BILLS = 3;

/** The id of the unit, if its holder has this tax number. */
export async function matchUnit(
  utility: Utility,
  { unitId: unitNumber, taxId }: UnitNumbers,
): Promise<string | null> {
  try {
    return (await utility.call(utilityContract.matchUnit, { body: { unitNumber, taxId } })).unitId;
  } catch (error) {
    if (unitNotMatched.matches(error)) return null;
    throw error;
  }
}

/** A unit with its holder's bills, straight from the utility. */
export async function fetchUnit(
  utility: Utility,
  id: string,
): Promise<(Unit & { bills: Bill[] }) | undefined> {
  const { changes } = await utility.call(utilityContract.readUnits, { query: { ids: id } });
  let unit: Unit | undefined;
  const bills: Bill[] = [];
  for (const change of changes) {
    const { success, output } = v.safeParse(Change, change);
    if (success && output.kind === 'unit' && output.record.id === id) unit = output.record;
    if (success && output.kind === 'bill') bills.push(output.record);
  }
  return unit && { ...unit, bills: bills.filter((bill) => bill.contractId === unit.contractId) };
}

/** Whether the account has shown something that cannot be guessed along with the unit's number. */
async function hasProof(
  utility: Utility,
  account: User,
  { unitId, billAmountCents }: LinkRequest,
): Promise<boolean> {
  const unit = await fetchUnit(utility, unitId);
  if (!unit) return false;
  const recent = unit.bills.sort(newestFirst).slice(0, RECENT_BILLS);
  return (
    isContactOnFile(account, unit.holder) ||
    recent.some(({ amountCents }) => amountCents === billAmountCents)
  );
}

const missesOf = ({ id }: User): Counter => [MISSES_OF_ACCOUNT, id];
const missesUnder = ({ taxId }: User): Counter => [MISSES_OF_TAX_ID, taxId];

async function refuseAsMiss(ctx: Context, account: User): Promise<never> {
  await spendAttempt(ctx, ...missesOf(account));
  await countAttempt(ctx, ...missesUnder(account));
  throw unitNotFound();
}

/** Being asked for an amount is no miss, or a landlord would pay one for every unit. */
export async function requireProof(ctx: Context, account: User, typed: LinkRequest): Promise<void> {
  if (await hasProof(ctx.utility, account, typed)) {
    return requireAttemptsLeft(ctx, [missesOf(account)]);
  }
  if (typed.billAmountCents) return refuseAsMiss(ctx, account);
  await spendAttempt(ctx, PROOFS_ASKED, account.id);
  throw billAmountNeeded();
}

/**
 * The unit's id, where the typed, the account's and the holder's tax numbers agree. Only a miss is
 * counted: a landlord links hundreds, and a storm calls for many retries. Strangers can use up a tax
 * number's misses, so past them its holder is asked for proof instead of being made to wait.
 */
export async function matchWithinLimits(
  ctx: Context,
  account: User,
  typed: LinkRequest,
): Promise<string> {
  await requireAttemptsLeft(ctx, [missesOf(account)]);
  const unitId = typed.taxId === account.taxId ? await matchUnit(ctx.utility, typed) : null;

  // Asked after the call, since guesses that were sent all at once are counted only as they return.
  if (!(await hasAttemptsLeft(ctx, missesUnder(account)))) {
    // A wrong number is looked up too, so that it makes the same calls as the right one.
    await requireProof(ctx, account, { ...typed, unitId: unitId ?? typed.unitId });
  }
  if (unitId === null) return refuseAsMiss(ctx, account);
  await requireAttemptsLeft(ctx, [missesOf(account)]);
  return unitId;
}
