export function keepAppOffline(): void {
  // A phone has the whole app installed already.
}
