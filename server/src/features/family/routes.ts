export function registerFamily(): void {
  // Not built yet.
}
