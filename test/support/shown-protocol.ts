import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { expect } from '@playwright/test';

/** Waits for the page that every request ends on, and gives the protocol's number. */
export async function shownProtocol(page, app) {
  await page.waitForURL(/\/protocols\/\d+/);
  const number = new URL(page.url()).pathname.split('/').at(-1);
  await expect(app.text(formatProtocolNumber(number))).toBeVisible();
  return number;
}
