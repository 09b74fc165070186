import type { Receipt } from '@minha-luz/core/api/protocols';
import type { Call } from '@minha-luz/core/http/client';
import type { Route, RouteInput } from '@minha-luz/core/http/route';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { useRef } from 'react';

import { useSession } from '../runtime/runtime';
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
 * Sends a request that makes a protocol, and ends on that protocol's page. While the outcome is
 * unknown, the same input goes under the same request id, so a retry takes effect once.
 */
export function useSubmission<Input>(
  send: (call: Call, input: Input & { requestId: string }) => Promise<Receipt>,
): Submission<Input> {
  const { call, queryClient } = useSession();
  const navigation = useNavigation();
  const draft = useDraft();
  const unanswered = useRef<{ input: string; requestId: string }>(null);

  return useMutation({
    mutationFn(input) {
      const json = JSON.stringify(input);
      if (unanswered.current?.input !== json)
        unanswered.current = { input: json, requestId: randomUUID() };
      return send(call, { ...input, requestId: unanswered.current.requestId });
    },
    onSettled(receipt, error) {
      if (error && isTransient(error)) return;
      unanswered.current = null;
      if (receipt) draft.forget();
      void queryClient.invalidateQueries({ refetchType: receipt ? 'none' : 'active' });
      if (!receipt || !navigation.isFocused()) return;
      router.replace(
        `/protocols/${receipt.protocol.number}?sent=${receipt.repeated ? 'again' : 'now'}`,
      );
    },
  });
}
