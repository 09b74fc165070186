import {
  type Channel,
  confirmLink,
  type ContactHint,
  type LinkedUnit,
  type LinkRequest,
  linkUnit,
  listContactsOnFile,
  renameUnit,
  sendLinkCode,
  unlinkUnit,
} from '@minha-luz/core/api/units';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { type Change, useChange } from './use-change';

export function useLinkUnit(): Change<LinkRequest, LinkedUnit> {
  return useChange((call, body) => call(linkUnit, { body }));
}

export function useUnlinkUnit(id: string): Change {
  return useChange((call) => call(unlinkUnit, { params: { id } }));
}

export function useRenameUnit(id: string): Change<{ nickname: string }> {
  return useChange((call, body) => call(renameUnit, { params: { id }, body }));
}

export function useContactsOnFile(id: string): UseQueryResult<{ contacts: ContactHint[] }> {
  return useApiQuery(listContactsOnFile, { params: { id } });
}

export function useSendLinkCode(id: string): Change<{ channel: Channel }> {
  return useChange((call, body) => call(sendLinkCode, { params: { id }, body }));
}

export function useConfirmLink(id: string, onDone: () => void): Change<{ code: string }> {
  return useChange((call, body) => call(confirmLink, { params: { id }, body }), onDone);
}
