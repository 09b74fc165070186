export function registerReconnection(): void {
  // Not built yet.
}
