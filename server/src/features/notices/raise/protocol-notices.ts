import type { RequestType } from '@minha-luz/core/utility/requests';

import type { Transitions } from '../../../copy/store-changes';
import { anyOf, type Db } from '../../../db/database';
import { type Draft, topicOf } from '../notice';

/** The utility settles these while the customer waits, and the screen has just said how. */
const SETTLED_ON_THE_SPOT: RequestType[] = ['selfReading', 'dueDate', 'contact', 'digitalBill'];
const ON_THE_SPOT_MS = 10_000;

/** Tells everyone who has a request in a protocol of its new status. */
export async function protocolDrafts(trx: Db, changed: Transitions, now: Date): Promise<Draft[]> {
  const moved = changed.protocols.filter(({ before, after }) => before !== after);
  if (moved.length === 0) return [];
  const requesters = await trx
    .selectFrom('protocols')
    .innerJoin('requests', 'protocolNumber', 'number')
    .select(['userId', 'number', 'status', 'version', 'type', 'protocols.createdAt'])
    .distinct()
    .where('number', '=', anyOf(moved.map(({ number }) => number)))
    .orderBy('version')
    .execute();
  return requesters
    .filter(
      ({ type, createdAt }) =>
        !SETTLED_ON_THE_SPOT.includes(type) || now.getTime() - createdAt.getTime() > ON_THE_SPOT_MS,
    )
    .map(({ userId, number, status, version }) => ({
      topic: topicOf.user(userId),
      key: `protocol/${number}/${version}/${status}`,
      facts: { kind: 'protocol', protocolNumber: number, status },
    }));
}
