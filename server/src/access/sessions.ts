import { signInRequired } from '@minha-luz/core/api/refusals';

import type { Basics } from '../context';
import { coalesce } from '../db/coalesce';
import { anyOf } from '../db/database';
import { CALLERS, readForCallers } from './live-session';
import { createTokens, type TokenClaims } from './tokens';

/** Who is asking. */
export interface Caller {
  userId: string;
  sessionId: string;
  signedInAt: Date;
  claims: TokenClaims;
}

const IDENTIFY = /* sql */ `
  select input.ordinal, session.user_id as "userId", session.created_at as "signedInAt", session.idle
  from ${CALLERS}`;

const OPEN = /* sql */ `
  insert into sessions (user_id, device_name, created_at, last_used_at)
  select id, $3, $4, $4 from users
  where id = $1 and email is not null and password_hash is not distinct from $2
  for share
  returning id`;

interface SessionRow {
  userId: string;
  signedInAt: Date;
  idle: boolean;
}

export interface Sessions {
  /**
   * Starts a session and gives its Bearer token, unless the account has since been deleted or has
   * a new password: a thief who kept signing in would slip past the change that was to end it.
   */
  open: (
    user: { id: string; authId: string; passwordHash: string | null },
    deviceName: string | null,
  ) => Promise<string | undefined>;
  /** Checks the signature in an Authorization header, and nothing else. */
  readBearer: (authorization: string | undefined) => TokenClaims;
  identify: (claims: TokenClaims) => Promise<Caller>;
  /** Takes the row that `LIVE_SESSION` let through, if it did, and records the session's use. */
  admit: <Row extends { idle: boolean }>(claims: TokenClaims, row: Row | undefined) => Row;
}

export function createSessions(basics: Basics): Sessions {
  const { db, pool, now, background, settings } = basics;
  const tokens = createTokens(settings.signingKey);

  const findSession = readForCallers<SessionRow>(basics, 'identify', IDENTIFY);

  const recordUse = coalesce(async (sessionIds: string[]) => {
    const free = db.selectFrom('sessions').select('id').where('id', '=', anyOf(sessionIds));
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now() })
      .where('id', 'in', free.forNoKeyUpdate().skipLocked())
      .execute();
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

    async open({ id, authId, passwordHash }, deviceName) {
      const { rows } = await pool.query<{ id: string }>(OPEN, [
        id,
        passwordHash,
        deviceName,
        now(),
      ]);
      return rows[0] && tokens.sign({ sub: authId, sid: rows[0].id });
    },
  };
}
