import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { addDays } from '@minha-luz/core/time/days';
import { startStorm } from '@minha-luz/dev/utility/storm';

import { expect, test } from '../support/browser';

// Each test has a municipality that the demo leaves alone.
const ANTONINA = '4101200';
const ARAPOTI = '4101606';
const ANDIRA = '4101101';
const ASSAI = '4101903';
const ALTONIA = '4100509';

test('a customer follows an outage to its end, and says in one tap that power is not back', async ({
  app,
  page,
  world,
}) => {
  const { grid, ledger } = world.utility;
  const ana = await world.customer({ unit: { municipalityId: ANTONINA } });
  const outage = { kind: 'emergency', municipalityId: ANTONINA } as const;
  const { id } = grid.open(
    { ...outage, areas: ['Batel'], cause: 'Árvore sobre a rede', unitsOut: 1284 },
    [ana.unit.id],
  );
  const day = addDays(world.ctx.today(), 3);
  for (const time of ['22:45', '23:30']) grid.estimate(id, new Date(`${day}T${time}-03:00`));
  grid.advanceCrew(id);
  await expect.poll(async () => (await fetch(`${world.url}/api/shutdowns/${id}`)).ok).toBe(true);

  await app.open('/report-outage', ana);
  await expect(app.heading('We already know about this outage')).toBeVisible();
  await app.button(/^Follow$/).click();
  await expect(app.button('Following')).toBeVisible();
  await app.button('Send report').click();
  await page.waitForURL(/\/protocols\/\d+/);
  const first = page.url().match(/protocols\/(\d+)/)[1];

  await app.tab('Shutdowns').click();
  await app.button(/^Batel.*Your unit was affected/).click();
  await expect(app.text(/^Estimated .* was: 22h45$/)).toBeVisible();
  await expect(app.text('Árvore sobre a rede')).toBeVisible();
  await expect(app.text('1.284')).toBeVisible();
  await expect(app.text(`protocol ${formatProtocolNumber(first)}`)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /^Outage recorded./,
    /^Crew on the way./,
    'Crew on site',
    'Power restored',
  ]);

  grid.move(id, 'restored');
  await app.button('I still have no power').click();
  await page.waitForURL(/\/protocols\/\d+/);
  const second = page.url().match(/protocols\/(\d+)/)[1];
  expect(second).not.toBe(first);
  await expect
    .poll(() => ledger.requestsOf(second))
    .toMatchObject([{ unitId: ana.unit.id, details: { shutdownId: id } }]);
});

test("a visitor's list updates by itself, goes on past a page, and opens offline", async ({
  app,
  context,
  page,
  world,
}) => {
  const { grid } = world.utility;
  await page.clock.install();
  await app.open('/shutdowns');
  await app.button('Choose a municipality').click();
  await app.field('Search by name').fill('arapoti');
  await app.button(/^Arapoti$/).click();
  await expect(app.heading('No known outage')).toBeVisible();

  const start = '2020-01-01T00:00:00Z';
  grid.open({ kind: 'emergency', municipalityId: ARAPOTI, areas: ['Última'], start });
  startStorm(grid, [{ id: ARAPOTI }], 120, world.ctx.now());
  const rows = app.button(/Arapoti.*Active/);
  await expect(async () => {
    await page.clock.fastForward(10_000);
    await expect(rows.first()).toBeVisible({ timeout: 1000 });
  }).toPass();
  // These tests run without the service worker, so a screen's code comes with its first visit.
  await rows.first().click();
  await app.button(/^Back$/).click();

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.button(/^Última/)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await expect.poll(() => rows.count()).toBeLessThan(100);

  await context.setOffline(true);
  await app.button(/^Última/).click();
  await expect(app.text('No connection')).toBeVisible();
  await expect(app.text(/^No estimate yet$/)).toBeVisible();
});

test('in a storm, a street is found by name, even beyond the first page', async ({
  app,
  world,
}) => {
  const { grid } = world.utility;
  startStorm(grid, [{ id: ASSAI }], 120, world.ctx.now());
  const areas = ['A', 'B', 'C', 'D', 'E', 'R. São João'];
  const start = '2020-01-01T00:00:00Z';
  const { id } = grid.open({ kind: 'emergency', municipalityId: ASSAI, areas, start });
  await expect.poll(async () => (await fetch(`${world.url}/api/shutdowns/${id}`)).ok).toBe(true);

  await app.open(`/shutdowns?municipality=${ASSAI}`);
  await app.field('Search by street or district').fill('rua sao joao');
  await expect(app.button(/Assaí.*Active/)).toHaveText([/^R\. São João, A/]);

  await app.field('Search by street or district').fill('Beco');
  await expect(app.heading('Nothing listed for “Beco”')).toBeVisible();
  await expect(app.button('Report outage')).toBeVisible();
});

test('a shutdown across New Year is still listed at 00:30, with the right end', async ({
  app,
  page,
  world,
}) => {
  const year = world.ctx.now().getUTCFullYear();
  const { id } = world.utility.grid.open({
    kind: 'scheduled',
    municipalityId: ANDIRA,
    areas: ['Rua A', 'Rua B'],
    start: `${year}-12-31T22:00:00-03:00`,
    end: `${year + 1}-01-01T01:30:00-03:00`,
  });
  await expect.poll(async () => (await fetch(`${world.url}/api/shutdowns/${id}`)).ok).toBe(true);
  await page.clock.setFixedTime(`${year + 1}-01-01T00:30:00-03:00`);

  await app.open(`/shutdowns?municipality=${ANDIRA}`);
  await app.tab('Scheduled').click();
  await app.button(/^Rua A, Rua B.*Andirá.*Yesterday, 22h until today, 1h30.*Planned/).click();
  await expect(app.text('Expected back: today, 1h30')).toBeVisible();
  await expect(app.heading('How to prepare')).toBeVisible();
});

test("the map leads to a municipality's list, by a tap and by the keyboard", async ({
  app,
  page,
  world,
}) => {
  await app.open('/shutdowns', await world.customer({ unit: { municipalityId: ALTONIA } }));
  await expect(app.button(/My units.*Altônia/)).toBeVisible();
  await app.button('Outage map').click();
  await app.button(/^Londrina.*units/).press('Enter');
  await expect(app.button(/^Centro, Vila Brasil/)).toBeVisible();

  await app.button(/^Back$/).click();
  const name = page.locator('svg text', { hasText: 'Guarapuava' }).last();
  await expect(name).toBeVisible();
  const { x, y, width } = await name.boundingBox();
  await page.touchscreen.tap(x + width / 2, y - 12);
  await expect(app.button(/^Entre Rios, Palmeirinha/)).toBeVisible();

  await app.button('Change municipality').click();
  await app.button(/My units/).click();
  await expect(app.heading('No known outage')).toBeVisible();
});
