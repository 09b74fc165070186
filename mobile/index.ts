import { ctx as routes } from 'expo-router/_ctx';

import { keepAppOffline } from './src/device/offline-app';
import { pollWhileClosed } from './src/push/poll-while-closed';
import { productionServices } from './src/services';
import { start } from './src/start';

const services = productionServices();

start(routes, services);
pollWhileClosed(services.serverUrl);
keepAppOffline();
