import { ctx as routes } from 'expo-router/_ctx';

import { keepAppOffline } from './src/device/offline-app';
import { productionServices } from './src/services';
import { start } from './src/start';

start(routes, productionServices());
keepAppOffline();
