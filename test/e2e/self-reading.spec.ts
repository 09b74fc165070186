import { expect, test } from '../support/browser';
import { shownProtocol } from '../support/shown-protocol';

/** A 5-megapixel JPEG whose metadata says where it was taken. */
async function locatedPhoto(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2600, height: 1950 });
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const xmp = Buffer.from(
    'http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>25,25.7S</exif:GPSLatitude>',
  );
  const marker = Buffer.from([0xff, 0xe1, 0, xmp.length + 2]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), marker, xmp, jpeg.subarray(2)]);
  return { name: 'medidor.jpg', mimeType: 'image/jpeg', buffer };
}

test('acceptance 6: after 10500, 10720 shows 220 kWh and gets a protocol, and 10400 is rejected', async ({
  app,
  page,
  world,
}) => {
  await app.open('/', await world.customer());
  await app.button('Self-reading').click();
  await expect(app.text('10.500')).toBeVisible();

  await app.field('Meter reading').fill('10400');
  await app.button('Send reading').click();
  await expect(app.field('Meter reading')).toHaveAccessibleDescription(/cannot be lower/);

  for (const typed of ['10720', '10.720']) {
    await app.field('Meter reading').clear();
    await expect(app.text('220 kWh')).toBeHidden();
    await app.field('Meter reading').fill(typed);
    await expect(app.text('220 kWh')).toBeVisible();
  }
  await expect(app.text('About R$ 176,00')).toBeVisible();
  await app.button('Send reading').click();

  const [arrival] = world.utility.ledger.requestsOf(await shownProtocol(page, app));
  expect(arrival.details).toMatchObject({ value: 10_720, consumptionKwh: 220 });
});

test('a high reading on a wrapped dial is asked about, and its photo arrives small and unlocated', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.account();
  const { meter } = world.unitOf(ana).unit;
  const { unit } = world.unitOf(ana, {
    unit: { meter: { ...meter, lastReading: 99_950 } },
    billing: { kwh: Array(13).fill(200) },
  });
  await world.link(ana, unit);
  await app.open('/self-reading', ana);
  await app.field('Meter reading').fill('00551');

  const choosing = page.waitForEvent('filechooser');
  await app.button('Gallery').click();
  await (await choosing).setFiles(await locatedPhoto(page));
  const thumbnail = page.getByAltText('Your photo');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 1632);
  const shown = await thumbnail.getAttribute('src');

  await app.button('Send reading').click();
  await expect(page.getByRole('dialog')).toContainText(
    /from zero.*3 times your average of 200.*601 kWh/,
  );
  await app.button('Correct the reading').click();
  await app.button('Send reading').click();
  await app.button('Yes, send it').click();

  const [{ attachment }] = world.utility.ledger.requestsOf(await shownProtocol(page, app));
  expect(`data:${attachment.mediaType};base64,${attachment.base64}`).toBe(shown);
  expect(Buffer.from(attachment.base64, 'base64').includes('GPSLatitude')).toBe(false);
});
