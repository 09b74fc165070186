import type { Recipient } from '@minha-luz/core/api/codes';
import {
  changeContact,
  confirmContact,
  type ContactData,
  type ContactStatus,
  getContact,
  requestContactCode,
} from '@minha-luz/core/api/contact';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { type Change, useChange } from './use-change';
import { type CodeRequest, useCodeRequest } from './use-code-request';
import { type Submission, useSubmission } from './use-submission';

export function useContact(): UseQueryResult<ContactStatus> {
  return useApiQuery(getContact, {}, { offline: true });
}

export function useContactCode(): CodeRequest<Recipient> {
  return useCodeRequest((call, body) => call(requestContactCode, { body }));
}

export function useConfirmContact(): Change<{ recipient: Recipient; code: string }, ContactStatus> {
  return useChange((call, body) => call(confirmContact, { body }));
}

export function useChangeContact(): Submission<ContactData> {
  return useSubmission((call, body) => call(changeContact, { body }));
}
