/** A protocol's address in the app. */
export function screenOfProtocol(number: string): string {
  return `/protocols/${number}`;
}
