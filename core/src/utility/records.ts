import * as v from 'valibot';

import { Email, Landline, Mobile } from '../formats/contact';
import { MunicipalityId, ProtocolNumber, RecordId } from '../formats/ids';
import { Cents, Count, Millicents } from '../formats/numbers';
import { PaymentLine } from '../formats/payment-code';
import { TaxId } from '../formats/tax-id';
import { requiredText, text } from '../formats/text';
import { Day, Instant, Month } from '../time/days';

// The records that the utility owns. Each one's version grows with every change to it.

/** Absent and null both read as null. */
function orNull<Schema extends v.GenericSchema>(schema: Schema): v.NullishSchema<Schema, null> {
  return v.nullish(schema, null);
}

export const SupplyStatus = v.picklist(['normal', 'cut', 'outage']);
export type SupplyStatus = v.InferOutput<typeof SupplyStatus>;

const DayRange = v.object({ startDate: Day, endDate: Day });

const UNREADABLE = '';

/**
 * Old files hold eight-digit mobiles and "não tem" for an e-mail. Such a contact is dropped, since
 * setting the record aside would hide a cut or a change of holder along with it.
 */
const Holder = v.pipe(
  v.object({
    name: requiredText(200),
    taxId: TaxId,
    email: orNull(v.fallback(Email, UNREADABLE)),
    mobile: orNull(v.fallback(Mobile, UNREADABLE)),
    landline: v.fallback(orNull(Landline), null),
  }),
  v.transform(({ email, mobile, ...holder }) => ({
    ...holder,
    email: email === UNREADABLE ? null : email,
    mobile: mobile === UNREADABLE ? null : mobile,
    ...([email, mobile].includes(UNREADABLE) && { hasUnreadableContact: true }),
  })),
);

export const Unit = v.object({
  id: RecordId,
  version: Count,
  /** Changes with the holder. */
  contractId: RecordId,
  holder: Holder,
  address: requiredText(200),
  municipalityId: MunicipalityId,
  zone: v.picklist(['urban', 'rural']),
  connection: v.picklist(['single_phase', 'two_phase', 'three_phase']),
  supplyStatus: SupplyStatus,
  cut: orNull(v.object({ reason: v.picklist(['debt', 'safety']), at: Instant })),
  /** From this day on the unit may be cut for debt. It stays while the cut lasts. */
  cutNoticeDate: orNull(Day),
  reconnectionFeeCents: Count,
  /** The planned, active and lately restored shutdowns that affect this unit. */
  shutdownIds: v.pipe(v.array(RecordId), v.maxLength(50)),
  dueDay: v.pipe(Count, v.minValue(1), v.maxValue(31)),
  dueDayChangeDate: orNull(Day),
  /** Where the digital bill goes, even if that is no address. Null means paper. */
  billEmail: orNull(v.union([Email, requiredText(254)])),
  meter: v.object({
    digits: v.pipe(Count, v.minValue(4), v.maxValue(9)),
    constant: v.optional(v.pipe(Count, v.minValue(1)), 1),
    lastReading: Count,
    lastReadingDate: Day,
    /** The current window, if one is open, and the coming ones. */
    readingWindows: v.pipe(v.array(DayRange), v.maxLength(24)),
  }),
});
export type Unit = v.InferOutput<typeof Unit>;

export const TariffFlag = v.picklist(['green', 'yellow', 'red1', 'red2', 'scarcity']);
export type TariffFlag = v.InferOutput<typeof TariffFlag>;

export const PayChannel = v.picklist(['pix', 'bank', 'lottery', 'direct_debit', 'card', 'other']);
export type PayChannel = v.InferOutput<typeof PayChannel>;

export const BillItem = v.object({
  kind: v.picklist(['energy', 'flag', 'tax', 'lighting', 'other']),
  description: requiredText(120),
  amountCents: Cents,
});
export type BillItem = v.InferOutput<typeof BillItem>;

export const Bill = v.object({
  id: RecordId,
  version: Count,
  unitId: RecordId,
  contractId: RecordId,
  refMonth: Month,
  issueDate: Day,
  dueDate: Day,
  /** The next business day, when the due date is a day off. */
  payableUntil: orNull(Day),
  amountCents: Count,
  kwh: Count,
  period: v.object({ ...DayRange.entries, startReading: Count, endReading: Count }),
  tariffMillicents: Millicents,
  flag: TariffFlag,
  items: v.pipe(v.array(BillItem), v.maxLength(40)),
  barcode: orNull(PaymentLine),
  pixCode: orNull(requiredText(512)),
  /** Why the bill has no payment code. */
  noCodeReason: orNull(v.picklist(['direct_debit', 'too_small'])),
  hasOfficialPdf: v.boolean(),
  payment: orNull(v.object({ paidDate: Day, amountCents: Count, channel: PayChannel })),
});
export type Bill = v.InferOutput<typeof Bill>;

export const Shutdown = v.object({
  id: RecordId,
  version: Count,
  kind: v.picklist(['scheduled', 'emergency']),
  status: v.picklist(['planned', 'active', 'restored', 'cancelled']),
  municipalityId: MunicipalityId,
  /** Only text to show. A unit's `shutdownIds` says who is affected. */
  areas: v.pipe(v.array(requiredText(200)), v.maxLength(500)),
  start: Instant,
  /** The planned end, or when power really returned. */
  end: orNull(Instant),
  cause: orNull(text(200)),
  unitsOut: v.optional(Count, 0),
  estimate: orNull(
    v.object({ restoreAt: Instant, updatedAt: Instant, previousRestoreAt: orNull(Instant) }),
  ),
  crewDispatchedAt: orNull(Instant),
  crewArrivedAt: orNull(Instant),
});
export type Shutdown = v.InferOutput<typeof Shutdown>;

export const ProtocolStatus = v.picklist(['open', 'in_progress', 'done', 'rejected']);
export type ProtocolStatus = v.InferOutput<typeof ProtocolStatus>;

export const ProtocolEvent = v.object({
  status: ProtocolStatus,
  at: Instant,
  /** For the customer to read: the written answer, or the reason for a rejection (art. 416). */
  note: orNull(text(10_000)),
});
export type ProtocolEvent = v.InferOutput<typeof ProtocolEvent>;

/** What the utility has done about a protocol. */
export const ProtocolProgress = v.object({
  id: ProtocolNumber,
  version: Count,
  status: ProtocolStatus,
  /** Replaces the deadline that was sent with the request. */
  deadline: orNull(Instant),
  events: v.pipe(v.array(ProtocolEvent), v.maxLength(200)),
});
export type ProtocolProgress = v.InferOutput<typeof ProtocolProgress>;

const Removal = v.object({
  of: v.picklist(['unit', 'bill', 'shutdown']),
  id: RecordId,
  version: Count,
});
export type Removal = v.InferOutput<typeof Removal>;

export const Change = v.variant('kind', [
  v.object({ kind: v.literal('unit'), record: Unit }),
  v.object({ kind: v.literal('bill'), record: Bill }),
  v.object({ kind: v.literal('shutdown'), record: Shutdown }),
  v.object({ kind: v.literal('protocol'), record: ProtocolProgress }),
  v.object({ kind: v.literal('removal'), record: Removal }),
]);
export type Change = v.InferOutput<typeof Change>;
