export function registerShutdowns(): void {
  // Not built yet.
}
