import { Profile } from '@minha-luz/core/profile';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { OpenPushGateway } from './push/push-gateway';
import { openServerGateway } from './push/server-gateway';

/** What an entry point hands to the app. */
export interface Services {
  profile: Profile;
  /** The server's address, without `/api`. */
  serverUrl: string;
  pushGateways: OpenPushGateway[];
}

function readServerUrl(): string {
  const configured: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof configured === 'string' && configured !== '')
    return configured.replace(/(\/api)?\/?$/, '');
  if (Platform.OS === 'web') return location.origin;
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building the app.");
}

export function productionServices(): Services {
  return {
    profile: v.parse(Profile, Constants.expoConfig?.extra?.profile),
    serverUrl: readServerUrl(),
    pushGateways: [openServerGateway],
  };
}
