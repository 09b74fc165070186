import { randomUUID } from 'node:crypto';

import { reportOutage } from '@minha-luz/core/api/outages';

import { expect, test } from '../support/browser';
import { shownProtocol } from '../support/shown-protocol';

test('a rejected request is taken to the ombudsman, whose written answer is then listed', async ({
  app,
  page,
  world,
}) => {
  const { office, ledger } = world.utility;
  const ana = await world.customer();
  const { protocol } = await ana.call(reportOutage, {
    params: { id: ana.unit.id },
    body: { requestId: randomUUID(), kind: 'house' },
  });
  office.moveProtocol(protocol.number, 'rejected', 'O defeito é interno.');
  await app.open(`/protocols/${protocol.number}`, ana);
  await app.button('Take it to the ombudsman').click();
  await app.field('Message').fill('A rua toda ficou sem luz.');
  await app.button('Back').click();
  await app.button('Take it to the ombudsman').click();

  const earlier = app.field('Earlier protocol (optional)');
  await expect(earlier).toHaveValue(protocol.number);
  await earlier.clear();
  await app.button('Choose from my protocols').click();
  await app.button(/Power outage.*Rejected/).click();
  await app.button('Send to the ombudsman').click();
  await expect(app.field('Subject')).toHaveAccessibleDescription(/Fill in this field/);

  await app.tab('Past requests').click();
  await expect(app.heading('No protocols')).toBeVisible();
  await app.tab('New request').click();
  await app.field('Subject').fill('Defeito na rede');
  await app.button('Send to the ombudsman').click();
  await expect(app.text('We have your request')).toBeVisible();
  const number = await shownProtocol(page, app);
  await expect
    .poll(() => ledger.requestsOf(number))
    .toMatchObject([
      { details: { text: 'A rua toda ficou sem luz.', priorProtocol: protocol.number } },
    ]);

  await app.button('Back').click();
  await app.button('Take it to the ombudsman').click();
  await expect(app.field('Message')).toBeEmpty();

  // After a restart, so that the list is first read from the device and then refreshed.
  office.moveProtocol(number, 'done', 'Você tem razão: trocamos o transformador.');
  await expect(async () => {
    await app.open('/ombudsman');
    await app.tab('Past requests').click();
    await expect(app.button(/Defeito na rede.*Você tem razão/)).toBeVisible({ timeout: 3000 });
  }).toPass();
  await expect(app.button('Call ANEEL on 167')).toBeVisible();
});

test('a letter that was not sent is still there after a restart', async ({
  app,
  context,
  world,
}) => {
  await app.open('/ombudsman', await world.customer());
  await app.field('Message').fill('A rua toda ficou sem luz.');

  const restarted = await context.newPage();
  await expect(async () => {
    await restarted.goto(`${world.url}/ombudsman`);
    expect(await restarted.getByLabel('Message').inputValue()).toBe('A rua toda ficou sem luz.');
  }).toPass();
});
