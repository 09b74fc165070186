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
  unnest((select $2::uuid[]), (select $3::uuid[])) with ordinality as input (sid, sub, ordinal)
  cross join lateral ${LIVE_SESSION} session`;

/** Runs a statement that reads from `CALLERS`, once for all who are asking at the same moment. */
export function readForCallers<Row extends { ordinal: number }>(
  { pool, now }: Basics,
  name: string,
  text: string,
): (claims: TokenClaims) => Promise<Row | undefined> {
  return coalesce(async (batch: TokenClaims[]) => {
    const values = [now(), batch.map(({ sid }) => sid), batch.map(({ sub }) => sub)];
    return byOrdinal(await pool.query<Row>({ name, text, values }));
  });
}
