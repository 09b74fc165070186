import type { ReadingTerms } from '@minha-luz/core/api/self-reading';

import type { Db } from '../../db/database';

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
