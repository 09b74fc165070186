import { type Receipt, requestIdReused } from '@minha-luz/core/api/protocols';
import type { Call } from '@minha-luz/core/http/client';
import type { Route, RouteInput } from '@minha-luz/core/http/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useSession } from '../runtime/runtime';
import { useOutcome } from '../ui/use-outcome';
import { isTransient } from './client';
import { useDraft } from './drafts';

export type Submission<Input> = UseMutationResult<Receipt, Error, Input>;

/** A submission that takes this route's body, less the request id. */
export type SubmissionTo<R extends Route> =
  RouteInput<R> extends { body: infer Body } ? Submission<Omit<Body, 'requestId'>> : never;

export type Attempt = Pick<Submission<never>, 'isPending' | 'error'>;

/**
 * Sent, with the outcome unknown. The read behind a form rests meanwhile, or it would find this
 * very request under way and take away the form with its retry.
 */
export function isUnanswered({ isPending, error }: Attempt): boolean {
  return isPending || (error !== null && isTransient(error));
}

/**
 * Sends a request that makes a protocol. Until the outcome is known its id stays with the draft,
 * so sending it again takes effect once, after leaving the screen or a restart too.
 */
export function useSubmission<Input>(
  send: (call: Call, input: Input & { requestId: string }) => Promise<Receipt>,
  /** For how long the same input is the same request, if not for as long as a draft lasts. */
  sameRequestMs?: number,
): Submission<Input> {
  const { call, queryClient } = useSession();
  const draft = useDraft();
  const unansweredId = useDraft<string>('request-id', sameRequestMs);
  const outcome = useOutcome();

  function sendAs(requestId: string, input: Input): Promise<Receipt> {
    unansweredId.keep(requestId);
    return send(call, { ...input, requestId });
  }

  return useMutation({
    async mutationFn(input) {
      try {
        return await sendAs(unansweredId.read() ?? randomUUID(), input);
      } catch (error) {
        if (!requestIdReused.matches(error)) throw error;
        // The unanswered request did arrive, and this one says something else.
        return sendAs(randomUUID(), input);
      }
    },
    onSuccess(receipt) {
      unansweredId.forget();
      draft.forget();
      // A form that is about to give way to the protocol's page need not be read again.
      void queryClient.invalidateQueries({ refetchType: outcome.isAwaited() ? 'none' : 'active' });
      outcome.showReceipt(receipt);
    },
    onError(error) {
      outcome.showFailure(error);
      if (isTransient(error)) return;
      unansweredId.forget();
      void queryClient.invalidateQueries();
    },
  });
}
