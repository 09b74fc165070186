import type { Call } from '@minha-luz/core/http/client';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { isTransient } from './client';

export type Change<Input = void, Output = void> = UseMutationResult<Output, Error, Input>;

/**
 * A write that makes no protocol. It ends only when what is on screen has been read again, so
 * that whatever comes next already shows it. A refusal may mean that the screen was out of date.
 */
export function useChange<Input, Output>(
  send: (call: Call, input: Input) => Promise<Output>,
  /** Unlike a callback given to `mutate`, it runs even if the change took the caller off screen. */
  onDone?: () => void,
): Change<Input, Output> {
  const { call, queryClient } = useSession();
  return useMutation({
    mutationFn: (input) => send(call, input),
    async onSettled(_output, error) {
      if (!error || !isTransient(error)) await queryClient.invalidateQueries();
      if (!error) onDone?.();
    },
  });
}
