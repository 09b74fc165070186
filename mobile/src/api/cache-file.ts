import { MINUTE_MS } from '@minha-luz/core/time/days';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import type { Folder } from '../device/folder';

const KEPT_OF_A_KIND = 20;

/** An answer that comes back unchanged is stored again only this often, for the sake of its age. */
const RESTAMP_MS = 5 * MINUTE_MS;

type Entry = DehydratedState['queries'][number];

/** A kind is a key's first part: a route, or the drafts. */
function latestOfEachKind(entries: Entry[]): Entry[] {
  const counts = new Map<unknown, number>();
  return [...entries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [kind] }) => {
      const newer = counts.get(kind) ?? 0;
      counts.set(kind, newer + 1);
      return newer < KEPT_OF_A_KIND;
    });
}

function withFirstPageOnly(entry: Entry): Entry {
  if (entry.queryType !== 'infinite') return entry;
  const { pages, pageParams } = entry.state.data as InfiniteData<unknown>;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...entry, state: { ...entry.state, data } };
}

/** Writes a bounded part of what it is given, and only when that has changed. */
function sparingly(persister: Persister): Persister {
  let written: Map<string, Entry['state']> | undefined;

  // The cache keeps the same object when an answer equals the last one.
  function isWritten({ queryHash, state }: Entry): boolean {
    const last = written?.get(queryHash);
    if (!last) return false;
    return last.data === state.data && state.dataUpdatedAt - last.dataUpdatedAt < RESTAMP_MS;
  }

  return {
    ...persister,
    async persistClient(client) {
      const kept = latestOfEachKind(client.clientState.queries);
      if (kept.length === written?.size && kept.every(isWritten)) return;
      written = new Map(kept.map(({ queryHash, state }) => [queryHash, state]));
      const clientState = { mutations: [], queries: kept.map(withFirstPageOnly) };
      await persister.persistClient({ ...client, clientState });
    },
  };
}

/**
 * Fills the cache from a file, and from then on keeps there the `offline` queries that belong in
 * it, until the function that it gives back is called.
 */
export async function keepInFile(
  queryClient: QueryClient,
  folder: Folder,
  file: string,
  belongs: (query: Query) => boolean,
): Promise<() => void> {
  const persister = createAsyncStoragePersister({
    key: file,
    throttleTime: 200,
    storage: { getItem: folder.readText, setItem: folder.write, removeItem: folder.remove },
  });
  // An unreadable file is discarded by the library, and the app starts without it.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(
    () => undefined,
  );
  return persistQueryClientSubscribe({
    queryClient,
    persister: sparingly(persister),
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.meta?.offline === true && query.state.data !== undefined && belongs(query),
    },
  });
}
