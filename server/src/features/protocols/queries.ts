import type { Delivery, Protocol } from '@minha-luz/core/api/protocols';
import { notFound } from '@minha-luz/core/api/refusals';
import { OPEN_STATUSES } from '@minha-luz/core/rules/protocol-status';
import type { RequestDetails, RequestType } from '@minha-luz/core/utility/requests';
import { sql } from 'kysely';

import { CALLERS, readForCallers } from '../../access/live-session';
import type { TokenClaims } from '../../access/tokens';
import type { Context } from '../../context';
import type { Db } from '../../db/database';
import type { RequestState } from '../../db/tables';
import { ISSUE_ORDER } from '../../requests/issue-order';

const DELIVERY_OF: Record<RequestState, Delivery> = {
  pending: 'waiting',
  queued: 'waiting',
  accepted: 'delivered',
  refused: 'refused',
  withdrawn: 'lost',
};

/** A row of `protocols` as JSON. The user, an SQL expression, sees only their own requests. */
function protocolSeenBy(userId: string): string {
  return /* sql */ `json_build_object(
    'number', number, 'type', type, 'unitId', unit_id, 'status', status,
    'createdAt', protocols.created_at, 'deadline', deadline, 'events', events,
    'requests', array(
      select json_build_object('createdAt', created_at, 'state', state, 'details', details)
      from requests where protocol_number = number and user_id = ${userId}
      order by created_at, repeated
    ))`;
}

const ONE_PROTOCOL = /* sql */ `
  select input.ordinal, session.idle, (
    select ${protocolSeenBy('session.user_id')} from protocols where number = input.subject
  ) as protocol
  from ${CALLERS}`;

interface StoredProtocol extends Omit<Protocol, 'requests'> {
  requests: { createdAt: string; state: RequestState; details: RequestDetails }[];
}

function present(protocol: StoredProtocol): Protocol {
  // PostgreSQL writes an instant in its own time zone.
  const inUtc = (instant: string): string => new Date(instant).toISOString();
  return {
    ...protocol,
    createdAt: inUtc(protocol.createdAt),
    deadline: protocol.deadline && inUtc(protocol.deadline),
    requests: protocol.requests.map(({ createdAt, state, details }) => ({
      createdAt: inUtc(createdAt),
      delivery: DELIVERY_OF[state],
      details,
    })),
  };
}

type ReadProtocol = (claims: TokenClaims, number: string) => Promise<Protocol>;

/** Every report of a storm ends on its protocol's page, so these reads share statements too. */
export function createReadProtocol(ctx: Context): ReadProtocol {
  const readRow = readForCallers<{ idle: boolean; protocol: StoredProtocol | null }>(
    ctx,
    'protocol',
    ONE_PROTOCOL,
  );
  return async (claims, number) => {
    const { protocol } = ctx.sessions.admit(claims, await readRow(claims, number));
    if (!protocol?.requests.length) throw notFound();
    return present(protocol);
  };
}

interface ProtocolFilter {
  type?: RequestType;
  stage?: 'open' | 'closed';
  /** Only those older than this protocol. */
  cursor?: string;
  limit?: number;
}

/** A protocol is a user's if they made one of its requests. */
export async function findProtocols(
  db: Db,
  userId: string,
  filter: ProtocolFilter,
): Promise<Protocol[]> {
  const own = db
    .selectFrom('requests')
    .select(['userId', 'protocolNumber'])
    .distinct()
    .where('userId', '=', userId);

  let query = db
    .selectFrom(own.as('own'))
    .innerJoin('protocols', 'number', 'own.protocolNumber')
    .select(sql.raw<StoredProtocol>(protocolSeenBy('own.user_id')).as('protocol'))
    .orderBy(ISSUE_ORDER, 'desc');
  if (filter.cursor) query = query.where(ISSUE_ORDER, '<', filter.cursor);
  if (filter.type) query = query.where('type', '=', filter.type);
  if (filter.stage)
    query = query.where('status', filter.stage === 'open' ? 'in' : 'not in', OPEN_STATUSES);
  if (filter.limit) query = query.limit(filter.limit);
  return (await query.execute()).map(({ protocol }) => present(protocol));
}
