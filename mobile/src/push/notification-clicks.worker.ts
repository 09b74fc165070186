import type { NoticeData } from '@minha-luz/core/api/notices';
import { screenOfNotice } from '@minha-luz/core/rules/notice-screen';

// Part of the service worker, which gets the clicks on notifications even when no tab is open.
// TypeScript cannot load a worker's types beside the DOM's, so the few in use are declared here.

interface NotificationClick {
  notification: Notification;
  waitUntil: (work: Promise<unknown>) => void;
}

interface Tab {
  url: string;
  focus: () => Promise<unknown>;
  postMessage: (message: NoticeData) => void;
}

declare const self: {
  addEventListener: (
    type: 'notificationclick',
    listener: (click: NotificationClick) => void,
  ) => void;
  clients: { matchAll: () => Promise<Tab[]>; openWindow: (url: string) => Promise<unknown> };
};

export function openClickedNotices(isApp: (url: string) => boolean): void {
  async function openNotice(notice: NoticeData): Promise<unknown> {
    const tab = (await self.clients.matchAll()).find(({ url }) => isApp(url));
    if (!tab) return self.clients.openWindow(screenOfNotice(notice));
    tab.postMessage(notice);
    return tab.focus();
  }

  self.addEventListener('notificationclick', (click) => {
    click.notification.close();
    click.waitUntil(openNotice(click.notification.data as NoticeData));
  });
}
