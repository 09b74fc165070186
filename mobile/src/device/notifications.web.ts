import type { PushMessage } from '@minha-luz/core/api/notices';

import type { Permission } from './notifications';

const tapHandlers = new Set<(data: unknown) => void>();

/** Those that the page raised itself, by tag. */
const pageNotifications = new Map<string, Notification>();

/** Browsers have it only on https and localhost. */
const workers = (navigator as Partial<Navigator>).serviceWorker;

export function readPermission(): Promise<Permission> {
  // Safari on an iPhone has notifications only for an app on the home screen.
  if (!('Notification' in window)) return Promise.resolve('unsupported');
  const { permission } = Notification;
  return Promise.resolve(permission === 'default' ? 'askable' : permission);
}

export async function askPermission(): Promise<Permission> {
  await Notification.requestPermission();
  return readPermission();
}

export async function prepareNotifications(): Promise<void> {
  // A browser has no channels, and shows notifications whether or not the page is looked at.
}

/** Android's Chrome allows only the service worker's. Until that is installed, the page tries. */
export async function showNotification(
  { notification: { title, body }, data }: PushMessage,
  { quiet }: { quiet: boolean },
): Promise<void> {
  const options = { body, data, tag: data.tag, silent: quiet, renotify: !quiet };
  const worker = await workers?.getRegistration();
  if (worker?.active) return worker.showNotification(title, options);

  const shown = new Notification(title, options);
  pageNotifications.set(data.tag, shown);
  shown.onclick = () => {
    window.focus();
    shown.close();
    for (const handle of tapHandlers) handle(data);
  };
}

async function notificationsOnShow(): Promise<Notification[]> {
  const worker = await workers?.getRegistration();
  return [...pageNotifications.values(), ...((await worker?.getNotifications()) ?? [])];
}

export async function dismissNotification(tag: string): Promise<void> {
  for (const shown of await notificationsOnShow()) if (shown.tag === tag) shown.close();
}

export async function dismissAllNotifications(): Promise<void> {
  if ((await readPermission()) !== 'granted') return;
  for (const shown of await notificationsOnShow()) shown.close();
}

/** With no tab open, the service worker opens one at the notice's own address instead. */
export function onNotificationTap(handle: (data: unknown) => void): () => void {
  const relay = ({ data }: MessageEvent): void => handle(data);
  tapHandlers.add(handle);
  workers?.addEventListener('message', relay);
  return () => {
    tapHandlers.delete(handle);
    workers?.removeEventListener('message', relay);
  };
}
