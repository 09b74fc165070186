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
import type { Notice } from './notice';
import { NEWEST_NOTICE, stillMatters } from './queries';

/** Older ones are left to the app's list. */
const MAX_MISSED_PER_TOPIC = 20;

const DEVICES = /* sql */ `
  select input.ordinal, ${interestsOf('session.user_id')}, ${NEWEST_NOTICE} as "newestNoticeId",
    language, regional_outage as "regionalOutage", overdue_reminder as "overdueReminder",
    protocol_updates as "protocolUpdates", first_cursor as "firstCursor",
    seen_at < $1::timestamptz - interval '1 day' as idle
  from ${CALLERS}
  cross join lateral (select * from device_tokens where session_id = input.sid limit 1) device`;

const MISSED = /* sql */ `
  select input.ordinal, array_to_json(array(
    select missed from unnest(input.topics) as wanted (topic)
    cross join lateral (
      select id, topic, key, facts, created_at as "createdAt" from notices
      where topic = wanted.topic and id > input.after and id <= input.through
        and ${stillMatters('$1::timestamptz')}
      order by id desc limit ${MAX_MISSED_PER_TOPIC}
    ) missed
    order by missed.id
  )) as notices
  from rows from (json_to_recordset($2) as (topics text[], after bigint, through bigint))
    with ordinality as input (topics, after, through, ordinal)`;

/** A session's registered device, as it stood when `newestNoticeId` was the newest notice. */
export interface Device {
  subscription: Subscription;
  firstCursor: number;
  newestNoticeId: number;
}

type DeviceRow = Interests &
  Omit<DeviceToken, 'token' | 'platform'> &
  Omit<Device, 'subscription'> & { ordinal: number; idle: boolean };

interface MissedRow {
  ordinal: number;
  notices: (Omit<Notice, 'createdAt'> & { createdAt: string })[];
}

export interface Devices {
  register: (caller: Caller, device: DeviceToken) => Promise<void>;
  /** Nothing if the session has ended, or has no device. */
  find: (claims: TokenClaims) => Promise<Device | undefined>;
  /** What came after the cursor and still matters, oldest first. */
  missedBy: (device: Device, cursor: string | undefined) => Promise<NoticeBatch>;
  remove: (sessionId: string) => Promise<unknown>;
}

/** Devices come back by the thousand after a restart, so their calls share statements. */
export function createDevices(ctx: Context): Devices {
  const { db, pool, now, background, profile } = ctx;
  const readDevice = readForCallers<DeviceRow>(ctx, 'devices', DEVICES);

  const readMissed = coalesce(
    async (batch: { topics: string[]; after: number; through: number }[]) => {
      const values = [now(), JSON.stringify(batch)];
      return (await pool.query<MissedRow>({ name: 'missed-notices', text: MISSED, values })).rows;
    },
  );

  const recordSeen = coalesce(async (sessionIds: string[]) => {
    const seen = db.updateTable('deviceTokens').set({ seenAt: now() });
    await seen.where('sessionId', '=', anyOf(sessionIds)).execute();
    return [];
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
      if (row.idle) background.detach('record-device-seen', recordSeen(claims.sid));
      const { firstCursor, newestNoticeId } = row;
      return { subscription: subscriptionOf(row, row), firstCursor, newestNoticeId };
    },

    async missedBy({ subscription, firstCursor, newestNoticeId: through }, cursor) {
      const after = Number(cursor ?? firstCursor);
      const topics = [...subscription.topics.keys()];
      const missed = after < through ? await readMissed({ topics, after, through }) : undefined;
      const notices = missed?.notices.map((row) => ({
        ...row,
        createdAt: new Date(row.createdAt),
      }));
      return { messages: messagesFor(profile, subscription, notices ?? []), cursor: `${through}` };
    },

    remove: coalesce(async (sessionIds: string[]) => {
      await db.deleteFrom('deviceTokens').where('sessionId', '=', anyOf(sessionIds)).execute();
      return [];
    }),
  };
}
