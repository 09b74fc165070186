import type { Route } from '@minha-luz/core/http/route';
import { partialMatchKey, type QueryFilters, type QueryKey } from '@tanstack/react-query';

/** Where the cache has a route's answer. As a filter, one with no input matches them all. */
export function keyOf({ path }: Route, input?: object): QueryKey {
  return input ? [path, input] : [path];
}

export function readsOf(...routes: Route[]): QueryFilters {
  return { predicate: ({ queryKey }) => routes.some(({ path }) => path === queryKey[0]) };
}

/** The answers of every route under one unit's address. */
export function readsOfUnit(unitId: string): QueryFilters {
  return {
    predicate: ({ queryKey: [path, ...input] }) =>
      String(path).startsWith('/units/:id/') &&
      partialMatchKey(input, [{ params: { id: unitId } }]),
  };
}

// The cache also has what the customer typed and chose, so that it ends with the session too.
export const DRAFT = 'draft';
export const CURRENT_UNIT = 'current-unit';
