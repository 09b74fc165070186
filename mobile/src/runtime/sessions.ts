import type { Call } from '@minha-luz/core/http/client';
import { createStore, type StoreApi } from 'zustand';

import { type Cache, openCache } from '../api/cache';
import { createApiClient } from '../api/client';
import { noteFirstStart, removeFoldersExcept } from '../device/folder';
import { onSecretsChangedElsewhere } from '../device/secrets';
import { retireToken, startRevoker } from './revocations';
import {
  readStoredSession,
  readToken,
  sessionOf,
  type StoredSession,
  storeToken,
} from './stored-session';

/**
 * One sign-in, or a visitor's stay. Each has its own client, cache and folder, so an answer that
 * arrives late has no way into the next person's screens.
 */
export interface Session extends StoredSession, Cache {
  call: Call;
}

export interface Sessions {
  current: StoreApi<Session>;
  signIn: (token: string) => Promise<void>;
  /** Works offline: the server is told when it can next be reached. */
  signOut: () => Promise<void>;
  stop: () => void;
}

/** The stored session, once the device is clear of all others. */
async function takeOverDevice(): Promise<StoredSession> {
  let stored = sessionOf(null);
  try {
    // iOS keeps the keychain when an app is removed, and whoever removed it meant to leave.
    if (noteFirstStart()) await retireToken();
    stored = await readStoredSession();
    await removeFoldersExcept(stored.folder.name);
  } catch {
    // Storage may be blocked or damaged. The app must still open, if only for a visitor.
  }
  return stored;
}

export async function restoreSessions(serverUrl: string): Promise<Sessions> {
  async function open({ token, folder }: StoredSession): Promise<Session> {
    const call = createApiClient(serverUrl, token, () => {
      void change(async () => {
        // By now the stored token may be the next person's.
        if ((await readToken()) === token) await storeToken(null);
      });
    });
    return { token, folder, call, ...(await openCache(folder)) };
  }

  async function followStoredToken(): Promise<void> {
    const stored = await takeOverDevice();
    const previous = current.getState();
    if (stored.token === previous.token) return;
    current.setState(await open(stored), true);
    previous.close();
  }

  let turn: Promise<unknown> = Promise.resolve();

  /** The stored token says who is signed in. Changes to it take turns, and the app follows each. */
  function change(changeToken?: () => Promise<void>): Promise<void> {
    const done = turn.then(changeToken).then(followStoredToken);
    turn = done.catch(() => undefined);
    return done;
  }

  const first = await open(await takeOverDevice());
  const current = createStore(() => first);
  const revoker = startRevoker(serverUrl);
  const stopFollowing = onSecretsChangedElsewhere(() => void change());

  return {
    current,
    signIn: (token) => change(() => storeToken(token)),
    signOut: () => change(retireToken).then(revoker.wake),
    stop() {
      stopFollowing();
      revoker.stop();
      current.getState().close();
    },
  };
}
