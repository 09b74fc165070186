import { retryDelayMs } from '@minha-luz/core/rules/back-off';
import { DAY_MS } from '@minha-luz/core/time/days';
import { type Query, QueryClient } from '@tanstack/react-query';

import type { Folder } from '../device/folder';
import { keepInFile } from './cache-file';
import { CURRENT_UNIT, DRAFT } from './keys';
import { deservesRetry } from './setbacks';

/** A screen that opens asks again for whatever is older than this. */
export const FRESH_MS = 10_000;

export const DRAFT_KEPT_MS = DAY_MS;

function isAnswer({ queryKey: [kind] }: Query): boolean {
  return kind !== DRAFT && kind !== CURRENT_UNIT;
}

function isDraftOrChoice({ queryKey: [kind], state }: Query): boolean {
  return kind === DRAFT ? Date.now() - state.dataUpdatedAt < DRAFT_KEPT_MS : kind === CURRENT_UNIT;
}

export interface Cache {
  queryClient: QueryClient;
  close: () => void;
}

/** A session's cache, filled from its folder. Only queries marked `offline` reach the disk. */
export async function openCache(folder: Folder): Promise<Cache> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: FRESH_MS,
        retry: deservesRetry,
        retryDelay: (retries, error) =>
          retryDelayMs({ failures: retries + 1, error, chance: Math.random() }),
      },
      // A write is never held back to fire later, when the customer no longer expects it.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  // Two files, so that a keystroke does not rewrite every bill.
  const stops = await Promise.all([
    keepInFile(queryClient, folder, 'answers.json', isAnswer),
    keepInFile(queryClient, folder, 'drafts.json', isDraftOrChoice),
  ]);
  await queryClient.invalidateQueries();

  return {
    queryClient,
    close() {
      for (const stop of stops) stop();
      queryClient.clear();
    },
  };
}
