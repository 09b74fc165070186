import { MINUTE_MS } from '@minha-luz/core/time/days';
import { utilityContract } from '@minha-luz/core/utility/contract';
import { Change } from '@minha-luz/core/utility/records';
import { sql } from 'kysely';
import * as v from 'valibot';

import type { Basics } from '../context';
import type { Db } from '../db/database';
import { faultsOf } from '../http/faults';
import { storeChanges, type Transitions } from './store-changes';

const OUTDATED_AFTER_MS = 2 * MINUTE_MS;

/** Runs in the transaction that stores the changes, so it happens exactly when they do. */
export type Reaction = (trx: Db, transitions: Transitions) => Promise<void>;

/** Our copy of the utility's records, from which every read is served. */
export class Copy {
  private readonly reactions: Reaction[] = [];
  private freshness?: { second: number; caughtUpAt: Promise<Date | null> };

  constructor(private readonly basics: Basics) {}

  onChanges(reaction: Reaction): void {
    this.reactions.push(reaction);
  }

  /** A transaction under the lock that all writers of the copy share. */
  async write<Result>(work: (trx: Db) => Promise<Result>): Promise<Result> {
    return this.basics.db.transaction().execute(async (trx) => {
      await sql`select pg_advisory_xact_lock(hashtext('copy'))`.execute(trx);
      return work(trx);
    });
  }

  /** Inside `write`: stores the changes as the utility sent them, and gives back the valid ones. */
  async apply(trx: Db, unchecked: readonly unknown[]): Promise<Change[]> {
    const changes = await this.setAsideInvalid(trx, unchecked);
    if (changes.length === 0) return changes;
    const transitions = await storeChanges(trx, changes);
    for (const react of this.reactions) await react(trx, transitions);
    return changes;
  }

  /** Starts following a unit. It is watched before it is fetched, so no payment falls between. */
  async watchUnit(id: string): Promise<void> {
    const { utility, now } = this.basics;
    await this.write((trx) =>
      trx
        .insertInto('watchedUnits')
        .values({ id, watchedAt: now() })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ watchedAt: now() }))
        .execute(),
    );
    const { changes } = await utility.call(utilityContract.readUnits, { query: { ids: id } });
    await this.write((trx) => this.apply(trx, changes));
  }

  /** When the copy was last current, if that is long enough ago to tell the customer. */
  async outdatedSince(): Promise<string | null> {
    const nowMs = this.basics.now().getTime();
    const second = Math.floor(nowMs / 1000);
    if (this.freshness?.second !== second) {
      const feed = this.basics.db.selectFrom('feed').select('caughtUpAt').executeTakeFirstOrThrow();
      this.freshness = { second, caughtUpAt: feed.then(({ caughtUpAt }) => caughtUpAt) };
    }
    const caughtUpAt = await this.freshness.caughtUpAt;
    if (!caughtUpAt || nowMs - caughtUpAt.getTime() < OUTDATED_AFTER_MS) return null;
    return caughtUpAt.toISOString();
  }

  private async setAsideInvalid(trx: Db, unchecked: readonly unknown[]): Promise<Change[]> {
    const changes: Change[] = [];
    for (const entry of unchecked) {
      const result = v.safeParse(Change, entry, { abortPipeEarly: true });
      if (result.success) {
        changes.push(result.output);
        continue;
      }
      const faults = faultsOf(result.issues);
      this.basics.log.warn({ faults }, 'Set aside a change that breaks the contract');
      await trx
        .insertInto('setAsideChanges')
        .values({
          change: JSON.stringify(entry),
          fault: JSON.stringify(faults),
          setAsideAt: this.basics.now(),
        })
        .execute();
    }
    return changes;
  }
}
