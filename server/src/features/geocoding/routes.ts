export function registerGeocoding(): void {
  // Not built yet.
}
