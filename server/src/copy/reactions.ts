import { sql } from 'kysely';
import type { Logger } from 'pino';

import { type Db, isContention } from '../db/database';
import { isDatabaseUnreachable } from '../db/unreachable';
import type { Transitions } from './store-changes';

const NONE: Transitions = { units: [], bills: [], shutdowns: [], protocols: [] };

/** Runs in the transaction that stores the changes, so it happens exactly when they do. */
export type Reaction = (trx: Db, transitions: Transitions) => Promise<void>;

function oneByOne({ units, bills, shutdowns, protocols }: Transitions): Transitions[] {
  return [
    ...units.map((unit) => ({ ...NONE, units: [unit] })),
    ...bills.map((bill) => ({ ...NONE, bills: [bill] })),
    ...shutdowns.map((shutdown) => ({ ...NONE, shutdowns: [shutdown] })),
    ...protocols.map((protocol) => ({ ...NONE, protocols: [protocol] })),
  ];
}

/** Undoes work that fails, and gives its error. One that will pass by itself is thrown instead. */
async function lastingFailureOf(trx: Db, work: () => Promise<void>): Promise<Error | undefined> {
  let failure: Error | undefined;
  await sql`savepoint reaction`.execute(trx);
  try {
    await work();
  } catch (error) {
    failure = error as Error;
    if (isDatabaseUnreachable(failure) || isContention(failure)) throw failure;
    await sql`rollback to savepoint reaction`.execute(trx);
  }
  await sql`release savepoint reaction`.execute(trx);
  return failure;
}

/**
 * A reaction that fails on one odd record would fail on every retry of its page, and hold back
 * everyone's payments and outages. So it is skipped for that record alone, and logged.
 */
export async function runReactions(
  trx: Db,
  reactions: readonly Reaction[],
  transitions: Transitions,
  log: Logger,
): Promise<void> {
  const anyFailure = await lastingFailureOf(trx, async () => {
    for (const react of reactions) await react(trx, transitions);
  });
  if (!anyFailure) return;

  for (const react of reactions) {
    if (!(await lastingFailureOf(trx, () => react(trx, transitions)))) continue;
    for (const single of oneByOne(transitions)) {
      const failure = await lastingFailureOf(trx, () => react(trx, single));
      if (failure) log.error({ err: failure }, 'Skipped a reaction to one change');
    }
  }
}
