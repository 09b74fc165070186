import { randomUUID } from 'node:crypto';

import { getReadingTerms, submitReading } from '@minha-luz/core/api/self-reading';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import { describe, expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { testRequestGuarantees } from '../support/request-guarantees';
import { jpegOfSize, UPLOADS } from '../support/uploads';
import { useWorld } from '../support/use-world';

const world = await useWorld({ utilityTimeoutMs: 3000 });

const JANUARY = { startDate: '2027-01-06', endDate: '2027-01-11' };
const FEBRUARY = { startDate: '2027-02-05', endDate: '2027-02-10' };
const METER = {
  digits: 5,
  constant: 1,
  lastReading: 10_500,
  lastReadingDate: '2026-12-10',
  readingWindows: [FEBRUARY, JANUARY],
};

// The thirteenth month is too old to count.
const AVERAGING_200 = [...Array(12).fill(200), 5000];

const customerWith = (meter = {}, kwh = AVERAGING_200) =>
  world.customer({ unit: { meter: { ...METER, ...meter } }, billing: { kwh } });
const send = ({ call, unit }, body) =>
  call(submitReading, { params: { id: unit.id }, body: { requestId: randomUUID(), ...body } });
const termsOf = ({ call, unit }) => call(getReadingTerms, { params: { id: unit.id } });

/** Sends a reading, and gives what the utility received. */
async function arrivalOf(customer, body) {
  const { protocol } = await send(customer, body);
  return world.utility.ledger.requestsOf(protocol.number)[0];
}
const kwhOf = async (customer, body) => (await arrivalOf(customer, body)).details.consumptionKwh;

testRequestGuarantees(world, {
  utilityDecides: true,
  customer: () => customerWith(),
  send: (ana, requestId) => send(ana, { requestId, value: 10_720, photo: UPLOADS.jpeg }),
  sendOther: (ana, requestId) => send(ana, { requestId, value: 10_720, photo: UPLOADS.png }),
});

test('a reading may equal the last one, and may not be lower', async () => {
  const ana = await customerWith();
  expect(await kwhOf(ana, { value: 10_500 })).toBe(0);
  expect(await refusalOf(send(ana, { value: 10_499, confirmed: true }))).toEqual({
    status: 422,
    code: 'reading_below_last',
    lastReading: 10_500,
  });
});

test('a reading fits the dial, and is a whole number', async () => {
  const ana = await customerWith();
  expect(await kwhOf(ana, { value: 99_999, confirmed: true })).toBe(89_499);
  expect(await refusalOf(send(ana, { value: 100_000, confirmed: true }))).toMatchObject({
    code: 'reading_too_long',
    digits: 5,
  });
  for (const value of [10_720.5, -1, '10720']) {
    expect(await refusalOf(send(ana, { value }))).toMatchObject({ fields: [{ field: 'value' }] });
  }
});

test('with an average of 200, 600 kWh goes through and 601 must be confirmed', async () => {
  const ana = await customerWith();
  expect(await kwhOf(ana, { value: 11_100 })).toBe(600);
  expect(await refusalOf(send(ana, { value: 11_101 }))).toMatchObject({
    code: 'reading_not_confirmed',
    consumptionKwh: 601,
    doubts: ['high'],
  });
  expect(await kwhOf(ana, { value: 11_101, confirmed: true })).toBe(601);
});

test("a new holder is not measured against the last holder's bills", async () => {
  const [{ unit }, bia] = [await customerWith(), await world.account()];
  const hers = world.utility.office.changeHolder(unit.id, { ...unit.holder, taxId: bia.taxId });
  await world.link(bia, hers);
  expect(await termsOf({ ...bia, unit })).toMatchObject({ averageKwh: null });
  expect(await kwhOf({ ...bia, unit }, { value: 12_000 })).toBe(1500);
});

test('a dial that went from 99950 to 00120 used 170 kWh, once that is confirmed', async () => {
  const ana = await customerWith({ lastReading: 99_950 });
  expect(await refusalOf(send(ana, { value: 120 }))).toMatchObject({ doubts: ['wrapped'] });
  expect(await kwhOf(ana, { value: 120, confirmed: true })).toBe(170);
});

test.each([
  [95_000, 4999, 'reading_not_confirmed'],
  [94_999, 4999, 'reading_below_last'],
  [95_000, 5000, 'reading_below_last'],
  [10_500, 10_400, 'reading_below_last'],
])(
  'a dial wraps only from its top 5%% to its bottom 5%%: %i to %i',
  async (lastReading, value, code) => {
    const ana = await customerWith({ lastReading });
    expect(await refusalOf(send(ana, { value }))).toMatchObject({ code });
  },
);

test("the meter's constant multiplies the consumption, also for the question", async () => {
  const ana = await customerWith({ constant: 40 });
  expect(await kwhOf(ana, { value: 10_515 })).toBe(600);
  expect(await refusalOf(send(ana, { value: 10_516 }))).toMatchObject({ consumptionKwh: 640 });
});

test("the window opens and closes at the distributor's midnight, and names the next", async () => {
  const ana = await customerWith();
  const sendAt = (localTime) => {
    world.clock.set(`${localTime}-03:00`);
    return send(ana, { value: 10_720 });
  };
  expect(await refusalOf(sendAt('2027-01-05T23:59:59'))).toEqual({
    status: 422,
    code: 'outside_reading_window',
    nextWindow: JANUARY,
  });
  await sendAt('2027-01-06T00:00:00');
  await sendAt('2027-01-11T23:59:59');
  expect(await refusalOf(sendAt('2027-01-12T00:00:00'))).toMatchObject({ nextWindow: FEBRUARY });
  expect(await refusalOf(sendAt('2027-02-11T00:00:00'))).toMatchObject({ nextWindow: null });
});

test('a mistyped reading can be corrected, downwards too, while the window is open', async () => {
  const ana = await customerWith();
  await send(ana, { value: 10_920 });
  world.clock.advance(MINUTE_MS);
  const { protocolNumber, details } = await arrivalOf(ana, { value: 10_720 });

  expect(details.consumptionKwh).toBe(220);
  expect((await termsOf(ana)).sent).toEqual({ protocolNumber, value: 10_720 });
  world.clock.set('2027-02-05T12:00:00Z');
  expect((await termsOf(ana)).sent).toBeNull();
});

test('a correction waits until the reading before it is settled', async () => {
  const ana = await customerWith();
  world.utility.availability = 'down';
  await refusalOf(send(ana, { value: 10_920 }));
  world.utility.availability = 'up';
  expect(await refusalOf(send(ana, { value: 10_720 }))).toMatchObject({
    code: 'request_in_progress',
  });

  world.clock.advance(5 * MINUTE_MS);
  await world.drain();
  expect(await kwhOf(ana, { value: 10_720 })).toBe(220);
});

describe('the photo', () => {
  test.each(['jpeg', 'png'])('reaches the utility as a %s, and is not kept here', async (type) => {
    const ana = await customerWith();
    const { attachment } = await arrivalOf(ana, { value: 10_720, photo: UPLOADS[type] });
    expect(attachment).toEqual({ mediaType: `image/${type}`, base64: UPLOADS[type] });

    const kept = world.ctx.db
      .selectFrom('requests')
      .select('attachment')
      .where('userId', '=', ana.id);
    expect(await kept.execute()).toEqual([{ attachment: null }]);
  });

  test.each(['pdf', 'html'])('is refused when its content is %s', async (type) => {
    const sending = send(await customerWith(), { value: 10_720, photo: UPLOADS[type] });
    expect(await refusalOf(sending)).toEqual({ status: 422, code: 'unsupported_file' });
  });

  test('may weigh 3 MB', async () => {
    const ana = await customerWith();
    await send(ana, { value: 10_720, photo: jpegOfSize(3_000_000) });
    expect(
      await refusalOf(send(ana, { value: 10_720, photo: jpegOfSize(3_000_001) })),
    ).toMatchObject({
      fields: [{ field: 'photo', code: 'too_long' }],
    });
  });

  test('is limited to a hundred a day, after which the reading still goes without it', async () => {
    const ana = await customerWith();
    const upload = (photo) => refusalOf(send(ana, { value: 10_720, photo }));
    const refusals = await Promise.all(Array(100).fill(UPLOADS.html).map(upload));
    expect(refusals).toMatchObject(Array(100).fill({ code: 'unsupported_file' }));
    expect(await upload(UPLOADS.jpeg)).toMatchObject({ code: 'rate_limited' });
    expect(await kwhOf(ana, { value: 10_720 })).toBe(220);
  });
});
