import { nextChangeDateAfter } from '@minha-luz/core/rules/due-day';
import { formatDay } from '@minha-luz/core/time/days';

import { expect, test } from '../support/browser';
import { shownProtocol } from '../support/shown-protocol';

test('acceptance 12: after a change to day 15, a second attempt gets the date of the next', async ({
  app,
  page,
  world,
}) => {
  const ana = await world.customer();
  await app.open('/', ana);
  await app.button('Due date').click();
  await page.getByRole('radio', { name: 'Day 15' }).click();
  await app.button('Confirm change').click();
  await shownProtocol(page, app);
  await expect(app.text('The new due day applies from the next bill.')).toBeVisible();

  await app.button('Back').click();
  await app.button('Due date').click();
  const { dueDayChangeDate } = world.utility.ledger.get('unit', ana.unit.id);
  const next = formatDay(nextChangeDateAfter(dueDayChangeDate));
  await expect(app.text(`You can change it again from ${next}.`)).toBeVisible();
  await expect(app.text('Day 15')).toBeVisible();
  await expect(app.button('Confirm change')).toBeHidden();
});
