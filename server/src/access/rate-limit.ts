import { rateLimited } from '@minha-luz/core/api/refusals';
import { addMs } from '@minha-luz/core/time/days';
import { sql } from 'kysely';

import type { Basics } from '../context';
import { anyOf } from '../db/database';
import { keyOf } from './key-of';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

export type Counter = [limit: RateLimit, subject: string];

export function retryAfter(now: Date, when: Date): { retryAfterSeconds: number } {
  return { retryAfterSeconds: Math.ceil((when.getTime() - now.getTime()) / 1000) };
}

/** Counts one attempt by `subject`, across all server copies. */
export async function countAttempt(
  ctx: Basics,
  limit: RateLimit,
  subject: string,
): Promise<{ allowed: boolean; resetsAt: Date }> {
  const at = ctx.now();
  const lapsed = sql`rate_limits.resets_at <= ${at}`;
  const { count, resetsAt } = await ctx.db
    .insertInto('rateLimits')
    .values({ key: keyOf(ctx, limit.name, subject), count: 1, resetsAt: addMs(at, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else rate_limits.count + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  return { allowed: count <= limit.max, resetsAt };
}

/** Counts one attempt, and refuses it past the limit. */
export async function spendAttempt(ctx: Basics, limit: RateLimit, subject: string): Promise<void> {
  const { allowed, resetsAt } = await countAttempt(ctx, limit, subject);
  if (!allowed) throw rateLimited(retryAfter(ctx.now(), resetsAt));
}

/** When the last of the counters that are used up starts afresh, if any is. */
async function spentUntil(ctx: Basics, counters: Counter[]): Promise<Date | undefined> {
  const maxOf = new Map(
    counters.map(([{ name, max }, subject]) => [keyOf(ctx, name, subject), max]),
  );
  const running = await ctx.db
    .selectFrom('rateLimits')
    .selectAll()
    .where('key', '=', anyOf([...maxOf.keys()]))
    .where('resetsAt', '>', ctx.now())
    .orderBy('resetsAt', 'desc')
    .execute();
  return running.find(({ key, count }) => count >= (maxOf.get(key) ?? 0))?.resetsAt;
}

export async function hasAttemptsLeft(ctx: Basics, counter: Counter): Promise<boolean> {
  return (await spentUntil(ctx, [counter])) === undefined;
}

/** For limits that count only failures: refuses once any is used up, and counts nothing. */
export async function requireAttemptsLeft(ctx: Basics, counters: Counter[]): Promise<void> {
  const resetsAt = await spentUntil(ctx, counters);
  if (resetsAt) throw rateLimited(retryAfter(ctx.now(), resetsAt));
}

export async function forgetAttempts(ctx: Basics, counters: Counter[]): Promise<void> {
  const keys = counters.map(([{ name }, subject]) => keyOf(ctx, name, subject));
  await ctx.db.deleteFrom('rateLimits').where('key', '=', anyOf(keys)).execute();
}
