import { randomUUID } from 'node:crypto';

import { changeContact } from '@minha-luz/core/api/contact';
import { changeBillDelivery, getBillDelivery } from '@minha-luz/core/api/digital-bill';
import { changeDueDay, getDueDayTerms } from '@minha-luz/core/api/due-day';
import {
  getReconnectionTerms,
  requestReconnection,
  sendPaymentNotice,
} from '@minha-luz/core/api/reconnection';
import { getReadingTerms, submitReading } from '@minha-luz/core/api/self-reading';
import { expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { link, unitsOf } from '../support/units';
import { UPLOADS } from '../support/uploads';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, office } = world.utility;

const phone = '41999990000';
const notice = { phone, paidDate: '2027-01-07', channel: 'pix', proof: UPLOADS.pdf };

test.each([
  ['send a reading', getReadingTerms, submitReading, { value: 10_720 }],
  ['change the due day', getDueDayTerms, changeDueDay, { dueDay: 15 }],
  ['ask for a reconnection', getReconnectionTerms, requestReconnection, { phone }],
  ['prove a payment', getReconnectionTerms, sendPaymentNotice, notice],
])(
  'a relative is told why they cannot %s, and a stranger finds nothing',
  async (_action, read, write, fields) => {
    const { unit } = await world.customer();
    const [son, stranger] = [await world.account(), await world.account()];
    await world.link(son, unit, { role: 'relative' });
    const input = { params: { id: unit.id }, body: { requestId: randomUUID(), ...fields } };

    for (const route of [read, write]) {
      expect(await refusalOf(son.call(route, input))).toEqual({ status: 403, code: 'holder_only' });
      expect(await refusalOf(stranger.call(route, input))).toEqual({
        status: 404,
        code: 'not_found',
      });
    }
  },
);

test.each([
  ['the due day', changeDueDay, { dueDay: 15 }],
  ['where the bill goes', changeBillDelivery, {}],
  ['the contact on file', changeContact, { mobile: null, landline: null }],
])('a former holder cannot change %s while the feed is behind', async (_, route, fields) => {
  const { call, email, unit } = await world.customer();
  const sold = office.changeHolder(unit.id, { ...unit.holder, taxId: '01234567890', email: null });
  const input = { params: { id: unit.id }, body: { requestId: randomUUID(), email, ...fields } };

  expect(await refusalOf(call(route, input))).toMatchObject({ code: 'refused_by_utility' });
  expect(ledger.get('unit', unit.id)).toEqual(sold);
});

test.each([{ mobile: '4199990000' }, { email: 'não tem', landline: '0' }])(
  'with %o on file, the former holder loses the unit and the new one links it, unconfirmed',
  async (junk) => {
    const [ana, bia] = [await world.customer(), await world.account()];
    const { id, holder } = ana.unit;
    const { contractId } = office.changeHolder(id, {
      ...holder,
      taxId: bia.taxId,
      email: null,
      ...junk,
    });
    const bill = ledger.put('bill', { ...ana.bills[0], id: `new-${id}`, contractId });
    ledger.update('unit', id, { billEmail: 'bia.example.com' });
    await world.drain();
    expect(await unitsOf(ana)).toEqual([]);

    await link(bia, id, bill.amountCents);
    expect(await unitsOf(bia)).toMatchObject([{ id, confirmed: false }]);
    expect(await bia.call(getBillDelivery, { params: { id } })).toMatchObject({ email: '•••' });
  },
);
