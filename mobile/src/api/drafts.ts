import type { UnlinkedOutageReport } from '@minha-luz/core/api/outages';
import type { QueryKey } from '@tanstack/react-query';
import { useRoute } from 'expo-router';
import { createContext, use, useMemo } from 'react';
import type * as v from 'valibot';

import { useSession } from '../runtime/runtime';
import { DRAFT_KEPT_MS } from './cache';
import { DRAFT } from './keys';

/** The id of the unit that the forms inside are about. Each unit has its own drafts. */
export const DraftUnit = createContext<string | null>(null);

/** In place of a unit's id, for a form about one that is typed in and not linked. */
export const TYPED_UNIT = '(typed)';

export function keyOfDrafts(unitId: string | null): QueryKey {
  return unitId === null ? [DRAFT] : [DRAFT, { unitId }];
}

interface Draft<Value> {
  read: () => Value | undefined;
  keep: (value: Value) => void;
  forget: () => void;
}

function useNamedDraft<Value>(
  unitId: string | null,
  name: string,
  keptMs = DRAFT_KEPT_MS,
): Draft<Value> {
  const { queryClient } = useSession();
  return useMemo(() => {
    const queryKey = [...keyOfDrafts(unitId), name];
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
  }, [queryClient, unitId, name, keptMs]);
}

/**
 * What was typed on this screen and not sent, or another `part` of that unfinished work. It
 * outlives a restart, and ends with the session.
 */
export function useDraft<Value>(part?: string, keptMs?: number): Draft<Value> {
  const { name } = useRoute();
  return useNamedDraft(use(DraftUnit), part ? `${name}#${part}` : name, keptMs);
}

/** The forms that another screen may fill in, by the name of their route. */
interface Prefillable {
  '(account)/report-outage': v.InferInput<typeof UnlinkedOutageReport>;
  '(entrance)/create-account': { email: string };
}

/** Passes on what was typed through the next form's draft, since an address stays in the history. */
export function usePrefill<Name extends keyof Prefillable>(
  name: Name,
  unitId: string | null = null,
): (fields: Partial<Prefillable[Name]>) => void {
  const draft = useNamedDraft<object>(unitId, name);
  return (fields) => draft.keep({ ...draft.read(), ...fields });
}
