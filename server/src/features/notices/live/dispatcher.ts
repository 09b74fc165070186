import { setTimeout as sleep } from 'node:timers/promises';

import { NOTICE_SOCKET } from '@minha-luz/core/api/notices';

import type { Context } from '../../../context';
import type { Devices } from '../devices';
import type { Notice } from '../notice';
import { newestNoticeId, stillMatters } from '../queries';
import { broadcast } from './broadcast';
import type { Listener, Listeners } from './listeners';
import { openWakeLine } from './wake-line';

const NOTICES_PER_TURN = 500;
const DEVICES_AT_ONCE = 128;
const RETRY_MS = 500;
const TRY_AGAIN_LATER = 1013;

const NEWS = /* sql */ `
  select id, topic, key, facts, created_at as "createdAt" from notices
  where id > $2 and id <= $3 and ${stillMatters('$1::timestamptz')}
  order by id`;

/** A socket that has said hello, with the cursor that it sent. */
type Arrival = Pick<Listener, 'socket' | 'connection' | 'claims'> & { cursor: string | undefined };

/**
 * Brings stored notices to this process's sockets. It does one thing at a time, so a socket gets
 * what it missed before what is new, and a change of audience takes effect before any later notice.
 */
export class Dispatcher {
  private readonly arrivals: Arrival[] = [];
  private readonly changedTopics = new Set<string>();
  private newestId = 0;
  private dispatchedId = 0;
  private stopped = false;
  private running?: Promise<void>;
  private wake?: () => void;

  constructor(
    private readonly ctx: Context,
    private readonly devices: Devices,
    private readonly listeners: Listeners,
  ) {}

  admit(arrival: Arrival): void {
    this.arrivals.push(arrival);
    this.running ??= this.run();
    this.wake?.();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.wake?.();
    await this.running;
  }

  private async run(): Promise<void> {
    while (!this.stopped) {
      try {
        await this.dispatchUntilLost();
      } catch (error) {
        this.ctx.log.warn({ err: error }, 'Live notices were interrupted');
        for (const { socket } of this.arrivals.splice(0)) socket.close(TRY_AGAIN_LATER);
        await sleep(RETRY_MS * (1 + Math.random()));
      }
    }
  }

  private async dispatchUntilLost(): Promise<void> {
    const line = new AbortController();
    const closeLine = await openWakeLine(this.ctx.workerPool, {
      onNoticeStored: (id) => {
        this.newestId = Math.max(this.newestId, id);
        this.wake?.();
      },
      onAudienceChanged: (topic) => {
        this.changedTopics.add(topic);
        this.wake?.();
      },
      onLost: (error) => {
        line.abort(error);
        this.wake?.();
      },
    });

    try {
      // Nothing was heard while there was no line, so anything may have changed.
      const storedId = await newestNoticeId(this.ctx.db);
      this.newestId = Math.max(this.newestId, storedId);
      await this.resubscribe([...this.listeners.bySocket.values()]);

      while (!this.stopped) {
        line.signal.throwIfAborted();
        if (this.hasWork()) await this.takeTurn();
        else await new Promise<void>((resolve) => (this.wake = resolve));
      }
    } finally {
      await closeLine();
    }
  }

  private hasWork(): boolean {
    return this.dispatchedId < this.newestId || this.changedTopics.size + this.arrivals.length > 0;
  }

  private async takeTurn(): Promise<void> {
    const { newestId } = this;
    const changed = [...this.changedTopics].flatMap((topic) => [...this.listeners.of(topic)]);
    this.changedTopics.clear();

    await this.resubscribe([...new Set(changed)]);
    await this.dispatchUpTo(newestId);
    await Promise.all(this.arrivals.splice(0, DEVICES_AT_ONCE).map((next) => this.catchUp(next)));
  }

  private async resubscribe(waiting: Listener[]): Promise<void> {
    const reread = async (listener: Listener): Promise<void> => {
      const device = await this.devices.find(listener.claims);
      if (device) this.listeners.subscribe(listener, device.subscription);
      else this.listeners.dismiss(listener, NOTICE_SOCKET.closeCodes.notRegistered);
    };
    while (waiting.length > 0) await Promise.all(waiting.splice(0, DEVICES_AT_ONCE).map(reread));
  }

  private async dispatchUpTo(newestId: number): Promise<void> {
    if (this.listeners.bySocket.size === 0) this.dispatchedId = newestId;
    if (this.dispatchedId === newestId) return;

    const { pool, now, profile } = this.ctx;
    const throughId = Math.min(newestId, this.dispatchedId + NOTICES_PER_TURN);
    const values = [now(), this.dispatchedId, throughId];
    const { rows } = await pool.query<Notice>({ name: 'news', text: NEWS, values });
    await broadcast(profile, this.listeners, rows);
    this.dispatchedId = throughId;
  }

  private async catchUp({ socket, connection, claims, cursor }: Arrival): Promise<void> {
    try {
      const device = await this.devices.find(claims);
      if (!device) {
        socket.close(NOTICE_SOCKET.closeCodes.notRegistered);
        return;
      }
      const missed = await this.devices.missedBy(device, cursor);
      if (socket.readyState !== socket.OPEN) return;
      const { subscription, newestNoticeId: caughtUpTo } = device;
      this.listeners.add({ socket, connection, claims, subscription, cursor: caughtUpTo });
      socket.send(JSON.stringify(missed));
    } catch (error) {
      this.ctx.log.warn({ err: error }, 'A socket could not catch up');
      socket.close(TRY_AGAIN_LATER);
    }
  }
}
