import { expect, test } from '../support/browser';

const nearest = (page) => page.getByRole('group').first();

test('acceptance 11: with location denied, centres list by the chosen municipality, and Route opens the maps app', async ({
  app,
  context,
  page,
}) => {
  await context.route('https://www.google.com/**', (route) => route.fulfill({ body: 'Maps' }));
  await app.open('/centres');
  await expect(app.text('Location is not allowed')).toBeVisible();

  await app.button(/^Municipality$/).click();
  await app.field('Search by name').fill('maringa');
  await app.button(/^Maringá$/).click();
  await expect(app.heading('Nearest to Maringá')).toBeVisible();
  await expect(nearest(page)).toContainText(
    /1\. Agência Maringá.*km.*(Open now|Closed).*Mon to Fri/,
  );

  const opening = context.waitForEvent('page');
  await nearest(page).getByRole('button', { name: 'Route' }).click();
  await expect(await opening).toHaveURL(/maps\/dir\/\?api=1&destination=-23\.4\d*,-51\.9\d*$/);
});

test('centres list from the device, then from an address, then from the municipality when that fails', async ({
  app,
  context,
  page,
  world,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -24.96, longitude: -53.46 });
  await page.addInitScript(() => {
    const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    const lastWeek = { coords: { latitude: -23.31, longitude: -51.16 }, timestamp: 0 };
    navigator.geolocation.getCurrentPosition = (found, failed, options) =>
      options.maximumAge === Infinity ? found(lastWeek) : locate(found, failed, options);
  });
  await app.open('/centres', await world.customer());
  await expect(app.heading('Nearest to you')).toBeVisible();
  await expect(nearest(page)).toHaveAccessibleName('Agência Cascavel');

  await app.button(/^Address$/).click();
  await app.field('Street, neighbourhood or CEP').fill('av higienopolis 500 londrina');
  await app.button('Find address').click();
  await expect(app.heading(/Nearest to .*Higienópolis/)).toBeVisible();
  await expect(nearest(page)).toHaveAccessibleName('Agência Londrina');

  await app.button(/^Address$/).click();
  await app.field('Street, neighbourhood or CEP').fill('Rua Xyzzy Qwerty');
  await page.keyboard.press('Enter');
  await expect(app.field('Street, neighbourhood or CEP')).toHaveAccessibleDescription(/not find/);
  await app.button(/^Close$/).click();
  await expect(nearest(page)).toHaveAccessibleName(/Agência Curitiba/);
});

test('the map pans and zooms by mouse, by buttons and by touch, and a pin opens its centre', async ({
  app,
  context,
  page,
  world,
}) => {
  await app.open('/centres', await world.customer());
  const pin = (number: number) => page.locator('svg text', { hasText: new RegExp(`^${number}$`) });
  const at = (number: number) => pin(number).boundingBox();
  const spread = async () => Math.abs((await at(1)).y - (await at(2)).y);
  await expect(app.heading('Nearest to Curitiba')).toBeVisible();
  const { x, y } = await at(1);
  const fitted = await spread();
  const expectZoom = (zoom: number) =>
    expect.poll(async () => (await spread()) / fitted).toBeCloseTo(zoom, 1);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 60, y, { steps: 3 });
  await page.mouse.up();
  await expect.poll(async () => (await at(1)).x).toBeCloseTo(x + 60, 0);
  await page.mouse.wheel(0, 500);
  await expect.poll(spread).toBeLessThan(fitted * 0.8);

  await app.button('Recentre the map').click();
  await app.button('Zoom in').click();
  await expectZoom(2);
  await app.button('Zoom out').click();
  await expectZoom(1);

  const browser = await context.newCDPSession(page);
  const touch = (type, ...offsets: number[]) =>
    browser.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await touch('touchStart', -30, 30);
  await touch('touchMove', -90, 90);
  await touch('touchEnd');
  await expectZoom(3);

  const moved = await at(1);
  await page.touchscreen.tap(moved.x, moved.y);
  await expect(page.getByRole('dialog')).toContainText('1. Agência Curitiba');
});
