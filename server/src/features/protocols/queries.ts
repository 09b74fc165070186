import type { Delivery, Protocol } from '@minha-luz/core/api/protocols';
import { OPEN_STATUSES } from '@minha-luz/core/rules/protocol-status';
import type { RequestType } from '@minha-luz/core/utility/requests';

import { anyOf, type Db } from '../../db/database';
import type { RequestState } from '../../db/tables';
import { ISSUE_ORDER } from '../../requests/issue-order';

const DELIVERY_OF: Record<RequestState, Delivery> = {
  pending: 'waiting',
  queued: 'waiting',
  accepted: 'delivered',
  refused: 'refused',
  withdrawn: 'lost',
};

interface ProtocolFilter {
  number?: string;
  type?: RequestType;
  stage?: 'open' | 'closed';
  /** Only those older than this protocol. */
  cursor?: string;
  limit?: number;
}

/** A protocol is a user's if they made one of its requests, and they see only those. */
export async function findProtocols(
  db: Db,
  userId: string,
  filter: ProtocolFilter,
): Promise<Protocol[]> {
  const ownRequests = db.selectFrom('requests').where('userId', '=', userId);

  let query = db
    .selectFrom('protocols')
    .select(['number', 'type', 'unitId', 'status', 'createdAt', 'deadline', 'events'])
    .where('number', 'in', ownRequests.select('protocolNumber'))
    .orderBy(ISSUE_ORDER, 'desc');
  if (filter.number) query = query.where('number', '=', filter.number);
  if (filter.cursor) query = query.where(ISSUE_ORDER, '<', filter.cursor);
  if (filter.type) query = query.where('type', '=', filter.type);
  if (filter.stage)
    query = query.where('status', filter.stage === 'open' ? 'in' : 'not in', OPEN_STATUSES);
  if (filter.limit) query = query.limit(filter.limit);
  const protocols = await query.execute();
  if (protocols.length === 0) return [];

  const requests = await ownRequests
    .select(['protocolNumber', 'createdAt', 'state', 'details'])
    .where('protocolNumber', '=', anyOf(protocols.map(({ number }) => number)))
    .orderBy('createdAt')
    .orderBy('repeated')
    .execute();

  return protocols.map((protocol) => ({
    ...protocol,
    createdAt: protocol.createdAt.toISOString(),
    deadline: protocol.deadline?.toISOString() ?? null,
    requests: requests
      .filter(({ protocolNumber }) => protocolNumber === protocol.number)
      .map(({ createdAt, state, details }) => ({
        createdAt: createdAt.toISOString(),
        delivery: DELIVERY_OF[state],
        details,
      })),
  }));
}
