import { shareAsync } from 'expo-sharing';

import { fileIn, type Folder } from './folder';

/** Opens the share sheet on a file of the folder. The last part of its name is what people see. */
export function shareFile(folder: Folder, file: string, mediaType: string): Promise<void> {
  return shareAsync(fileIn(folder.name, file).uri, { mimeType: mediaType });
}
