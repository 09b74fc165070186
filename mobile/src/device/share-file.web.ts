import { MINUTE_MS } from '@minha-luz/core/time/days';

import type { Folder } from './folder';

function download(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  // Safari reads the address only once the customer has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

/** Whether the share sheet opened. A browser refuses it when the tap was some seconds ago. */
async function offerToShare(file: File): Promise<boolean> {
  const share = { files: [file] };
  if (!('canShare' in navigator) || !navigator.canShare(share)) return false;
  try {
    await navigator.share(share);
    return true;
  } catch (error) {
    return error instanceof DOMException && error.name === 'AbortError';
  }
}

export async function shareFile(folder: Folder, file: string, mediaType: string): Promise<void> {
  const content = await folder.readBytes(file);
  if (!content) throw new Error(`There is no ${file} to share`);
  const name = file.slice(file.lastIndexOf('/') + 1);
  const shared = new File([content.slice()], name, { type: mediaType });
  if (!(await offerToShare(shared))) download(shared);
}
