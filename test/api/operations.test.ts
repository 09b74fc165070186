import { randomUUID } from 'node:crypto';

import { listBills } from '@minha-luz/core/api/bills';
import { getHome } from '@minha-luz/core/api/home';
import { reportOutage } from '@minha-luz/core/api/outages';
import { getMinimumVersion } from '@minha-luz/core/api/update';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@minha-luz/core/time/days';
import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { expect, test, vi } from 'vitest';

import { useWorld } from '../support/use-world';

const metricsToken = randomUUID();
const OTHER_ORIGIN = 'https://app.example.com';
const world = await useWorld({ settings: { metricsToken, appOrigins: [OTHER_ORIGIN] } });
const { db, pool, background } = world.ctx;
const { ledger, grid } = world.utility;

const get = (path: string, token = '') =>
  fetch(world.url + path, { headers: { authorization: `Bearer ${token}` } });

function report({ call, unit }) {
  const body = { requestId: randomUUID(), kind: 'house' };
  return call(reportOutage, { params: { id: unit.id }, body });
}

async function readMetrics() {
  const text = await (await get('/metrics', metricsToken)).text();
  const samples = [...text.matchAll(/^minha_luz_(\S+) (\S+)$/gm)];
  return Object.fromEntries(samples.map(([, name, value]) => [name, Number(value)]));
}

test('the server is healthy and ready while the utility is down', async () => {
  world.utility.availability = 'down';
  expect((await get('/health')).status).toBe(200);
  expect((await get('/ready')).status).toBe(200);
});

test('anyone can ask which version of the app the server needs', async () => {
  expect(await world.visitor(getMinimumVersion)).toEqual({ minimumVersion: '1.0.0' });
});

test('a public answer that is repeated is the same, and is logged, counted and shared as before', async () => {
  const url = `${world.url}/api/lighting-bodies`;
  async function ask(headers = {}) {
    const answer = await fetch(url, { headers });
    const { 'x-request-id': id, ...rest } = Object.fromEntries(answer.headers);
    return { id, content: { ...rest, date: null, text: await answer.text() } };
  }
  const [first, second] = [await ask(), await ask()];
  expect(second.content).toEqual(first.content);
  expect(second.id).not.toBe(first.id);
  expect(JSON.parse(world.logLines.find((line) => line.includes(second.id)))).toMatchObject({
    route: '/api/lighting-bodies',
    status: 200,
  });
  const labels = 'method="GET",route="/api/lighting-bodies",status="200"';
  expect((await readMetrics())[`request_duration_seconds_count{${labels}}`]).toBe(2);

  const allowedFor = async (origin) =>
    (await ask({ origin })).content['access-control-allow-origin'];
  expect(await allowedFor(OTHER_ORIGIN)).toBe(OTHER_ORIGIN);
  expect(await allowedFor('https://stranger.example.com')).toBeUndefined();
  expect((await fetch(url, { method: 'DELETE' })).status).toBe(404);
});

test("an answer's request id finds its line in the log", async () => {
  const id = (await get('/api/protocols/202700000001')).headers.get('x-request-id');
  const line = await vi.waitUntil(() => world.logLines.find((line) => line.includes(id)));
  expect(JSON.parse(line)).toMatchObject({
    reqId: id,
    route: '/api/protocols/:number',
    status: 401,
  });
});

test('pages carry the security headers, and JSON only the one that applies to it', async () => {
  const [page, json] = [await get('/anywhere'), await get('/api/app-version')];
  expect(page.headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  expect(page.headers.get('strict-transport-security')).toBe('max-age=31536000');
  expect(json.headers.get('x-content-type-options')).toBe('nosniff');
  expect(json.headers.has('content-security-policy')).toBe(false);
});

test('metrics are for whoever has their token, and no customer', async () => {
  expect((await get('/metrics')).status).toBe(401);
  expect((await get('/metrics', (await world.account()).token)).status).toBe(401);
});

test('metrics show the feed and the backlog fall behind, and catch up', async () => {
  const ana = await world.customer();
  await world.drain();
  const before = await readMetrics();

  world.utility.availability = 'down';
  ledger.state.feed.push({ kind: 'unheard-of' });
  world.clock.advance(MINUTE_MS);
  await report(ana);
  await ana.call(getHome);
  world.clock.advance(2 * MINUTE_MS);
  await world.drain();
  expect(await readMetrics()).toMatchObject({
    database_up: 1,
    sockets: 0,
    feed_lag_seconds: 180,
    forwarding_backlog: 1,
    forwarding_oldest_seconds: 120,
    protocol_numbers_left: before.protocol_numbers_left - 1,
    'request_duration_seconds_count{method="GET",route="/api/home",status="200"}': 1,
  });

  world.utility.availability = 'up';
  await world.drain();
  expect(await readMetrics()).toMatchObject({
    feed_lag_seconds: 0,
    forwarding_backlog: 0,
    forwarding_oldest_seconds: 0,
    set_aside_changes: before.set_aside_changes + 1,
  });
});

test('an expired claim is cleared away, and one that still holds is not', async () => {
  const expired = await report(await world.customer());
  world.clock.advance(5 * HOUR_MS);
  const holding = await report(await world.customer());
  await background.runSchedules();

  const claims = await db.selectFrom('claims').select('protocolNumber').execute();
  expect(claims).toContainEqual({ protocolNumber: holding.protocol.number });
  expect(claims).not.toContainEqual({ protocolNumber: expired.protocol.number });
});

test('a set-aside change is kept for 30 days', async () => {
  const setAside = db.selectFrom('setAsideChanges').select('id').where('change', '=', '"nonsense"');
  ledger.state.feed.push('nonsense');
  await world.drain();

  world.clock.advance(30 * DAY_MS);
  await background.runSchedules();
  expect(await setAside.execute()).toHaveLength(1);
  world.clock.advance(DAY_MS);
  await background.runSchedules();
  expect(await setAside.execute()).toEqual([]);
});

test('a shutdown that ended long ago is cleared away, and no replay brings it back', async () => {
  const open = () => grid.open({ kind: 'emergency', municipalityId: CURITIBA, areas: [] });
  const [old, recent, lasting] = [open(), open(), open()];
  grid.move(old.id, 'restored');
  world.clock.advance(2 * DAY_MS);
  grid.move(recent.id, 'restored');
  await world.drain();

  world.clock.advance(89 * DAY_MS);
  await background.runSchedules();
  ledger.state.feed.push({ kind: 'shutdown', record: old });
  await world.drain();
  expect(await db.selectFrom('shutdowns').select('id').orderBy('id').execute()).toEqual([
    { id: recent.id },
    { id: lasting.id },
  ]);
});

test('paid bills go once no screen lists them, and no replay brings one back unpaid', async () => {
  const ana = await world.customer();
  const oldest = ana.bills.at(-1);
  const stored = db.selectFrom('bills').select('id').where('id', '=', oldest.id);
  const removal = db.selectFrom('removals').select('id').where('id', '=', oldest.id);
  async function listed() {
    const { call } = await world.signIn(ana);
    return (await call(listBills, { params: { id: ana.unit.id } })).bills;
  }

  await world.drain();
  for (const days of [550, 360]) {
    world.clock.advance(days * DAY_MS);
    const before = await listed();
    await background.runSchedules();
    const record = { ...oldest, payment: null, version: oldest.version - 1 };
    ledger.state.feed.push({ kind: 'bill', record });
    await world.drain();
    expect(await listed()).toEqual(before);
    expect(await stored.execute()).toEqual([]);
  }
  expect(await listed()).toMatchObject([{ id: ana.bills[0].id, status: 'overdue' }]);

  world.clock.advance(6 * DAY_MS);
  await background.runSchedules();
  expect(await removal.execute()).toEqual([]);
});

test('mail that was given up on is not kept', async () => {
  const mail = { subject: 'Aviso', text: 'Olá' };
  await world.drain();
  await world.ctx.queueMail(db, { ...mail, to: 'abandonado@example.com' });
  await pool.query(`select graphile_worker.permanently_fail_jobs(
    array(select id from graphile_worker.jobs), 'Refused')`);
  await world.ctx.queueMail(db, { ...mail, to: 'esperando@example.com' });
  expect(await readMetrics()).toMatchObject({ failing_jobs: 1 });

  await background.runSchedules();
  await world.drain();
  expect(await readMetrics()).toMatchObject({ failing_jobs: 0 });
  expect(world.inbox.to('esperando@example.com')).toHaveLength(1);
});
