import { formatMoney } from '@minha-luz/core/formats/numbers';

import { expect, test } from '../support/browser';
import { guessUnitsUnder, strangerAt, undoUrlIn } from '../support/units';

async function demoSession({ ctx, signIn }, email) {
  const users = ctx.db.selectFrom('users').select(['id', 'authId']);
  return signIn(await users.where('email', '=', email).executeTakeFirstOrThrow());
}

test('acceptance 2: a matching tax number links unit 123456, and a wrong one does not', async ({
  app,
  world,
}) => {
  await app.open('/', await world.account({ taxId: '12345678909' }));
  await app.button('Link a unit').click();
  await app.field('Unit number').fill('123456');
  await app.field("Holder's CPF or CNPJ").fill('012.345.678-90');
  await app.button('Link unit').click();
  await expect(app.text('Unit not found for this document')).toBeVisible();

  await app.field("Holder's CPF or CNPJ").fill('12345678909');
  await app.button('Link unit').click();
  await expect(app.button(/Unit 123456.*R\. XV de Novembro, 700/)).toBeVisible();
  await expect(app.button('1 overdue bill')).toBeVisible();
});

test("after strangers' guesses, a holder links by also typing the amount of a bill", async ({
  app,
  world,
}) => {
  const ana = await world.account();
  const { unit, bills } = world.unitOf({ ...ana, email: null });
  await guessUnitsUnder(world, ana.taxId);
  await app.open('/units/link', ana);
  await app.field('Unit number').fill(unit.id);
  await app.field("Holder's CPF or CNPJ").fill(ana.taxId);
  await app.button('Link unit').click();
  await expect(app.text('also type the amount of a bill')).toBeVisible();

  for (const [amount, answer] of [
    ['0', 'Type an amount such as 187,45.'],
    ['1,00', 'Unit not found for this document and amount'],
    [formatMoney(bills[0].amountCents), 'Unit linked'],
  ]) {
    await app.field('Amount of a recent bill').fill(amount);
    await app.button('Link unit').click();
    await expect(app.text(answer)).toBeVisible();
  }
});

test('with the utility down, an outage is reported by number, and the link is retried', async ({
  app,
  world,
}) => {
  const ana = await world.customer();
  const { unit } = world.unitOf(ana);
  await app.open('/units/link', ana);
  await app.field('Unit number').fill(unit.id);
  await app.field("Holder's CPF or CNPJ").fill(ana.taxId);

  world.utility.availability = 'down';
  await app.button('Link unit').click();
  await app.button('No power? Report it now').click();
  await expect(app.text('You can report without linking the unit')).toBeVisible();
  await expect(app.field('Unit number')).toHaveValue(unit.id);

  world.utility.availability = 'up';
  await app.button(/^Back$/).click();
  await app.button('Try again').click();
  await expect(app.heading(`Unit ${unit.id}`)).toBeVisible();
});

test("a holder undoes a stranger's link from the e-mail, with no account", async ({
  app,
  page,
  world,
}) => {
  const ana = await world.account();
  const eve = await strangerAt(world, { ...ana, ...world.unitOf(ana) });
  await expect.poll(() => world.inbox.to(ana.email)).toHaveLength(1);

  await page.goto(undoUrlIn(world.inbox.to(ana.email)[0]));
  await app.button('Desfazer o vínculo').click();
  await expect(app.heading('Vínculo desfeito')).toBeVisible();

  await app.open('/', eve);
  await expect(app.button('Link a unit')).toBeVisible();
});

test('a landlord sees the urgent units first, finds one without accents, and opens it', async ({
  app,
  world,
}) => {
  await app.open('/', await demoSession(world, 'imoveis@example.com'));
  await app.button('Your 40 units').click();
  await expect(app.text('Total owed')).toBeVisible();
  const rows = app.button(/^Unit \d+/);
  await expect(rows.nth(0)).toContainText(/300012.*Cut/);
  await expect(rows.nth(2)).toContainText(/300018.*Cut notice/);

  // This tile is at the bottom of Home, which must not stay scrolled there for another unit.
  await app.button('Back').click();
  await app.button('My units').click();
  await app.field('Search units').fill('maringa parana');
  await expect(rows).toHaveText([/300015.*R\. Paraná, 655 · Maringá/]);
  await rows.click();
  await expect(app.heading('Unit 300015')).toBeVisible();
  await expect(app.text(/^Bill for/)).toBeInViewport();
});

test('a customer names a unit, and unlinks it after a question', async ({ app, world }) => {
  const ana = await world.customer();
  await app.open('/', ana);
  await app.button(`Unit ${ana.unit.id}`).click();
  await app.button('Settings of').click();
  await app.field('Nickname').fill('Sítio');
  await app.button('Save nickname').click();
  await expect(app.heading(`Sítio · unit ${ana.unit.id}`)).toBeVisible();

  await app.button('Unlink this unit').click();
  await app.button('Yes, unlink').click();
  await expect(app.heading('My units')).toBeVisible();
  await expect(app.text('Add your home or business')).toBeVisible();
});
