import * as v from 'valibot';

import { Email } from '../formats/contact';
import { NewPassword } from '../formats/password';
import { TaxId } from '../formats/tax-id';
import { blankOr } from '../formats/text';
import { defineRoute } from '../http/route';
import { OneTimeCode, sendingRefusals, wrongCode } from './codes';
import { overloaded, rateLimited } from './refusals';
import { DeviceName, proofRequired, SignedIn } from './sessions';

export const SignUp = v.object({
  email: Email,
  taxId: TaxId,
  password: v.optional(blankOr(NewPassword), null),
});
export type SignUp = v.InferOutput<typeof SignUp>;

export const ChosenPassword = v.object({ password: NewPassword });

export const createAccount = defineRoute({
  method: 'POST',
  path: '/accounts',
  summary: 'Sign up. A code is e-mailed, and the account exists once that code is used',
  public: true,
  body: SignUp,
  status: 202,
  refusals: [...sendingRefusals, overloaded],
});

export const confirmAccount = defineRoute({
  method: 'POST',
  path: '/accounts/confirmations',
  summary: "Use a sign-up's code and restate the sign-up, so that no stranger's can take its place",
  public: true,
  body: v.object({ ...SignUp.entries, code: OneTimeCode, deviceName: DeviceName }),
  response: SignedIn,
  refusals: [wrongCode, overloaded],
});

export const getAccount = defineRoute({
  method: 'GET',
  path: '/account',
  summary: "The caller's account",
  response: v.object({
    email: v.string(),
    taxId: v.string(),
    mobile: v.nullable(v.string()),
    hasPassword: v.boolean(),
  }),
});
export type Account = v.InferOutput<typeof getAccount.response>;

export const setPassword = defineRoute({
  method: 'PUT',
  path: '/account/password',
  summary: "Set or change the password, which ends the account's other sessions",
  body: ChosenPassword,
  refusals: [proofRequired, rateLimited, overloaded],
});

export const resetPassword = defineRoute({
  method: 'POST',
  path: '/password-resets',
  summary: 'Sign in by code and replace a forgotten password, which ends all other sessions',
  public: true,
  body: v.object({
    email: Email,
    code: OneTimeCode,
    password: NewPassword,
    deviceName: DeviceName,
  }),
  response: SignedIn,
  refusals: [wrongCode, overloaded],
});
