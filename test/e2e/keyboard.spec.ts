import type { Locator } from '@playwright/test';

import { expect, test } from '../support/browser';

const MAX_TAB_STOPS = 40;

test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false });

/** Presses Tab until it reaches the control. Every stop on the way must show, with a ring. */
async function tabTo(control: Locator) {
  const page = control.page();
  await expect(control).toBeVisible();
  for (let stop = 0; stop < MAX_TAB_STOPS; stop++) {
    await page.keyboard.press('Tab');
    const { reached, unseen } = await control.evaluate((target) => {
      const focused = document.activeElement;
      const seen = focused.checkVisibility() && getComputedStyle(focused).outlineStyle !== 'none';
      return {
        reached: focused === target,
        unseen: seen || focused === document.body ? null : focused.outerHTML,
      };
    });
    expect(unseen).toBeNull();
    if (reached) return;
  }
  throw new Error(`Tab never reaches ${control}`);
}

async function work(control: Locator, key: string) {
  await tabTo(control);
  await control.page().keyboard.press(key);
}

test('by keyboard alone, a customer signs in, copies a Pix code and reports an outage', async ({
  app,
  page,
  world,
}) => {
  const { keyboard } = page;
  const ana = await world.customer();
  await app.open('/');
  await work(app.button('Sign in'), 'Enter');
  await work(app.tab('With a code'), 'Space');
  await tabTo(app.field('E-mail or mobile'));
  await keyboard.type(`${ana.email}\n`);
  await expect(app.field('Code')).toBeFocused();
  await keyboard.type(`${await world.codeSentTo(ana.email)}\n`);

  await work(app.button('Copy Pix'), 'Space');
  await expect.poll(app.clipboard).toBe(ana.bills[0].pixCode);

  await work(app.button('Report outage'), 'Enter');
  await expect(page.locator(':focus').getByRole('heading')).toHaveText('Report outage');
  await work(page.getByRole('radio').first(), 'ArrowDown');
  await expect(page.getByRole('radio').nth(1)).toBeChecked();
  await work(app.button('Send report'), 'Enter');
  await expect(app.text('We have your request')).toBeVisible();

  await work(app.button('Back'), 'Enter');
  await expect(app.button('Report outage')).toBeFocused();
});

test('Space turns a switch, and a sheet holds the focus until Escape gives it back', async ({
  app,
  page,
  world,
}) => {
  await app.open('/settings', await world.customer());
  const reminder = page.getByRole('switch', { name: 'Overdue reminder' });
  await expect(reminder).toBeChecked();
  await expect(reminder).toBeEnabled();
  await work(reminder, 'Space');
  await expect(reminder).not.toBeChecked();

  await work(app.tab('Bills'), 'ArrowDown');
  await page.keyboard.press('Enter');
  await expect(app.heading('Shutdowns')).toBeVisible();
  await work(app.button('My units'), 'Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByLabel('Search by name')).toBeFocused();
  await page.keyboard.type('Antonina');
  for (let stop = 0; stop < 8; stop++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(app.button('My units')).toBeFocused();
});
