import type { Protocol } from '../api/protocols';
import type { ProtocolStatus } from '../utility/records';

export const OPEN_STATUSES: readonly ProtocolStatus[] = ['open', 'in_progress'];

export function isOpen({ status }: { status: ProtocolStatus }): boolean {
  return OPEN_STATUSES.includes(status);
}

/** Still open past its deadline, or closed after it. */
export function isLate(
  protocol: Pick<Protocol, 'status' | 'deadline' | 'events'>,
  now: Date,
): boolean {
  const endedAt = isOpen(protocol) ? now.toISOString() : protocol.events.at(-1)?.at;
  return protocol.deadline !== null && endedAt !== undefined && endedAt > protocol.deadline;
}

export function isHazard({ details }: Protocol['requests'][number]): boolean {
  return details.type === 'outage' && details.kind === 'hazard';
}

/** A hazard that the utility has not heard of yet, so the customer should phone. */
export function hasUndeliveredHazard({ requests }: Pick<Protocol, 'requests'>): boolean {
  return requests.some((request) => isHazard(request) && request.delivery !== 'delivered');
}
