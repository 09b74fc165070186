import { randomInt } from 'node:crypto';

import { CODE_DIGITS, CODE_MINUTES, codesAlreadySent, wrongCode } from '@minha-luz/core/api/codes';
import { addMs, DAY_MS, MINUTE_MS } from '@minha-luz/core/time/days';
import { type Selectable, sql } from 'kysely';

import type { Basics } from '../context';
import type { Tables } from '../db/tables';
import { keyOf } from './key-of';
import { countAttempt, forgetAttempts, type RateLimit, retryAfter } from './rate-limit';

const TRIES = 5;

/** A new code cancels no other, so whoever uses up this quota leaves the customer working codes. */
const MAX_LIVE_CODES = 3;

/**
 * After this many go unused, codes are long and their tries are not counted. So a stranger has 30
 * guesses in a million each month, and is then left with nothing to guess and nothing to burn.
 */
const SHORT_CODES: RateLimit = { name: 'short-code', max: 6, windowMs: 30 * DAY_MS };

const REDRAWS: RateLimit = { name: 'redrawn-code', max: 6, windowMs: CODE_MINUTES * MINUTE_MS };

/** A code serves one purpose for one subject: an address, say, or an account and a unit. */
export interface CodeScope {
  purpose: string;
  subject: string;
}

export interface CodeOrder extends CodeScope {
  /** JSON that is given back to whoever redeems this very code. */
  payload?: unknown;
  long?: boolean;
}

type StoredCode = Selectable<Tables['oneTimeCodes']>;

/** One caller at a time, across all server copies, works on a scope's codes. */
function withLiveCodes<Result>(
  ctx: Basics,
  { purpose, subject }: CodeScope,
  work: (locked: Basics, key: string, oldestFirst: StoredCode[]) => Promise<Result>,
): Promise<Result> {
  const key = keyOf(ctx, purpose, subject);
  return ctx.db.transaction().execute(async (db) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
    const live = await db
      .selectFrom('oneTimeCodes')
      .selectAll()
      .where('key', '=', key)
      .where('expiresAt', '>', ctx.now())
      .where('triesLeft', 'is distinct from', 0)
      .orderBy('expiresAt')
      .execute();
    return work({ ...ctx, db }, key, live);
  });
}

function drawCode(short: boolean): string {
  const length = short ? CODE_DIGITS.short : CODE_DIGITS.long;
  return Array.from({ length }, () => randomInt(10)).join('');
}

export function issueCode(ctx: Basics, order: CodeOrder): Promise<string> {
  return withLiveCodes(ctx, order, async (locked, key, live) => {
    const inTheWay = live.at(-MAX_LIVE_CODES);
    if (inTheWay) throw codesAlreadySent(retryAfter(ctx.now(), inTheWay.expiresAt));

    const short = !order.long && (await countAttempt(locked, SHORT_CODES, key)).allowed;
    const code = drawCode(short);
    await locked.db
      .insertInto('oneTimeCodes')
      .values({
        key,
        digest: keyOf(ctx, key, code),
        payload: JSON.stringify(order.payload ?? null),
        triesLeft: short ? TRIES : null,
        expiresAt: addMs(ctx.now(), CODE_MINUTES * MINUTE_MS),
      })
      .execute();
    return code;
  });
}

export async function withdrawCode(ctx: Basics, scope: CodeScope, code: string): Promise<void> {
  await withLiveCodes(ctx, scope, ({ db }, key) =>
    db
      .deleteFrom('oneTimeCodes')
      .where('key', '=', key)
      .where('digest', '=', keyOf(ctx, key, code))
      .execute(),
  );
}

/** Instead of `withdrawCode`, where a freed place would show that there was someone to send to. */
export async function markUnsent(ctx: Basics, scope: CodeScope, code: string): Promise<void> {
  await withLiveCodes(ctx, scope, ({ db }, key) =>
    db
      .updateTable('oneTimeCodes')
      .set({ unsent: true })
      .where((where) => where.and({ key, digest: keyOf(ctx, key, code) }))
      .execute(),
  );
}

/** A new code in the place of the newest unsent one, with its expiry and the tries it has left. */
export function redrawUnsent(
  ctx: Basics,
  scope: CodeScope,
): Promise<{ code: string; minutesLeft: number } | undefined> {
  return withLiveCodes(ctx, scope, async (locked, key, live) => {
    const place = live.findLast(({ unsent }) => unsent);
    if (!place || !(await countAttempt(locked, REDRAWS, key)).allowed) return undefined;
    const code = drawCode(place.triesLeft !== null);
    await locked.db
      .updateTable('oneTimeCodes')
      .set({ digest: keyOf(ctx, key, code), unsent: false })
      .where((where) => where.and({ key, digest: place.digest }))
      .execute();
    const minutesLeft = Math.floor((place.expiresAt.getTime() - ctx.now().getTime()) / MINUTE_MS);
    return { code, minutesLeft };
  });
}

/** Gives the code's payload, and ends all of the scope's codes. A wrong one costs each a try. */
export async function redeemCode(ctx: Basics, scope: CodeScope, code: string): Promise<unknown> {
  const redeemed = await withLiveCodes(ctx, scope, async (locked, key, live) => {
    const match = live.find(({ digest }) => digest === keyOf(ctx, key, code));
    if (match) {
      await locked.db.deleteFrom('oneTimeCodes').where('key', '=', key).execute();
      await forgetAttempts(locked, [[SHORT_CODES, key]]);
    } else {
      await locked.db
        .updateTable('oneTimeCodes')
        .set((column) => ({ triesLeft: column('triesLeft', '-', 1) }))
        .where('key', '=', key)
        .where('triesLeft', '>', 0)
        .where('expiresAt', '>', ctx.now())
        .execute();
    }
    return match;
  });
  // Only now, since a refusal inside the transaction would give the try back.
  if (!redeemed) throw wrongCode();
  return redeemed.payload;
}
