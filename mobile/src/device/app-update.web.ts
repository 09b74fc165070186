/** A plain reload would be answered by the old version's service worker. */
export async function updateApp(): Promise<void> {
  if ('serviceWorker' in navigator) {
    await (await navigator.serviceWorker.getRegistration())?.unregister();
  }
  location.reload();
}
