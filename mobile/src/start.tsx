import '@expo/metro-runtime';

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
