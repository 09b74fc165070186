import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { cached, openApp, restartApp } from '../support/app';
import { setConnected } from '../support/native/network';

test('an app that is too old leads to its store, and dials the emergency phone offline', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  Constants.expoConfig.version = '0.9.0';
  openApp('/welcome');

  fireEvent.press(await screen.findByText('Atualizar agora'));
  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.OS === 'ios'
      ? 'https://apps.apple.com/br/search?term=Minha%20Luz'
      : 'https://play.google.com/store/apps/details?id=example.pinhao.minhaluz',
  );

  await cached('minimumVersion');
  setConnected(false);
  restartApp('/welcome');
  expect(await screen.findByText('Atualize o aplicativo para continuar')).toBeOnTheScreen();
  fireEvent.press(screen.getByText(/0800 000 0196/));
  expect(openUrl).toHaveBeenLastCalledWith('tel:08000000196');
});
