export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}
