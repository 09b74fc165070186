import type { AlertSwitches } from '@minha-luz/core/api/notices';

import type { Context } from '../../../context';
import type { Facts, Notice } from '../notice';
import { newestNoticeId, stillMatters } from '../queries';

/** Bounds one look ahead, where few of the notices are a lane's own. */
const NOTICES_PER_LOOK = 500;

/** One kind of alert on one channel. It is named for the switch that turns it off. */
export interface Lane {
  name: keyof AlertSwitches;
  kinds: Facts['kind'][];
  keepsQuietHours?: boolean;
}

/** One of the units that a notice concerns. A lane passes its stops in this order. */
export interface Stop {
  noticeId: number;
  unitId: string;
}

export interface Recipient extends Notice {
  unitId: string;
  userId: string;
  email: string | null;
  mobile: string | null;
}

const STOPS = /* sql */ `
  select notices.id as "noticeId", concerned.unit_id as "unitId"
  from notices
  cross join lateral (select case when notices.id = $2 then $3 else '' end as unit_id) passed
  cross join lateral (
    select split_part(topic, '/', 2) as unit_id where topic like 'unit/%' and passed.unit_id = ''
    union all (
      select unit_id from affected_units
      where topic like 'shutdown/%' and shutdown_id = facts->>'shutdownId' and unit_id > passed.unit_id
      order by unit_id limit $6)
  ) concerned
  where notices.id between $2 and $4 and facts->>'kind' = any($5)
    and ${stillMatters('$1::timestamptz')}
  order by 1, 2 limit $6`;

const RECIPIENTS = /* sql */ `
  select notices.id, topic, key, facts, notices.created_at as "createdAt",
    access.unit_id as "unitId", users.id as "userId", email, mobile
  from json_to_recordset($2) as stop ("noticeId" bigint, "unitId" text)
  join notices on notices.id = stop."noticeId"
  join unit_access access on access.unit_id = stop."unitId"
  join users on users.id = access.user_id
  cross join concat('unit/', access.unit_id, '/', access.contract_id) as unit_topic
  where ${stillMatters('$1::timestamptz')}
    and not exists (select from alert_opt_outs where user_id = users.id and lane = $3)
    -- A unit that the feed named late is told by its own copy of the shutdown's notice.
    and (topic = unit_topic or topic like 'shutdown/%' and not exists (
      select from notices own where own.topic = unit_topic and own.key = notices.key))
    -- Someone with several units in one shutdown is told for the first of them.
    and (not facts ? 'shutdownId' or access.unit_id = (
      select min(unit_id) from unit_access
      where user_id = users.id and unit->'shutdownIds' ? (facts->>'shutdownId')))
  order by notices.id`;

/** The stops after `from`, and where the lane stands once past them. Nothing, at the lane's end. */
export async function lookAhead(
  { db, pool, now }: Context,
  { kinds }: Lane,
  from: Stop,
  limit: number,
): Promise<{ stops: Stop[]; reached: Stop } | undefined> {
  const throughId = Math.min(await newestNoticeId(db), from.noticeId + NOTICES_PER_LOOK);
  if (throughId < from.noticeId) return undefined;
  const values = [now(), from.noticeId, from.unitId, throughId, kinds, limit];
  const { rows: stops } = await pool.query<Stop>(STOPS, values);
  return { stops, reached: stops[limit - 1] ?? { noticeId: throughId + 1, unitId: '' } };
}

/** Read at the moment of sending, so that a switch, an ended link or a stale notice counts at once. */
export async function readRecipients(
  { pool, now }: Context,
  lane: Lane['name'],
  stops: Stop[],
): Promise<Recipient[]> {
  if (stops.length === 0) return [];
  return (await pool.query<Recipient>(RECIPIENTS, [now(), JSON.stringify(stops), lane])).rows;
}
