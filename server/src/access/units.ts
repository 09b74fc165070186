import { holderOnly, linkNotConfirmed } from '@minha-luz/core/api/access';
import { notFound } from '@minha-luz/core/api/refusals';

import type { Db } from '../db/database';
import type { Tables } from '../db/tables';
import type { Caller } from './sessions';

/** Each level includes the one before it. */
export type AccessLevel = 'linked' | 'holder' | 'confirmedHolder';

export type UnitAccess = Tables['unitAccess'];

export function findAccess(
  db: Db,
  userId: string,
  unitId: string,
): Promise<UnitAccess | undefined> {
  return db
    .selectFrom('unitAccess')
    .selectAll()
    .where('userId', '=', userId)
    .where('unitId', '=', unitId)
    .executeTakeFirst();
}

/** The access check that every operation on a unit starts with. */
export async function requireUnit(
  db: Db,
  { userId }: Caller,
  unitId: string,
  level: AccessLevel,
): Promise<UnitAccess> {
  const access = await findAccess(db, userId, unitId);
  if (!access) throw notFound();
  if (level !== 'linked' && access.role !== 'holder') throw holderOnly();
  if (level === 'confirmedHolder' && !access.confirmed) throw linkNotConfirmed();
  return access;
}
