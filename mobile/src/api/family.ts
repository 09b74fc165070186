import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  endAccess,
  inviteRelative,
  listInvitations,
  listPeople,
  type ReceivedInvitation,
} from '@minha-luz/core/api/family';
import type { RouteOutput } from '@minha-luz/core/http/route';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import type { UseQueryResult } from '@tanstack/react-query';

import { useHome } from './home';
import { useApiQuery } from './use-api-query';
import { type Change, useChange } from './use-change';

export function usePeople(id: string): UseQueryResult<RouteOutput<typeof listPeople>> {
  return useApiQuery(listPeople, { params: { id } });
}

export function useInviteRelative(id: string): Change<{ email: string }> {
  return useChange((call, body) => call(inviteRelative, { params: { id }, body }));
}

export function useEndAccess(id: string, personId: string): Change {
  return useChange((call) => call(endAccess, { params: { id, personId } }));
}

export function useCancelInvitation(id: string, invitationId: string): Change {
  return useChange((call) => call(cancelInvitation, { params: { id, invitationId } }));
}

/** Asked for only when Home says that there are any, so that Home stays one request. */
export function useReceivedInvitations(): ReceivedInvitation[] {
  const enabled = useHome().data?.invited ?? false;
  const { data } = useApiQuery(listInvitations, {}, { enabled, everyMs: MINUTE_MS });
  return enabled && data ? data.invitations : [];
}

export function useAcceptInvitation(): Change<string, { unitId: string }> {
  return useChange((call, invitationId) => call(acceptInvitation, { params: { invitationId } }));
}

export function useDeclineInvitation(): Change<string> {
  return useChange((call, invitationId) => call(declineInvitation, { params: { invitationId } }));
}
