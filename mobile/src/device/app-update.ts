import type { Profile } from '@minha-luz/core/profile';
import { Linking, Platform } from 'react-native';

function storePageOf({ id, name, apple }: Profile['app']): string {
  if (Platform.OS === 'android') return `https://play.google.com/store/apps/details?id=${id}`;
  return apple
    ? `https://apps.apple.com/br/app/id${apple.appStoreId}`
    : `https://apps.apple.com/br/search?term=${encodeURIComponent(name)}`;
}

export async function updateApp(app: Profile['app']): Promise<void> {
  await Linking.openURL(storePageOf(app));
}
