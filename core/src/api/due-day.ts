import * as v from 'valibot';

import { ProtocolNumber } from '../formats/ids';
import { Count } from '../formats/numbers';
import { defineRefusal } from '../http/refusal';
import { defineRoute } from '../http/route';
import { Day } from '../time/days';
import { Unit } from '../utility/records';
import { holderOnly, UnitParams } from './access';
import { OutdatedSince } from './home';
import { decisionRefusals, Receipt, RequestId } from './protocols';
import { notFound } from './refusals';

export const dueDayNotOffered = defineRefusal(
  'due_day_not_offered',
  422,
  'The distributor does not offer this due day',
  { dueDays: v.array(Count) },
);

export const dueDayChangedRecently = defineRefusal(
  'due_day_changed_recently',
  409,
  'The due day may change once in twelve months',
  { nextChangeDate: Day },
);

export const dueDayUnchanged = defineRefusal(
  'due_day_unchanged',
  422,
  "This is the unit's due day already",
);

export const getDueDayTerms = defineRoute({
  method: 'GET',
  path: '/units/:id/due-day',
  summary: "The unit's due day, and when it last changed",
  params: UnitParams,
  response: v.object({
    ...v.pick(Unit, ['dueDay', 'dueDayChangeDate']).entries,
    /** The days on offer, which may have changed since the app was built. */
    dueDays: v.array(Count),
    /** The change that is under way, or that was made here in the last twelve months. */
    protocolNumber: v.nullable(ProtocolNumber),
    outdatedSince: OutdatedSince,
  }),
  refusals: [notFound, holderOnly],
});
export type DueDayTerms = v.InferOutput<typeof getDueDayTerms.response>;

export const DueDayChange = v.object({ dueDay: Count });

export const changeDueDay = defineRoute({
  method: 'POST',
  path: '/units/:id/due-day',
  summary: 'Change the due day, from the next bill on',
  params: UnitParams,
  body: v.object({ requestId: RequestId, ...DueDayChange.entries }),
  response: Receipt,
  refusals: [
    ...decisionRefusals,
    holderOnly,
    dueDayNotOffered,
    dueDayChangedRecently,
    dueDayUnchanged,
  ],
});
