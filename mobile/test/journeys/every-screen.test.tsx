import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import profile from '../../../profiles/pinhao.json';
import { addressOf, screensIn } from '../../../test/support/screens';
import { openApp, world } from '../support/app';

test.each(screensIn('src/app'))(
  '$pattern renders without the APIs that Hermes lacks',
  async ({ pattern, forVisitors }) => {
    const { token, samples } = await world('customerWithEverything');
    openApp(addressOf(pattern, samples), forVisitors ? {} : { token });

    expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
    // A count, since each failed try would print the elements' whole tree.
    await waitFor(() => expect(screen.queryAllByLabelText('Carregando').length).toBe(0));
    // A read that failed offers this, and so does a screen that threw.
    expect(screen.queryByText('Tentar de novo')).toBeNull();
  },
);

test('a screen that throws offers the emergency phone, and opens on a retry', async () => {
  // React cannot draw an object, and Settings shows this text.
  const faulty = { ...profile, dataCredit: {} };
  const logError = jest.spyOn(console, 'error').mockImplementation();
  openApp('/settings', {}, { profile: faulty });

  expect(await screen.findByText('Não conseguimos abrir esta tela')).toBeOnTheScreen();
  expect(screen.getByText(/Emergência: ligue 0800/)).toBeOnTheScreen();
  logError.mockRestore();

  faulty.dataCredit = 'Fonte: IBGE';
  fireEvent.press(screen.getByText('Tentar de novo'));
  expect(await screen.findByText('Fonte: IBGE')).toBeOnTheScreen();
});
