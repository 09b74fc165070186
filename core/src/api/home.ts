import * as v from 'valibot';

import { ProtocolNumber } from '../formats/ids';
import { defineRoute } from '../http/route';
import { BillStatus } from '../rules/bill-status';
import { Instant } from '../time/days';
import { Bill, Shutdown, Unit } from '../utility/records';
import { Role } from './access';

export const UnpaidBill = v.object({
  ...v.pick(Bill, ['id', 'refMonth', 'amountCents', 'dueDate', 'payableUntil']).entries,
  ...v.pick(Bill, ['barcode', 'pixCode', 'noCodeReason']).entries,
  status: BillStatus,
});
export type UnpaidBill = v.InferOutput<typeof UnpaidBill>;

export const HomeUnit = v.object({
  ...v.pick(Unit, ['id', 'address', 'municipalityId', 'supplyStatus']).entries,
  ...v.pick(Unit, ['cut', 'cutNoticeDate']).entries,
  nickname: v.nullable(v.string()),
  role: Role,
  confirmed: v.boolean(),
  /** Oldest first, which is the order in which paying them prevents a cut. */
  unpaidBills: v.array(UnpaidBill),
  /** The caller's outage protocol, for as long as another report would join it. */
  openReport: v.nullish(ProtocolNumber),
  /** The active and planned shutdowns that the utility names for this unit. */
  shutdowns: v.array(v.pick(Shutdown, ['id', 'kind', 'status', 'start', 'end', 'estimate'])),
});
export type HomeUnit = v.InferOutput<typeof HomeUnit>;

/** When the copy of the utility's data was last current, if it has fallen behind since. */
export const OutdatedSince = v.nullable(Instant);

export const getHome = defineRoute({
  method: 'GET',
  path: '/home',
  summary: "The caller's units, with all that Home shows",
  response: v.object({
    units: v.array(HomeUnit),
    /** Whether an invitation to someone's unit waits for an answer. */
    invited: v.boolean(),
    outdatedSince: OutdatedSince,
  }),
});
export type Home = v.InferOutput<typeof getHome.response>;
