import { expect, test } from '../support/browser';
import { shownProtocol } from '../support/shown-protocol';

test('acceptance 9: reporting an outage twice within an hour gives the same protocol', async ({
  app,
  page,
  world,
}) => {
  await app.open('/', await world.customer());
  await app.button('Report outage').click();
  await app.button('Send report').click();
  const first = await shownProtocol(page, app);

  await app.button('Back').click();
  await expect(app.button('Follow your report')).toBeVisible();
  await app.button('Report outage').click();
  await app.button('Send report').click();

  await expect(app.text('This was already reported')).toBeVisible();
  expect(await shownProtocol(page, app)).toBe(first);
});

test("a protocol's page and the list follow the agent's changes", async ({ app, page, world }) => {
  await app.open('/report-outage', await world.customer());
  await app.button('Send report').click();
  const number = await shownProtocol(page, app);
  await app.button('Copy number').click();
  expect(await app.clipboard()).toBe(number);

  world.utility.office.moveProtocol(number, 'rejected', 'O defeito é interno.');
  await expect(app.text('O defeito é interno.')).toBeVisible();

  await app.tab('Protocols').click();
  await expect(app.button(/Power outage.*Rejected/)).toBeVisible();
  await app.tab('Under way').click();
  await expect(app.heading('No protocols')).toBeVisible();
});

test('a hazard shows the guidance first, and asks for a call while the utility is down', async ({
  app,
  page,
  world,
}) => {
  await app.open('/report-outage', await world.customer());
  world.utility.availability = 'down';
  await page.getByRole('radio', { name: 'Dangerous wire on the ground' }).click();
  await expect(app.text('Stay at least 10 metres away')).toBeVisible();
  await app.button('I am at a safe distance').click();
  await app.button('Send report').click();

  await shownProtocol(page, app);
  await expect(app.text('Please phone us as well')).toBeVisible();
});

test('when the answer is lost, the note is kept and the retry returns that protocol', async ({
  app,
  page,
  world,
}) => {
  await app.open('/report-outage', await world.customer());
  let committed;
  await page.route(
    '**/outage-reports',
    async (route) => {
      committed = (await (await route.fetch()).json()).protocol.number;
      await route.abort('timedout');
    },
    { times: 1 },
  );
  await app.field('Note (optional)').fill('Ouvi um estouro');
  await app.button('Send report').click();
  await expect(app.text('The server did not answer')).toBeVisible();
  await expect(app.field('Note (optional)')).toHaveValue('Ouvi um estouro');

  await app.button('Try again').click();
  expect(await shownProtocol(page, app)).toBe(committed);
  await expect(app.text('We have your request')).toBeVisible();
});

test('offline, the report waits with its note, and a call and an SMS are offered', async ({
  app,
  context,
  world,
}) => {
  await app.open('/report-outage', await world.customer());
  await app.field('Note (optional)').fill('Desde as 20h');
  await context.setOffline(true);

  await expect(app.text('No connection')).toBeVisible();
  await expect(app.button('Send report')).toBeDisabled();
  await expect(app.button('Send an SMS')).toBeVisible();

  await context.setOffline(false);
  await expect(app.button('Send report')).toBeEnabled();
  await expect(app.field('Note (optional)')).toHaveValue('Desde as 20h');
});

test('a newcomer reports by unit number, and corrects the mistakes in it', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.account();
  await app.open('/report-outage', ana);
  await app.field("Holder's CPF or CNPJ").fill('11111111111');
  await app.button('Send report').click();
  await expect(app.field('Unit number')).toHaveAccessibleDescription('Fill in this field.');
  await expect(app.field("Holder's CPF or CNPJ")).toHaveAccessibleDescription(/not a valid CPF/);
  await expect(app.field("Holder's CPF or CNPJ")).toHaveValue('111.111.111-11');

  await app.field('Unit number').fill('42');
  await app.field("Holder's CPF or CNPJ").fill(ana.taxId);
  await app.field('Note (optional)').fill('Desde cedo');
  await app.button('Send report').click();
  await shownProtocol(page, app);
  await world.drain();
  await page.reload();
  await expect(app.button('Emergency: call')).toBeVisible();

  await app.button('Correct it and report again').click();
  await expect(app.field('Unit number')).toHaveValue('42');
  await expect(app.field('Note (optional)')).toHaveValue('Desde cedo');
  await app.field('Unit number').fill(world.unitOf(ana).unit.id);
  await app.button('Send report').click();
  await expect(app.text('We have your request')).toBeVisible();
});
