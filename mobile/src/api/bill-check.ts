import { checkPaymentCode, type CodeCheck } from '@minha-luz/core/api/bill-check';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';

export function useCodeCheck(): UseMutationResult<CodeCheck, Error, { code: string }> {
  const { call } = useSession();
  return useMutation({ mutationFn: (body) => call(checkPaymentCode, { body }) });
}
