import type { Basics } from '../context';
import { byOrdinal, coalesce } from '../db/coalesce';
import type { TokenClaims } from './tokens';

export const SESSION_DAYS = 90;

/**
 * The one session check, as a lateral subquery for statements that serve many callers at once.
 * It reads `input.sid` and `input.sub`, and the present instant as `$1`.
 */
export const LIVE_SESSION = /* sql */ `(
  select sessions.user_id, sessions.created_at, users.email,
    sessions.last_used_at < $1::timestamptz - interval '1 day' as idle
  from sessions join users on users.id = sessions.user_id
  where sessions.id = input.sid and users.auth_id = input.sub
    and sessions.last_used_at > $1::timestamptz - interval '${SESSION_DAYS} days'
  limit 1
)`;

/**
 * A `from` clause with an `input` and a `session` for each caller whose session is live. The
 * subqueries hide how many there are, or PostgreSQL would plan each small batch afresh.
 */
export const CALLERS = /* sql */ `
  unnest((select $2::uuid[]), (select $3::uuid[]), (select $4::text[]))
    with ordinality as input (sid, sub, subject, ordinal)
  cross join lateral ${LIVE_SESSION} session`;

/**
 * Runs a statement that selects `input.ordinal` from `CALLERS`, once for all who are asking at the
 * same moment. What each asks about, if anything, is `input.subject`.
 */
export function readForCallers<Row>(
  { pool, now }: Basics,
  name: string,
  text: string,
): (claims: TokenClaims, subject?: string) => Promise<Row | undefined> {
  const read = coalesce(async (batch: (TokenClaims & { subject: string })[]) => {
    const columns = (['sid', 'sub', 'subject'] as const).map((key) => batch.map((row) => row[key]));
    const values = [now(), ...columns];
    return byOrdinal(await pool.query<Row & { ordinal: number }>({ name, text, values }));
  });
  return ({ sid, sub }, subject = '') => read({ sid, sub, subject });
}
