import { readFile } from 'node:fs/promises';

import { utilityLine } from '@minha-luz/dev/demo/payment-codes';

import { expect, test } from '../support/browser';
import { scanCodes } from '../support/scan-codes';

const pathOf = ({ id, unitId }) => `/bills/${id}?unit=${unitId}`;

async function downloadBy(page, button) {
  const [download] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

// Chromium has Web Share on some systems only, so each test says which kind of browser it is.
test.beforeEach(({ page }) => page.addInitScript(() => delete Navigator.prototype.canShare));

test('acceptance 3: an overdue bill has its banner on Home and its flag in Debts', async ({
  app,
  world,
}) => {
  await app.open('/', await world.customer({ billing: { unpaid: 2 } }));
  await app.button('1 overdue bill').click();
  await expect(app.heading('Debts')).toBeVisible();
  await expect(app.text('R$ 449,88')).toBeVisible();
  await expect(app.button(/249,50.*Due (in|today|tomorrow)/)).toBeVisible();

  await app.button(/200,38.*Overdue by/).click();
  await expect(app.text('190 kWh × R$ 0,80')).toBeVisible();
});

test('acceptance 4: "Copy code" puts the barcode line on the clipboard, with a toast', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.customer();
  await app.open('/', ana);
  await app.button('See bill').click();
  await app.button('Copy code').click();
  await expect(app.text('Code copied')).toBeVisible();
  expect(await app.clipboard()).toBe(ana.bills[0].barcode);

  await app.button('Copy Pix').click();
  await expect(app.text('Pix code copied')).toBeVisible();
  expect(await app.clipboard()).toBe(ana.bills[0].pixCode);
  await app.button('Show QR').click();
  const picture = await page.getByRole('img', { name: 'Pix QR code' }).screenshot();
  expect(await scanCodes(picture)).toMatchObject([{ text: ana.bills[0].pixCode }]);
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance 5: the PDF opens in the share sheet, and again from the cache offline', async ({
    app,
    context,
    page,
    world,
  }) => {
    const shared = [];
    await page.exposeFunction('onShare', (file) => shared.push(file));
    await page.addInitScript(() => {
      navigator.canShare = () => true;
      navigator.share = async ({ files: [file] }) =>
        window.onShare({ type: file.type, text: await file.text() });
    });
    const ana = await world.customer();
    await app.open(pathOf(ana.bills[0]), ana);
    await app.button('Duplicate PDF').click();
    await expect
      .poll(() => shared)
      .toEqual([{ type: 'application/pdf', text: expect.stringMatching(/^%PDF-/) }]);
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    const stored = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
    await expect.poll(stored).toContain('pdfUrl');
    await expect.poll(stored).toContain('unpaidBills');

    await context.setOffline(true);
    await page.reload();
    await app.button('Duplicate PDF').click();
    await expect.poll(() => shared).toEqual([shared[0], shared[0]]);

    await app.tab('Bills').click();
    await expect(app.text('1 bill to pay')).toBeVisible();
    await app.button('Consumption and paid bills').click();
    await app.button(/200,38.*Paid on/).click();
    await app.button('Duplicate PDF').click();
    await expect(app.text('This PDF is not on this device yet')).toBeVisible();
  });
});

test('with no share sheet the PDF downloads, offline too, and a failed download is not kept', async ({
  app,
  context,
  page,
  world,
}) => {
  const ana = await world.customer();
  const [bill] = ana.bills;
  await page.route('**/pdf', (route) => route.fulfill({ status: 503, body: 'Down' }), { times: 1 });
  await app.open(pathOf(bill), ana);
  await app.button('Duplicate PDF').click();
  await expect(app.text('The server did not answer')).toBeVisible();

  const pdf = await downloadBy(page, app.button('Duplicate PDF'));
  expect(pdf.name).toBe(`conta-de-luz-${bill.unitId}-${bill.refMonth}.pdf`);
  expect(pdf.text).toMatch(/^%PDF-/);
  await context.setOffline(true);
  expect(await downloadBy(page, app.button('Duplicate PDF'))).toEqual(pdf);
});

test('a bill that Home knows can be paid when its details cannot be fetched', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.customer();
  await page.route('**/api/units/*/bills', (route) => route.abort());
  await app.open(pathOf(ana.bills[0]), ana);
  await app.button('Copy code').click();
  await expect.poll(app.clipboard).toBe(ana.bills[0].barcode);
});

test.describe('on a device set to Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test("a bill on direct debit has no code, and falls due by the distributor's clock", async ({
    app,
    page,
    world,
  }) => {
    const ana = await world.account();
    const { unit, bills } = world.unitOf(ana, { billing: { code: 'directDebit' } });
    world.utility.ledger.update('bill', bills[0].id, { dueDate: '2027-01-20', payableUntil: null });
    await world.link(ana, unit);

    await page.clock.setFixedTime('2027-01-21T02:59Z');
    await app.open(pathOf(bills[0]), ana);
    await expect(app.text('It is on direct debit')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Barcode' }).or(app.button('Copy'))).toHaveCount(0);
    await expect(app.text('Due on 20/01/2027')).toBeVisible();
    await expect(app.text('Due today')).toBeVisible();

    await page.clock.setFixedTime('2027-01-21T03:00Z');
    await page.reload();
    await expect(app.text('Overdue by 1 day')).toBeVisible();
  });
});

test('History compares with last year, exports, and leads to why a bill changed', async ({
  app,
  page,
  world,
}) => {
  await app.open('/bills/history', await world.customer({ billing: { unpaid: 0 } }));
  await expect(app.text('234 kWh')).toBeVisible();
  await expect(app.text('19% more than in')).toBeVisible();
  await page.getByRole('img', { name: /197 kWh; .*234 kWh$/ }).click({ position: { x: 8, y: 99 } });
  await expect(app.text('197 kWh')).toBeVisible();
  await app.button('Month after').click();
  await expect(app.text('223 kWh')).toBeVisible();
  expect((await downloadBy(page, app.button('Export bills'))).text).toContain(';249,50;Paga;234;');

  await app.button(/249,50.*Paid on .* · Pix/).click();
  await expect(app.heading('This bill is already paid')).toBeVisible();
  await expect(app.button('Copy')).toHaveCount(0);
  await expect(app.text(/49,12 more than in \w+, mainly because you used more/)).toBeVisible();
  await expect(app.text(/^Days billed\s*\+R\$\s15,72\s*from 29 to 32$/)).toBeVisible();
});

test('a customer tells a mistyped code, their own and a fake apart', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.customer();
  const [bill] = ana.bills;
  await app.open('/bills/check', ana);
  const field = app.field('Barcode or Pix code');
  await field.fill(bill.barcode.slice(2));
  await app.button('Check bill').click();
  await expect(app.text('This code is mistyped')).toBeVisible();
  await expect(field).toHaveValue(bill.barcode.slice(2));

  await page.evaluate((code) => navigator.clipboard.writeText(code), bill.pixCode);
  await app.button('Paste code').click();
  await expect(app.heading('This bill is yours')).toBeVisible();

  await app.button('Check another code').click();
  await field.fill(utilityLine({ ...bill, amountCents: 9990 }));
  await app.button('Check bill').click();
  await expect(app.heading('This is not one of your bills')).toBeVisible();
  await expect(app.text('R$ 99,90')).toBeVisible();
  await app.button(/249,50/).click();
  await expect(app.button('Copy code')).toBeVisible();
});
