import { codesAlreadySent } from '@minha-luz/core/api/codes';
import type { Call } from '@minha-luz/core/http/client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';

export type CodeRequest<Input> = UseMutationResult<Input, Error, Input> & {
  resend: (input: Input) => Promise<void>;
};

/** Asks for a one-time code. Until it is reset, `data` holds the input that a code is out for. */
export function useCodeRequest<Input>(
  send: (call: Call, input: Input) => Promise<void>,
): CodeRequest<Input> {
  const { call } = useSession();
  const request = useMutation({
    async mutationFn(input: Input) {
      try {
        await send(call, input);
      } catch (error) {
        if (!codesAlreadySent.matches(error)) throw error;
      }
      return input;
    },
  });
  return { ...request, resend: (input) => send(call, input) };
}
