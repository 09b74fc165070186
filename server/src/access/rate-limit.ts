import { createHmac } from 'node:crypto';

import { rateLimited } from '@minha-luz/core/api/refusals';
import { addMs } from '@minha-luz/core/time/days';
import { sql } from 'kysely';

import type { Basics } from '../context';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one attempt by `subject`, across all server copies, and refuses it past the limit. */
export async function spendAttempt(
  { db, now, settings }: Basics,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  // The subject is often personal data, which a counter has no need to keep.
  const digest = createHmac('sha256', settings.signingKey).update(subject).digest('base64url');
  const at = now();
  const lapsed = sql`rate_limits.resets_at <= ${at}`;
  const { count, resetsAt } = await db
    .insertInto('rateLimits')
    .values({ key: `${limit.name}:${digest}`, count: 1, resetsAt: addMs(at, limit.windowMs) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${lapsed} then 1 else rate_limits.count + 1 end`,
        resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['count', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (count > limit.max) {
    throw rateLimited({ retryAfterSeconds: Math.ceil((resetsAt.getTime() - at.getTime()) / 1000) });
  }
}
