import { fileURLToPath } from 'node:url';

import { type Page, test as base } from '@playwright/test';

import type { World } from './world';

export { expect } from '@playwright/test';

export const WEB_ROOT = fileURLToPath(new URL('../../mobile/dist/web', import.meta.url));

/** The app as a customer meets it. Covered screens stay in the page, so only what shows counts. */
export function appIn(page: Page, world: World) {
  const shown = { visible: true };
  return {
    /** Starts the app, in English for the spec's words, and signed in if given a token. */
    async open(path = '/', { token = '', language = 'en' } = {}) {
      await page.addInitScript(
        ([token, language]) => {
          if (localStorage.getItem('preference/language')) return;
          localStorage.setItem('preference/language', JSON.stringify(language));
          if (token) localStorage.setItem('session-token', token);
        },
        [token, language],
      );
      await page.goto(world.url + path);
    },
    text: (text: string | RegExp) => page.getByText(text).filter(shown),
    heading: (name: string | RegExp) => page.getByRole('heading', { name }),
    button: (name: string | RegExp) => page.getByRole('button', { name }),
    tab: (name: string | RegExp) => page.getByRole('tab', { name }),
    field: (label: string) => page.getByLabel(label, { exact: true }).filter(shown),
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
}

export const test = base.extend<{ app: ReturnType<typeof appIn> }, { world: World }>({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures used from it
    async ({}, use) => {
      // Imported here, so that listing the tests does not load the server.
      const { startLiveWorld } = await import('./live-world');
      const world = await startLiveWorld(WEB_ROOT);
      await use(world);
      await world.stop();
    },
    { scope: 'worker' },
  ],

  async app({ page, world }, use) {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy'))
        crashes.push(new Error(message.text()));
    });
    await use(appIn(page, world));
    world.mend();
    base.expect(crashes).toEqual([]);
  },
});
