import { NOTICE_SOCKET, NoticeBatch } from '@minha-luz/core/api/notices';
import * as v from 'valibot';

import type { PushSession } from './push-gateway';

const LONGEST_SILENCE_MS = 2.5 * NOTICE_SOCKET.heartbeatMs;

const Frame = v.pipe(v.string(), v.parseJson(), NoticeBatch);

interface Listening {
  cursor: string;
  onBatch: (batch: NoticeBatch) => void;
  signal: AbortSignal;
}

/** Listens until the socket ends, falls silent or is called off. Gives the server's close code. */
export function listenOnSocket(
  { serverUrl, token }: PushSession,
  { cursor, onBatch, signal }: Listening,
): Promise<number | undefined> {
  return new Promise((resolve) => {
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/api${NOTICE_SOCKET.path}`);
    let silence = setTimeout(() => end(), LONGEST_SILENCE_MS);

    function end(closeCode?: number): void {
      clearTimeout(silence);
      socket.onmessage = socket.onclose = null;
      socket.close();
      resolve(closeCode);
    }

    signal.addEventListener('abort', () => end());
    socket.onclose = ({ code }) => end(code);
    socket.onopen = () => socket.send(JSON.stringify({ token, cursor }));
    socket.onmessage = ({ data }) => {
      clearTimeout(silence);
      silence = setTimeout(() => end(), LONGEST_SILENCE_MS);
      const frame = v.safeParse(Frame, data);
      if (frame.success) onBatch(frame.output);
    };
  });
}
