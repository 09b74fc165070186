import { codeIn } from '@minha-luz/dev/inbox';

import { expect, test } from '../support/browser';

test('a holder confirms the link in place, turns the digital bill on, and turns it off', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.customer({ link: { confirmed: false } });
  const toggle = page.getByRole('switch', { name: 'Receive the bill by e-mail' });
  const billEmail = () => world.utility.ledger.get('unit', ana.unit.id).billEmail;
  await app.open('/', ana);
  await app.button('Digital bill').click();

  await app.button('Send to c•••@example.com').click();
  await expect(app.text('We sent a code')).toBeVisible();
  await app.field('Code').fill(codeIn(world.inbox.to(ana.email).at(-1)));
  await app.button('Confirm').click();

  await toggle.click();
  await expect(app.text('paper delivery stops')).toBeVisible();
  await expect(app.field('Delivery e-mail')).toHaveValue(ana.email);
  await app.field('Delivery e-mail').fill('contas@');
  await app.button('Turn on the digital bill').click();
  await expect(app.text('Enter an e-mail like')).toBeVisible();
  await app.field('Delivery e-mail').fill('contas@example.com');
  await app.button('Turn on the digital bill').click();
  await expect(page).toHaveURL(/protocols\/\d+/);
  expect(billEmail()).toBe('contas@example.com');

  await app.tab('Home').click();
  await app.button('Digital bill').click();
  await expect(app.button('Consent recorded')).toBeVisible();
  await toggle.click();
  await app.button('Go back to paper').click();
  await expect(page).toHaveURL(/protocols\/\d+/);
  expect(billEmail()).toBeNull();
});
