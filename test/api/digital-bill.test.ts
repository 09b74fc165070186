import { randomUUID } from 'node:crypto';

import { changeBillDelivery, getBillDelivery } from '@minha-luz/core/api/digital-bill';
import { expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { testRequestGuarantees } from '../support/request-guarantees';
import { strangerAt } from '../support/units';
import { useWorld } from '../support/use-world';

const world = await useWorld({ utilityTimeoutMs: 3000 });
const { ledger } = world.utility;

const deliverTo = ({ call, unit }, email, requestId = randomUUID()) =>
  call(changeBillDelivery, { params: { id: unit.id }, body: { requestId, email } });
const deliveryOf = ({ call, unit }) => call(getBillDelivery, { params: { id: unit.id } });

testRequestGuarantees(world, {
  utilityDecides: true,
  customer: () => world.customer(),
  send: (ana, requestId) => deliverTo(ana, 'contas@example.com', requestId),
  sendOther: (ana, requestId) => deliverTo(ana, 'outro@example.com', requestId),
});

test('a holder turns it on, changes the e-mail and goes back to paper, each on record', async () => {
  const ana = await world.customer();
  expect(await deliveryOf(ana)).toMatchObject({ email: null, consent: null });

  for (const email of ['contas@example.com', 'outro@example.com', null]) {
    world.clock.advance(1000);
    const { protocol } = await deliverTo(ana, email);
    expect(ledger.get('unit', ana.unit.id).billEmail).toBe(email);
    expect(await deliveryOf(ana)).toMatchObject({
      email,
      consent: { protocolNumber: protocol.number, recordedAt: world.clock.now().toISOString() },
    });
  }
});

test('a consent is not shown for a delivery that was changed elsewhere', async () => {
  const ana = await world.customer();
  await deliverTo(ana, 'contas@example.com');
  ledger.update('unit', ana.unit.id, { billEmail: 'balcao@example.com' });
  await world.drain();
  expect(await deliveryOf(ana)).toMatchObject({ email: 'balcao@example.com', consent: null });
});

test.each(['', 'contas@', 'contas@example'])('"%s" is refused as the e-mail', async (email) => {
  expect((await refusalOf(deliverTo(await world.customer(), email))).fields).toEqual([
    { field: 'email', code: 'invalid_email' },
  ]);
});

test('asking for the present delivery makes no protocol', async () => {
  const ana = await world.customer({ unit: { billEmail: 'contas@example.com' } });
  expect((await refusalOf(deliverTo(ana, ' Contas@Example.com '))).code).toBe('delivery_unchanged');
});

test('a change cannot overtake one whose outcome is still unknown', async () => {
  const [ana, requestId] = [await world.customer(), randomUUID()];
  world.utility.availability = 'down';
  await refusalOf(deliverTo(ana, 'contas@example.com', requestId));
  world.utility.availability = 'up';
  expect((await refusalOf(deliverTo(ana, 'outro@example.com'))).code).toBe('request_in_progress');

  await deliverTo(ana, 'contas@example.com', requestId);
  await deliverTo(ana, 'outro@example.com');
  expect((await deliveryOf(ana)).email).toBe('outro@example.com');
});

test('a link that is not confirmed neither redirects the bill nor reads its address', async () => {
  const ana = await world.customer({ unit: { billEmail: 'contas@example.com' } });
  const eve = await strangerAt(world, ana);
  expect((await refusalOf(deliverTo(eve, eve.email))).code).toBe('link_not_confirmed');
  expect((await deliveryOf(eve)).email).toBe('c•••@example.com');
});
