import * as v from 'valibot';

import { Email, Mobile } from '../formats/contact';
import { defineRefusal } from '../http/refusal';
import { rateLimited } from './refusals';

export const CODE_MINUTES = 10;

/** A long code is sent in place of a short one when someone may be guessing. */
export const CODE_DIGITS = { short: 6, long: 16 };

export const OneTimeCode = v.pipe(
  v.string(),
  v.maxLength(64, 'invalid_code'),
  v.transform((typed) => typed.replace(/[\s.-]/g, '')),
  v.digits('invalid_code'),
  v.check((code) => Object.values(CODE_DIGITS).includes(code.length), 'invalid_code'),
);

export const TypedCode = v.object({ code: OneTimeCode });

/** Where a code goes. */
export const Recipient = v.union([v.object({ email: Email }), v.object({ mobile: Mobile })]);
export type Recipient = v.InferOutput<typeof Recipient>;

/** One field that takes either. */
export const TypedRecipient = v.message(
  v.pipe(
    v.string(),
    v.transform((typed) => (/[a-z@]/i.test(typed) ? { email: typed } : { mobile: typed })),
    v.check((recipient) => v.is(Recipient, recipient)),
    Recipient,
  ),
  'invalid_recipient',
);

export function addressOf(recipient: Recipient): string {
  return 'email' in recipient ? recipient.email : recipient.mobile;
}

export const wrongCode = defineRefusal(
  'wrong_code',
  401,
  'The code is wrong, used, expired or out of tries',
);

export const codesAlreadySent = defineRefusal(
  'codes_already_sent',
  429,
  'No new code was sent, since those sent before still work',
  { retryAfterSeconds: v.number() },
);

export const codeNotSent = defineRefusal('code_not_sent', 503, 'The code could not be sent');

/** What any route that sends a code may be refused with. */
export const sendingRefusals = [codesAlreadySent, codeNotSent, rateLimited] as const;
