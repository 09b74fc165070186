export function registerDueDay(): void {
  // Not built yet.
}
