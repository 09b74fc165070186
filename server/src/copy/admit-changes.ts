import { RecordId } from '@minha-luz/core/formats/ids';
import { Change } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import type { Basics } from '../context';
import { anyOf, type Db } from '../db/database';
import { faultsOf } from '../http/faults';

/** Enough to tell whose record a change carries, even if the rest of it is invalid. */
const OfUnit = v.variant('kind', [
  v.object({ kind: v.literal('unit'), record: v.object({ id: RecordId }) }),
  v.object({ kind: v.literal('bill'), record: v.object({ unitId: RecordId }) }),
]);

function unitIdOf(entry: unknown): string | null {
  if (!v.is(OfUnit, entry)) return null;
  return entry.kind === 'unit' ? entry.record.id : entry.record.unitId;
}

async function withoutUnwatched(trx: Db, entries: readonly unknown[]): Promise<readonly unknown[]> {
  const unitIds = entries.map(unitIdOf);
  const named = unitIds.filter((id) => id !== null);
  if (named.length === 0) return entries;

  const rows = await trx
    .selectFrom('watchedUnits')
    .select('id')
    .where('id', '=', anyOf(named))
    .execute();
  const watched = new Set(rows.map(({ id }) => id));
  return entries.filter((_, index) => {
    const unitId = unitIds[index];
    return !unitId || watched.has(unitId);
  });
}

/**
 * Gives the changes that belong in the copy, and sets the invalid ones aside. Most of the feed is
 * about people who do not use the app, whose records are neither checked nor kept.
 */
export async function admitChanges(
  { log, now }: Basics,
  trx: Db,
  unchecked: readonly unknown[],
): Promise<Change[]> {
  const changes: Change[] = [];
  for (const entry of await withoutUnwatched(trx, unchecked)) {
    const result = v.safeParse(Change, entry, { abortPipeEarly: true });
    if (result.success) {
      changes.push(result.output);
      continue;
    }
    const faults = faultsOf(result.issues);
    log.warn({ faults }, 'Set aside a change that breaks the contract');
    await trx
      .insertInto('setAsideChanges')
      .values({ change: JSON.stringify(entry), fault: JSON.stringify(faults), setAsideAt: now() })
      .execute();
  }
  return changes;
}
