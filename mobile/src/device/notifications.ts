import type { PushMessage } from '@minha-luz/core/api/notices';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `denied` can be undone only in the system's settings. */
export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

/** What Android's settings call the notifications that sound, and those that do not. */
export interface ChannelNames {
  loud: string;
  quiet: string;
}

function permissionOf(answer: { granted: boolean; canAskAgain: boolean }): Permission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'askable' : 'denied';
}

export async function readPermission(): Promise<Permission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export async function askPermission(): Promise<Permission> {
  return permissionOf(await Notifications.requestPermissionsAsync());
}

/** Without a handler nothing shows while the app is open, and without a channel Android never asks. */
export async function prepareNotifications(names: ChannelNames): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      const loud = request.content.data?.quiet !== true;
      return Promise.resolve({
        shouldShowBanner: loud,
        shouldPlaySound: loud,
        shouldShowList: true,
        shouldSetBadge: false,
      });
    },
  });
  if (Platform.OS !== 'android') return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync('loud', { name: names.loud, importance: HIGH });
  await Notifications.setNotificationChannelAsync('quiet', { name: names.quiet, importance: LOW });
}

export async function showNotification(
  { notification, data }: PushMessage,
  { quiet }: { quiet: boolean },
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: data.tag,
    content: {
      ...notification,
      // As text, since iOS keeps this in a property list, which has no null.
      data: { notice: JSON.stringify(data), quiet },
      sound: !quiet,
      interruptionLevel: quiet ? 'passive' : 'active',
    },
    trigger: { channelId: quiet ? 'quiet' : 'loud' },
  });
}

export function dismissNotification(tag: string): Promise<void> {
  return Notifications.dismissNotificationAsync(tag);
}

export function dismissAllNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Gives each tapped notification's data, beginning with the one that started the app, if one did. */
export function onNotificationTap(handle: (data: unknown) => void): () => void {
  function respond(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    const notice = response.notification.request.content.data?.notice;
    if (typeof notice === 'string') handle(JSON.parse(notice));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(respond);
  respond(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
