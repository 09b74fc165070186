import { findByArea } from '@minha-luz/core/rules/area-search';
import type { Shutdown } from '@minha-luz/core/utility/records';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Searches on the device, so that it works offline and a storm's readers share the server's pages. */
export function useAreaSearch(
  shutdowns: Shutdown[],
  typed: string,
  { hasNextPage, isFetching, isPaused, isError, fetchNextPage }: UseInfiniteQueryResult,
): Shutdown[] {
  const wantsMore = typed !== '' && hasNextPage && !isFetching && !isPaused && !isError;
  useEffect(() => {
    if (wantsMore) void fetchNextPage();
  }, [wantsMore, fetchNextPage, shutdowns.length]);
  return findByArea(shutdowns, typed);
}
