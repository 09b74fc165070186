import { NOTICE_SOCKET, type NoticeBatch, registerDevice } from '@minha-luz/core/api/notices';
import { reconnectDelayMs } from '@minha-luz/core/rules/reconnect-delay';
import { focusManager, onlineManager } from '@tanstack/react-query';

import { poll } from './poll';
import type { MessageHandler, PushGateway, PushSession } from './push-gateway';
import { listenOnSocket } from './socket';
import { storedCursor } from './stored';

/** Each attempt begins with a poll, so notices still arrive on a network that allows no socket. */
function stayConnected(session: PushSession, handle: MessageHandler): () => void {
  let attempt = new AbortController();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  async function deliver({ messages, cursor }: NoticeBatch, signal: AbortSignal): Promise<void> {
    for (const message of messages) {
      // A notice that cannot be shown must not hold up the next. The app's list still has it.
      if (!signal.aborted) await handle(message).catch(() => undefined);
    }
    if (!signal.aborted) await storedCursor.write(session.folder, cursor);
  }

  async function connect(signal: AbortSignal): Promise<number | undefined> {
    let delivering = Promise.resolve();
    const receive = (batch: NoticeBatch): void => {
      // A cursor that cannot be stored only brings the same notices again.
      delivering = delivering.then(() => deliver(batch, signal)).catch(() => undefined);
    };

    const missed = await poll(session);
    if (signal.aborted) return undefined;
    receive(missed);
    return listenOnSocket(session, {
      cursor: missed.cursor,
      signal,
      onBatch(batch) {
        failures = 0;
        if (batch.messages.length > 0) receive(batch);
      },
    });
  }

  function disconnect(): void {
    attempt.abort();
    clearTimeout(retry);
  }

  async function reconnect(): Promise<void> {
    disconnect();
    if (!onlineManager.isOnline()) return;
    attempt = new AbortController();
    const { signal } = attempt;
    const closeCode = await connect(signal).catch(() => undefined);
    // A tab that lost its place to a newer one takes it back only when it is looked at.
    if (signal.aborted || closeCode === NOTICE_SOCKET.closeCodes.replaced) return;
    retry = setTimeout(() => void reconnect(), reconnectDelayMs(failures++, Math.random()));
  }

  const stopWatchingNetwork = onlineManager.subscribe(() => void reconnect());
  const stopWatchingFocus = focusManager.subscribe((resumed) => {
    if (resumed) void reconnect();
  });
  void reconnect();

  return () => {
    stopWatchingNetwork();
    stopWatchingFocus();
    disconnect();
  };
}

/** The server's own channel: a socket while the app is open, and a poll on start and on resume. */
export function openServerGateway(session: PushSession): PushGateway {
  return {
    register: (body) => session.call(registerDevice, { body }),
    onMessage: (handler) => stayConnected(session, handler),
  };
}
