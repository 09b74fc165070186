import type { Route } from '@minha-luz/core/http/route';
import type { QueryFilters, QueryKey } from '@tanstack/react-query';

/** Where the cache has a route's answer. As a filter, one with no input matches them all. */
export function keyOf({ path }: Route, input?: object): QueryKey {
  return input ? [path, input] : [path];
}

export function readsOf(...routes: Route[]): QueryFilters {
  return { predicate: ({ queryKey }) => routes.some(({ path }) => path === queryKey[0]) };
}

// The cache also has what the customer typed and chose, so that it ends with the session too.
export const DRAFT = 'draft';
export const CURRENT_UNIT = 'current-unit';
