import { expect, test } from '../support/browser';

test('a screen that cannot be downloaded offers the emergency phone, and opens on a retry', async ({
  app,
  context,
  world,
}) => {
  await app.open('/', await world.customer());
  await expect(app.button('Copy Pix')).toBeVisible();
  await context.setOffline(true);
  await app.button('Appliance simulator').click();

  await expect(app.heading('We could not open this screen')).toBeVisible();
  await expect(app.button('Emergency: call 0800 000 0196')).toBeVisible();
  await expect(app.button('Try again')).toBeDisabled();
  await app.tab('Home').click();
  await expect(app.button('Copy Pix')).toBeVisible();

  await context.setOffline(false);
  await app.button('Appliance simulator').click();
  await app.button('Try again').click();
  await expect(app.button('Add appliance')).toBeVisible();
});
