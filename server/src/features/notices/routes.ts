export function registerNotices(): void {
  // Not built yet.
}
