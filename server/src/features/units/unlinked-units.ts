import { addMs, HOUR_MS } from '@minha-luz/core/time/days';
import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../../context';
import type { Reaction } from '../../copy/reactions';
import { anyOf, type Db } from '../../db/database';
import type { Tables } from '../../db/tables';

/** A unit is watched before it is linked, and must not be dropped in between. */
const GRACE_MS = HOUR_MS;
const BATCH_SIZE = 200;

/** `unit_access` already hides these links. Deleting them ends what hangs on them too. */
export const endLinksOfFormerHolders: Reaction = async (trx, { units }) => {
  const unitIds = units.flatMap(({ before, after }) =>
    before && after && before.contractId !== after.contractId ? after.id : [],
  );
  if (unitIds.length === 0) return;
  await trx
    .deleteFrom('unitLinks')
    .using('units')
    .where('units.id', '=', anyOf(unitIds))
    .whereRef('unitLinks.unitId', '=', 'units.id')
    .whereRef('unitLinks.contractId', '<>', 'units.contractId')
    .execute();
};

function unlinked(db: Db, now: Date): SelectQueryBuilder<Tables, 'watchedUnits', { id: string }> {
  return db
    .selectFrom('watchedUnits')
    .select('id')
    .where('watchedAt', '<=', addMs(now, -GRACE_MS))
    .where((where) =>
      where.not(
        where.exists(where.selectFrom('unitLinks').whereRef('unitId', '=', 'watchedUnits.id')),
      ),
    );
}

async function dropIfStillUnlinked({ copy, now }: Context, unitIds: string[]): Promise<void> {
  await copy.write(async (trx) => {
    const rows = await unlinked(trx, now()).where('id', '=', anyOf(unitIds)).execute();
    const ids = anyOf(rows.map(({ id }) => id));
    await trx.deleteFrom('bills').where('unitId', '=', ids).execute();
    await trx.deleteFrom('units').where('id', '=', ids).execute();
    await trx.deleteFrom('watchedUnits').where('id', '=', ids).execute();
  });
}

/** The search runs outside the copy's lock, so that the feed waits only for each short batch. */
export async function dropUnlinkedUnits(ctx: Context): Promise<void> {
  let after: string | undefined = '';
  while (after !== undefined) {
    const batch = await unlinked(ctx.db, ctx.now())
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    const unitIds: string[] = batch.map(({ id }) => id);
    await dropIfStillUnlinked(ctx, unitIds);
    after = unitIds[BATCH_SIZE - 1];
  }
}
