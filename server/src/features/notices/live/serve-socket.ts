import type { IncomingMessage } from 'node:http';

import { NOTICE_SOCKET, SocketHello } from '@minha-luz/core/api/notices';
import { signInRequired } from '@minha-luz/core/api/refusals';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { type WebSocket, WebSocketServer } from 'ws';

import type { Context } from '../../../context';
import { API_PREFIX } from '../../../http/api';
import type { Devices } from '../devices';
import { Dispatcher } from './dispatcher';
import { Heartbeat } from './heartbeat';
import { Listeners } from './listeners';
import type { DeviceSocket } from './write-frame';

const DEFAULT_MAX_SOCKETS = 20_000;
/** Sockets that have not yet shown a live session. */
const MAX_STRANGERS = 2000;
const HELLO_WITHIN_MS = 10_000;
const MAX_FRAME_BYTES = 1024;

const HelloFrame = v.pipe(v.string(), v.parseJson(), SocketHello);

declare module 'fastify' {
  interface FastifyInstance {
    openSockets: () => number;
  }
}

/** Past its hello a device has nothing to say, and a socket that breaks needs only to be closed. */
function hangUp(this: WebSocket): void {
  this.terminate();
}

/** Straight on `ws`, so that an open socket holds none of a Fastify request's memory. */
export function serveSocket(fastify: FastifyInstance, ctx: Context, devices: Devices): void {
  const { maxSockets = DEFAULT_MAX_SOCKETS } = ctx.settings;
  const path = API_PREFIX + NOTICE_SOCKET.path;
  const server = new WebSocketServer({ noServer: true, path, maxPayload: MAX_FRAME_BYTES });
  const listeners = new Listeners(({ claims }) => {
    ctx.background.detach('remove-failing-device', devices.remove(claims.sid));
  });
  const dispatcher = new Dispatcher(ctx, devices, listeners);
  const heartbeat = new Heartbeat(listeners);
  const beating = setInterval(() => void heartbeat.beat(), NOTICE_SOCKET.heartbeatMs).unref();

  function readHello({ socket, connection }: DeviceSocket, frame: Buffer): void {
    try {
      const { token, cursor } = v.parse(HelloFrame, frame.toString());
      dispatcher.admit({ socket, connection, claims: ctx.sessions.readBearer(token), cursor });
    } catch (error) {
      const { closeCodes } = NOTICE_SOCKET;
      socket.close(signInRequired.matches(error) ? closeCodes.signInRequired : closeCodes.badHello);
    }
  }

  // All sockets share these. A closure for each would keep all that it was greeted with.
  function notePong(this: WebSocket): void {
    heartbeat.answered(this);
  }

  function forget(this: WebSocket): void {
    listeners.remove(this);
  }

  function greet(socket: WebSocket, { socket: connection }: IncomingMessage): void {
    const impatience = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS).unref();
    socket.on('error', hangUp).on('pong', notePong).on('close', forget);
    socket.once('message', (frame: Buffer) => {
      clearTimeout(impatience);
      socket.on('message', hangUp);
      readHello({ socket, connection }, frame);
    });
  }

  fastify.server.on('upgrade', (request, connection, head) => {
    const open = server.clients.size;
    if (open < maxSockets && open - listeners.bySocket.size < MAX_STRANGERS) {
      server.handleUpgrade(request, connection, head, greet);
      return;
    }
    const drop = (): void => void connection.destroy();
    connection.on('error', drop).end('HTTP/1.1 503 Service Unavailable\r\n\r\n', drop);
  });

  fastify.decorate('openSockets', () => server.clients.size);
  fastify.addHook('preClose', async () => {
    clearInterval(beating);
    server.close();
    for (const socket of server.clients) socket.terminate();
    await dispatcher.stop();
  });
}
