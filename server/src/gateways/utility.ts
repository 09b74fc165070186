import { utilityUnavailable } from '@minha-luz/core/api/refusals';
import { type Call, createClient } from '@minha-luz/core/http/client';
import { Refusal } from '@minha-luz/core/http/refusal';
import { fetch } from 'undici';

const UTILITY_TIMEOUT_MS = 10_000;
/** What a firewall or a parser answers to one odd request. */
const CONTENT_STATUSES: unknown[] = [400, 403, 413, 422, 500];

export interface UtilityAddress {
  url: string;
  apiKey: string;
  timeoutMs?: number;
}

/**
 * Calls a route of `utilityContract`. Besides that route's own refusals there is one way to fail,
 * `utilityUnavailable`, whose `cause` says whether it was silence, an error or garbage.
 */
export interface Utility {
  call: Call;
  /** For a caller that cannot wait the usual ten seconds. */
  until: (signal: AbortSignal) => Call;
}

export function createUtility({
  url,
  apiKey,
  timeoutMs = UTILITY_TIMEOUT_MS,
}: UtilityAddress): Utility {
  const until = (signal?: AbortSignal): Call =>
    createClient(async ({ route, target, headers, body }, read) => {
      const attempt = new AbortController();
      const giveUp = (): void => {
        attempt.abort();
      };
      // AbortSignal.any would say this, but in Node 20 it lets a time-out be garbage-collected.
      const timer = setTimeout(giveUp, timeoutMs);
      signal?.addEventListener('abort', giveUp);
      let upstreamStatus: number | undefined;
      try {
        signal?.throwIfAborted();
        const response = await fetch(url.replace(/\/$/, '') + target, {
          method: route.method,
          headers: { ...headers, authorization: `Bearer ${apiKey}` },
          body,
          redirect: 'error',
          signal: attempt.signal,
        });
        upstreamStatus = response.status;
        return await read(response);
      } catch (cause) {
        giveUp();
        const code = cause instanceof Refusal ? cause.code : undefined;
        if (route.refusals?.some((refusal) => refusal.code === code)) throw cause;
        throw Object.assign(utilityUnavailable(), { cause, upstreamStatus });
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', giveUp);
      }
    });
  return { call: until(), until };
}

/** Whether a call may have failed for what it carried, so that one with other content would pass. */
export function mayBeAboutContent(error: unknown): boolean {
  return CONTENT_STATUSES.includes((error as { upstreamStatus?: number }).upstreamStatus);
}
