import { listNotices } from '@minha-luz/core/api/notices';
import type { Query } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import * as v from 'valibot';

import { useHome } from '../../api/home';
import { useSession } from '../../runtime/runtime';
import { forgetBillPdfs } from '../bills/bill-pdfs';

function isAboutUnit({ queryKey }: Query, unitId: string): boolean {
  const UnitKey = v.looseTuple([
    v.pipe(v.string(), v.startsWith('/units/:id')),
    v.object({ params: v.object({ id: v.literal(unitId) }) }),
  ]);
  return v.is(UnitKey, queryKey);
}

/**
 * Clears the device of each unit that leaves Home's answer, whatever screen is open and whatever
 * ended the access. At a cold start the earlier answer is the cached one.
 */
export function UnitForgetter(): null {
  const { queryClient, folder } = useSession();
  const units = useHome().data?.units;
  const earlier = useRef(units);

  useEffect(() => {
    if (!units) return;
    const remaining = new Set(units.map(({ id }) => id));
    const gone = earlier.current?.filter(({ id }) => !remaining.has(id)) ?? [];
    earlier.current = units;
    for (const { id } of gone) {
      queryClient.removeQueries({ predicate: (query) => isAboutUnit(query, id) });
      void forgetBillPdfs(folder, id);
    }
    if (gone.length > 0) void queryClient.resetQueries({ queryKey: [listNotices.path] });
  }, [units, queryClient, folder]);

  return null;
}
