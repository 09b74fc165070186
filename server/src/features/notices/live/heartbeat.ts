import { setImmediate as yieldToRequests } from 'node:timers/promises';

import type { NoticeBatch } from '@minha-luz/core/api/notices';
import type { WebSocket } from 'ws';

import type { Listeners } from './listeners';
import { toBytes } from './write-frame';

const LISTENERS_PER_TURN = 100;

/** Lets each end of a socket find out that the other has gone without a word. */
export class Heartbeat {
  private readonly unanswered = new WeakSet<WebSocket>();

  constructor(private readonly listeners: Listeners) {}

  answered(socket: WebSocket): void {
    this.unanswered.delete(socket);
  }

  async beat(): Promise<void> {
    let visited = 0;
    for (const [socket, listener] of this.listeners.bySocket) {
      if (this.unanswered.has(socket)) {
        socket.terminate();
      } else {
        this.unanswered.add(socket);
        socket.ping();
        // The system answers a ping without telling the app, which therefore needs a frame too.
        const empty: NoticeBatch = { messages: [], cursor: `${listener.cursor}` };
        this.listeners.send(listener, toBytes(JSON.stringify(empty)));
      }
      if (++visited % LISTENERS_PER_TURN === 0) await yieldToRequests();
    }
  }
}
