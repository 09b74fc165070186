import { notFound } from '@minha-luz/core/api/refusals';
import {
  endOtherSessions,
  endSession,
  listSessions,
  type OpenSession,
  signOut,
} from '@minha-luz/core/api/sessions';
import { sql } from 'kysely';

import type { Caller } from '../../access/sessions';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { Api } from '../../http/api';
import { sessionCutOff } from './clear-expired';

const MAX_LISTED = 50;

export async function endSessionsExcept(
  db: Db,
  { userId, sessionId }: { userId: string; sessionId: string | null },
): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', sessionId)
    .execute();
}

async function readSessions({ db, now }: Context, caller: Caller): Promise<OpenSession[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
    .select(sql<boolean>`id = ${caller.sessionId}`.as('current'))
    .where('userId', '=', caller.userId)
    .where('lastUsedAt', '>', sessionCutOff(now()))
    .orderBy('current', 'desc')
    .orderBy('lastUsedAt', 'desc')
    .limit(MAX_LISTED)
    .execute();
  return sessions.map((session) => ({
    ...session,
    createdAt: session.createdAt.toISOString(),
    lastUsedAt: session.lastUsedAt.toISOString(),
  }));
}

export function registerSessions(api: Api, ctx: Context): void {
  const { db } = ctx;

  api.handle(listSessions, async ({ caller }) => ({ sessions: await readSessions(ctx, caller) }));

  api.handle(signOut, async ({ caller }) => {
    await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
  });

  api.handle(endOtherSessions, ({ caller }) => endSessionsExcept(db, caller));

  api.handle(endSession, async ({ caller, params }) => {
    const { numDeletedRows } = await db
      .deleteFrom('sessions')
      .where('id', '=', params.sessionId)
      .where('userId', '=', caller.userId)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw notFound();
  });
}
