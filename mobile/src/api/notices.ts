import {
  type AlertSettings,
  type AlertSwitches,
  changeAlertSettings,
  type Followed,
  followShutdown,
  getAlertSettings,
  listFollowed,
  listNotices,
  type NoticeLanguage,
  type PushMessage,
  unfollowShutdown,
} from '@minha-luz/core/api/notices';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSession } from '../runtime/runtime';
import { keyOf } from './keys';
import { useApiQuery } from './use-api-query';
import { usePagedQuery } from './use-paged-query';

/** A notice that is on two of the customer's topics may be on two pages. */
function joinPages({ pages }: InfiniteData<{ messages: PushMessage[] }>): PushMessage[] {
  const messages = pages.flatMap((page) => page.messages);
  return [...new Map(messages.map((message) => [message.data.id, message])).values()];
}

export function useNotices(language: NoticeLanguage): UseInfiniteQueryResult<PushMessage[]> {
  return usePagedQuery(listNotices, { language }, joinPages, { offline: true });
}

export function useAlertSettings(): UseQueryResult<AlertSettings> {
  return useApiQuery(getAlertSettings, {}, { offline: true });
}

export function useChangeAlerts(): UseMutationResult<AlertSettings, Error, Partial<AlertSwitches>> {
  const { call, queryClient } = useSession();
  return useMutation({
    scope: { id: changeAlertSettings.path },
    mutationFn: (body) => call(changeAlertSettings, { body }),
    onSuccess: (settings) => queryClient.setQueryData(keyOf(getAlertSettings, {}), settings),
  });
}

export function useFollowed(): UseQueryResult<Followed> {
  return useApiQuery(listFollowed, {}, { offline: true, enabled: useSession().token !== null });
}

export function useFollow(shutdownId: string): UseMutationResult<Followed, Error, boolean> {
  const { call, queryClient } = useSession();
  const input = { params: { shutdownId } };
  return useMutation({
    mutationFn: (on) => (on ? call(followShutdown, input) : call(unfollowShutdown, input)),
    onSuccess: (followed) => queryClient.setQueryData(keyOf(listFollowed, {}), followed),
  });
}
