export function registerOmbudsman(): void {
  // Not built yet.
}
