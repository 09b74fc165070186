import { fileURLToPath } from 'node:url';

import { auditorOf, WCAG_22_AA } from '../support/accessibility';
import { expect, test } from '../support/browser';
import { addressOf, screensIn } from '../support/screens';

const ROUTES = fileURLToPath(new URL('../../mobile/src/app', import.meta.url));

test.use({ viewport: { width: 320, height: 1600 } });

// The app is loaded once and then sent to each address, since a load costs more than an audit.
for (const visitor of [false, true]) {
  const whose = visitor ? "the entrance's" : "a customer's";
  test(`${whose} screens meet WCAG 2.2 AA, light and dark`, async ({ app, page, world }) => {
    test.setTimeout(600_000);
    const { token, samples } = await world.customerWithEverything();
    const screens = screensIn(ROUTES).filter(({ forVisitors }) => forVisitors === visitor);
    expect(screens).not.toHaveLength(0);

    await app.open('/safety', { token: visitor ? '' : token, language: 'pt-BR' });
    const violations = await auditorOf(page);
    const title = page.getByRole('heading').first();

    async function audit(pattern: string) {
      await page.emulateMedia({ colorScheme: 'light' });
      const titleBefore = await title.innerText();
      await page.evaluate(
        (address) => {
          history.pushState(null, '', address);
          dispatchEvent(new PopStateEvent('popstate'));
        },
        addressOf(pattern, samples),
      );
      await expect(title).not.toHaveText(titleBefore);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      // A read that failed offers this, and so does a screen that threw.
      await expect(app.button('Tentar de novo')).toHaveCount(0);

      expect.soft(await violations(WCAG_22_AA), pattern).toEqual([]);
      await page.emulateMedia({ colorScheme: 'dark' });
      await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 16, 14)');
      expect.soft(await violations(['color-contrast']), `${pattern}, dark`).toEqual([]);
    }
    for (const { pattern } of screens) await test.step(pattern, () => audit(pattern));
  });
}

test('a link to one bill, protocol, shutdown or unit opens in an app that has nothing yet', async ({
  app,
  page,
  world,
}) => {
  const { token, samples } = await world.customerWithEverything();
  const screens = screensIn(ROUTES).filter(({ pattern }) => pattern.includes('['));
  expect(screens).toHaveLength(Object.keys(samples).length);
  const devTools = await page.context().newCDPSession(page);

  for (const { pattern } of screens) {
    await app.open(addressOf(pattern, samples), { token });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(app.button('Try again')).toHaveCount(0);
    await page.goto(`${world.url}/p/falta-de-luz`);
    await devTools.send('Storage.clearDataForOrigin', {
      origin: world.url,
      storageTypes: 'indexeddb',
    });
  }
});

test('the audit finds faint text and a button with no name', async ({ page }) => {
  await page.setContent('<p style="color: #ccc">Conta</p><button></button>');
  const violations = await auditorOf(page);
  expect(await violations(WCAG_22_AA)).toContain('button-name: <button></button>');
  expect(await violations(['color-contrast'])).toEqual([expect.stringContaining('Conta')]);
});
