import { MAX_UNITS_AN_ACCOUNT, tooManyUnits } from '@minha-luz/core/api/units';
import type { Unit } from '@minha-luz/core/utility/records';

import type { Db } from '../../db/database';

/**
 * A transaction in which no one else changes who has access to the unit. A change of holder waits
 * for it too, since the feed needs the same row.
 */
export function changeAccess<Result>(
  db: Db,
  unitId: string,
  work: (trx: Db, unit: Unit | undefined) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const row = await trx
      .selectFrom('units')
      .select('record')
      .where('id', '=', unitId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    return work(trx, row?.record);
  });
}

/** Home reads all of an account's units at once, so their number has a limit. */
export async function requireRoomForUnit(db: Db, userId: string, unitId: string): Promise<void> {
  const { others } = await db
    .selectFrom('unitLinks')
    .select(db.fn.countAll<number>().as('others'))
    .where('userId', '=', userId)
    .where('unitId', '<>', unitId)
    .executeTakeFirstOrThrow();
  if (others >= MAX_UNITS_AN_ACCOUNT) throw tooManyUnits();
}

export async function deleteLink(db: Db, userId: string, unitId: string): Promise<void> {
  await db
    .deleteFrom('unitLinks')
    .where('userId', '=', userId)
    .where('unitId', '=', unitId)
    .execute();
}

export async function updateLink(
  db: Db,
  { userId, unitId }: { userId: string; unitId: string },
  change: { nickname: string | null } | { confirmed: true },
): Promise<void> {
  await db
    .updateTable('unitLinks')
    .set(change)
    .where('userId', '=', userId)
    .where('unitId', '=', unitId)
    .execute();
}
