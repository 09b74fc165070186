import type { DeviceToken, NoticeBatch } from '@minha-luz/core/api/notices';
import { sql } from 'kysely';

import { CALLERS, readForCallers } from '../../access/live-session';
import type { Caller } from '../../access/sessions';
import type { TokenClaims } from '../../access/tokens';
import type { Context } from '../../context';
import { coalesce } from '../../db/coalesce';
import { anyOf } from '../../db/database';
import {
  type Interests,
  interestsOf,
  messagesFor,
  type Subscription,
  subscriptionOf,
} from './audience';
import { createReadMissed } from './missed';
import { NEWEST_NOTICE } from './queries';

const DEVICES = /* sql */ `
  select input.ordinal, session.idle, ${interestsOf('session.user_id')},
    language, regional_outage as "regionalOutage", overdue_reminder as "overdueReminder",
    protocol_updates as "protocolUpdates", first_cursor as "firstCursor",
    seen_at < $1::timestamptz - interval '1 day' as unseen, ${NEWEST_NOTICE} as "newestNoticeId"
  from ${CALLERS}
  cross join lateral (select * from device_tokens where session_id = input.sid limit 1) device`;

/** A session's registered device, as it stood when `newestNoticeId` was the newest notice. */
export interface Device {
  subscription: Subscription;
  firstCursor: number;
  newestNoticeId: number;
}

type DeviceRow = Interests &
  Omit<DeviceToken, 'token' | 'platform'> &
  Omit<Device, 'subscription'> & { idle: boolean; unseen: boolean };

export interface Devices {
  register: (caller: Caller, device: DeviceToken) => Promise<void>;
  /** Nothing if the session has ended, or has no device. Otherwise, both count as used. */
  find: (claims: TokenClaims) => Promise<Device | undefined>;
  /** What came after the cursor and still matters, oldest first. */
  missedBy: (device: Device, cursor: string | undefined) => Promise<NoticeBatch>;
  remove: (sessionId: string) => Promise<unknown>;
}

/** Devices come back by the thousand after a restart, so their calls share statements. */
export function createDevices(ctx: Context): Devices {
  const { db, now, background, profile, sessions } = ctx;
  const readDevice = readForCallers<DeviceRow>(ctx, 'devices', DEVICES);
  const readMissed = createReadMissed(ctx);

  const recordSeen = coalesce(async (sessionIds: string[]) => {
    const seen = db.updateTable('deviceTokens').set({ seenAt: now() });
    await seen.where('sessionId', '=', anyOf(sessionIds)).execute();
  });

  return {
    async register({ sessionId, userId }, device) {
      const latest = { ...device, seenAt: now() };
      await db
        .insertInto('deviceTokens')
        .values({ ...latest, sessionId, userId, firstCursor: sql.raw(NEWEST_NOTICE) })
        .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(latest))
        .execute();
    },

    async find(claims) {
      const row = await readDevice(claims);
      if (!row) return undefined;
      const { firstCursor, newestNoticeId, unseen } = sessions.admit(claims, row);
      if (unseen) background.detach('record-device-seen', recordSeen(claims.sid));
      return { subscription: subscriptionOf(row, row), firstCursor, newestNoticeId };
    },

    async missedBy({ subscription, firstCursor, newestNoticeId: through }, cursor) {
      const topics = [...subscription.topics.keys()];
      const notices = await readMissed({ topics, after: Number(cursor ?? firstCursor), through });
      return { messages: messagesFor(profile, subscription, notices), cursor: `${through}` };
    },

    remove: coalesce(async (sessionIds: string[]) => {
      await db.deleteFrom('deviceTokens').where('sessionId', '=', anyOf(sessionIds)).execute();
    }),
  };
}
