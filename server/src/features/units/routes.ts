export function registerUnits(): void {
  // Not built yet.
}
