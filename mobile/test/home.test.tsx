import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { cached, openApp, restartApp, world } from './support/app';
import { setConnected } from './support/native/network';
import { clipboard } from './support/native/sharing';

test('money, dates and plurals render without the APIs that Hermes lacks', async () => {
  const ana = await world('customer', {
    billing: { unpaid: 3 },
    unit: { cutNoticeDate: '2031-01-20' },
  });
  openApp('/', ana);

  expect(await screen.findByText(/^2 contas vencidas · R\$\s\d{3},\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('A luz pode ser cortada a partir de 20/01/2031.')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Copiar Pix'));
  expect(await screen.findByText('Código Pix copiado')).toBeOnTheScreen();
  expect(clipboard.text).toBe(ana.bills[2].pixCode);
});

test('an outage is reported in two taps from Home', async () => {
  openApp('/', await world('customer'));
  fireEvent.press(await screen.findByText('Estou sem luz'));
  fireEvent.press(await screen.findByText('Enviar aviso'));
  expect(await screen.findByText(/^2027 \d{4} \d{4}$/)).toBeOnTheScreen();
  expect(await screen.findByText('Pedido registrado')).toBeOnTheScreen();
});

test('a cold start with no network shows Home, and offers a pre-filled SMS for an outage', async () => {
  const ana = await world('customer', { billing: { unpaid: 2 } });
  openApp('/', ana);
  await cached(ana.bills[0].id);

  setConnected(false);
  restartApp();
  expect(await screen.findByText(/1 conta vencida/)).toBeOnTheScreen();
  expect(screen.getByText('Sem conexão')).toBeOnTheScreen();

  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(screen.getByText('Estou sem luz'));
  fireEvent.press(await screen.findByText('Enviar SMS para 20196'));
  const separator = Platform.OS === 'ios' ? '&' : '?';
  expect(openUrl).toHaveBeenCalledWith(`sms:20196${separator}body=SEM%20LUZ%20${ana.unit.id}`);
});
