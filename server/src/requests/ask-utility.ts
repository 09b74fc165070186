import {
  type Receipt,
  refusedByUtility,
  requestIdReused,
  requestLost,
} from '@minha-luz/core/api/protocols';

import type { Caller } from '../access/sessions';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { type Draft, fingerprintOf, type Submission } from './commit-request';
import { type Outgoing, readOutgoing, settle, submit } from './outbox';

/** Applies the request's rules. It throws a refusal, or says what to store. */
type Judge = () => Draft | Promise<Draft>;

/**
 * A request is judged once. Its retry skips the rules, which the first attempt's own success may
 * have turned against it.
 */
async function storeOnce(
  { db, commitRequest }: Context,
  { userId, claims }: Caller,
  submission: Submission,
  state: 'pending' | 'queued',
  judge: Judge,
): Promise<Outgoing[]> {
  const { requestId } = submission.body;
  const readStored = (): Promise<Outgoing[]> =>
    readOutgoing(db, (requests) =>
      requests.where('userId', '=', userId).where('requestId', '=', requestId),
    );

  let stored = await readStored();
  if (stored.length === 0) {
    let failure: unknown;
    try {
      await commitRequest({ ...submission, ...(await judge()), claims, state });
    } catch (error) {
      failure = error;
    }
    // Even after a refusal: it may have been a twin of this very request that got in the way.
    stored = await readStored();
    if (stored.length === 0) throw failure;
  }
  if (stored[0]?.fingerprint !== fingerprintOf(submission)) throw requestIdReused();
  return stored;
}

async function receiptOf(db: Db, { userId }: Caller, { body }: Submission): Promise<Receipt> {
  const { state, number, deadline, events } = await db
    .selectFrom('requests')
    .innerJoin('protocols', 'number', 'protocolNumber')
    .select(['state', 'number', 'deadline', 'events'])
    .where('userId', '=', userId)
    .where('requestId', '=', body.requestId)
    .executeTakeFirstOrThrow();
  if (state === 'withdrawn') throw requestLost();
  if (state === 'refused') {
    throw refusedByUtility({ protocolNumber: number, reason: events.at(-1)?.note ?? null });
  }
  return { protocol: { number, deadline: deadline?.toISOString() ?? null }, repeated: false };
}

/**
 * For a request that the utility decides. It is committed as pending, and then sent outside any
 * transaction under the protocol's number, so that a retry after a time-out takes effect once.
 */
export async function askUtility(
  ctx: Context,
  caller: Caller,
  submission: Submission,
  judge: Judge,
): Promise<Receipt> {
  const stored = await storeOnce(ctx, caller, submission, 'pending', judge);
  if (stored[0]?.state === 'pending') {
    const outcomes = await submit(ctx.utility.call, stored);
    await ctx.copy.inCustomersTurn(() => settle(ctx, stored, outcomes));
  }
  return receiptOf(ctx.db, caller, submission);
}

/** For a request that only has to arrive. It is answered at once, and the forwarder sends it. */
export async function tellUtility(
  ctx: Context,
  caller: Caller,
  submission: Submission,
  judge: Judge,
): Promise<Receipt> {
  await storeOnce(ctx, caller, submission, 'queued', judge);
  return receiptOf(ctx.db, caller, submission);
}
