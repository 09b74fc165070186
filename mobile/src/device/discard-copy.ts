import { File } from 'expo-file-system';

/** Removes a file that a picker or the image editor left in the app's cache folder. */
export function discardCopy(uri: string): void {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
