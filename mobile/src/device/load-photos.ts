import * as photos from './photos';

export function loadPhotos(): Promise<typeof photos> {
  return Promise.resolve(photos);
}
