import { listNotices } from '@minha-luz/core/api/notices';
import { useEffect, useRef } from 'react';

import { keyOfDrafts } from '../../api/drafts';
import { useHome } from '../../api/home';
import { keyOf, readsOfUnit } from '../../api/keys';
import { useSession } from '../../runtime/runtime';
import { forgetBillPdfs } from '../bills/bill-pdfs';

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
      queryClient.removeQueries(readsOfUnit(id));
      queryClient.removeQueries({ queryKey: keyOfDrafts(id) });
      void forgetBillPdfs(folder, id);
    }
    if (gone.length > 0) void queryClient.resetQueries({ queryKey: keyOf(listNotices) });
  }, [units, queryClient, folder]);

  return null;
}
