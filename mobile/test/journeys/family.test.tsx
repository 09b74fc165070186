import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { cached, openApp, restartApp, world } from '../support/app';
import { httpFetch } from '../support/native/network';
import { shared } from '../support/native/sharing';
import { disk } from '../support/native/storage';

test("a relative's phone forgets the unit's bills and PDFs once the holder ends the access", async () => {
  const [ana, bia] = [await world('customer'), await world('account')];
  const [bill] = ana.bills;
  await world('link', bia, ana.unit, { role: 'relative', invitedBy: ana.id });
  openApp(`/bills/${bill.id}?unit=${ana.unit.id}`, bia);
  fireEvent.press(await screen.findByText('2ª via em PDF'));
  await waitFor(() => expect(shared).toHaveLength(1));
  await cached('tariffMillicents');

  await httpFetch(`${process.env.TEST_SERVER_URL}/api/units/${ana.unit.id}/people/${bia.id}`, {
    method: 'DELETE',
    headers: { authorization: `Bearer ${ana.token}` },
  });
  restartApp('/safety');
  await waitFor(() => expect([...disk.files].join()).not.toContain(bill.id));
});
