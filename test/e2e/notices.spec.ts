import { CURITIBA } from '@minha-luz/dev/demo/profile';

import { expect, test } from '../support/browser';

test.use({ permissions: ['notifications'], serviceWorkers: 'allow' });

const outage = (world, unitIds = [], fields = {}) =>
  world.utility.grid.open(
    { kind: 'emergency', municipalityId: CURITIBA, areas: ['Água Verde'], ...fields },
    unitIds,
  );

/** Opens the app, and gives its socket once that has caught up. */
async function openListening({ app, page }, path, customer) {
  const socket = new Promise((resolve) =>
    page.on('websocket', (opened) => opened.on('framereceived', () => resolve(opened))),
  );
  await app.open(path, customer);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return socket;
}

const onShow = (page) =>
  page.evaluate(async () => {
    const shown = await (await navigator.serviceWorker.ready).getNotifications();
    return shown.map(({ title, body }) => `${title}. ${body}`);
  });

/** No test can reach the system's tray, so the worker is given the event that a click there makes. */
const clickNotification = (context) =>
  context.serviceWorkers()[0].evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });

test('acceptance 10: an outage arrives by socket as a notification that opens the emergency tab', async ({
  app,
  context,
  page,
  world,
}) => {
  const socket = await openListening({ app, page }, '/', await world.customer());
  const frame = socket.waitForEvent('framereceived');
  const { id } = outage(world);
  expect((await frame).payload).toContain(id);
  expect(socket.url()).toMatch(/\/api\/notifications\/socket$/);
  await expect
    .poll(() => onShow(page))
    .toEqual([
      'Outage in Curitiba. Area: Água Verde. So far, your unit is not among those affected.',
    ]);

  await clickNotification(context);
  await expect(app.tab(/Emergency/)).toHaveAttribute('aria-selected', 'true');
  await expect(app.text('Água Verde').first()).toBeVisible();
});

test('with the app’s tab gone, a click opens a new one at the notice’s screen', async ({
  app,
  context,
  page,
  world,
}) => {
  await openListening({ app, page }, '/', await world.customer());
  outage(world);
  await expect.poll(() => onShow(page)).toHaveLength(1);
  await page.goto(`${world.url}/api/openapi.json`);

  // Only a person's click lets a worker open a window, so its request is all that can be seen.
  const [worker] = context.serviceWorkers();
  await worker.evaluate(() => void (self.clients.openWindow = async (url) => (self.opened = url)));
  await clickNotification(context);
  await expect.poll(() => worker.evaluate(() => self.opened)).toBe('/shutdowns?tab=emergency');
});

test('300 outages in Curitiba make one sound for a customer whose unit is not affected', async ({
  app,
  page,
  world,
}) => {
  const raised = [];
  await page.exposeFunction('noteRaised', (options) => raised.push(options));
  await page.addInitScript(() => {
    const { showNotification } = ServiceWorkerRegistration.prototype;
    ServiceWorkerRegistration.prototype.showNotification = function (title, options) {
      return showNotification.call(this, title, options).then(() => noteRaised(options));
    };
  });
  await openListening({ app, page }, '/', await world.customer());

  const storm = [];
  for (const wave of [1, 100, 200, 300]) {
    while (storm.length < wave)
      storm.push(outage(world, [], { areas: [`Rua ${storm.length + 1}`] }));
    await expect.poll(() => raised.at(-1)?.body).toContain(`Rua ${wave}.`);
  }
  expect(raised.filter(({ silent }) => !silent)).toHaveLength(1);
  await expect.poll(() => onShow(page)).toEqual([expect.stringContaining('Rua 300')]);
  for (const { id } of storm) world.utility.office.ledger.remove('shutdown', id);
});

test('an outage at the own unit changes Home, and stays in the list behind the bell', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.customer();
  await openListening({ app, page }, '/', ana);
  await expect(app.text(/^Normal$/)).toBeVisible();
  const { id } = outage(world, [ana.unit.id]);
  await expect(app.text(/^Normal$/)).toBeHidden();

  await app.button('Notices').click();
  await expect(app.button('Outage at your unit')).toBeVisible();
  world.utility.grid.move(id, 'restored');
  world.utility.office.makeOverdue(ana.bills[0].id, 3);
  await app.button('A bill is past its due date').click();
  await expect(page).toHaveURL(`${world.url}/bills/${ana.bills[0].id}?unit=${ana.unit.id}`);
});

test('a toggle that is turned off stays off, and silences the open socket', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.customer();
  const toggle = (name) => page.getByRole('switch', { name });
  await openListening({ app, page }, '/settings', ana);
  await Promise.all([page.waitForResponse(/device-tokens/), toggle('Regional outage').click()]);
  await Promise.all([page.waitForResponse(/alert-settings/), toggle('Outages by e-mail').click()]);

  outage(world, [ana.unit.id]);
  world.utility.office.sendCutNotice(ana.unit.id);
  await expect
    .poll(() => onShow(page))
    .toEqual([expect.stringContaining('Notice of disconnection')]);

  await page.reload();
  await expect(toggle('Regional outage')).not.toBeChecked();
  await expect(toggle('Outages by e-mail')).not.toBeChecked();
  await expect(toggle('Overdue reminder')).toBeChecked();
});

test('a followed outage that ends while the connection is down is told when it returns', async ({
  app,
  context,
  page,
  world,
}) => {
  const { id } = outage(world, [], { municipalityId: '4100103' });
  const stored = world.ctx.db.selectFrom('shutdowns').select('id').where('id', '=', id);
  await expect.poll(() => stored.execute()).toHaveLength(1);
  await openListening({ app, page }, `/shutdowns/${id}`, await world.customer());
  await app.button(/^Follow$/).click();
  await expect(app.button('Following')).toBeVisible();

  await context.setOffline(true);
  await expect(app.button('Following')).toBeDisabled();
  world.utility.grid.move(id, 'restored');
  await context.setOffline(false);
  await expect
    .poll(() => onShow(page))
    .toEqual(['The lights are back on. Abatiá, area: Água Verde.']);
});
