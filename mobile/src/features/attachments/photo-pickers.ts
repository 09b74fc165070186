import { loadPhotos } from '../../device/load-photos';
import type { Picker } from './use-attachment';

/** A browser opens its picker only right after a tap. A failure here shows when the tap comes. */
export function preparePhotoPickers(): void {
  loadPhotos().catch(() => undefined);
}

export class CameraDenied extends Error {}

export const fromCamera: Picker = async () => {
  const { askForCamera, takePhoto } = await loadPhotos();
  if (!(await askForCamera())) throw new CameraDenied();
  return takePhoto();
};

export const fromGallery: Picker = async () => {
  const { choosePhoto } = await loadPhotos();
  return choosePhoto();
};
