import type { HomeUnit } from '@minha-luz/core/api/home';
import type { Receipt } from '@minha-luz/core/api/protocols';
import {
  getReconnectionTerms,
  type ReconnectionTerms,
  requestReconnection,
  sendPaymentNotice,
} from '@minha-luz/core/api/reconnection';
import { cutRefusal } from '@minha-luz/core/rules/reconnection';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';
import { type Attempt, isUnanswered, type SubmissionTo, useSubmission } from './use-submission';

/** Someone in the dark is watching for their payment to arrive. */
const PAYMENT_WATCH_MS = 5000;

export type RequestReconnection = SubmissionTo<typeof requestReconnection>;
export type SendPaymentNotice = SubmissionTo<typeof sendPaymentNotice>;

export function useRequestReconnection(id: string): RequestReconnection {
  return useSubmission((call, body) => call(requestReconnection, { params: { id }, body }));
}

export function useSendPaymentNotice(id: string): SendPaymentNotice {
  return useSubmission((call, body) => call(sendPaymentNotice, { params: { id }, body }));
}

export function useReconnectionTerms(
  id: string,
  request: Attempt,
): UseQueryResult<ReconnectionTerms> {
  return useApiQuery(
    getReconnectionTerms,
    { params: { id } },
    {
      offline: true,
      everyMs: (terms) => (terms && cutRefusal(terms.unit) ? MINUTE_MS : PAYMENT_WATCH_MS),
      enabled: !isUnanswered(request),
    },
  );
}

/** The requests that bring the power back. */
export type WayBack = 'reconnection' | 'paymentNotice';

export interface RequestUnderWay {
  type: WayBack;
  protocol: Receipt['protocol'];
}

/** What the holder has asked for about the present cut. Only a unit cut for debt costs a read. */
export function useRequestUnderWay({ id, role, cut }: HomeUnit): RequestUnderWay | null {
  const enabled = role === 'holder' && cut?.reason === 'debt';
  const options = { offline: true, everyMs: MINUTE_MS, enabled };
  const terms = useApiQuery(getReconnectionTerms, { params: { id } }, options).data;
  // The device may still have the terms of an earlier cut.
  if (!enabled || terms?.unit.cut?.at !== cut.at) return null;
  const type = terms.reconnection ? 'reconnection' : 'paymentNotice';
  const protocol = terms[type];
  return protocol && { type, protocol };
}
