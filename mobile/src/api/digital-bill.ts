import {
  type BillDelivery,
  changeBillDelivery,
  getBillDelivery,
} from '@minha-luz/core/api/digital-bill';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { type Submission, useSubmission } from './use-submission';

export function useBillDelivery(id: string): UseQueryResult<BillDelivery> {
  return useApiQuery(getBillDelivery, { params: { id } }, { offline: true });
}

export function useChangeBillDelivery(id: string): Submission<{ email: string | null }> {
  return useSubmission((call, body) => call(changeBillDelivery, { params: { id }, body }));
}
