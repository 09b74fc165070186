import { screenOfNotice } from '@minha-luz/core/rules/notice-screen';

import { expect, test } from '../support/browser';

test('acceptance 1: a new user sees the prompt to link a unit, and no bills', async ({
  app,
  world,
}) => {
  await app.open('/', await world.account());
  await expect(app.button('Link a unit')).toBeVisible();
  await expect(app.text('R$')).toHaveCount(0);
});

test('Home offers the oldest unpaid bill with its cut date, and copies its code in one tap', async ({
  app,
  world,
}) => {
  const ana = await world.customer({
    billing: { unpaid: 3 },
    unit: { cutNoticeDate: '2031-01-20' },
  });
  await app.open('/', ana);
  await expect(app.text('Power may be cut from 20/01/2031.')).toBeVisible();
  await app.button('Copy Pix').click();
  expect(await app.clipboard()).toBe(ana.bills[2].pixCode);
});

test("a cut notice's link opens its own unit, which can then be switched", async ({
  app,
  world,
}) => {
  const ana = await world.customer();
  const { unit } = world.unitOf(ana, { billing: { unpaid: 2 } });
  await world.link(ana, unit, { nickname: 'Loja' });
  await app.open(screenOfNotice({ type: 'cutNotice', unitId: unit.id }), ana);
  await expect(app.text(`Loja · unit ${unit.id}`)).toBeVisible();

  await app.button('Switch unit').click();
  await app.button(new RegExp(`^Unit ${ana.unit.id}`)).click();
  await expect(app.text('1 bill to pay')).toBeVisible();

  await app.open(screenOfNotice({ type: 'cutNotice', unitId: '999' }));
  await expect(app.heading('This unit is not in your account')).toBeVisible();
});

test('with site data blocked, the app still opens with the emergency phone', async ({
  app,
  page,
  world,
}) => {
  await page.addInitScript(() => {
    for (const store of ['localStorage', 'indexedDB']) {
      Object.defineProperty(window, store, {
        get() {
          throw new DOMException('Access is denied for this document', 'SecurityError');
        },
      });
    }
  });
  await page.goto(world.url);
  await app.tab('English').click();
  await expect(app.button('Emergency: call 0800 000 0196')).toBeVisible();
});

test('Welcome opens the fallen-wire guidance to anyone, and lets a visitor in', async ({
  app,
  page,
}) => {
  await app.open('/', { language: 'pt-BR' });
  await app.button('Fio caído? Afaste-se').click();
  await expect(app.text('Fique a pelo menos 10 metros')).toBeVisible();
  await app.button('Voltar').click();

  await app.tab('English').click();
  await app.button('Continue without account').click();
  await expect(app.button('Appliance simulator')).toBeVisible();
  await page.reload();
  await expect(app.button('Appliance simulator')).toBeVisible();
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the app starts with no network, and shows Home from its cache', async ({
    app,
    context,
    page,
    world,
  }) => {
    const ana = await world.customer({ billing: { unpaid: 2 } });
    const stored = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
    await app.open('/', ana);
    await expect(app.button('1 overdue bill')).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect.poll(stored).toContain(ana.bills[0].id);

    await context.setOffline(true);
    await page.reload();
    await expect(app.text('No connection')).toBeVisible();
    await expect(app.button('1 overdue bill')).toBeVisible();
  });
});
