import { DAY_MS } from '@minha-luz/core/time/days';
import { useRoute } from 'expo-router';
import { useMemo } from 'react';

import { useSession } from '../runtime/runtime';

const KEPT_MS = DAY_MS;

interface Draft<Values> {
  read: () => Values | undefined;
  keep: (values: Values) => void;
  forget: () => void;
}

/** What was typed on this screen and not sent. It outlives a restart, and ends with the session. */
export function useDraft<Values>(): Draft<Values> {
  const { queryClient } = useSession();
  const { name } = useRoute();
  return useMemo(() => {
    const queryKey = ['draft', name];
    return {
      read() {
        const kept = queryClient.getQueryState<Values>(queryKey);
        return kept && Date.now() - kept.dataUpdatedAt < KEPT_MS ? kept.data : undefined;
      },
      keep(values) {
        queryClient.setQueryDefaults(queryKey, { gcTime: Infinity, meta: { offline: true } });
        queryClient.setQueryData(queryKey, values);
      },
      forget: () => queryClient.removeQueries({ queryKey }),
    };
  }, [queryClient, name]);
}
