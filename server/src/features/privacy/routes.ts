export function registerPrivacy(): void {
  // Not built yet.
}
