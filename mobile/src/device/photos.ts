import type { Attachment } from '@minha-luz/core/utility/requests';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// A limit on the area and not on the longer side, which would make a tall receipt illegible.
const MAX_PIXELS = 2_000_000;
const JPEG_QUALITY = 0.7;

/** Only the pixels are encoded again, so the location and all other metadata stay behind. */
async function shrink({ assets }: ImagePickerResult): Promise<Attachment | null> {
  const photo = assets?.[0];
  if (!photo) return null;

  const editing = ImageManipulator.manipulate(photo.uri);
  const scale = Math.sqrt(MAX_PIXELS / (photo.width * photo.height));
  if (scale < 1) editing.resize({ width: Math.floor(photo.width * scale) });
  const image = await editing.renderAsync();
  const { base64 = '' } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  image.release();
  editing.release();
  return { mediaType: 'image/jpeg', base64 };
}

export async function askForCamera(): Promise<boolean> {
  return (await requestCameraPermissionsAsync()).granted;
}

/** Null if the customer backs out. */
export async function takePhoto(): Promise<Attachment | null> {
  return shrink(await launchCameraAsync());
}

/** Null if the customer backs out. The system's picker needs no permission. */
export async function choosePhoto(): Promise<Attachment | null> {
  return shrink(await launchImageLibraryAsync());
}
