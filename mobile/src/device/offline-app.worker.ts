import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { openClickedNotices } from '../push/notification-clicks.worker';

// The service worker, which lets the web app start offline.

/** Filled in by scripts/service-worker.ts. */
declare const APP_FILES: PrecacheEntry[];

/** They are on the app's origin, and do not run it. */
const SERVER_PAGES = /^\/(api|p)\//;

clientsClaim();
precacheAndRoute(APP_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: [SERVER_PAGES] }),
);
openClickedNotices((url) => !SERVER_PAGES.test(new URL(url).pathname));
