/** Installs the service worker, so that the app starts with no network. */
export function keepAppOffline(): void {
  // Browsers offer it only on https and localhost.
  if ('serviceWorker' in navigator) void navigator.serviceWorker.register('/sw.js');
}
