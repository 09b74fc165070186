import { json } from 'node:stream/consumers';

import { newEmail, newMobile, otherThan, PASSWORD, WITH_PASSWORD } from '../support/accounts';
import { appIn, expect, test } from '../support/browser';
import { enterCode, signInWithPassword } from '../support/entrance';

test('a newcomer creates an account, is led to link a unit, and has Home behind it', async ({
  app,
  page,
  world,
}) => {
  const email = newEmail();
  await app.open('/');
  await app.button('Create account').click();
  await app.field('E-mail').fill(email);
  await app.field('CPF or CNPJ').fill('11111111111');
  await app.field('Password (optional)').fill('12345678');
  await app.button('Create account').click();
  await expect(app.text('This is not a valid CPF or CNPJ')).toBeVisible();
  await expect(app.text('no sequence like 12345678')).toBeVisible();

  await app.field('CPF or CNPJ').fill('12abc34501de35');
  await expect(app.field('CPF or CNPJ')).toHaveValue('12.ABC.345/01DE-35');
  await app.field('Password (optional)').fill(PASSWORD);
  await page.keyboard.press('Enter');
  await expect(app.field('Code')).toBeFocused();
  await page.keyboard.type(`${otherThan(await world.codeSentTo(email))}\n`);
  await expect(app.text('Wrong or expired code')).toBeVisible();
  await enterCode(app, world, email);

  await page.waitForURL('**/units/link');
  await app.button('Back').click();
  await expect(app.button('Link a unit')).toBeVisible();
});

test('a sign-up keeps a typed e-mail, takes a corrected digit, and asks again for a lost password', async ({
  app,
  page,
}) => {
  await app.open('/sign-in');
  await app.field('E-mail').fill('ana@example.com');
  await app.button('Create account').click();
  const taxId = app.field('CPF or CNPJ');
  await taxId.pressSequentially('12355678909');
  await expect(taxId).toHaveValue('123.556.789-09');
  await expect(app.field('E-mail')).toHaveValue('ana@example.com');

  await taxId.evaluate((input) => input.setSelectionRange(5, 5));
  for (const key of ['Backspace', 'Backspace', '4']) await page.keyboard.press(key);
  await app.field('Password (optional)').fill(PASSWORD);
  await expect(taxId).toHaveValue('123.456.789-09');

  await app.button('Sign in').click();
  await app.button('Create account').click();
  await expect(app.text('Type your password again')).toBeVisible();
  await app.field('Password (optional)').fill(PASSWORD);
  await expect(app.text('Type your password again')).toBeHidden();
});

test('a visitor who taps an account-only tile signs in by SMS and lands there', async ({
  app,
  world,
}) => {
  const { email, mobile } = await world.customer({ account: { mobile: newMobile() } });
  await app.open('/');
  await app.button('Continue without account').click();
  await app.button('Contact data').click();
  await app.tab('With a code').click();
  await app.field('E-mail or mobile').fill(`+55 ${mobile}`);
  await app.button('Send code').click();
  await enterCode(app, world, mobile);

  await expect(app.heading('Contact data')).toBeVisible();
  await expect(app.field('E-mail')).toHaveValue(email);
});

test('a forgotten password is replaced, and a link cannot lead out of the app', async ({
  app,
  page,
  world,
}) => {
  const { email } = await world.account(WITH_PASSWORD);
  await app.open('/sign-in?next=//elsewhere.invalid');
  await signInWithPassword(app, email, 'a wrong one');
  await expect(app.text('Wrong e-mail or password')).toBeVisible();

  await app.button('I forgot my password').click();
  await app.field('New password').fill('a new password');
  await app.button('Send code').click();
  await enterCode(app, world, email);

  await expect(app.button('Link a unit')).toBeVisible();
  await expect(page).toHaveURL(`${world.url}/`);
});

test('with the server out of reach sign-in says so, and keeps what was typed', async ({
  app,
  context,
  world,
}) => {
  const { email } = await world.account(WITH_PASSWORD);
  await context.route('**/api/**', (route) => route.abort());
  await app.open('/sign-in');
  await signInWithPassword(app, email);
  await expect(app.text('Sign-in unavailable, try later')).toBeVisible();

  await context.unrouteAll();
  await app.button('Try again').click();
  await expect(app.button('Link a unit')).toBeVisible();
});

test('long after signing in, a customer proves it is them and changes all contacts', async ({
  app,
  world,
}) => {
  const ana = await world.customer({ account: WITH_PASSWORD });
  await world.ctx.db
    .updateTable('sessions')
    .set({ createdAt: new Date(0) })
    .where('id', '=', ana.sessionId)
    .execute();
  const wanted = { email: newEmail(), mobile: newMobile(), landline: '4133334444' };
  await app.open('/contact', ana);
  await app.field('E-mail').fill(wanted.email);
  await app.field('Mobile (optional)').fill(wanted.mobile);
  await app.field('Landline (optional)').fill(wanted.landline);
  await app.button('Save').click();

  await app.field('Current password').fill(PASSWORD);
  await app.button(/^Confirm$/).click();
  await enterCode(app, world, wanted.email);
  await expect(app.text('We sent a code to (41)')).toBeVisible();
  await enterCode(app, world, wanted.mobile);

  await expect(app.text('Your contact data is up to date.')).toBeVisible();
  expect(world.utility.ledger.get('unit', ana.unit.id).holder).toMatchObject(wanted);
});

test('in Settings a customer signs a device out, sets a password and exports their data', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.customer();
  await world.ctx.sessions.open({ ...ana, passwordHash: null }, 'Moto G');
  await app.open('/settings', ana);

  await app.button('Signed-in devices').click();
  await app.button('Moto G').click();
  await app.button('Sign it out').click();
  await expect(app.text('Only this device is signed in')).toBeVisible();
  await app.button('Back').click();

  await app.button('Set a password').click();
  await app.field('New password').fill(PASSWORD);
  await app.button('Save').click();
  await expect(app.button('Change password')).toBeVisible();

  const download = page.waitForEvent('download');
  await app.button('Export my data').click();
  expect(await json(await (await download).createReadStream())).toMatchObject({
    account: { email: ana.email },
  });
});

test('an account is deleted from a plain address on the web', async ({ app, world }) => {
  const { email } = await world.customer({ account: WITH_PASSWORD });
  await app.open('/settings/delete-account');
  await signInWithPassword(app, email);
  await expect(app.button('Delete for good')).toBeDisabled();
  await app.text('I understand that this cannot be undone').click();
  await app.button('Delete for good').click();

  await expect(app.button('Continue without account')).toBeVisible();
  await app.button('Sign in').click();
  await signInWithPassword(app, email);
  await expect(app.text('Wrong e-mail or password')).toBeVisible();
});

test('a tab that was left open follows the sign-out and the next sign-in in another', async ({
  app,
  context,
  world,
}) => {
  const [ana, bia] = [await world.customer(), await world.customer({ account: WITH_PASSWORD })];
  await app.open('/bills', ana);
  await expect(app.text(ana.unit.id)).toBeVisible();

  const other = appIn(await context.newPage(), world);
  await other.open('/settings');
  await other.button('Sign out').click();
  await expect(app.text(ana.unit.id)).toBeHidden();
  await other.button('Sign in').click();
  await signInWithPassword(other, bia.email);
  await expect(app.text(bia.unit.id)).toBeVisible();
});
