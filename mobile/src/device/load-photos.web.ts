/** Fetched when a form needs them, which keeps the image modules out of the first load. */
export function loadPhotos(): Promise<typeof import('./photos')> {
  return import('./photos');
}
