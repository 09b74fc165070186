/** Most browsers have no barcode reader, and expo-camera would fetch one from a third party. */
export function ScanButton(): null {
  return null;
}
