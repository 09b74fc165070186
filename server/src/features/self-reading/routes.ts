export function registerSelfReading(): void {
  // Not built yet.
}
