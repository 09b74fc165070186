import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { cached, openApp, restartApp, world } from '../support/app';
import { intercept, setConnected, shed } from '../support/native/network';

test('an outage is reported in two taps from Home', async () => {
  openApp('/', await world('customer'));
  fireEvent.press(await screen.findByText('Estou sem luz'));
  fireEvent.press(await screen.findByText('Enviar aviso'));
  expect(await screen.findByText(/^2027 \d{4} \d{4}$/)).toBeOnTheScreen();
  expect(await screen.findByText('Pedido registrado')).toBeOnTheScreen();
});

test('correcting the unit of a report keeps its kind and its note', async () => {
  const ana = await world('customer');
  await world('link', ana, (await world('unitOf', ana)).unit, { nickname: 'Loja' });
  openApp('/report-outage', ana);
  fireEvent.press(await screen.findByText('Fio caído no chão'));
  fireEvent.press(await screen.findByText('Estou a uma distância segura'));
  fireEvent.changeText(screen.getByLabelText('Observação (opcional)'), 'Na esquina');

  fireEvent.press(screen.getByLabelText('Trocar de unidade'));
  fireEvent.press(await screen.findByText('Loja'));
  fireEvent.press(await screen.findByText('Estou a uma distância segura'));
  fireEvent.press(screen.getByText('Enviar aviso'));
  expect(await screen.findByText('Fio caído')).toBeOnTheScreen();
  expect(screen.getByText('Na esquina')).toBeOnTheScreen();
});

test("a note about someone else's house stays out of the report for one's own", async () => {
  openApp('/report-outage?by=number', await world('customer'));
  fireEvent.changeText(await screen.findByLabelText('Observação (opcional)'), 'Casa da mãe');
  await cached('Casa da mãe');
  restartApp('/report-outage');
  expect(await screen.findByLabelText('Observação (opcional)')).toHaveDisplayValue('');
});

test('an outage is reported over a kind of network that Android does not name', async () => {
  openApp('/', await world('customer'));
  fireEvent.press(await screen.findByText('Estou sem luz'));
  await screen.findByText('Enviar aviso');
  setConnected(true, { type: 'UNKNOWN', isConnected: false, isInternetReachable: true });
  fireEvent.press(screen.getByRole('button', { name: 'Enviar aviso', disabled: false }));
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

test('with no Home to be had, an outage is reported by phone or by number, and typing is safe', async () => {
  let answer;
  intercept(
    /\/home$/,
    (pass) => new Promise((resolve) => (answer = (how = pass) => resolve(how()))),
  );
  async function answerHome(how) {
    await waitFor(() => expect(answer).toBeDefined());
    answer(how);
    answer = undefined;
  }
  const ana = await world('customer');
  openApp('/report-outage', ana);
  await screen.findByLabelText('Carregando');
  expect(screen.getByText(/0800/)).toBeOnTheScreen();

  await answerHome(shed);
  const field = await screen.findByLabelText('Número da unidade');
  expect(screen.getByText(/0800/)).toBeOnTheScreen();
  await answerHome();
  const linked = await screen.findByText('Usar minha unidade vinculada');
  expect(field).toBeOnTheScreen();
  fireEvent.changeText(screen.UNSAFE_getByProps({ multiline: true }), 'Poste da esquina');
  fireEvent.press(linked);
  expect(await screen.findByText(`Unidade ${ana.unit.id}`)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Poste da esquina')).toBeOnTheScreen();
});
