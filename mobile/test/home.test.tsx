import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, Platform } from 'react-native';
import { screenOfBill } from '@minha-luz/core/rules/bill-screen';

import { cached, openApp, restartApp, world } from './support/app';
import { reconnectUnnoticed, setConnected } from './support/native/network';
import { clipboard } from './support/native/sharing';
import { disk } from './support/native/storage';
import { system, tapNotification } from './support/native/notifications';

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

test('after an update, a stored answer of an older shape is dropped and the rest still shows', async () => {
  const ana = await world('customer', { billing: { unpaid: 2 } });
  openApp('/bills', ana);
  await cached('"tariffMillicents"');
  setConnected(false);
  screen.unmount();

  const [uri, answers] = [...disk.files].find(([name]) => name.endsWith('answers.json'));
  disk.files.set(uri, answers.replaceAll('"items"', '"lines"'));
  openApp(screenOfBill(ana.unit.id, ana.bills[0].id));
  expect(await screen.findByText('Copiar Pix')).toBeOnTheScreen();
  expect(screen.queryByText('2ª via em PDF')).toBeNull();
});

test('offline the keyboard sends nothing, and coming back to the app finds the network again', async () => {
  openApp('/sign-in');
  const password = await screen.findByLabelText('Senha');
  setConnected(false);
  await act(async () => fireEvent(password, 'submitEditing'));
  expect(screen.queryAllByText('Preencha este campo.')).toEqual([]);

  await reconnectUnnoticed();
  expect(screen.queryByText('Sem conexão')).toBeNull();
  fireEvent(password, 'submitEditing');
  expect(await screen.findAllByText('Preencha este campo.')).toHaveLength(2);

  const spoken = jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.flat();
  expect(spoken.includes('Preencha este campo.')).toBe(Platform.OS === 'ios');
});

test('a tapped notice about another unit opens that unit, over a sheet that was open', async () => {
  system.permission = 'granted';
  const ana = await world('customer');
  const shop = await world('unitOf', ana, { billing: { unpaid: 2 } });
  await world('link', ana, shop.unit, { nickname: 'Loja' });
  openApp(screenOfBill(ana.unit.id, ana.bills[0].id), ana);
  fireEvent.press(await screen.findByText('Ver QR'));
  await waitFor(() => expect([...disk.files.keys()].join()).toContain('notice-cursor.json'));

  await world('utility/office/sendCutNotice', shop.unit.id);
  await cached('cutNotice/');
  await tapNotification();
  expect(await screen.findByText(`Loja · unidade ${shop.unit.id}`)).toBeOnTheScreen();
  expect(screen.queryByText('Pague com Pix', { includeHiddenElements: true })).toBeNull();
});
