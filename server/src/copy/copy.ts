import { MINUTE_MS } from '@minha-luz/core/time/days';
import { utilityContract } from '@minha-luz/core/utility/contract';
import { sql } from 'kysely';
import pLimit from 'p-limit';

import { createGate } from '../access/gate';
import type { Basics } from '../context';
import type { Db } from '../db/database';
import { admitChanges } from './admit-changes';
import { type Reaction, runReactions } from './reactions';
import { storeChanges } from './store-changes';

const OUTDATED_AFTER_MS = 2 * MINUTE_MS;

/** One with the lock and one next in line. The rest wait without taking a connection from reads. */
const CONNECTED_WRITERS = 2;

/** Our copy of the utility's records, from which every read is served. */
export class Copy {
  /**
   * A customer's request makes its `write` through here. They join the writers' line one at a
   * time, so that no crowd stands ahead of the feed or of a hazard.
   */
  readonly inCustomersTurn = createGate({ atOnce: 1, waiting: 100 });

  private readonly reactions: Reaction[] = [];
  private readonly inTurn = pLimit(CONNECTED_WRITERS);
  private freshness?: { second: number; caughtUpAt: Promise<Date | null> };

  constructor(private readonly basics: Basics) {}

  onChanges(reaction: Reaction): void {
    this.reactions.push(reaction);
  }

  /** A transaction under the lock that all writers of the copy share. */
  async write<Result>(work: (trx: Db) => Promise<Result>): Promise<Result> {
    const { db, background } = this.basics;
    const result = await this.inTurn(() =>
      db.transaction().execute(async (trx) => {
        await sql`select pg_advisory_xact_lock(hashtext('copy'))`.execute(trx);
        return work(trx);
      }),
    );
    background.wake();
    return result;
  }

  /** Inside `write`: takes changes as the utility sent them, stores them, and reacts to them. */
  async apply(trx: Db, unchecked: readonly unknown[]): Promise<void> {
    const changes = await admitChanges(this.basics, trx, unchecked);
    if (changes.length === 0) return;
    const { now, log } = this.basics;
    await runReactions(trx, this.reactions, await storeChanges(trx, changes, now()), log);
  }

  /** Starts following a unit. It is watched before it is fetched, so no payment falls between. */
  async watchUnit(id: string): Promise<void> {
    const { utility, now } = this.basics;
    const write: Copy['write'] = (work) => this.inCustomersTurn(() => this.write(work));
    await write((trx) =>
      trx
        .insertInto('watchedUnits')
        .values({ id, watchedAt: now() })
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ watchedAt: now() }))
        .execute(),
    );
    const { changes } = await utility.call(utilityContract.readUnits, { query: { ids: id } });
    await write((trx) => this.apply(trx, changes));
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
}
