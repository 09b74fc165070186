export function registerReferenceData(): void {
  // Not built yet.
}
