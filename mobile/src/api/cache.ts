import { overloaded } from '@minha-luz/core/api/refusals';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { Folder } from '../device/folder';
import { isTransient } from './client';

const FRESH_MS = 10_000;
const MAX_RETRIES = 2;

/** Doubles each time, and is spread out, so that phones that failed together retry apart. */
function retryDelayMs(failures: number, error: unknown): number {
  const askedMs = overloaded.matches(error) ? error.data.retryAfterSeconds * 1000 : 0;
  return Math.max(askedMs, 500 * 2 ** failures) * (1 + Math.random());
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
        retry: (failures, error) => failures < MAX_RETRIES && isTransient(error),
        retryDelay: retryDelayMs,
      },
      // A write is never held back to fire later, when the customer no longer expects it.
      mutations: { networkMode: 'always' },
      hydrate: { queries: { gcTime: Infinity } },
    },
  });
  const persister = createAsyncStoragePersister({
    key: 'answers.json',
    throttleTime: 200,
    storage: { getItem: folder.readText, setItem: folder.write, removeItem: folder.remove },
  });

  // An unreadable cache is discarded by the library, and the app starts without it.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    () => undefined,
  );
  await queryClient.invalidateQueries();
  const stopSaving = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.offline === true && state.data !== undefined,
    },
  });

  return {
    queryClient,
    close() {
      stopSaving();
      queryClient.clear();
    },
  };
}
