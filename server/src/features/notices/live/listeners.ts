import { NOTICE_SOCKET } from '@minha-luz/core/api/notices';
import type { WebSocket } from 'ws';

import type { TokenClaims } from '../../../access/tokens';
import type { Subscription } from '../audience';
import { type DeviceSocket, writeFrame } from './write-frame';

/** An office may share an account, and a browser has a socket for each tab. */
const MAX_SOCKETS_PER_USER = 20;
const MAX_UNREAD_BYTES = 256_000;

/** An open socket that has caught up. */
export interface Listener extends DeviceSocket {
  claims: TokenClaims;
  subscription: Subscription;
  /** The socket has been given all that it should be, up to this notice. */
  cursor: number;
}

/** This process's listeners, by what they hear, so that a notice finds them with no query. */
export class Listeners {
  readonly bySocket = new Map<WebSocket, Listener>();
  private readonly byTopic = new Map<string, Set<Listener>>();

  constructor(private readonly onFailedDelivery: (listener: Listener) => void) {}

  of(topic: string): Iterable<Listener> {
    return this.byTopic.get(topic) ?? [];
  }

  /** A user's oldest socket gives way, since that is the likeliest to be dead. */
  add(listener: Listener): void {
    const [oldest, ...others] = this.of(listener.subscription.ownTopic);
    if (oldest && others.length + 1 >= MAX_SOCKETS_PER_USER) {
      this.dismiss(oldest, NOTICE_SOCKET.closeCodes.replaced);
    }
    this.bySocket.set(listener.socket, listener);
    this.subscribe(listener, listener.subscription);
  }

  subscribe(listener: Listener, subscription: Subscription): void {
    if (!this.bySocket.has(listener.socket)) return;
    this.unsubscribe(listener);
    listener.subscription = subscription;
    for (const topic of subscription.topics.keys()) {
      this.byTopic.set(topic, (this.byTopic.get(topic) ?? new Set<Listener>()).add(listener));
    }
  }

  remove(socket: WebSocket): void {
    const listener = this.bySocket.get(socket);
    if (!listener) return;
    this.bySocket.delete(socket);
    this.unsubscribe(listener);
  }

  dismiss({ socket }: Listener, closeCode: number): void {
    this.remove(socket);
    socket.close(closeCode);
  }

  /** A device that has stopped reading is dropped, so that it cannot fill the server's memory. */
  send(listener: Listener, bytes: string): void {
    const { socket } = listener;
    if (socket.bufferedAmount <= MAX_UNREAD_BYTES) {
      writeFrame(listener, bytes);
      return;
    }
    this.remove(socket);
    socket.terminate();
    this.onFailedDelivery(listener);
  }

  private unsubscribe(listener: Listener): void {
    for (const topic of listener.subscription.topics.keys()) {
      const audience = this.byTopic.get(topic);
      if (audience?.delete(listener) && audience.size === 0) this.byTopic.delete(topic);
    }
  }
}
