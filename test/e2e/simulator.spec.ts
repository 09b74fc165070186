import { expect, test } from '../support/browser';

async function typeAppliance(app, watts, hours, days) {
  await app.button('Add appliance').click();
  await app.button('Custom appliance').click();
  await app.field('Name').fill('Kiln');
  await app.field('Power (W)').fill(watts);
  await app.field('Hours per day').fill(hours);
  await app.field('Days per month').fill(days);
}

const total = (app) => app.text('Estimate without taxes').locator('..');

test('acceptance 8: 1000 W for 2 h on 30 days at R$ 0.80 is 60 kWh and R$ 48.00', async ({
  app,
}) => {
  await app.open('/simulator');
  await typeAppliance(app, '1000', '2', '30');
  await app.button('Save').click();

  await expect(total(app)).toContainText(/R\$\s48,0060 kWh a monthTariff of R\$\s0,80 per kWh/);
  await expect(app.button(/Kiln.*48,00.*60 kWh/)).toBeVisible();
  await expect(app.text('Yellow flag')).toBeVisible();
  await expect(app.text(/\+ R\$\s1,13/)).toBeVisible();
});

test('a visitor ranks presets, edits one, removes one, and finds the list after a restart', async ({
  app,
  page,
}) => {
  await app.open('/simulator');
  for (const name of ['Frost-free fridge', 'Electric shower']) {
    await app.button('Add appliance').click();
    await app.field('Search for an appliance').fill(name.toLowerCase());
    await app.button(name).click();
    await app.button('Save').click();
  }
  await expect(app.button(/kWh/)).toHaveText([/shower.*82,5 kWh65%/, /fridge.*45 kWh35%/]);

  await app.button('Electric shower').click();
  await app.field('Power (W)').fill('7.500');
  await app.button('Save').click();
  await app.button('Frost-free fridge').click();
  await app.button('Remove').click();

  await page.reload();
  await expect(app.button(/kWh/)).toHaveText([/shower.*90,00.*112,5 kWh100%/]);
});

test('an impossible use is explained by its field, and what was typed is not lost', async ({
  app,
}) => {
  await app.open('/simulator');
  await typeAppliance(app, '1000', '25', '32');
  await app.button('Save').click();
  await expect(app.text('Enter from 0 to 24 hours.')).toBeVisible();
  await expect(app.text('Enter from 1 to 31 days.')).toBeVisible();

  await app.button('Close').click();
  await app.button('Keep editing').click();
  await expect(app.field('Hours per day')).toHaveValue('25');
});

test('with the server unreachable, the simulator uses the bundled tariff', async ({
  app,
  page,
}) => {
  await page.context().route('**/api/**', (route) => route.abort());
  await app.open('/simulator');
  await typeAppliance(app, '1000', '1,5', '30');
  await app.button('Save').click();
  await expect(total(app)).toContainText(/R\$\s36,0045 kWh a monthReference tariff/);
});
