export function registerBills(): void {
  // Not built yet.
}
