import type { Coordinates } from '@minha-luz/core/profile';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import {
  Accuracy,
  getCurrentPositionAsync,
  getLastKnownPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

const RECENT_MS = 5 * MINUTE_MS;
const FIX_TIMEOUT_MS = 15_000;

export type Fix = Coordinates | 'denied' | 'unavailable';

async function readPosition(): Promise<Coordinates> {
  // The module hands its options on to a browser, and otherwise takes a position of any age there.
  const options = { accuracy: Accuracy.Balanced, maximumAge: RECENT_MS };
  const { coords } =
    (await getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
    (await getCurrentPositionAsync(options));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Indoors a device may never get a fix, and the module would wait for ever. */
function readPositionInTime(): Promise<Fix> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('unavailable'), FIX_TIMEOUT_MS);
    readPosition()
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}

/** Where the device is, after asking for the permission if that was never answered. */
export async function locateDevice(): Promise<Fix> {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    return status === PermissionStatus.GRANTED ? await readPositionInTime() : 'denied';
  } catch {
    // This is how the module says that location is switched off.
    return 'unavailable';
  }
}
