import type { Recipient } from '@minha-luz/core/api/codes';
import {
  DEVICE_NAME_MAX_LENGTH,
  endOtherSessions,
  endSession,
  listSessions,
  type OpenSession,
  proveIdentity,
  requestProofCode,
  requestSignInCode,
  type SignedIn,
  signIn,
} from '@minha-luz/core/api/sessions';
import type { Call } from '@minha-luz/core/http/client';
import type { RouteInput } from '@minha-luz/core/http/route';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import Constants from 'expo-constants';

import { useRuntime, useSession } from '../runtime/runtime';
import { useApiQuery } from './use-api-query';
import { type Change, useChange } from './use-change';
import { type CodeRequest, useCodeRequest } from './use-code-request';

export type Entry<Input> = UseMutationResult<void, Error, Input>;

/** A call that ends in a new session, with which every screen starts afresh. */
export function useEntry<Input>(
  send: (call: Call, body: Input & { deviceName?: string }) => Promise<SignedIn>,
  beforeEntering?: (answer: SignedIn) => void,
): Entry<Input> {
  const { sessions } = useRuntime();
  const { call } = useSession();
  return useMutation({
    async mutationFn(input) {
      const deviceName = Constants.deviceName?.slice(0, DEVICE_NAME_MAX_LENGTH);
      const answer = await send(call, { ...input, deviceName });
      beforeEntering?.(answer);
      await sessions.signIn(answer.token);
    },
  });
}

export function useSignIn(): Entry<RouteInput<typeof signIn>['body']> {
  return useEntry((call, body) => call(signIn, { body }));
}

export function useSignInCode(): CodeRequest<Recipient> {
  return useCodeRequest((call, body) => call(requestSignInCode, { body }));
}

export function useProofCode(): CodeRequest<Recipient> {
  return useCodeRequest((call, to) =>
    call(requestProofCode, { body: { by: 'email' in to ? 'email' : 'mobile' } }),
  );
}

export function useProveIdentity(
  onProved: () => void,
): Change<RouteInput<typeof proveIdentity>['body']> {
  return useChange((call, body) => call(proveIdentity, { body }), onProved);
}

export function useOpenSessions(): UseQueryResult<{ sessions: OpenSession[] }> {
  return useApiQuery(listSessions, {});
}

export function useEndSession(sessionId: string, onDone: () => void): Change {
  return useChange((call) => call(endSession, { params: { sessionId } }), onDone);
}

export function useEndOtherSessions(onDone: () => void): Change {
  return useChange((call) => call(endOtherSessions), onDone);
}
