import { signInRequired } from '@minha-luz/core/api/refusals';
import { type Call, createClient } from '@minha-luz/core/http/client';
import { Refusal } from '@minha-luz/core/http/refusal';
import { isValiError } from 'valibot';

// Longer than the ten seconds that the server gives the utility, so that its 503 arrives first.
const TIMEOUT_MS = 15_000;
// For a file in either direction, on a weak signal.
const TRANSFER_TIMEOUT_MS = 90_000;

/** The server was not heard: no network, a time-out, or some proxy's page in its place. */
export class NoAnswer extends Error {}

/** Whether the same call may yet succeed: no answer came, or the server asked for patience. */
export function isTransient(error: unknown): boolean {
  return !(error instanceof Refusal) || error.status >= 500;
}

export function createApiClient(
  serverUrl: string,
  token: string | null,
  onSessionEnded?: () => void,
): Call {
  return createClient(async ({ route, target, headers, body }, read) => {
    const attempt = new AbortController();
    const timer = setTimeout(
      () => attempt.abort(),
      (route.file ?? route.maxBodyBytes) ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS,
    );
    // A public read goes without the token, so that a CDN may answer it.
    const signed = token !== null && !route.public;
    try {
      const response = await fetch(`${serverUrl}/api${target}`, {
        method: route.method,
        headers: signed ? { ...headers, authorization: `Bearer ${token}` } : headers,
        body,
        signal: attempt.signal,
      });
      return await read(response);
    } catch (error) {
      if (signed && signInRequired.matches(error)) onSessionEnded?.();
      if (error instanceof Refusal || isValiError(error)) throw error;
      throw new NoAnswer(`${route.method} ${route.path}`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  });
}
