import type { QueryKey } from '@tanstack/react-query';
import { useRoute } from 'expo-router';
import { createContext, use, useMemo } from 'react';

import { useSession } from '../runtime/runtime';
import { DRAFT_KEPT_MS } from './cache';
import { DRAFT } from './keys';

/** The id of the unit that the forms inside are about. Each unit has its own drafts. */
export const DraftUnit = createContext<string | null>(null);

export function keyOfDrafts(unitId: string | null): QueryKey {
  return unitId === null ? [DRAFT] : [DRAFT, { unitId }];
}

interface Draft<Value> {
  read: () => Value | undefined;
  keep: (value: Value) => void;
  forget: () => void;
}

/**
 * What was typed on this screen and not sent, or another `part` of that unfinished work. It
 * outlives a restart, and ends with the session.
 */
export function useDraft<Value>(part?: string, keptMs = DRAFT_KEPT_MS): Draft<Value> {
  const { queryClient } = useSession();
  const { name } = useRoute();
  const unitId = use(DraftUnit);
  return useMemo(() => {
    const queryKey = [...keyOfDrafts(unitId), part ? `${name}#${part}` : name];
    return {
      read() {
        const kept = queryClient.getQueryState<Value>(queryKey);
        return kept && Date.now() - kept.dataUpdatedAt < keptMs ? kept.data : undefined;
      },
      keep(value) {
        queryClient.setQueryDefaults([DRAFT], { gcTime: Infinity, meta: { offline: true } });
        queryClient.setQueryData(queryKey, value);
      },
      forget: () => queryClient.removeQueries({ queryKey }),
    };
  }, [queryClient, unitId, name, part, keptMs]);
}
