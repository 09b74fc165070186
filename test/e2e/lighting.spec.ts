import { expect, test } from '../support/browser';

async function choose(app, municipality) {
  await app.button(/(Choose a|Change) municipality/).click();
  await app.field('Search by name').fill(municipality);
  await app.button(new RegExp(`^${municipality}$`)).click();
}

test('a visitor finds who repairs a street light, also once the server is gone', async ({
  app,
  page,
}) => {
  await app.open('/lighting');
  await choose(app, 'Maringá');
  await expect(app.heading('Prefeitura de Maringá')).toBeVisible();
  await expect(app.button('Call 156')).toBeVisible();

  await page.context().route('https://maringa.example/**', (route) => route.fulfill({ body: '' }));
  const opened = page.context().waitForEvent('page');
  await app.button('Open website').click();
  await expect(await opened).toHaveURL('https://maringa.example/iluminacao');

  await page.context().route('**/api/**', (route) => route.abort());
  await choose(app, 'Ponta Grossa');
  await expect(app.text('The utility is responsible')).toBeVisible();
});

test('with no server and nothing saved, public lighting still says whom to ask', async ({
  app,
  page,
}) => {
  await page.context().route('**/api/**', (route) => route.abort());
  await app.open('/lighting');
  await choose(app, 'Toledo');
  await expect(app.heading('Ask the city hall of Toledo')).toBeVisible();

  await expect(app.button('Try again')).toBeVisible();
  await page.context().unrouteAll();
  await app.button('Try again').click();
  await expect(app.heading('Prefeitura de Toledo')).toBeVisible();
});
