import * as v from 'valibot';

import { defineRefusal } from '../http/refusal';

// Refusals that any route may give. The others are declared beside their routes.

export const invalidInput = defineRefusal('invalid_input', 400, 'The input is not valid', {
  fields: v.array(v.object({ field: v.string(), code: v.string() })),
});

export const signInRequired = defineRefusal('sign_in_required', 401, 'Sign in first');

export const notFound = defineRefusal('not_found', 404, 'There is no such thing for this caller');

export const tooLarge = defineRefusal('too_large', 413, 'The body is larger than this route takes');

export const rateLimited = defineRefusal('rate_limited', 429, 'Too many attempts', {
  retryAfterSeconds: v.number(),
});

export const internalError = defineRefusal('internal_error', 500, 'The server failed');

export const overloaded = defineRefusal('overloaded', 503, 'The server is past its capacity', {
  retryAfterSeconds: v.number(),
});

export const utilityUnavailable = defineRefusal(
  'utility_unavailable',
  503,
  "The utility's systems did not answer in time",
);
