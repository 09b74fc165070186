import '@expo/metro-runtime';
// The web app fetches each route when it is opened, and React then holds it back for up to 300 ms.
// Nearly every start needs these two, so they come with the entry and are drawn at once.
import './app/_layout';
import './app/index';

import { registerRootComponent } from 'expo';
import { ExpoRoot, type RequireContext } from 'expo-router';

import { RuntimeProvider } from './runtime/runtime';
import type { Services } from './services';

/** Every entry point ends here, with the routes and the services that it chose. */
export function start(routes: RequireContext, services: Services): void {
  registerRootComponent(() => (
    <RuntimeProvider services={services}>
      <ExpoRoot context={routes} />
    </RuntimeProvider>
  ));
}
