import { signOut } from '@minha-luz/core/api/sessions';
import { retryDelayMs } from '@minha-luz/core/rules/back-off';
import { onlineManager } from '@tanstack/react-query';

import { createApiClient, isTransient } from '../api/client';
import { readSecret, writeSecret } from '../device/secrets';
import { readToken, storeToken } from './stored-session';

const TOKENS_TO_REVOKE = 'tokens-to-revoke';

async function readTokensToRevoke(): Promise<string[]> {
  // A list that cannot be read must not stand in the way of a sign-out.
  return (await readSecret(TOKENS_TO_REVOKE).catch(() => null))?.split(' ') ?? [];
}

/** Takes the stored token out of use, even one that cannot be read or kept to tell the server. */
export async function retireToken(): Promise<void> {
  try {
    const token = await readToken();
    if (token)
      await writeSecret(TOKENS_TO_REVOKE, [...(await readTokensToRevoke()), token].join(' '));
  } catch {
    // Its session lapses by itself, and can be ended from another device.
  }
  await storeToken(null);
}

async function revokeRetiredTokens(serverUrl: string): Promise<void> {
  for (const token of await readTokensToRevoke()) {
    try {
      await createApiClient(serverUrl, token)(signOut);
    } catch (error) {
      if (isTransient(error)) throw error;
    }
    const others = (await readTokensToRevoke()).filter((other) => other !== token);
    await writeSecret(TOKENS_TO_REVOKE, others.join(' ') || null);
  }
}

interface Revoker {
  wake: () => void;
  stop: () => void;
}

/** Tells the server of the retired tokens, and keeps trying until it has heard. */
export function startRevoker(serverUrl: string): Revoker {
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function attempt(number: number): void {
    clearTimeout(retry);
    if (!onlineManager.isOnline()) return;
    revokeRetiredTokens(serverUrl).catch((error: unknown) => {
      clearTimeout(retry);
      if (stopped) return;
      const delayMs = retryDelayMs({ failures: number, error, chance: Math.random() });
      retry = setTimeout(() => attempt(number + 1), delayMs);
    });
  }

  const wake = (): void => attempt(1);
  const stopWatchingNetwork = onlineManager.subscribe(wake);
  wake();
  return {
    wake,
    stop() {
      stopped = true;
      stopWatchingNetwork();
      clearTimeout(retry);
    },
  };
}
