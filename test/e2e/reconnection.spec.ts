import { addDays, formatDay, HOUR_MS } from '@minha-luz/core/time/days';

import { expect, test } from '../support/browser';
import { shownProtocol } from '../support/shown-protocol';
import { UPLOADS } from '../support/uploads';

function cutCustomer(world, unpaid = 2) {
  const cut = { reason: 'debt', at: world.ctx.now().toISOString() };
  return world.customer({ unit: { supplyStatus: 'cut', cut }, billing: { unpaid } });
}

test('acceptance 7: reconnection is disabled until the bill is paid, and then gives a deadline', async ({
  app,
  page,
  world,
}) => {
  const ana = await cutCustomer(world);
  await app.open('/reconnection', ana);
  await app.field('Contact phone').fill('41999990000');
  await expect(app.button('Request reconnection')).toBeDisabled();
  await expect(app.text('may take up to 1 business day')).toBeVisible();
  await app.button('Copy code').click();
  expect(await app.clipboard()).toBe(ana.bills[1].barcode);

  world.utility.office.payBill(ana.bills[1].id);
  await app.button('Request reconnection').click();
  await shownProtocol(page, app);
  await expect(app.text(/^Deadline: /)).toBeVisible();

  await app.open('/reconnection');
  await expect(app.text('Reconnection requested')).toBeVisible();
  await expect(app.text(/(min|days) left$/)).toBeVisible();
  await expect(app.button('Request reconnection')).toBeHidden();
});

test("when the utility's answer is lost, the form stays, and its retry takes effect once", async ({
  app,
  page,
  world,
}) => {
  const ana = await cutCustomer(world, 0);
  await page.clock.install();
  await app.open('/reconnection', ana);
  await app.field('Contact phone').fill('41999990000');
  world.utility.availability = 'garbled';
  await app.button('Request reconnection').click();
  await expect(app.text("The utility's systems are taking too long")).toBeVisible();

  world.utility.availability = 'up';
  // A read made meanwhile would find the request under way, and take the form away.
  const nextCall = page.waitForRequest('**/reconnections');
  await page.clock.runFor(10_000);
  await app.button('Try again').click();
  expect((await nextCall).method()).toBe('POST');
  const protocolNumber = await shownProtocol(page, app);
  const { requests } = world.utility.ledger.state;
  expect(requests.filter(({ unitId }) => unitId === ana.unit.id)).toMatchObject([
    { protocolNumber },
  ]);
});

test('a customer who paid by Pix before the cut sends the receipt, and is owed power in 4 h', async ({
  app,
  page,
  world,
}) => {
  const paidDate = addDays(world.ctx.today(), -1);
  await app.open('/reconnection', await cutCustomer(world));
  await app.button('I have already paid').click();
  await app.field('Date of payment').fill(formatDay(paidDate).replaceAll('/', ''));
  await app.field('Contact phone').fill('41999990000');
  await expect(app.text('so the deadline is 4 h')).toBeVisible();
  await app.button('Send receipt').click();
  await expect(app.text('Attach a photo or a PDF of the receipt.')).toBeVisible();

  const choosing = page.waitForEvent('filechooser');
  await app.button('Choose PDF').click();
  const buffer = Buffer.from(UPLOADS.pdf, 'base64');
  await (await choosing).setFiles({ name: 'pix.pdf', mimeType: 'application/pdf', buffer });
  await expect(app.text('PDF attached')).toBeVisible();
  await app.button('Send receipt').click();

  const number = await shownProtocol(page, app);
  await expect
    .poll(() => world.utility.ledger.requestsOf(number))
    .toMatchObject([
      { details: { paidDate, wrongfulCut: true }, attachment: { base64: UPLOADS.pdf } },
    ]);
  const [{ createdAt, deadline }] = world.utility.ledger.requestsOf(number);
  expect((Date.parse(deadline) - Date.parse(createdAt)) / HOUR_MS).toBeCloseTo(4, 1);
});
