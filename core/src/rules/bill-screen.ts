/** A bill's address in the app. It names the unit, which need not be the current one. */
export function screenOfBill(unitId: string, billId: string): string {
  return `/bills/${billId}?unit=${unitId}`;
}

export function screenOfDebts(unitId: string): string {
  return `/bills?unit=${unitId}`;
}
