import * as v from 'valibot';

import { Email, Mobile } from '../formats/contact';
import { Uuid } from '../formats/ids';
import { Password } from '../formats/password';
import { text } from '../formats/text';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Instant } from '../time/days';
import {
  codesAlreadySent,
  OneTimeCode,
  Recipient,
  sendingRefusals,
  TypedCode,
  wrongCode,
} from './codes';
import { notFound, overloaded, rateLimited } from './refusals';

export const DEVICE_NAME_MAX_LENGTH = 60;

/** How the new session is named in the customer's list. */
export const DeviceName = v.optional(text(DEVICE_NAME_MAX_LENGTH));

export const SignedIn = v.object({ token: v.string(), newAccount: v.boolean() });
export type SignedIn = v.InferOutput<typeof SignedIn>;

export const TypedPassword = v.object({ password: Password });
export const Credentials = v.object({ email: Email, password: Password });

export const wrongPassword = defineRefusal(
  'wrong_password',
  401,
  'The e-mail or the password is wrong',
);

export const proofRequired = defineRefusal(
  'proof_required',
  403,
  'This needs a recent sign-in, or a proof in its place',
);

export const signIn = defineRoute({
  method: 'POST',
  path: '/sessions',
  summary: "Sign in by password or by code. A sign-up's code creates that sign-up's account",
  public: true,
  body: v.union([
    v.object({
      email: Email,
      code: OneTimeCode,
      /** Keeps out the code of a sign-up, which a stranger may have made for this address. */
      existingOnly: v.optional(v.boolean()),
      deviceName: DeviceName,
    }),
    v.object({ mobile: Mobile, code: OneTimeCode, deviceName: DeviceName }),
    v.object({ ...Credentials.entries, deviceName: DeviceName }),
  ]),
  response: SignedIn,
  refusals: [wrongPassword, wrongCode, rateLimited, overloaded],
});

export const requestSignInCode = defineRoute({
  method: 'POST',
  path: '/sign-in-codes',
  summary: 'Send a code to sign in or to reset the password, if the address has an account',
  public: true,
  body: Recipient,
  status: 202,
  refusals: [codesAlreadySent, overloaded],
});

export const signOut = defineRoute({
  method: 'DELETE',
  path: '/sessions/current',
  summary: 'End this session',
});

export const requestProofCode = defineRoute({
  method: 'POST',
  path: '/sessions/current/proof-codes',
  summary: "Send a code to the account's own e-mail or mobile",
  body: v.object({ by: v.picklist(['email', 'mobile']) }),
  status: 202,
  refusals: [notFound, ...sendingRefusals],
});

export const proveIdentity = defineRoute({
  method: 'POST',
  path: '/sessions/current/proofs',
  summary: 'Make this session count as a recent sign-in',
  body: v.union([TypedCode, TypedPassword]),
  refusals: [wrongPassword, wrongCode, rateLimited, overloaded],
});

export const OpenSession = v.object({
  id: Uuid,
  deviceName: v.nullable(v.string()),
  createdAt: Instant,
  /** Recorded once a day at most. */
  lastUsedAt: Instant,
  current: v.boolean(),
});
export type OpenSession = v.InferOutput<typeof OpenSession>;

export const listSessions = defineRoute({
  method: 'GET',
  path: '/sessions',
  summary: "This session, then the account's most recently used ones, up to 50 in all",
  response: v.object({ sessions: v.array(OpenSession) }),
});

export const endSession = defineRoute({
  method: 'DELETE',
  path: '/sessions/:sessionId',
  summary: "End one of the account's sessions",
  params: v.object({ sessionId: Uuid }),
  refusals: [notFound],
});

export const endOtherSessions = defineRoute({
  method: 'DELETE',
  path: '/sessions/others',
  summary: "End all of the account's sessions but this one",
});
