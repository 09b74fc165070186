import { utilityUnavailable } from '@minha-luz/core/api/refusals';
import { type Call, createClient, type Transport } from '@minha-luz/core/http/client';
import { Refusal } from '@minha-luz/core/http/refusal';
import { fetch } from 'undici';

const UTILITY_TIMEOUT_MS = 10_000;
/** Well under the number of running handlers at which the server starts to shed reads. */
const MAX_WAITING_CUSTOMERS = 100;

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
  /** For a customer's request. While too many are waiting already, it fails at once. */
  call: Call;
  /** The same, for a request that cannot wait the usual ten seconds. */
  until: (signal: AbortSignal) => Call;
  /** For a loop, which no crowd of customers may hold back. */
  inBackground: (stopping: AbortSignal) => Call;
}

function transportTo(
  { url, apiKey, timeoutMs = UTILITY_TIMEOUT_MS }: UtilityAddress,
  signal?: AbortSignal,
): Transport {
  return async ({ route, target, headers, body }, read) => {
    const attempt = new AbortController();
    const giveUp = (): void => {
      attempt.abort();
    };
    // AbortSignal.any would say this, but in Node 20 it lets a time-out be garbage-collected.
    const timer = setTimeout(giveUp, timeoutMs);
    signal?.addEventListener('abort', giveUp);
    try {
      signal?.throwIfAborted();
      const response = await fetch(url.replace(/\/$/, '') + target, {
        method: route.method,
        headers: { ...headers, authorization: `Bearer ${apiKey}` },
        body,
        redirect: 'error',
        signal: attempt.signal,
      });
      return await read(response);
    } catch (cause) {
      giveUp();
      const code = cause instanceof Refusal ? cause.code : undefined;
      if (route.refusals?.some((refusal) => refusal.code === code)) throw cause;
      throw Object.assign(utilityUnavailable(), { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', giveUp);
    }
  };
}

export function createUtility(address: UtilityAddress): Utility {
  let waitingCustomers = 0;
  const until = (signal?: AbortSignal): Call =>
    createClient(async (request, read) => {
      if (waitingCustomers >= MAX_WAITING_CUSTOMERS) throw utilityUnavailable();
      waitingCustomers++;
      return transportTo(address, signal)(request, read).finally(() => waitingCustomers--);
    });
  return {
    call: until(),
    until,
    inBackground: (stopping) => createClient(transportTo(address, stopping)),
  };
}
