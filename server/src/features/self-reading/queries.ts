import type { ReadingTerms } from '@minha-luz/core/api/self-reading';
import { AVERAGED_MONTHS } from '@minha-luz/core/rules/self-reading';
import type { Bill, Unit } from '@minha-luz/core/utility/records';

import type { Db } from '../../db/database';

/** This holder's bills that make the average, newest first. */
export async function findAveragedBills(db: Db, { id, contractId }: Unit): Promise<Bill[]> {
  const rows = await db
    .selectFrom('bills')
    .select('record')
    .where('unitId', '=', id)
    .where('contractId', '=', contractId)
    .orderBy('dueDate', 'desc')
    .limit(AVERAGED_MONTHS)
    .execute();
  return rows.map(({ record }) => record);
}

export async function findSentReading(
  db: Db,
  userId: string,
  unitId: string,
  since: Date,
): Promise<ReadingTerms['sent']> {
  const latest = await db
    .selectFrom('requests')
    .innerJoin('protocols', 'number', 'protocolNumber')
    .select(['protocolNumber', 'details'])
    .where('userId', '=', userId)
    .where('unitId', '=', unitId)
    .where('type', '=', 'selfReading')
    .where('state', '=', 'accepted')
    .where('status', '<>', 'rejected')
    .where('requests.createdAt', '>=', since)
    .orderBy('requests.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (latest?.details.type !== 'selfReading') return null;
  return { protocolNumber: latest.protocolNumber, value: latest.details.value };
}
