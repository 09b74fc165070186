import { fileURLToPath } from 'node:url';

import AxeBuilder from '@axe-core/playwright';

import { expect, test } from '../support/browser';
import { addressOf, screensIn } from '../support/screens';

const ROUTES = fileURLToPath(new URL('../../mobile/src/app', import.meta.url));
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violations(axe: AxeBuilder) {
  const found = await axe.setLegacyMode().analyze();
  return found.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test.use({ viewport: { width: 320, height: 1600 } });

for (const { pattern, forVisitors } of screensIn(ROUTES)) {
  test(`${pattern} meets WCAG 2.2 AA, light and dark`, async ({ app, page, world }) => {
    const { token, samples } = await world.customerWithEverything();
    await app.open(addressOf(pattern, samples), {
      token: forVisitors ? '' : token,
      language: 'pt-BR',
    });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    // A read that failed offers this, and so does a screen that threw.
    await expect(app.button('Tentar de novo')).toHaveCount(0);

    expect(await violations(new AxeBuilder({ page }).withTags(WCAG_22_AA))).toEqual([]);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(11, 16, 14)');
    expect(await violations(new AxeBuilder({ page }).withRules('color-contrast'))).toEqual([]);
  });
}
