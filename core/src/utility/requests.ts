import * as v from 'valibot';

import { Email, Landline, Mobile, Phone } from '../formats/contact';
import { ProtocolNumber, RecordId } from '../formats/ids';
import { Count } from '../formats/numbers';
import { TaxId } from '../formats/tax-id';
import { requiredText, text } from '../formats/text';
import { Day, Instant } from '../time/days';

// What customers ask of the utility.

export const OutageKind = v.picklist(['house', 'area', 'hazard']);
export type OutageKind = v.InferOutput<typeof OutageKind>;

export const OUTAGE_NOTE_MAX_LENGTH = 300;
export const OutageNote = text(OUTAGE_NOTE_MAX_LENGTH);

export const OMBUDSMAN_SUBJECT_MAX_LENGTH = 100;
export const OMBUDSMAN_TEXT_MAX_LENGTH = 2000;

export const OmbudsmanLetter = v.object({
  kind: v.picklist(['complaint', 'praise', 'suggestion', 'report']),
  subject: requiredText(OMBUDSMAN_SUBJECT_MAX_LENGTH),
  text: requiredText(OMBUDSMAN_TEXT_MAX_LENGTH),
  priorProtocol: v.nullable(ProtocolNumber),
});

export const ClaimedPayment = v.object({
  paidDate: Day,
  channel: v.picklist(['pix', 'bank', 'lottery', 'other']),
});

export const RequestDetails = v.variant('type', [
  v.object({
    type: v.literal('outage'),
    kind: OutageKind,
    note: OutageNote,
    /** The known outage that the customer was looking at, restored or not. */
    shutdownId: v.optional(RecordId),
    /** For a unit that is not linked: the numbers as typed, which the utility must check. */
    unverified: v.optional(v.object({ unitNumber: RecordId, taxId: TaxId })),
  }),
  /** A later reading in the same window replaces the earlier one. */
  v.object({ type: v.literal('selfReading'), value: Count, consumptionKwh: Count }),
  v.object({ type: v.literal('dueDate'), dueDay: Count }),
  v.object({ type: v.literal('reconnection'), phone: Phone, feeCents: Count }),
  v.object({
    type: v.literal('paymentNotice'),
    phone: Phone,
    ...ClaimedPayment.entries,
    /** If the proof holds, the unit should not have been cut (art. 361). */
    wrongfulCut: v.optional(v.boolean(), false),
  }),
  v.object({
    type: v.literal('contact'),
    email: Email,
    mobile: v.nullable(Mobile),
    landline: v.nullable(Landline),
    /** Units whose link is confirmed: the change applies at once. */
    unitIds: v.array(RecordId),
    /** Units for which an agent must first verify the customer. */
    unverifiedUnitIds: v.array(RecordId),
    /** The customer's contract at each of those units, by the unit's id. All must still stand. */
    contractIds: v.optional(v.record(RecordId, RecordId), {}),
  }),
  /** The request itself is the record of consent (art. 333). A null e-mail withdraws it. */
  v.object({ type: v.literal('digitalBill'), email: v.nullable(Email) }),
  v.object({ type: v.literal('ombudsman'), ...OmbudsmanLetter.entries }),
]);
export type RequestDetails = v.InferOutput<typeof RequestDetails>;

export const RequestType = v.picklist(
  RequestDetails.options.map(({ entries }) => entries.type.literal),
);
export type RequestType = RequestDetails['type'];

export type DetailsOf<Type extends RequestType> = Extract<RequestDetails, { type: Type }>;

export const Attachment = v.object({
  mediaType: v.picklist(['image/jpeg', 'image/png', 'application/pdf']),
  base64: v.string(),
});
export type Attachment = v.InferOutput<typeof Attachment>;

export const ServiceRequest = v.object({
  /** The idempotency key: the protocol's number, with a suffix for a repeat. */
  key: RecordId,
  protocolNumber: ProtocolNumber,
  unitId: v.nullable(RecordId),
  /**
   * The customer's contract at the unit. The copy may not know that it has ended, so the utility
   * must then refuse anything but an outage report.
   */
  contractId: v.nullable(RecordId),
  customer: v.object({ taxId: TaxId, email: v.nullable(Email), mobile: v.nullable(Mobile) }),
  createdAt: Instant,
  deadline: v.nullable(Instant),
  details: RequestDetails,
  attachment: v.nullable(Attachment),
});
export type ServiceRequest = v.InferOutput<typeof ServiceRequest>;
