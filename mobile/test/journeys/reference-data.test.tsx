import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { cached, openApp, restartApp, world } from '../support/app';
import { setConnected } from '../support/native/network';

test('the simulator takes a decimal comma, and keeps its list and tariff for a start with no network', async () => {
  openApp('/simulator');
  fireEvent.press(await screen.findByText('Adicionar aparelho'));
  fireEvent.press(await screen.findByText('Chuveiro elétrico'));
  fireEvent.changeText(await screen.findByLabelText('Potência (W)'), '1.000');
  expect(screen.getByLabelText('Horas por dia')).toHaveProp('inputMode', 'decimal');
  fireEvent.changeText(screen.getByLabelText('Horas por dia'), '1,5');
  fireEvent.press(screen.getByText('Salvar'));
  await screen.findByText('Estimativa sem tributos');
  await cached('surchargeMillicents');

  setConnected(false);
  restartApp('/simulator');
  expect(await screen.findByText('45 kWh por mês')).toBeOnTheScreen();
  expect(screen.getAllByText(/^R\$\s36,00$/)).toHaveLength(2);
  expect(screen.getByText('Bandeira amarela')).toBeOnTheScreen();
});

test("one tap calls the lighting body of the customer's own municipality, with no network", async () => {
  const ana = await world('customer');
  openApp('/lighting', ana);
  await cached('Prefeitura de Curitiba');

  setConnected(false);
  restartApp('/lighting');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  fireEvent.press(await screen.findByText('Ligar para 156'));
  expect(openUrl).toHaveBeenCalledWith('tel:156');
});
