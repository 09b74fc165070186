import { configure, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { ExpoRoot } from 'expo-router';

import profile from '../../../profiles/pinhao.json';
import { RuntimeProvider } from '../../src/runtime/runtime';
import { productionServices } from '../../src/services';
import { httpFetch } from './native/network';
import { disk, keychain } from './native/storage';
import { routes } from './routes';

// With an empty cache, the first wait of a run also covers Babel's work on the screen it opens.
configure({ asyncUtilTimeout: 60_000 });

/** Calls a function of the backend's world: `world('utility/office/payBill', id)`. */
export async function world(path: string, ...args: unknown[]) {
  const response = await httpFetch(`${process.env.TEST_WORLD_URL}/${path}`, {
    method: 'POST',
    body: JSON.stringify(args),
  });
  if (response.status !== 200) throw new Error(await response.text());
  return response.json();
}

/** Starts the whole app, in Portuguese, against the real server, and signed in if given a token. */
export function openApp(location = '/', { token } = {}, services = {}) {
  if (token) keychain.set('session-token', token);
  process.env.EXPO_PUBLIC_API_URL = process.env.TEST_SERVER_URL;
  Constants.expoConfig.extra = { profile };
  render(
    <RuntimeProvider services={{ ...productionServices(), ...services }}>
      <ExpoRoot context={routes} location={location} />
    </RuntimeProvider>,
  );
}

export function restartApp(location = '/') {
  screen.unmount();
  openApp(location);
}

/** Waits until some file on the device holds this text. */
export function cached(text: string) {
  return waitFor(() => expect([...disk.files.values()].join()).toContain(text));
}
