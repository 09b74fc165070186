import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { createAccount } from '@minha-luz/core/api/accounts';
import { exportBills, getBillPdf } from '@minha-luz/core/api/bills';
import { geocode } from '@minha-luz/core/api/geocoding';
import { reportOutage } from '@minha-luz/core/api/outages';
import { exportData } from '@minha-luz/core/api/privacy';
import { submitReading } from '@minha-luz/core/api/self-reading';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@minha-luz/core/time/days';
import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { environmentOf } from '@minha-luz/dev/environment';
import { createProcessorGate } from '@minha-luz/server/access/gate';
import { keyOf } from '@minha-luz/server/access/key-of';
import { networkOf } from '@minha-luz/server/access/network';
import { requireUnit } from '@minha-luz/server/access/units';
import { billsCsv } from '@minha-luz/server/features/bills/bills-csv';
import { duplicatePdf } from '@minha-luz/server/features/bills/duplicate-pdf';
import { createFastify } from '@minha-luz/server/http/create-fastify';
import { readSettings, Settings } from '@minha-luz/server/settings';
import { describe, expect, onTestFinished, test } from 'vitest';

import { newEmail, newMobile, tally } from '../support/accounts';
import { refusalOf } from '../support/client';
import { send } from '../support/route-walk';
import { whileLocked } from '../support/stalls';
import { useWorld } from '../support/use-world';

const LOOPBACK = '127.0.0.1';

const world = await useWorld();
const { ctx, clock, visitor } = world;

const report = ({ call, unit }, requestId = randomUUID()) =>
  call(reportOutage, { params: { id: unit.id }, body: { requestId, kind: 'house' } });
const pdfOf = ({ call, unit, bills }) =>
  call(getBillPdf, { params: { id: unit.id, billId: bills[0].id } });
const signUp = ({ taxId }) => visitor(createAccount, { body: { email: newEmail(), taxId } });
const search = () => visitor(geocode, { query: { q: 'Curitiba' } });

test.each([
  { name: 'bill-pdf', by: 'account', max: 600, windowMs: HOUR_MS, ask: pdfOf },
  { name: 'geocode', by: 'network', max: 3000, windowMs: MINUTE_MS, ask: search },
  { name: 'sign-up', by: 'network', max: 100, windowMs: 5000, ask: signUp },
])('$name takes $max in $windowMs ms by $by', async ({ name, by, max, windowMs, ask }) => {
  const ana = await world.customer();
  await ask(ana);
  // All but the first and the last are only counted, since making them would take minutes.
  await ctx.db
    .updateTable('rateLimits')
    .set((column) => ({ count: column('count', '+', max - 2) }))
    .where('key', '=', keyOf(ctx, name, by === 'account' ? ana.id : LOOPBACK))
    .execute();
  await ask(ana);

  const retryAfterSeconds = windowMs / 1000;
  expect(await refusalOf(ask(ana))).toEqual({
    status: 429,
    code: 'rate_limited',
    retryAfterSeconds,
  });
  clock.advance(windowMs);
  await ask(ana);
});

test('an account makes 2,000 requests a day, and may still repeat the last', async () => {
  const [ana, bia] = [await world.customer(), await world.customer()];
  await report(ana);
  await ctx.pool.query(
    `insert into requests (user_id, request_id, fingerprint, protocol_number, repeated, details,
       state, priority, receipt_due, created_at)
     select user_id, gen_random_uuid(), fingerprint, protocol_number, true, details,
       'accepted', priority, false, created_at
     from requests, generate_series(1, 1999) where user_id = $1`,
    [ana.id],
  );
  const requestId = randomUUID();
  const last = await report(ana, requestId);

  expect(await refusalOf(report(ana))).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(await report(ana, requestId)).toEqual(last);
  expect(await report(bia)).toHaveProperty('protocol');
  clock.advance(DAY_MS);
  expect(await report(ana)).toHaveProperty('protocol');
});

test("by default, SMS go out at a pace that tells 1.4 million within the regulator's 15 minutes", async () => {
  const crowd = await Promise.all(
    Array.from({ length: 4 }, () => world.customer({ account: { mobile: newMobile() } })),
  );
  const area = { kind: 'emergency', municipalityId: CURITIBA, areas: [] };
  world.utility.grid.open(
    area,
    crowd.map(({ unit }) => unit.id),
  );
  await world.drain();

  const { busyUntil } = await ctx.db
    .selectFrom('alertLanes')
    .select('busyUntil')
    .where('name', '=', 'outageSms')
    .executeTakeFirstOrThrow();
  const bookedMsEach = (busyUntil - clock.now()) / crowd.length;
  expect(bookedMsEach).toBeGreaterThan(0);
  expect(1_400_000 * bookedMsEach).toBeLessThan(15 * MINUTE_MS);
});

test.each([
  { what: 'a report', route: reportOutage, fits: 31_000, tooLong: 32_000 },
  { what: 'a reading, for its photo,', route: submitReading, fits: 4_000_000, tooLong: 4_300_000 },
])('the body of $what may have $fits bytes, and not $tooLong', async ({ route, fits, tooLong }) => {
  const { unit, token } = await world.customer();
  const sendPadded = (length) => {
    const body = { requestId: randomUUID(), kind: 'house', value: 10_720, pad: 'a'.repeat(length) };
    return send(world, route, { params: { id: unit.id }, body }, token);
  };
  expect(await sendPadded(tooLong)).toMatchObject({
    status: 413,
    text: expect.stringContaining('too_large'),
  });
  expect((await sendPadded(fits)).text).toContain('"protocol"');
});

test.each([
  { setting: undefined, peer: '10.1.2.3', network: '203.0.113.7' },
  { setting: undefined, peer: '::ffff:172.31.0.9', network: '203.0.113.7' },
  { setting: undefined, peer: LOOPBACK, network: '203.0.113.7' },
  { setting: undefined, peer: '198.51.100.1', network: '198.51.100.1' },
  { setting: 'none', peer: '10.1.2.3', network: '10.1.2.3' },
  { setting: '198.51.100.0/24', peer: '10.1.2.3', network: '10.1.2.3' },
])(
  'with TRUSTED_PROXIES $setting, a request through $peer counts for $network',
  async ({ setting, peer, network }) => {
    const env = readSettings(Settings, { ...environmentOf(world), TRUSTED_PROXIES: setting });
    const fastify = await createFastify({
      ...ctx,
      settings: { trustedProxies: env.TRUSTED_PROXIES },
    });
    onTestFinished(() => fastify.close());
    fastify.get('/', networkOf);

    // The caller made up the first address, and the proxy added the second.
    const headers = { 'x-forwarded-for': '192.0.2.1, 203.0.113.7' };
    expect((await fastify.inject({ url: '/', remoteAddress: peer, headers })).body).toBe(network);
  },
);

describe("a burst of files leaves room for others' outage reports", () => {
  test("past the queue our own PDF is turned away, and the utility's still comes", async () => {
    const { id: userId, unit, bills } = await world.customer({ billing: { unpaid: 2 } });
    const [official, ours] = [true, false].map((hasOfficialPdf, index) =>
      world.utility.ledger.update('bill', bills[index].id, { hasOfficialPdf }),
    );
    await world.drain();
    const access = await requireUnit(ctx.db, { userId }, unit.id, 'linked');
    const fullGate = createProcessorGate();
    for (let count = 0; count < 33; count++) void fullGate(() => new Promise(() => undefined));

    const pdf = ({ id }) => duplicatePdf(ctx, access, id, fullGate);
    expect(await refusalOf(pdf(ours))).toMatchObject({ status: 503, code: 'overloaded' });
    expect(Buffer.from(await pdf(official)).toString()).toMatch(/^%PDF/);
  });

  test('a long spreadsheet is written in turns, and misses no row', async () => {
    const { unit, bills } = await world.customer();
    const rows = Array.from({ length: 1001 }, (_, kwh) => ({
      ...unit,
      bill: { ...bills[0], kwh },
    }));
    const writing = billsCsv(rows, ctx.profile, ctx.today());
    expect(await Promise.race([writing, nextTurn('another request')])).toBe('another request');

    const lines = String(await writing)
      .split('\r\n')
      .slice(1, -1);
    expect(lines.map((line) => Number(line.split(';')[8]))).toEqual([...rows.keys()]);
  });

  test.each([
    ['spreadsheets', exportBills, 'bills'],
    ['data exports', exportData, 'invitations'],
  ])('%s are made one at a time', async (_, route, table) => {
    const [ana, ...others] = await Promise.all(Array.from({ length: 5 }, () => world.customer()));
    const burst = await whileLocked(world, table, async (countHanging) => {
      const files = Array.from({ length: 34 }, (_, index) => others[index % 4].call(route));
      expect(await refusalOf(Promise.race(files))).toMatchObject({ code: 'overloaded' });
      await expect.poll(countHanging, { timeout: 30_000 }).toBe(1);
      expect(await report(ana)).toHaveProperty('protocol');
      return files;
    });
    expect(await tally(34, (index) => burst[index])).toEqual({ ok: 33, overloaded: 1 });
  });
});
