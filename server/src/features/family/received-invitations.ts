import type { ReceivedInvitation } from '@minha-luz/core/api/family';
import { notFound } from '@minha-luz/core/api/refusals';
import type { NotNull, SelectQueryBuilder } from 'kysely';

import type { Basics } from '../../context';
import type { Tables } from '../../db/tables';
import { changeAccess, requireRoomForUnit } from '../units/queries';

/** Home shows this many at a time, and the next as each is answered. */
const MAX_INVITATIONS_LISTED = 3;

/** An account's e-mail was proved by a code, so an invitation to that address is the account's. */
function openTo(
  { db, now }: Basics,
  userId: string,
): SelectQueryBuilder<Tables, 'invitations', object> {
  const ownEmail = db.selectFrom('users').select('email').where('id', '=', userId);
  return db
    .selectFrom('invitations')
    .where('invitations.email', '=', ownEmail)
    .where('expiresAt', '>', now());
}

export async function findReceivedInvitations(
  ctx: Basics,
  userId: string,
): Promise<ReceivedInvitation[]> {
  const invitations = await openTo(ctx, userId)
    .innerJoin('units', 'units.id', 'unitId')
    .innerJoin('users as inviter', 'inviter.id', 'invitedBy')
    .select(['invitations.id', 'inviter.email as invitedBy', 'units.record'])
    .$narrowType<{ invitedBy: NotNull }>()
    .orderBy('expiresAt')
    .orderBy('unitId')
    .limit(MAX_INVITATIONS_LISTED)
    .execute();
  return invitations.map(({ record: { address, municipalityId }, ...invitation }) => ({
    ...invitation,
    address,
    municipalityId,
  }));
}

/** Uses the invitation up, which is all that declining does. */
export function takeInvitation(
  ctx: Basics,
  userId: string,
  invitationId: string,
): Promise<{ invitedBy: string }> {
  return ctx.db
    .deleteFrom('invitations')
    .where('id', '=', openTo(ctx, userId).select('id').where('id', '=', invitationId))
    .returning('invitedBy')
    .executeTakeFirstOrThrow(() => notFound());
}

export async function accept(ctx: Basics, userId: string, invitationId: string): Promise<string> {
  const { unitId } = await openTo(ctx, userId)
    .select('unitId')
    .where('id', '=', invitationId)
    .executeTakeFirstOrThrow(() => notFound());

  await changeAccess(ctx.db, unitId, async (db, unit) => {
    if (!unit) throw notFound();
    const { invitedBy } = await takeInvitation({ ...ctx, db }, userId, invitationId);
    await requireRoomForUnit(db, userId, unitId);
    await db
      .insertInto('unitLinks')
      .values({
        userId,
        unitId,
        invitedBy,
        contractId: unit.contractId,
        role: 'relative',
        confirmed: false,
        linkedAt: ctx.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
  return unitId;
}
