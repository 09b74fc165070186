import { appIn, expect, test } from '../support/browser';

test('a holder invites a relative, who follows the unit until the holder ends it', async ({
  app,
  browser,
  page,
  world,
}) => {
  const [ana, bia] = [await world.customer({ billing: { unpaid: 1 } }), await world.account()];
  const holdersPage = await browser.newPage();
  const holder = appIn(holdersPage, world);
  await holder.open('/', ana);
  await holder.button('Family access').click();
  await holder.field('Their e-mail').fill(bia.email);
  await holder.button('Send invitation').click();
  await expect(holder.button(bia.email)).toContainText('Invitation open until');

  await app.open('/', bia);
  await expect(app.text(`${ana.email} invited you`)).toBeVisible();
  await app.button('Accept').click();
  await app.button('Copy Pix').click();
  expect(await app.clipboard()).toBe(ana.bills[0].pixCode);
  await app.button('Digital bill').click();
  await expect(app.text('Only for the holder')).toBeVisible();

  await holdersPage.reload();
  await holder.button(bia.email).click();
  await holder.button('Yes, end access').click();
  await expect(holder.text('No one else has access')).toBeVisible();
  await holdersPage.close();

  await page.reload();
  await expect(app.button('Link a unit')).toBeVisible();
});
