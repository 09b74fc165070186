import type { Call } from '@minha-luz/core/http/client';
import { OPEN_STATUSES } from '@minha-luz/core/rules/protocol-status';
import { utilityContract } from '@minha-luz/core/utility/contract';
import type { Change, Removal } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import type { Context } from '../context';
import { anyOf } from '../db/database';
import type { Tables } from '../db/tables';

// Reads again all that the copy holds, a page at a time, from a position that survives a restart.
// A cursor expires above all when the utility was restored, so what it lists may be only a part.

const PAGE_SIZE = 100;
/** An index of the open protocols would cost every report in a storm. They are sifted instead. */
const PROTOCOLS_SIFTED_A_PAGE = 10_000;

type Phase = NonNullable<Tables['feed']['resyncPhase']>;

interface Page {
  changes: unknown[];
  /** Where the phase goes on from. Undefined ends it. */
  after?: string;
}

type ReadPage = (ctx: Context, call: Call, after: string) => Promise<Page>;

/** Enough to tell that a record still exists, even if the rest of it is invalid. */
const Mention = v.object({
  kind: v.string(),
  record: v.object({ id: v.string(), unitId: v.optional(v.unknown()) }),
});

function mentionsOf(kind: Removal['of'], listed: unknown[]): { id: string; unitId?: unknown }[] {
  return listed.flatMap((entry) =>
    v.is(Mention, entry) && entry.kind === kind ? entry.record : [],
  );
}

/**
 * What we held before asking, and the utility no longer lists, was removed while we were away. The
 * removal has the version that we held, so the record comes back if the utility gives it again.
 */
function removalsOf(of: Removal['of'], held: Omit<Removal, 'of'>[], listed: unknown[]): Change[] {
  const ids = new Set(mentionsOf(of, listed).map(({ id }) => id));
  return held
    .filter(({ id }) => !ids.has(id))
    .map(({ id, version }) => ({ kind: 'removal', record: { of, id, version } }));
}

const readShutdowns: ReadPage = async ({ db, log }, call) => {
  const held = await db.selectFrom('shutdowns').select(['id', 'version']).execute();
  const pages: unknown[][] = [];
  let cursor: string | undefined;
  do {
    const page = await call(utilityContract.readShutdowns, { query: { cursor } });
    pages.push(page.changes);
    cursor = page.cursor ?? undefined;
  } while (cursor);
  const changes = pages.flat();
  if (changes.length === 0 && held.length > 0) {
    log.warn({ shutdowns: held.length }, 'The utility listed no shutdowns, and ours were kept');
    return { changes };
  }
  return { changes: [...changes, ...removalsOf('shutdown', held, changes)] };
};

const readUnits: ReadPage = async ({ db, log }, call, after) => {
  const units = await db
    .selectFrom('units')
    .select('id')
    .where('id', '>', after)
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
  if (units.length === 0) return { changes: [] };
  const ids = units.map(({ id }) => id);
  // An old paid bill is merely past what the utility lists, so only unpaid ones count as removed.
  const unpaid = await db
    .selectFrom('bills')
    .select(['id', 'version', 'unitId'])
    .where('unitId', '=', anyOf(ids))
    .where('paid', '=', false)
    .execute();
  const { changes } = await call(utilityContract.readUnits, { query: { ids: ids.join() } });

  // A unit takes its links with it, which nobody could give back. Only the utility's word removes it.
  const unlisted = ids.length - mentionsOf('unit', changes).length;
  if (unlisted > 0) log.warn({ units: unlisted }, 'The utility left out units, and they were kept');

  const billed = new Set(mentionsOf('bill', changes).map(({ unitId }) => unitId));
  const expected = unpaid.filter(({ unitId }) => billed.has(unitId));
  return { changes: [...changes, ...removalsOf('bill', expected, changes)], after: ids.at(-1) };
};

const readProtocols: ReadPage = async ({ db }, call, after) => {
  const sifted = db
    .selectFrom('protocols')
    .select(['number', 'status'])
    .where('number', '>', after)
    .orderBy('number')
    .limit(PROTOCOLS_SIFTED_A_PAGE)
    .as('sifted');
  const open = await db
    .selectFrom(sifted)
    .select('number')
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('number')
    .limit(PAGE_SIZE)
    .execute();
  const lastSifted = db.selectFrom(sifted).select('number').orderBy('number', 'desc').limit(1);
  const last = open[PAGE_SIZE - 1] ?? (await lastSifted.executeTakeFirst());
  if (open.length === 0) return { changes: [], after: last?.number };

  const ids = open.map(({ number }) => number).join();
  const { changes } = await call(utilityContract.readProtocols, { query: { ids } });
  return { changes, after: last?.number };
};

const PHASES: Record<Phase, { read: ReadPage; next: Phase | null }> = {
  shutdowns: { read: readShutdowns, next: 'units' },
  units: { read: readUnits, next: 'protocols' },
  protocols: { read: readProtocols, next: null },
};

/** The cursor is taken first, so whatever changes during the resync still arrives by the feed. */
export async function beginResync({ db }: Context, call: Call): Promise<void> {
  const { cursor } = await call(utilityContract.readChanges, { query: {} });
  await db.updateTable('feed').set({ cursor, resyncPhase: 'shutdowns', resyncAfter: '' }).execute();
}

export async function continueResync(
  ctx: Context,
  call: Call,
  phase: Phase,
  from: string,
): Promise<void> {
  const { read, next } = PHASES[phase];
  const { changes, after } = await read(ctx, call, from);
  await ctx.copy.write(async (trx) => {
    await ctx.copy.apply(trx, changes);
    await trx
      .updateTable('feed')
      .set({ resyncPhase: after === undefined ? next : phase, resyncAfter: after ?? '' })
      .execute();
  });
}
