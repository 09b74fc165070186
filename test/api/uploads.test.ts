import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import { reportOutage } from '@minha-luz/core/api/outages';
import { sendPaymentNotice } from '@minha-luz/core/api/reconnection';
import { submitReading } from '@minha-luz/core/api/self-reading';
import { UPLOAD_MAX_BODY_BYTES } from '@minha-luz/core/api/uploads';
import { targetOf } from '@minha-luz/core/http/client';
import { claimKey } from '@minha-luz/server/requests/claims';
import { expect, onTestFinished, test, vi } from 'vitest';

import { refusalOf } from '../support/client';
import { beginRival } from '../support/rival';
import { jpegOfSize } from '../support/uploads';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const photo = jpegOfSize(30_000);

const send = ({ call, unit }, route, fields) =>
  call(route, { params: { id: unit.id }, body: { requestId: randomUUID(), ...fields } });
const sendPhoto = (customer) => send(customer, submitReading, { value: 10_720, photo });

/** Announces the largest upload and sends none of it. Gives what drops the connection. */
async function stall({ token, unit }, route = submitReading) {
  const upload = request(`${world.url}/api${targetOf(route, { params: unit })}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': UPLOAD_MAX_BODY_BYTES,
      expect: '100-continue',
    },
  });
  const drop = () => void upload.on('error', () => undefined).destroy();
  onTestFinished(drop);
  await once(upload, 'continue');
  return drop;
}

test('an outage report does not wait for photos that are being stored', async () => {
  const [ana, ...readers] = await world.crowdOf(3);
  const rival = await beginRival(world);
  const readings = [];
  for (const reader of readers) {
    const key = claimKey(reader.unit, 'self-reading');
    await rival.query(`insert into claims values ($1, '1', null, false)`, [key]);
    await rival.holdsUp(readings.push(sendPhoto(reader)));
  }

  expect(await send(ana, reportOutage, { kind: 'hazard' })).toMatchObject({ repeated: false });
  await rival.query('rollback');
  await Promise.all(readings);
});

test.each([
  ['photos', submitReading, { photo }],
  ['proofs', sendPaymentNotice, { proof: photo }],
])("an account's stalled %s take its own places, and nobody else's", async (_, route, fields) => {
  const [ana, bia] = await world.crowdOf(2);
  await Promise.all([stall(ana, route), stall(ana, route)]);
  expect(await refusalOf(send(ana, route, fields))).toMatchObject({ code: 'overloaded' });
  expect(await refusalOf(send(bia, route, fields))).toMatchObject({ code: 'invalid_input' });
});

test('with no room left a photo is turned away until some is, and a bare reading is not', async () => {
  const [ana, ...others] = await world.crowdOf(6);
  const [drop] = await Promise.all([...others, ...others].map((other) => stall(other)));
  expect(await refusalOf(sendPhoto(ana))).toMatchObject({ status: 503, code: 'overloaded' });
  await send(ana, submitReading, { value: 10_700 });

  drop();
  await vi.waitFor(() => sendPhoto(ana), { timeout: 10_000 });
});
