import { type BillList, listBills } from '@minha-luz/core/api/bills';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';

/** One read serves Debts, History and every bill, so opening any of them keeps all for offline. */
export function useBills(unitId: string): UseQueryResult<BillList> {
  return useApiQuery(listBills, { params: { id: unitId } }, { offline: true, everyMs: MINUTE_MS });
}
