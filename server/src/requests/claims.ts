import type { Unit } from '@minha-luz/core/utility/records';

import type { Reaction } from '../copy/reactions';
import { anyOf, type Db } from '../db/database';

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

/** The same key that `commit-request.ts` builds in SQL. */
export function claimKey(unit: Unit, name: string): string {
  return `${unit.id}/${unit.contractId}/${name}`;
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

export const releaseClaimsOfClosedProtocols: Reaction = async (trx, { protocols }) => {
  const numbersNow = (status: string): string[] =>
    protocols.filter(({ after }) => after === status).map(({ number }) => number);
  const [rejected, done] = [numbersNow('rejected'), numbersNow('done')];
  if (rejected.length + done.length === 0) return;
  await trx
    .deleteFrom('claims')
    .where('protocolNumber', '=', anyOf([...rejected, ...done]))
    .where((where) => where('heldWhenDone', '=', false).or('protocolNumber', '=', anyOf(rejected)))
    .execute();
};
