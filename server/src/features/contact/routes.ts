export function registerContact(): void {
  // Not built yet.
}
