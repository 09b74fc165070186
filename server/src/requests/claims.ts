import type { Unit } from '@minha-luz/core/utility/records';
import { sql } from 'kysely';

import type { Reaction } from '../copy/reactions';
import type { Db } from '../db/database';

/**
 * How a once-only rule survives a race. One protocol at a time holds a claim of a given name on a
 * unit's contract, or on the account for a request without a unit. It lets go when it is closed.
 */
export interface Claim {
  name: string;
  /** It lapses then, even if the protocol is still open. */
  expiresAt?: Date;
  /** For what may succeed only once: then only a rejection lets go. */
  heldWhenDone?: boolean;
}

export const OUTAGE_CLAIM = 'outage';

/** The same key that `commit-request.ts` and `read-home.ts` build in SQL. */
export function claimKey(on: Unit | { userId: string }, name: string): string {
  return 'userId' in on ? `${on.userId}/${name}` : `${on.id}/${on.contractId}/${name}`;
}

/** The number of the protocol that holds this claim, if any does. */
export async function claimHolder(
  db: Db,
  unit: Unit,
  name: string,
  now: Date,
): Promise<string | null> {
  const claim = await db
    .selectFrom('claims')
    .select('protocolNumber')
    .where('key', '=', claimKey(unit, name))
    .where((where) => where('expiresAt', 'is', null).or('expiresAt', '>', now))
    .executeTakeFirst();
  return claim?.protocolNumber ?? null;
}

/** A closed protocol lets go of its claim. So does an outage once power is back. */
export const releaseClaims: Reaction = async (trx, { protocols, units }) => {
  const numbersNow = (status: string): string[] =>
    protocols.filter(({ after }) => after === status).map(({ number }) => number);
  const [rejected, done] = [numbersNow('rejected'), numbersNow('done')];
  const isOut = (unit: Unit | null): boolean => unit?.supplyStatus === 'outage';
  const restored = units.flatMap(({ before, through, after }) =>
    before && [before, ...through].some(isOut) && !isOut(after)
      ? claimKey(before, OUTAGE_CLAIM)
      : [],
  );
  if (rejected.length + done.length + restored.length === 0) return;

  // All are locked at once, in the order in which reports lock them, so the two cannot deadlock.
  await sql`
    delete from claims where key = any(array(
      select key from claims
      where key = any(${restored}) or protocol_number = any(${rejected})
        or (protocol_number = any(${done}) and not held_when_done)
      order by key for update
    ))`.execute(trx);
};
