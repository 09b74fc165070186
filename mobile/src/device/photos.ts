import type { Attachment } from '@minha-luz/core/utility/requests';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { discardCopy } from './discard-copy';

// A limit on the area and not on the longer side, which would make a tall receipt illegible.
const MAX_PIXELS = 2_000_000;
const JPEG_QUALITY = 0.7;

/** Only the pixels are encoded again, so the location and all other metadata stay behind. */
async function shrink(photo: ImagePickerAsset): Promise<Attachment> {
  const editing = ImageManipulator.manipulate(photo.uri);
  const scale = Math.sqrt(MAX_PIXELS / (photo.width * photo.height));
  if (scale < 1) editing.resize({ width: Math.floor(photo.width * scale) });
  const image = await editing.renderAsync();
  const { uri, base64 = '' } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  image.release();
  editing.release();
  discardCopy(uri);
  return { mediaType: 'image/jpeg', base64 };
}

/** The picker gives a copy, metadata and all, which no sign-out would erase. */
async function attach({ assets }: ImagePickerResult): Promise<Attachment | null> {
  const photo = assets?.[0];
  return photo ? shrink(photo).finally(() => discardCopy(photo.uri)) : null;
}

export async function askForCamera(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/** Null if the customer backs out. */
export async function takePhoto(): Promise<Attachment | null> {
  return attach(await launchCameraAsync());
}

/** Null if the customer backs out. The system's picker needs no permission. */
export async function choosePhoto(): Promise<Attachment | null> {
  return attach(await launchImageLibraryAsync());
}

/** Android may close the app to make room for the camera, and then holds the photo for its return. */
export async function recoverPhoto(): Promise<Attachment | null> {
  const pending = await getPendingResultAsync();
  return pending && 'assets' in pending ? attach(pending) : null;
}
