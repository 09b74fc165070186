import { randomUUID } from 'node:crypto';

import { changeDueDay, getDueDayTerms } from '@minha-luz/core/api/due-day';
import {
  getReconnectionTerms,
  requestReconnection,
  sendPaymentNotice,
} from '@minha-luz/core/api/reconnection';
import { getReadingTerms, submitReading } from '@minha-luz/core/api/self-reading';
import { expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { UPLOADS } from '../support/uploads';
import { useWorld } from '../support/use-world';

const world = await useWorld();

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
