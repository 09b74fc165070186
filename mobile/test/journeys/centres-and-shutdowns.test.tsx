import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { G } from 'react-native-svg';

import { cached, openApp, restartApp, world } from '../support/app';
import { giveFix, location } from '../support/native/location';
import { setConnected } from '../support/native/network';

async function chooseMunicipality(name: string) {
  fireEvent.press(await screen.findByText('Município'));
  fireEvent.changeText(screen.getByLabelText('Buscar pelo nome'), name);
  fireEvent.press(screen.getByText(name));
}

test("acceptance 11: with location denied, Route opens this platform's maps app", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openApp('/centres');
  expect(await screen.findByText(/^Sem permissão de localização/)).toBeOnTheScreen();
  await chooseMunicipality('Londrina');
  expect(await screen.findByText('1. Agência Londrina')).toBeOnTheScreen();

  fireEvent.press(screen.getAllByText('Como chegar')[0]);
  expect(openUrl.mock.lastCall[0]).toMatch(
    Platform.OS === 'ios'
      ? /^https:\/\/maps\.apple\.com\/\?daddr=-23\.3\d*,-51\.1\d*$/
      : /^geo:(-23\.3\d*,-51\.1\d*)\?q=\1\(Ag%C3%AAncia%20Londrina\)$/,
  );

  openUrl.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  fireEvent.press(screen.getAllByText('Como chegar')[0]);
  expect(await screen.findByText('Este aparelho não tem um app de mapas.')).toBeOnTheScreen();
});

test('with no fix the municipality works at once, and a late fix does not undo it', async () => {
  location.status = 'granted';
  openApp('/centres');
  await waitFor(() => expect(location.waiting).toHaveLength(1));
  expect(screen.getByText('Procurando sua localização…')).toBeOnTheScreen();
  await chooseMunicipality('Londrina');
  expect(screen.getByText('Mais perto de Londrina')).toBeOnTheScreen();

  giveFix(-24.96, -53.46);
  // One turn for the fix to arrive, and one for React to draw whatever it changed.
  await new Promise(setImmediate);
  await new Promise(setImmediate);
  expect(await screen.findByText('1. Agência Londrina')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Onde estou'));
  await waitFor(() => expect(location.waiting).toHaveLength(1));
  giveFix(-24.96, -53.46);
  expect(await screen.findByText('1. Agência Cascavel')).toBeOnTheScreen();
});

test("with location switched off the unit's municipality serves, and the map pinches", async () => {
  Object.assign(location, { status: 'granted', switchedOn: false });
  openApp('/centres', await world('customer'));
  expect(await screen.findByText(/^Não conseguimos sua localização/)).toBeOnTheScreen();
  expect(await screen.findByText(/^1\. Agência Curitiba/)).toBeOnTheScreen();

  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  const map = screen.getByLabelText(/^Mapa das agências/);
  const scale = () => map.findAllByType(G).find(({ props }) => props.transform).props.transform[0];
  const fitted = scale();
  const touch = (handler: string, ...xs: number[]) => {
    const touches = xs.map((x) => ({ pageX: x + 16, pageY: 200, locationX: x, locationY: 100 }));
    act(() => void map.props[handler]({ nativeEvent: { ...touches.at(-1), touches } }));
  };
  touch('onResponderGrant', 120);
  touch('onResponderStart', 120, 180);
  touch('onResponderMove', 90, 210);
  expect(scale()).toBeCloseTo(fitted * 2);
});

test('a link turns an open list to its emergency tab, and a cold start offline still shows it', async () => {
  openApp('/shutdowns?tab=scheduled', await world('customer'));
  expect(await screen.findByText('Água Verde, Portão')).toBeOnTheScreen();
  await screen.findByText('Minhas unidades');

  act(() => router.navigate('/shutdowns?tab=emergency'));
  expect(
    await screen.findByRole('tab', { name: 'Emergenciais', selected: true }),
  ).toBeOnTheScreen();
  await cached('Veículo atingiu um poste');

  setConnected(false);
  restartApp('/shutdowns');
  fireEvent.press(await screen.findByText('Boqueirão, Hauer'));
  expect(await screen.findByText('Veículo atingiu um poste')).toBeOnTheScreen();
  // The units on the device may be from before the outage reached them.
  expect(screen.queryByText('Não afeta suas unidades')).toBeNull();
  setConnected(true);
  expect(await screen.findByText('Não afeta suas unidades')).toBeOnTheScreen();
});

test('a visitor goes back from a municipality to the whole service area', async () => {
  await AsyncStorage.setItem('preference/municipality', '"4113700"');
  openApp('/shutdowns');
  fireEvent.press(await screen.findByText('Trocar de município'));
  fireEvent.press(screen.getAllByText('Toda a área atendida')[0]);
  expect(await screen.findByText('Mostrando toda a área atendida')).toBeOnTheScreen();
});
