import { listBoundaries } from '@minha-luz/core/api/reference-data';
import type { RouteOutput } from '@minha-luz/core/http/route';
import { useQuery } from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { keyOf } from './keys';

type Outlines = RouteOutput<typeof listBoundaries>;

const NONE: Outlines = { boundaries: [], credits: [] };

/**
 * The map does without outlines until they come. They are read once, and are not stored: they would
 * be most of the file that every start reads and every change rewrites.
 */
export function useBoundaries(): Outlines {
  const { call } = useSession();
  const { data = NONE } = useQuery({
    queryKey: keyOf(listBoundaries),
    queryFn: () => call(listBoundaries),
    staleTime: 'static',
    gcTime: Infinity,
  });
  return data;
}
