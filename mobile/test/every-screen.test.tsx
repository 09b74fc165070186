import { screen, waitFor } from '@testing-library/react-native';

import { addressOf, screensIn } from '../../test/support/screens';
import { openApp, world } from './support/app';

test.each(screensIn('src/app'))(
  '$pattern renders without the APIs that Hermes lacks',
  async ({ pattern, forVisitors }) => {
    const { token, samples } = await world('customerWithEverything');
    openApp(addressOf(pattern, samples), forVisitors ? {} : { token });

    expect(await screen.findAllByRole('heading')).not.toHaveLength(0);
    await waitFor(() => expect(screen.queryAllByLabelText('Carregando')).toHaveLength(0));
    expect(screen.queryByText('Tentar de novo')).toBeNull();
  },
);
