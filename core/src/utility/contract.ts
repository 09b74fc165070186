import * as v from 'valibot';

import { RecordId, UnitNumber } from '../formats/ids';
import { TaxId } from '../formats/tax-id';
import { requiredText, text } from '../formats/text';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Change } from './records';
import { ServiceRequest } from './requests';

// The whole of what a distributor's systems implement. Every call carries a Bearer API key.

/** For what the reader checks one by one, so that a bad entry spoils no others. */
function unchecked(schema: v.GenericSchema): v.GenericSchema {
  return v.pipe(v.unknown(), v.metadata({ documentedAs: schema }));
}

const Changes = v.array(unchecked(Change));

const Cursor = requiredText(500);
const IdList = v.object({ ids: v.pipe(v.string(), v.description('At most 100, with commas')) });

export const unitNotMatched = defineRefusal(
  'unit_not_matched',
  404,
  'No unit has this number and this holder',
);

export const cursorExpired = defineRefusal(
  'cursor_expired',
  410,
  'The feed no longer reaches back',
);

export const noOfficialPdf = defineRefusal('no_official_pdf', 404, 'The bill has no official PDF');

export const Outcome = v.object({
  key: RecordId,
  verdict: v.picklist(['accepted', 'refused', 'withdrawn']),
  /** For the customer to read, with a refusal. */
  reason: v.nullish(text(2000), null),
  /** What the request changed, so that the customer sees it ahead of the feed. */
  changes: v.optional(Changes, []),
});
export type Outcome = v.InferOutput<typeof Outcome>;

export const utilityContract = {
  matchUnit: defineRoute({
    method: 'POST',
    path: '/unit-matches',
    summary: 'Find the unit that has this number, in its new or old form, and this holder',
    body: v.object({ unitNumber: UnitNumber, taxId: TaxId }),
    response: v.object({ unitId: RecordId }),
    refusals: [unitNotMatched],
  }),

  readUnits: defineRoute({
    method: 'GET',
    path: '/units',
    summary: 'These units, with their unpaid bills and those of the last 13 months or more',
    query: IdList,
    response: v.object({ changes: Changes }),
  }),

  readShutdowns: defineRoute({
    method: 'GET',
    path: '/shutdowns',
    summary: 'A page of the planned, active and lately ended shutdowns. The last has no cursor',
    query: v.object({ cursor: v.optional(Cursor) }),
    response: v.object({ changes: Changes, cursor: v.nullish(Cursor, null) }),
  }),

  readProtocols: defineRoute({
    method: 'GET',
    path: '/protocols',
    summary: 'The progress of those of these protocols that the utility knows',
    query: IdList,
    response: v.object({ changes: Changes }),
  }),

  readChanges: defineRoute({
    method: 'GET',
    path: '/changes',
    summary: 'Up to 1,000 changes after the cursor, in order. With no cursor, only the newest one',
    query: v.object({ cursor: v.optional(Cursor) }),
    response: v.object({ changes: Changes, cursor: Cursor, more: v.boolean() }),
    refusals: [cursorExpired],
  }),

  readBillPdf: defineRoute({
    method: 'GET',
    path: '/bills/:id/pdf',
    summary: "A bill's official duplicate",
    params: v.object({ id: RecordId }),
    file: 'application/pdf',
    refusals: [noOfficialPdf],
  }),

  submitRequests: defineRoute({
    method: 'POST',
    path: '/requests',
    summary: 'Up to 500 requests. A key seen before takes no effect, and gets its first outcome',
    body: v.object({ requests: v.pipe(v.array(ServiceRequest), v.maxLength(500)) }),
    maxBodyBytes: 32_000_000,
    response: v.object({ outcomes: v.array(unchecked(Outcome)) }),
  }),

  withdrawRequest: defineRoute({
    method: 'POST',
    path: '/requests/:key/withdrawal',
    summary: "A key's outcome. A key never seen becomes `withdrawn`, even if it arrives later",
    params: v.object({ key: RecordId }),
    response: unchecked(Outcome),
  }),
};
