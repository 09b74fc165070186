import type { Call } from '@minha-luz/core/http/client';
import { type QueryClient, useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { isTransient } from './client';

export type Change<Input = void, Output = void> = UseMutationResult<Output, Error, Input>;

const LONGEST_REREAD_MS = 1500;

/** The write is done, so a read that hangs must not make it look unfinished. */
function rereadBriefly(queryClient: QueryClient): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, LONGEST_REREAD_MS);
    void queryClient.invalidateQueries().finally(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/**
 * A write that makes no protocol. It waits a moment for what is on screen to be read again, so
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
      if (!error || !isTransient(error)) await rereadBriefly(queryClient);
      if (!error) onDone?.();
    },
  });
}
