export function registerDigitalBill(): void {
  // Not built yet.
}
