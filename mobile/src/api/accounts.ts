import {
  type Account,
  confirmAccount,
  createAccount,
  getAccount,
  resetPassword,
  setPassword,
  type SignUp,
} from '@minha-luz/core/api/accounts';
import type { SignedIn } from '@minha-luz/core/api/sessions';
import type { RouteInput } from '@minha-luz/core/http/route';
import type { UseQueryResult } from '@tanstack/react-query';

import { type Entry, useEntry } from './sessions';
import { useApiQuery } from './use-api-query';
import { type Change, useChange } from './use-change';
import { type CodeRequest, useCodeRequest } from './use-code-request';

export function useAccount(): UseQueryResult<Account> {
  return useApiQuery(getAccount, {}, { offline: true });
}

export function useCreateAccount(): CodeRequest<SignUp> {
  return useCodeRequest((call, body) => call(createAccount, { body }));
}

export function useConfirmAccount(
  beforeEntering: (answer: SignedIn) => void,
): Entry<SignUp & { code: string }> {
  return useEntry((call, body) => call(confirmAccount, { body }), beforeEntering);
}

export function useResetPassword(
  beforeEntering: () => void,
): Entry<RouteInput<typeof resetPassword>['body']> {
  return useEntry((call, body) => call(resetPassword, { body }), beforeEntering);
}

export function useSetPassword(onDone: () => void): Change<{ password: string }> {
  return useChange((call, body) => call(setPassword, { body }), onDone);
}
