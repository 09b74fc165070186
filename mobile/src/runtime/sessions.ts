import { signOut as signOutRoute } from '@minha-luz/core/api/sessions';
import type { Call } from '@minha-luz/core/http/client';
import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import { type Cache, openCache } from '../api/cache';
import { createApiClient, isTransient } from '../api/client';
import { type Folder, openFolder, removeFoldersExcept } from '../device/folder';
import { readSecret, writeSecret } from '../device/secrets';

const TOKEN = 'session-token';
const TOKENS_TO_REVOKE = 'tokens-to-revoke';

/**
 * One sign-in, or a visitor's stay. Each has its own client, cache and folder, so an answer that
 * arrives late has no way into the next person's screens.
 */
export interface Session extends Cache {
  token: string | null;
  call: Call;
  folder: Folder;
}

export interface Sessions {
  current: StoreApi<Session>;
  signIn: (token: string) => Promise<void>;
  /** Works offline: the server is told when it can next be reached. */
  signOut: () => Promise<void>;
}

/** The stored sign-in, for work that runs with no screen. */
export async function readStoredSession(): Promise<Pick<Session, 'token' | 'folder'>> {
  const token = await readSecret(TOKEN);
  // The signature's tail tells sessions apart, and is far too little of it to sign in with.
  return { token, folder: openFolder(token?.slice(-12) ?? 'visitor') };
}

async function readTokensToRevoke(): Promise<string[]> {
  return (await readSecret(TOKENS_TO_REVOKE))?.split(' ') ?? [];
}

async function revokeEndedSessions(serverUrl: string): Promise<void> {
  for (const token of await readTokensToRevoke()) {
    try {
      await createApiClient(serverUrl, token)(signOutRoute);
    } catch (error) {
      if (isTransient(error)) return;
    }
    const others = (await readTokensToRevoke()).filter((other) => other !== token);
    await writeSecret(TOKENS_TO_REVOKE, others.join(' ') || null);
  }
}

export async function restoreSessions(serverUrl: string): Promise<Sessions> {
  async function open(): Promise<Session> {
    const { token, folder } = await readStoredSession();
    await removeFoldersExcept(folder.name);
    const call = createApiClient(serverUrl, token, () => {
      if (current.getState().token === token) void switchTo(null);
    });
    return { token, folder, call, ...(await openCache(folder)) };
  }

  async function switchTo(token: string | null): Promise<void> {
    await writeSecret(TOKEN, token);
    const next = await open();
    const previous = current.getState();
    current.setState(next, true);
    previous.close();
  }

  const first = await open();
  const current = createStore(() => first);
  const revoke = (): void => void revokeEndedSessions(serverUrl);
  onlineManager.subscribe(revoke);
  revoke();

  return {
    current,
    signIn: switchTo,
    async signOut() {
      const ended = [...(await readTokensToRevoke()), current.getState().token];
      await writeSecret(TOKENS_TO_REVOKE, ended.join(' '));
      await switchTo(null);
      revoke();
    },
  };
}
