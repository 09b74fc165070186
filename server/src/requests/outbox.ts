import { utilityUnavailable } from '@minha-luz/core/api/refusals';
import type { Call } from '@minha-luz/core/http/client';
import { OPEN_STATUSES } from '@minha-luz/core/rules/protocol-status';
import { Outcome, utilityContract } from '@minha-luz/core/utility/contract';
import type { Change } from '@minha-luz/core/utility/records';
import type { ServiceRequest } from '@minha-luz/core/utility/requests';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as v from 'valibot';

import type { Context } from '../context';
import { anyOf, type Db } from '../db/database';
import type { RequestState, Tables } from '../db/tables';

/** A stored request, with the message that carries it to the utility. */
export interface Outgoing {
  userId: string;
  requestId: string;
  fingerprint: string;
  state: RequestState;
  message: ServiceRequest;
}

export type RequestQuery = SelectQueryBuilder<Tables, 'requests', Tables['requests']>;

export async function readOutgoing(
  db: Db,
  choose: (requests: RequestQuery) => RequestQuery,
): Promise<Outgoing[]> {
  const rows = await db
    .selectFrom(choose(db.selectFrom('requests').selectAll()).as('chosen'))
    .innerJoin('protocols', 'protocols.number', 'chosen.protocolNumber')
    .innerJoin('users', 'users.id', 'chosen.userId')
    .selectAll('chosen')
    .select([
      'protocols.unitId',
      'protocols.contractId',
      'protocols.deadline',
      'users.taxId',
      'users.email',
      'users.mobile',
    ])
    .orderBy('chosen.priority')
    .orderBy('chosen.createdAt')
    .execute();
  return rows.map(({ userId, requestId, fingerprint, state, protocolNumber, ...row }) => ({
    userId,
    requestId,
    fingerprint,
    state,
    message: {
      key: row.repeated ? `${protocolNumber}.${userId.slice(0, 8)}.${fingerprint}` : protocolNumber,
      protocolNumber,
      unitId: row.unitId,
      contractId: row.contractId,
      customer: { taxId: row.taxId, email: row.email, mobile: row.mobile },
      createdAt: row.createdAt.toISOString(),
      deadline: row.deadline?.toISOString() ?? null,
      details: row.details,
      attachment: row.attachment,
    },
  }));
}

/** The reason, if one was given, by the number of each protocol whose request was not accepted. */
type Reasons = Map<string, string | null>;

/** Rejects those of the protocols that the utility has neither closed nor taken a repeat of. */
async function rejectionsOf(db: Db, reasons: Reasons, now: Date): Promise<Change[]> {
  const numbers = anyOf([...reasons.keys()]);
  const taken = db
    .selectFrom('requests')
    .select('protocolNumber')
    .where('protocolNumber', '=', numbers)
    .where('state', '=', 'accepted');
  const open = await db
    .selectFrom('protocols')
    .select(['number as id', 'version', 'events'])
    .where('number', '=', numbers)
    .where('number', 'not in', taken)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  const [status, at] = ['rejected' as const, now.toISOString()];
  return open.map(({ id, version, events }) => ({
    kind: 'protocol',
    record: {
      id,
      version: Math.max(version, 0),
      status,
      deadline: null,
      events: [...events, { status, at, note: reasons.get(id) ?? null }],
    },
  }));
}

/** A key's outcome never changes, so its verdict is taken even if the rest cannot be read. */
const ReadableOutcome = v.object({
  ...Outcome.entries,
  reason: v.fallback(Outcome.entries.reason, null),
  changes: v.fallback(Outcome.entries.changes, []),
});

function readOutcomes(unchecked: unknown[]): Outcome[] {
  return unchecked.flatMap((entry) => {
    const result = v.safeParse(ReadableOutcome, entry);
    return result.success ? result.output : [];
  });
}

/**
 * Records the utility's verdicts with their effects, and drops the attachments it now has. It then
 * fails if any request was left without a verdict.
 */
export async function settle(
  { copy, now }: Context,
  sent: Outgoing[],
  outcomes: unknown[],
): Promise<void> {
  const outcomeOf = new Map(readOutcomes(outcomes).map((outcome) => [outcome.key, outcome]));
  const verdicts: object[] = [];
  const changes: unknown[] = [];
  const reasons: Reasons = new Map();
  for (const { userId, requestId, message } of sent) {
    const outcome = outcomeOf.get(message.key);
    if (!outcome) continue;
    verdicts.push({ user_id: userId, request_id: requestId, state: outcome.verdict });
    changes.push(...outcome.changes);
    // A refused repeat leaves the protocol, which others may share, as its first report left it.
    if (outcome.verdict !== 'accepted' && message.key === message.protocolNumber) {
      reasons.set(message.protocolNumber, outcome.reason);
    }
  }

  // Rejections go on top of the changes. One transaction for both would lock claims out of order.
  const rejects = reasons.size > 0;
  if (rejects) await copy.write((trx) => copy.apply(trx, changes));
  await copy.write(async (trx) => {
    await sql`
      update requests set state = verdict.state, attachment = null,
        -- A queued request may have had its receipt already, and a refused one is owed the reason.
        receipt_due = receipt_due or (requests.state, verdict.state) = ('queued', 'refused') and not repeated
      from json_to_recordset(${JSON.stringify(verdicts)})
        as verdict (user_id uuid, request_id uuid, state text)
      where (requests.user_id, requests.request_id) = (verdict.user_id, verdict.request_id)`.execute(
      trx,
    );
    await copy.apply(trx, rejects ? await rejectionsOf(trx, reasons, now()) : changes);
  });
  if (verdicts.length < sent.length) throw utilityUnavailable();
}

export async function submit(call: Call, outgoing: Outgoing[]): Promise<unknown[]> {
  const requests = outgoing.map(({ message }) => message);
  return (await call(utilityContract.submitRequests, { body: { requests } })).outcomes;
}

export async function deliver(ctx: Context, call: Call, outgoing: Outgoing[]): Promise<void> {
  await settle(ctx, outgoing, await submit(call, outgoing));
}
