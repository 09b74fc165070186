import { DevSettings, LogBox, Platform } from 'react-native';

import { pollWhileClosed } from '../../mobile/src/push/poll-while-closed';
import { productionServices } from '../../mobile/src/services';
import { start } from '../../mobile/src/start';
import { createLocalGateway, sampleOutage } from './local-gateway';

// In Expo Go this module warns that remote push is missing. The app's notifications are local.
LogBox.ignoreLogs([/expo-notifications.*Expo Go/]);

const services = productionServices();
const local = createLocalGateway();

start(require.context('../../mobile/src/app'), {
  ...services,
  pushGateways: [...services.pushGateways, () => local],
});
pollWhileClosed(services.serverUrl);

// In a browser's console, `raiseNotice()`. On a phone, an item of the developer menu.
const raiseNotice = (message = sampleOutage()): void => void local.raise(message);
if (Platform.OS === 'web') Object.assign(globalThis, { raiseNotice });
else DevSettings.addMenuItem('Raise a notice', () => raiseNotice());
