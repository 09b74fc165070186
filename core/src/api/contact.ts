import * as v from 'valibot';

import { Email, Landline, Mobile } from '../formats/contact';
import { RecordId } from '../formats/ids';
import { blankOr } from '../formats/text';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { OneTimeCode, Recipient, sendingRefusals, wrongCode } from './codes';
import { decisionRefusals, Receipt, RequestId } from './protocols';
import { proofRequired } from './sessions';

export const ContactData = v.object({
  email: Email,
  mobile: blankOr(Mobile),
  landline: blankOr(Landline),
});
export type ContactData = v.InferOutput<typeof ContactData>;

export const contactNotConfirmed = defineRefusal(
  'contact_not_confirmed',
  403,
  'A new e-mail or mobile must first be confirmed by a code',
);

export const emailInUse = defineRefusal('email_in_use', 409, 'Another account has this e-mail');

export const getContact = defineRoute({
  method: 'GET',
  path: '/contact',
  summary: "The caller's contact data, and the units whose records a change would reach",
  response: v.object({
    contact: ContactData,
    /** False where the distributor sends no SMS. A mobile is then only passed on to the utility. */
    confirmsMobile: v.boolean(),
    unitIds: v.array(RecordId),
    unverifiedUnitIds: v.array(RecordId),
    /** Whether the utility has other details than these for any of `unitIds`. */
    differsOnFile: v.boolean(),
  }),
});
export type ContactStatus = v.InferOutput<typeof getContact.response>;

export const requestContactCode = defineRoute({
  method: 'POST',
  path: '/contact/codes',
  summary: 'Send a code to a new e-mail or mobile',
  body: Recipient,
  status: 202,
  refusals: [proofRequired, ...sendingRefusals],
});

export const confirmContact = defineRoute({
  method: 'POST',
  path: '/contact/confirmations',
  summary: "Make a new e-mail or mobile the account's own. The old one is told",
  body: v.object({ recipient: Recipient, code: OneTimeCode }),
  response: getContact.response,
  refusals: [wrongCode, emailInUse],
});

export const changeContact = defineRoute({
  method: 'POST',
  path: '/contact/changes',
  summary: 'Save the contact data and send it to the utility',
  body: v.object({ requestId: RequestId, ...ContactData.entries }),
  response: Receipt,
  refusals: [contactNotConfirmed, proofRequired, ...decisionRefusals],
});
