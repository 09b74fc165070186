import type { Call } from '@minha-luz/core/http/client';
import { OPEN_STATUSES } from '@minha-luz/core/rules/protocol-status';
import { utilityContract } from '@minha-luz/core/utility/contract';
import type { Change, Removal } from '@minha-luz/core/utility/records';
import * as v from 'valibot';

import type { Context } from '../context';
import { anyOf } from '../db/database';
import type { Tables } from '../db/tables';

// Reads again all that the copy holds, a page at a time, from a position that survives a restart.

const PAGE_SIZE = 100;

type Phase = NonNullable<Tables['feed']['resyncPhase']>;

interface Page {
  changes: unknown[];
  /** Where the phase goes on from. Undefined ends it. */
  after?: string;
}

type ReadPage = (ctx: Context, call: Call, after: string) => Promise<Page>;

/** Enough to tell that a record still exists, even if the rest of it is invalid. */
const Mention = v.object({ kind: v.string(), record: v.object({ id: v.string() }) });

/**
 * What we held before asking, and the utility no longer lists, was removed while we were away. The
 * removal has the version that we held, so that any later word from the utility overrides it.
 */
function removalsOf(of: Removal['of'], held: Omit<Removal, 'of'>[], listed: unknown[]): Change[] {
  const mentions = listed.filter((change) => v.is(Mention, change));
  const ids = new Set(mentions.filter(({ kind }) => kind === of).map(({ record }) => record.id));
  return held
    .filter(({ id }) => !ids.has(id))
    .map(({ id, version }) => ({ kind: 'removal', record: { of, id, version } }));
}

const readShutdowns: ReadPage = async ({ db }, call) => {
  const held = await db.selectFrom('shutdowns').select(['id', 'version']).execute();
  const pages: unknown[][] = [];
  let cursor: string | undefined;
  do {
    const page = await call(utilityContract.readShutdowns, { query: { cursor } });
    pages.push(page.changes);
    cursor = page.cursor ?? undefined;
  } while (cursor);
  const changes = pages.flat();
  return { changes: [...changes, ...removalsOf('shutdown', held, changes)] };
};

const readUnits: ReadPage = async ({ db, log }, call, after) => {
  const units = await db
    .selectFrom('units')
    .select(['id', 'version'])
    .where('id', '>', after)
    .orderBy('id')
    .limit(PAGE_SIZE)
    .execute();
  if (units.length === 0) return { changes: [] };
  const ids = units.map(({ id }) => id);
  // An old paid bill is merely past what the utility lists, so only unpaid ones count as removed.
  const unpaid = await db
    .selectFrom('bills')
    .select(['id', 'version'])
    .where('unitId', '=', anyOf(ids))
    .where('paid', '=', false)
    .execute();
  const { changes } = await call(utilityContract.readUnits, { query: { ids: ids.join() } });
  // Likelier a system that is still being restored, and a removed unit takes its links with it.
  if (changes.length === 0) {
    log.warn({ units: ids.length }, 'The utility listed none of these units, and they were kept');
    return { changes, after: ids.at(-1) };
  }
  const removals = [...removalsOf('unit', units, changes), ...removalsOf('bill', unpaid, changes)];
  return { changes: [...changes, ...removals], after: ids.at(-1) };
};

const readProtocols: ReadPage = async ({ db }, call, after) => {
  const open = await db
    .selectFrom('protocols')
    .select('number')
    .where('number', '>', after)
    .where('status', 'in', OPEN_STATUSES)
    .orderBy('number')
    .limit(PAGE_SIZE)
    .execute();
  if (open.length === 0) return { changes: [] };
  const numbers = open.map(({ number }) => number);
  const { changes } = await call(utilityContract.readProtocols, { query: { ids: numbers.join() } });
  return { changes, after: numbers.at(-1) };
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
