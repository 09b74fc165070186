import type { RequestDetails } from '@minha-luz/core/utility/requests';

/** The order of forwarding. Hazards come first (art. 402). */
export const PRIORITY = { hazard: 0, outage: 1, paymentNotice: 2, other: 3 } as const;

export function priorityOf(details: RequestDetails): number {
  if (details.type === 'outage') return PRIORITY[details.kind === 'hazard' ? 'hazard' : 'outage'];
  return details.type === 'paymentNotice' ? PRIORITY.paymentNotice : PRIORITY.other;
}
