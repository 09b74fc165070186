import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import * as v from 'valibot';

const checked = new WeakSet<Query>();

/**
 * An answer on the device may have been stored by an earlier release, in a shape that would crash
 * this one. Each is checked before its first use, so an update keeps offline all that still fits.
 */
export function dropIfMisshapen(
  queryClient: QueryClient,
  queryKey: QueryKey,
  shape: v.GenericSchema,
): void {
  const cache = queryClient.getQueryCache();
  const query = cache.get(hashKey(queryKey));
  if (!query || checked.has(query)) return;

  checked.add(query);
  if (!v.is(v.optional(shape), query.state.data)) cache.remove(query);
}
