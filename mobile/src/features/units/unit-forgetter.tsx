import { listBills } from '@minha-luz/core/api/bills';
import { getBillDelivery } from '@minha-luz/core/api/digital-bill';
import { getDueDayTerms } from '@minha-luz/core/api/due-day';
import { listPeople } from '@minha-luz/core/api/family';
import { listNotices } from '@minha-luz/core/api/notices';
import { getReconnectionTerms } from '@minha-luz/core/api/reconnection';
import { getReadingTerms } from '@minha-luz/core/api/self-reading';
import { listContactsOnFile } from '@minha-luz/core/api/units';
import { useEffect, useRef } from 'react';

import { keyOfDrafts } from '../../api/drafts';
import { useHome } from '../../api/home';
import { keyOf } from '../../api/keys';
import { useSession } from '../../runtime/runtime';
import { forgetBillPdfs } from '../bills/bill-pdfs';

const UNIT_READS = [
  listBills,
  getBillDelivery,
  getDueDayTerms,
  getReadingTerms,
  getReconnectionTerms,
  listContactsOnFile,
  listPeople,
];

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
      for (const route of UNIT_READS)
        queryClient.removeQueries({ queryKey: keyOf(route, { params: { id } }) });
      queryClient.removeQueries({ queryKey: keyOfDrafts(id) });
      void forgetBillPdfs(folder, id);
    }
    if (gone.length > 0) void queryClient.resetQueries({ queryKey: keyOf(listNotices) });
  }, [units, queryClient, folder]);

  return null;
}
