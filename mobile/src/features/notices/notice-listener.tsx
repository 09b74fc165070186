import { useLingui } from '@lingui/react/macro';
import { NoticeData } from '@minha-luz/core/api/notices';
import { type ReactNode, useEffect, useRef } from 'react';
import * as v from 'valibot';

import { setBackgroundPoll } from '../../device/background-poll';
import {
  dismissAllNotifications,
  onNotificationTap,
  prepareNotifications,
} from '../../device/notifications';
import type { MessageHandler } from '../../push/push-gateway';
import { showOnce } from '../../push/show-once';
import { lastTappedNotice } from '../../push/stored';
import { useSession } from '../../runtime/runtime';
import { useToast } from '../../ui/toast';
import { createRefresher } from './refresher';
import { useDevice, useKeepRegistered, usePushGateways } from './use-device';
import { useOpenNotice } from './use-open-notice';

function useArrivingNotices(): void {
  const { folder, queryClient } = useSession();
  const gateways = usePushGateways();
  const registered = Boolean(useDevice());
  const toast = useToast();

  useEffect(() => {
    if (!registered) return undefined;
    const refresher = createRefresher(queryClient);
    const receive: MessageHandler = async (message) => {
      refresher.refreshFor(message.data);
      if ((await showOnce(folder, message)) === 'unseen') toast(message.notification.title);
    };
    const stops = [refresher.stop, ...gateways.map((gateway) => gateway.onMessage(receive))];
    return () => {
      for (const stop of stops) stop();
    };
  }, [registered, gateways, folder, queryClient, toast]);
}

function useTappedNotices(): void {
  const { folder } = useSession();
  const openNotice = useRef(useOpenNotice());

  useEffect(() => {
    async function follow(data: unknown): Promise<void> {
      const tapped = v.safeParse(NoticeData, data);
      // Android repeats the tap that once started the app when it is reopened from the recent apps.
      if (!tapped.success || tapped.output.id === (await lastTappedNotice.read(folder))) return;
      openNotice.current(tapped.output);
      await lastTappedNotice.write(folder, tapped.output.id);
    }
    return onNotificationTap((data) => void follow(data));
  }, [folder]);
}

function SignedInListener(): ReactNode {
  const { t } = useLingui();
  useEffect(() => {
    void prepareNotifications({ loud: t`Notices`, quiet: t`More outages in your region` });
  }, [t]);
  useKeepRegistered();
  useArrivingNotices();
  useTappedNotices();
  return null;
}

/** Draws nothing. It is mounted afresh for each session. */
export function NoticeListener(): ReactNode {
  const signedIn = useSession().token !== null;
  useEffect(() => {
    void setBackgroundPoll(signedIn);
    // The next person to hold this phone must not find the last one's notices.
    if (!signedIn) void dismissAllNotifications();
  }, [signedIn]);
  return signedIn && <SignedInListener />;
}
