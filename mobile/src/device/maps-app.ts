import type { Coordinates } from '@minha-luz/core/profile';
import { Linking, Platform } from 'react-native';

/** Hands a destination to the device's maps app. It rejects where there is none. */
export async function openRoute({ lat, lng, name }: Coordinates & { name: string }): Promise<void> {
  const point = `${lat},${lng}`;
  // A geo: label ends at its first closing bracket.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  await Linking.openURL(
    Platform.select({
      android: `geo:${point}?q=${point}(${label})`,
      ios: `https://maps.apple.com/?daddr=${point}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${point}`,
    }),
  );
}
