import * as v from 'valibot';

import { UnitNumber } from '../formats/ids';
import { Cents } from '../formats/numbers';
import { TaxId } from '../formats/tax-id';
import { text } from '../formats/text';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { holderOnly, UnitParams } from './access';
import { sendingRefusals, TypedCode, wrongCode } from './codes';
import { HomeUnit } from './home';
import { notFound, rateLimited, utilityUnavailable } from './refusals';

export const MAX_UNITS_AN_ACCOUNT = 1000;
export const NICKNAME_MAX_LENGTH = 30;

export const unitNotFound = defineRefusal(
  'unit_not_found',
  404,
  'Unit not found for this document',
);

export const billAmountNeeded = defineRefusal(
  'bill_amount_needed',
  403,
  'This link also needs the amount of a recent bill',
);

export const linkUndone = defineRefusal(
  'link_undone',
  403,
  "The holder undid this account's link to the unit",
);

export const tooManyUnits = defineRefusal(
  'too_many_units',
  409,
  `An account holds at most ${MAX_UNITS_AN_ACCOUNT} units`,
);

export const noContactOnFile = defineRefusal(
  'no_contact_on_file',
  409,
  'The holder cannot be reached by this channel',
);

export const UnitNumbers = v.object({ unitId: UnitNumber, taxId: TaxId });
export type UnitNumbers = v.InferOutput<typeof UnitNumbers>;

/** The total of one of the unit's last three bills. Nought would be too easy to guess. */
export const BillAmount = v.pipe(Cents, v.minValue(1));

const LinkRequest = v.object({ ...UnitNumbers.entries, billAmountCents: v.optional(BillAmount) });
export type LinkRequest = v.InferOutput<typeof LinkRequest>;

const LinkedUnit = v.object({
  ...v.pick(HomeUnit, ['id', 'address', 'municipalityId', 'supplyStatus']).entries,
  ...v.pick(HomeUnit, ['nickname', 'role', 'confirmed']).entries,
});
export type LinkedUnit = v.InferOutput<typeof LinkedUnit>;

export const linkUnit = defineRoute({
  method: 'POST',
  path: '/units',
  summary: "Link a unit whose holder has the account's tax number. Linking it again is harmless",
  body: LinkRequest,
  response: LinkedUnit,
  refusals: [
    unitNotFound,
    billAmountNeeded,
    linkUndone,
    tooManyUnits,
    rateLimited,
    utilityUnavailable,
  ],
});

export const unlinkUnit = defineRoute({
  method: 'DELETE',
  path: '/units/:id',
  summary: "End the caller's access to a unit, and that of everyone the caller invited to it",
  params: UnitParams,
  refusals: [notFound],
});

export const renameUnit = defineRoute({
  method: 'PATCH',
  path: '/units/:id',
  summary: 'Give a unit a nickname that only the caller sees. A blank one removes it',
  params: UnitParams,
  body: v.object({
    nickname: v.pipe(
      text(NICKNAME_MAX_LENGTH),
      v.transform((typed) => typed.replace(/\s+/g, ' ')),
    ),
  }),
  refusals: [notFound],
});

const Channel = v.picklist(['email', 'sms']);
export type Channel = v.InferOutput<typeof Channel>;

/** Enough of an address for its owner to recognise it: "m•••@example.com". */
const ContactHint = v.object({ channel: Channel, hint: v.string() });
export type ContactHint = v.InferOutput<typeof ContactHint>;

export const listContactsOnFile = defineRoute({
  method: 'GET',
  path: '/units/:id/contacts-on-file',
  summary: 'Where a code that confirms the link can be sent',
  params: UnitParams,
  response: v.object({ contacts: v.array(ContactHint) }),
  refusals: [notFound, holderOnly],
});

export const sendLinkCode = defineRoute({
  method: 'POST',
  path: '/units/:id/confirmation-codes',
  summary: "Send a code to the holder's contact on file",
  params: UnitParams,
  body: v.object({ channel: Channel }),
  status: 202,
  refusals: [notFound, holderOnly, noContactOnFile, ...sendingRefusals],
});

export const confirmLink = defineRoute({
  method: 'POST',
  path: '/units/:id/confirmation',
  summary: 'Confirm the link with that code',
  params: UnitParams,
  body: TypedCode,
  refusals: [notFound, holderOnly, wrongCode],
});
