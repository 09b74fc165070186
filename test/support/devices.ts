import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import {
  ALL_TOGGLES_ON,
  NOTICE_SOCKET,
  NoticeBatch,
  pollNotices,
  registerDevice,
} from '@minha-luz/core/api/notices';
import * as v from 'valibot';
import { WebSocket } from 'ws';

/** Registers the session's device. `poll` gives what is new since it was last called. */
export async function deviceOf({ call }, fields = {}) {
  const body = { token: randomUUID(), platform: 'android', ...ALL_TOGGLES_ON, ...fields };
  await call(registerDevice, { body });
  let cursor;
  return {
    change: (toggles) => call(registerDevice, { body: { ...body, ...toggles } }),
    async poll() {
      const batch = await call(pollNotices, { query: { cursor } });
      cursor = batch.cursor;
      return batch.messages;
    },
  };
}

/** An open socket that has not said hello. */
export async function openSocket(serverUrl: string, options = {}) {
  const socket = new WebSocket(`${serverUrl}/api${NOTICE_SOCKET.path}`, options);
  const frames = on(socket, 'message');
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');

  const nextBatch = async () => v.parse(NoticeBatch, JSON.parse((await frames.next()).value[0]));
  const next = async () => (await nextBatch()).messages[0] ?? next();
  return { socket, closed, nextBatch, next };
}

/** A socket that has caught up. `missed` is its first frame, and `next` waits for a live notice. */
export async function listen(serverUrl: string, { token }, cursor?: string) {
  const line = await openSocket(serverUrl);
  line.socket.send(JSON.stringify({ token, cursor }));
  return { ...line, missed: await line.nextBatch() };
}
