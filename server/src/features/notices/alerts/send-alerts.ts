import type { Loop, NextStep } from '../../../background/loops';
import type { Context } from '../../../context';
import { createBatchSender, sendOrDrop } from '../../../gateways/delivery';
import type { Alert, Channel } from './channels';
import { isQuietHour } from './quiet-hours';
import { type Lane, lookAhead, readRecipients, type Stop } from './recipients';

/** REN 1.137/2025 gives 15 minutes, which for 1.4 million customers is 1,556 a second. */
const DEFAULT_ALERTS_PER_SECOND = 2000;
const SECOND_MS = 1000;

/** Also the most that go out twice if the server dies between sending and noting it. */
const MAX_STOPS_PER_STEP = 250;

type Retry = Stop & { lane: Lane['name']; userId: string };

/**
 * Sends a channel's alerts at a set rate, or its gateway's if that is lower. Nothing is stored for a
 * recipient beforehand: each lane only remembers how far it has come through the notices and units.
 */
export function alertSender(ctx: Context, channel: Channel): Loop {
  const { db, now, log } = ctx;
  const alertMs = SECOND_MS / (ctx.settings.alertsPerSecond ?? DEFAULT_ALERTS_PER_SECOND);
  const sendBatch = createBatchSender(channel, log);
  const laneNames = channel.lanes.map(({ name }) => name);

  function openLanes(): Lane[] {
    return channel.lanes.filter(({ keepsQuietHours }) => !(keepsQuietHours && isQuietHour(ctx)));
  }

  async function addressed(lane: Lane['name'], stops: Stop[]): Promise<Alert[]> {
    return (await readRecipients(ctx, lane, stops)).flatMap((recipient) => {
      const to = channel.addressOf(recipient);
      return to ? { to, recipient } : [];
    });
  }

  const retryLater = ctx.background.job(`retry-${channel.name}-alert`, async (retry: Retry) => {
    const open = openLanes().some(({ name }) => name === retry.lane);
    if (!open) throw new Error('This alert must wait for the morning');
    for (const alert of await addressed(retry.lane, [retry])) {
      if (alert.recipient.userId === retry.userId) await sendOrDrop(channel, alert, log);
    }
  });

  /** Gives the number tried. If the gateway takes none, it throws and the lane stays put. */
  async function send(lane: Lane['name'], stops: Stop[], stopping: AbortSignal): Promise<number> {
    const alerts = await addressed(lane, stops);
    for (const { recipient } of await sendBatch(alerts, stopping)) {
      const { id: noticeId, unitId, userId } = recipient;
      await retryLater(db, { lane, noticeId, unitId, userId });
    }
    return alerts.length;
  }

  /** Each alert books its share of a second in the table, so the rate holds across copies. */
  async function advance(lane: Lane, stopping: AbortSignal): Promise<NextStep> {
    const { busyUntil, ...from } = await db
      .selectFrom('alertLanes')
      .select(['noticeId', 'unitId', 'busyUntil'])
      .where('name', '=', lane.name)
      .executeTakeFirstOrThrow();
    const nowMs = now().getTime();
    const freeFromMs = Math.max(nowMs, busyUntil.getTime());
    const freeMs = nowMs + SECOND_MS - freeFromMs;
    if (freeMs < SECOND_MS / 2) return 'soon';

    const allowed = Math.min(MAX_STOPS_PER_STEP, Math.ceil(freeMs / alertMs));
    const ahead = await lookAhead(ctx, lane, from, allowed);
    if (!ahead) return 'whenWoken';
    const sent = await send(lane.name, ahead.stops, stopping);

    const booked = { busyUntil: new Date(freeFromMs + sent * alertMs) };
    // A copy that was frozen meanwhile must not take the lane back from where another has led it.
    await db
      .updateTable('alertLanes')
      .set(ahead.reached)
      .where((where) => where.and({ name: lane.name, ...from }))
      .execute();
    await db.updateTable('alertLanes').set(booked).where('name', 'in', laneNames).execute();
    return 'now';
  }

  async function step(stopping: AbortSignal): Promise<NextStep> {
    for (const lane of openLanes()) {
      const next = await advance(lane, stopping);
      if (next !== 'whenWoken') return next;
    }
    return 'whenWoken';
  }

  return { name: `send-${channel.name}-alerts`, pauseMs: 500, step };
}
