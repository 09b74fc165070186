import { hash } from 'node:crypto';

import { type Receipt, requestIdReused, requestInProgress } from '@minha-luz/core/api/protocols';
import { notFound, rateLimited } from '@minha-luz/core/api/refusals';
import type { Attachment, RequestDetails } from '@minha-luz/core/utility/requests';
import pLimit from 'p-limit';

import { LIVE_SESSION } from '../access/live-session';
import type { Sessions } from '../access/sessions';
import type { TokenClaims } from '../access/tokens';
import type { Basics } from '../context';
import { byOrdinal, coalesce } from '../db/coalesce';
import { isUniqueViolation } from '../db/database';
import type { Claim } from './claims';
import { priorityOf } from './priority';

/**
 * Far above what a landlord with hundreds of units sends on the worst day. An outage's first report
 * is not counted, since its claim allows a unit only a few.
 */
const MAX_REQUESTS_A_DAY = 2000;

const FILES_STORED_AT_ONCE = 2;

/** A request as the client sent it. Sent again with the same id, all of it must be the same. */
export interface Submission {
  type: RequestDetails['type'];
  unitId: string | null;
  body: { requestId: string };
}

/** What the server makes of a submission. */
export interface Draft {
  details: RequestDetails;
  deadline?: Date;
  attachment?: Attachment;
  claim?: Claim;
}

export interface NewRequest extends Submission, Draft {
  claims: TokenClaims;
  state: 'pending' | 'queued';
  /** If another protocol holds the claim, the request joins it instead of being refused. */
  joins?: boolean;
  /** The linked unit that a submission turned out to be about, though its route names none. */
  recognisedUnitId?: string;
}

export function fingerprintOf({ type, unitId, body }: Submission): string {
  return hash('sha256', JSON.stringify([type, unitId, body]), 'base64url').slice(0, 22);
}

// Session, access, idempotency, claim, protocol and outbox, for many requests, in one statement.
export const COMMIT = /* sql */ `
  with checked as (
    select input.*, session.user_id, session.idle, access.contract_id, earlier.*,
      input.unit_id is null or access.contract_id is not null as allowed,
      (select count(*) from requests where requests.user_id = session.user_id
        and (requests.repeated or requests.details->>'type' <> 'outage')
        and requests.created_at > $1::timestamptz - interval '1 day') >= ${MAX_REQUESTS_A_DAY} as limited
    from json_to_recordset($2) as input (
      ordinal int, sid uuid, sub uuid, request_id uuid, fingerprint text, unit_id text,
      details jsonb, attachment jsonb, deadline timestamptz, state text, priority smallint,
      claim text, claim_expires_at timestamptz, held_when_done boolean, joins boolean)
    cross join lateral ${LIVE_SESSION} session
    left join lateral (
      select contract_id from unit_access
      where user_id = session.user_id and unit_id = input.unit_id limit 1
    ) access on true
    left join lateral (
      select number as earlier_number, protocols.deadline as earlier_deadline,
        repeated as earlier_repeated, requests.fingerprint <> input.fingerprint as reused
      from requests join protocols on number = protocol_number
      where user_id = session.user_id and request_id = input.request_id limit 1
    ) earlier on true
  ), numbered as (
    select *, nextval('protocol_numbers')::text as new_number,
      coalesce(unit_id || '/' || contract_id, user_id::text) || '/' || claim as claim_key
    from checked where allowed and not limited and earlier_number is null
  ), claimed as (
    -- Sorted, so that two statements never wait for each other's rows.
    insert into claims as held
    select claim_key, new_number, claim_expires_at, held_when_done
    from numbered where claim_key is not null order by claim_key
    on conflict (key) do update set
      protocol_number = case when held.expires_at <= $1
        then excluded.protocol_number else held.protocol_number end,
      expires_at = case when held.expires_at <= $1
        then excluded.expires_at else held.expires_at end
    returning key, protocol_number
  ), decided as (
    select numbered.*, coalesce(protocol_number, new_number) as number,
      coalesce(protocol_number <> new_number, false) as repeated
    from numbered left join claimed on key = claim_key
  ), opened as (
    insert into protocols (number, type, unit_id, contract_id, created_at, deadline)
    select number, details->>'type', unit_id, contract_id, $1, deadline
    from decided where not repeated
  ), recorded as (
    insert into requests (user_id, request_id, fingerprint, protocol_number, repeated,
      details, attachment, state, priority, receipt_due, created_at)
    select user_id, request_id, fingerprint, number, repeated,
      details, attachment, state, priority, true, $1
    from decided where joins or not repeated
  )
  select ordinal, checked.idle, checked.allowed, checked.reused,
    coalesce(checked.earlier_number, decided.number) as number,
    coalesce(checked.earlier_deadline, decided.deadline) as deadline,
    coalesce(checked.earlier_repeated, decided.repeated) as repeated
  from checked left join decided using (ordinal)`;

interface CommitRow {
  ordinal: number;
  idle: boolean;
  allowed: boolean;
  reused: boolean | null;
  /** Null when nothing was stored, and nothing had been. */
  number: string | null;
  deadline: Date | null;
  repeated: boolean;
}

function unitOf({ recognisedUnitId, unitId }: NewRequest): string | null {
  return recognisedUnitId ?? unitId;
}

function inputRow(request: NewRequest, index: number): object {
  return {
    ordinal: index + 1,
    sid: request.claims.sid,
    sub: request.claims.sub,
    request_id: request.body.requestId,
    fingerprint: fingerprintOf(request),
    unit_id: unitOf(request),
    details: request.details,
    attachment: request.attachment,
    deadline: request.deadline,
    state: request.state,
    priority: priorityOf(request.details),
    claim: request.claim?.name,
    claim_expires_at: request.claim?.expiresAt,
    held_when_done: request.claim?.heldWhenDone ?? false,
    joins: request.joins ?? false,
  };
}

export type CommitRequest = (request: NewRequest) => Promise<Receipt>;

/** Every request becomes a protocol here, or turns out to be one already. */
export function createCommitRequest(basics: Basics, sessions: Sessions): CommitRequest {
  const { pool, now, background } = basics;

  async function store(batch: NewRequest[]): Promise<CommitRow[]> {
    const values = [now(), JSON.stringify(batch.map(inputRow))];
    const stored = await pool.query<CommitRow>({ name: 'commit', text: COMMIT, values });
    background.wake();
    return byOrdinal(stored);
  }
  const storeWithOthers = coalesce(store, (request) => unitOf(request) ?? request.claims.sub);
  const inFilesTurn = pLimit(FILES_STORED_AT_ONCE);

  // A file has a statement to itself, so that no outage report waits for its megabytes.
  async function commit(request: NewRequest): Promise<CommitRow | undefined> {
    return request.attachment ? (await inFilesTurn(store, [request]))[0] : storeWithOthers(request);
  }

  // A statement cannot see a twin of its request that commits while it runs. It meets the twin as
  // a duplicate key or as the holder of the claim, and recognises it on a second run.
  async function commitDespiteTwins(request: NewRequest): Promise<CommitRow | undefined> {
    try {
      const row = await commit(request);
      if (!row?.repeated || request.joins) return row;
    } catch (error) {
      if (!isUniqueViolation(error)) throw error;
    }
    return commit(request);
  }

  return async (request) => {
    const row = sessions.admit(request.claims, await commitDespiteTwins(request));
    const { number, deadline, repeated } = row;
    if (!row.allowed) throw notFound();
    if (row.reused) throw requestIdReused();
    if (number === null) throw rateLimited({ retryAfterSeconds: 3600 });
    if (repeated && !request.joins) throw requestInProgress({ protocolNumber: number });
    return { protocol: { number, deadline: deadline?.toISOString() ?? null }, repeated };
  };
}
