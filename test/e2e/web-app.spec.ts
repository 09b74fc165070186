import { expect, test } from '../support/browser';

test('the web app can be installed, under its own name and icon', async ({ app, page, world }) => {
  await app.open('/welcome');
  await expect(app.button('Sign in')).toBeVisible();

  const devTools = await page.context().newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(errors).toEqual([]);
  // Every test's browser is a private one, where nothing may be installed.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  const { short_name, icons } = JSON.parse(data);
  expect(short_name).toBe('Minha Luz');
  for (const { src, sizes } of icons) {
    const png = await (await page.request.get(world.url + src)).body();
    expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
  }
});

test('the app opens while the server has yet to say which version it needs', async ({
  app,
  page,
}) => {
  await page.route('**/api/app-version', () => undefined);
  await app.open('/welcome');
  await expect(app.button('Sign in')).toBeVisible();
});

test('an app that is too old offers the emergency phone, and works once updated', async ({
  app,
  page,
}) => {
  const tooOld = { json: { minimumVersion: '99.0.0' } };
  await page.route('**/api/app-version', (route) => route.fulfill(tooOld));
  await app.open('/safety');
  await expect(app.heading('Update the app to continue')).toBeVisible();
  await expect(app.button('Emergency: call 0800 000 0196')).toBeVisible();
  await expect(app.tab('Home')).toBeHidden();

  await page.unrouteAll();
  await app.button('Update now').click();
  await expect(app.heading('Fallen wire')).toBeVisible();
});
