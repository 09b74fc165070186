import * as v from 'valibot';

import { ProtocolNumber } from '../formats/ids';
import { Count, Millicents } from '../formats/numbers';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Unit } from '../utility/records';
import { holderOnly, UnitParams } from './access';
import { OutdatedSince } from './home';
import { decisionRefusals, Receipt, RequestId } from './protocols';
import { notFound, rateLimited } from './refusals';
import { unsupportedFile, Upload, UPLOAD_MAX_BODY_BYTES } from './uploads';

export const outsideReadingWindow = defineRefusal(
  'outside_reading_window',
  422,
  'No reading window is open today',
  { nextWindow: v.nullable(Unit.entries.meter.entries.readingWindows.item) },
);

export const readingTooLong = defineRefusal(
  'reading_too_long',
  422,
  'The reading has more digits than the meter',
  { digits: Count },
);

export const readingBelowLast = defineRefusal(
  'reading_below_last',
  422,
  'The reading is lower than the last one',
  { lastReading: Count },
);

export const ReadingDoubt = v.picklist(['wrapped', 'high']);
export type ReadingDoubt = v.InferOutput<typeof ReadingDoubt>;

export const readingNotConfirmed = defineRefusal(
  'reading_not_confirmed',
  422,
  'The reading is unusual; send it again with `confirmed` once the customer has checked it',
  { consumptionKwh: Count, doubts: v.array(ReadingDoubt) },
);

export const getReadingTerms = defineRoute({
  method: 'GET',
  path: '/units/:id/self-readings',
  summary: 'What a reading of this meter is judged against',
  params: UnitParams,
  response: v.object({
    ...v.pick(Unit, ['meter', 'connection']).entries,
    /** Of the last twelve months billed. A new contract has none. */
    averageKwh: v.nullable(v.number()),
    /** The newest bill's, since the price depends on the unit's class. */
    tariffMillicents: Millicents,
    /** The caller's latest reading in the open window, which another one would replace. */
    sent: v.nullable(v.object({ protocolNumber: ProtocolNumber, value: Count })),
    outdatedSince: OutdatedSince,
  }),
  refusals: [notFound, holderOnly],
});
export type ReadingTerms = v.InferOutput<typeof getReadingTerms.response>;

export const submitReading = defineRoute({
  method: 'POST',
  path: '/units/:id/self-readings',
  summary: "Send the meter's reading, with a JPEG or PNG of it if the customer has one",
  params: UnitParams,
  body: v.object({
    requestId: RequestId,
    value: Count,
    confirmed: v.optional(v.boolean(), false),
    photo: v.optional(Upload),
  }),
  maxBodyBytes: UPLOAD_MAX_BODY_BYTES,
  response: Receipt,
  refusals: [
    ...decisionRefusals,
    holderOnly,
    outsideReadingWindow,
    readingTooLong,
    readingBelowLast,
    readingNotConfirmed,
    unsupportedFile,
    rateLimited,
  ],
});
