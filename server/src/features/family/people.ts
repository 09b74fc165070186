import type { Person } from '@minha-luz/core/api/family';
import { notFound } from '@minha-luz/core/api/refusals';
import type { NotNull } from 'kysely';

import { findAccess, type UnitAccess } from '../../access/units';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import { changeAccess, deleteLink } from '../units/queries';
import { undoLink } from '../units/undo-link';

const MAX_PEOPLE_LISTED = 100;

/** Relatives, and any other account that linked the unit with the holder's tax number. */
export async function findOtherPeople(db: Db, holder: UnitAccess): Promise<Person[]> {
  const people = await db
    .selectFrom('unitAccess')
    .innerJoin('users', 'users.id', 'userId')
    .select(['id', 'email', 'role', 'confirmed', 'linkedAt'])
    .where('unitId', '=', holder.unitId)
    .where('userId', '<>', holder.userId)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>()
    .orderBy('linkedAt')
    .orderBy('email')
    .limit(MAX_PEOPLE_LISTED)
    .execute();
  return people.map((person) => ({ ...person, linkedAt: person.linkedAt.toISOString() }));
}

/**
 * Whoever only typed the holder's numbers could type them again, so that link is undone for good.
 * A confirmed one is not: it has the same proof as the caller, and neither may lock the other out.
 */
export async function removePerson(ctx: Context, unitId: string, personId: string): Promise<void> {
  const access = await findAccess(ctx.db, personId, unitId);
  if (!access) throw notFound();
  if (access.role === 'holder' && !access.confirmed) await undoLink(ctx, access);
  else await changeAccess(ctx.db, unitId, (trx) => deleteLink(trx, personId, unitId));
}
