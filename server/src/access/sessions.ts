import { signInRequired } from '@minha-luz/core/api/refusals';

import type { Basics } from '../context';
import { coalesce } from '../db/coalesce';
import { anyOf } from '../db/database';
import { createTokens, type TokenClaims } from './tokens';
import type { Db } from '../db/database';

export const SESSION_DAYS = 90;

/** Who is asking. */
export interface Caller {
  userId: string;
  sessionId: string;
  signedInAt: Date;
  claims: TokenClaims;
}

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

const IDENTIFY = /* sql */ `
  select input.ordinal, session.user_id as "userId", session.created_at as "signedInAt", session.idle
  from unnest($2::uuid[], $3::uuid[]) with ordinality as input (sid, sub, ordinal)
  cross join lateral ${LIVE_SESSION} session`;

interface SessionRow {
  ordinal: number;
  userId: string;
  signedInAt: Date;
  idle: boolean;
}

export interface Sessions {
  /** Starts a session, and gives its Bearer token. */
  open: (
    user: { id: string; authId: string },
    deviceName: string | null,
    trx?: Db,
  ) => Promise<string>;
  /** Checks the signature in an Authorization header, and nothing else. */
  readBearer: (authorization: string | undefined) => TokenClaims;
  identify: (claims: TokenClaims) => Promise<Caller>;
  /** Takes the row that `LIVE_SESSION` let through, if it did, and records the session's use. */
  admit: <Row extends { idle: boolean }>(claims: TokenClaims, row: Row | undefined) => Row;
}

export function createSessions({ db, pool, now, background, settings }: Basics): Sessions {
  const tokens = createTokens(settings.signingKey);

  const findSession = coalesce(async (batch: TokenClaims[]) => {
    const values = [now(), batch.map(({ sid }) => sid), batch.map(({ sub }) => sub)];
    return (await pool.query<SessionRow>({ name: 'identify', text: IDENTIFY, values })).rows;
  });

  const recordUse = coalesce(async (sessionIds: string[]) => {
    const free = db.selectFrom('sessions').select('id').where('id', '=', anyOf(sessionIds));
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now() })
      .where('id', 'in', free.forNoKeyUpdate().skipLocked())
      .execute();
    return [];
  });

  const admit: Sessions['admit'] = (claims, row) => {
    if (!row) throw signInRequired();
    // Once a day at most, so that reading stays free of writes.
    if (row.idle) background.detach('record-session-use', recordUse(claims.sid));
    return row;
  };

  return {
    admit,

    readBearer: (authorization) => tokens.verify(authorization?.replace(/^Bearer /i, '') ?? ''),

    async identify(claims) {
      const { userId, signedInAt } = admit(claims, await findSession(claims));
      return { userId, sessionId: claims.sid, signedInAt, claims };
    },

    async open(user, deviceName, trx = db) {
      const { id } = await trx
        .insertInto('sessions')
        .values({ userId: user.id, deviceName, createdAt: now(), lastUsedAt: now() })
        .returning('id')
        .executeTakeFirstOrThrow();
      return tokens.sign({ sub: user.authId, sid: id });
    },
  };
}
