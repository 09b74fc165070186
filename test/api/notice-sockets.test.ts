import { followShutdown, NOTICE_SOCKET, pollNotices } from '@minha-luz/core/api/notices';
import { signOut } from '@minha-luz/core/api/sessions';
import { CURITIBA, LONDRINA } from '@minha-luz/dev/demo/profile';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { deviceOf, listen, openSocket } from '../support/devices';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { db } = world.ctx;
const { grid, office } = world.utility;
const { closeCodes } = NOTICE_SOCKET;

// The sockets are on one copy of the server, and every change is made through the other.
const other = await world.addServer();

async function outage(unitIds = [], municipalityId = CURITIBA) {
  const { id } = grid.open({ kind: 'emergency', municipalityId, areas: ['Batel'] }, unitIds);
  await world.drain();
  return id;
}

async function connected(customer) {
  const device = await deviceOf(customer);
  const line = await listen(other.url, customer);
  onTestFinished(() => line.socket.terminate());
  return { ...device, ...line };
}

/** Notices keep their order, so nothing was sent if a later one is the next to arrive. */
async function expectNothingSent(customer, phone) {
  const shutdownId = await outage([], '4100103');
  await customer.call(followShutdown, { params: { shutdownId } });
  grid.move(shutdownId, 'restored');
  await world.drain();
  expect((await phone.next()).data).toMatchObject({ type: 'restored', shutdownId });
}

test('each socket is told of an outage in its language, and whether its own unit is affected', async () => {
  const [ana, bia] = [await world.customer(), await world.customer()];
  const [anas, bias] = [await connected(ana), await connected(bia)];
  await bias.change({ language: 'en' });
  const shutdownId = await outage([ana.unit.id]);

  expect(await anas.next()).toMatchObject({
    notification: { title: 'Falta de energia na sua unidade' },
    data: { type: 'outage', unitId: ana.unit.id, shutdownId, elsewhere: false },
  });
  const regional = await bias.next();
  expect(regional).toMatchObject({
    notification: { title: 'Outage in Curitiba' },
    data: { type: 'outage', unitId: bia.unit.id, shutdownId, elsewhere: true },
  });
  expect(await bias.poll()).toEqual([regional]);
  await expectNothingSent(ana, anas);
});

test('a unit that the feed names after its shutdown is still told, and hears what follows', async () => {
  const ana = await world.customer();
  const phone = await connected(ana);
  const shutdownId = await outage();
  expect((await phone.next()).data.elsewhere).toBe(true);

  office.ledger.update('unit', ana.unit.id, { shutdownIds: [shutdownId], supplyStatus: 'outage' });
  await world.drain();
  expect((await phone.next()).data).toMatchObject({ type: 'outage', elsewhere: false });

  grid.move(shutdownId, 'restored');
  await world.drain();
  expect((await phone.next()).data).toMatchObject({ type: 'restored', unitId: ana.unit.id });
});

test('two missed notices come before the one that arrives live', async () => {
  const ana = await world.customer();
  const before = await connected(ana);
  before.socket.close();
  const missedIds = [await outage([ana.unit.id]), await outage([ana.unit.id])];

  const after = await listen(other.url, ana, before.missed.cursor);
  const liveId = await outage([ana.unit.id]);
  expect(after.missed.messages.map(({ data }) => data.shutdownId)).toEqual(missedIds);
  expect((await after.next()).data.shutdownId).toBe(liveId);
});

test('sockets that connect while notices are being stored get each once, in order', async () => {
  const ana = await world.customer();
  const sessions = await Promise.all(Array.from({ length: 8 }, () => world.signIn(ana)));
  await Promise.all(sessions.map((session) => deviceOf(session)));

  const shutdownIds = [];
  const lines = [];
  for (const session of sessions) {
    const [id, line] = await Promise.all([outage([ana.unit.id]), listen(other.url, session)]);
    shutdownIds.push(id);
    lines.push(line);
  }
  for (const { missed, next } of lines) {
    const heard = [...missed.messages];
    while (heard.length < shutdownIds.length) heard.push(await next());
    expect(heard.map(({ data }) => data.shutdownId)).toEqual(shutdownIds);
  }
});

test('sockets that a restart drops together all recover, with what they missed', async () => {
  const customers = await Promise.all(Array.from({ length: 15 }, () => world.customer()));
  await Promise.all(customers.map((customer) => deviceOf(customer)));
  const tabs = customers.flatMap((customer) => Array(20).fill(customer));
  const old = await world.addServer();
  const dropped = await Promise.all(tabs.map((tab) => listen(old.url, tab)));
  await old.close();
  await Promise.all(dropped.map(({ closed }) => closed));

  const shutdownId = await outage();
  const restarted = await world.addServer();
  onTestFinished(restarted.close);
  const back = await Promise.all(
    tabs.map((tab, index) => listen(restarted.url, tab, dropped[index].missed.cursor)),
  );
  const heard = back.flatMap(({ missed }) => missed.messages.map(({ data }) => data.shutdownId));
  expect(heard).toEqual(Array(300).fill(shutdownId));
});

test('devices that poll together each get only what is past their own cursor', async () => {
  const devices = [];
  const shutdownIds = [];
  for (let turn = 0; turn < 4; turn++) {
    devices.push(await deviceOf(await world.customer()));
    shutdownIds.push(await outage());
  }
  const far = await deviceOf(await world.customer({ unit: { municipalityId: LONDRINA } }));
  shutdownIds.push(await outage());

  const polled = await Promise.all([...devices, far].map(({ poll }) => poll()));
  expect(polled.map((messages) => messages.map(({ data }) => data.shutdownId))).toEqual([
    ...devices.map((_, turn) => shutdownIds.slice(turn)),
    [],
  ]);
});

describe('delivery on an open socket', () => {
  test.for([
    ['a toggle is turned off', (_, phone) => phone.change({ regionalOutage: false })],
    ['the link ends', ({ id }) => db.deleteFrom('unitLinks').where('userId', '=', id).execute()],
    [
      'the unit changes holder',
      ({ unit }) => office.changeHolder(unit.id, { ...unit.holder, taxId: '01234567890' }),
    ],
  ] as const)('stops when %s', async ([, change]) => {
    const ana = await world.customer();
    const phone = await connected(ana);
    await change(ana, phone);
    await outage([ana.unit.id]);
    await outage();
    expect(await phone.poll()).toEqual([]);
    await expectNothingSent(ana, phone);
  });

  test('ends with the session, and goes on for the same customer’s other one', async () => {
    const ana = await world.customer();
    const [phone, tablet] = [await connected(ana), await connected(await world.signIn(ana))];
    await ana.call(signOut);
    expect(await phone.closed).toBe(closeCodes.notRegistered);

    const shutdownId = await outage();
    expect((await tablet.next()).data.shutdownId).toBe(shutdownId);
  });

  test('starts with a new link', async () => {
    const ana = await world.account();
    const phone = await connected(ana);
    const { unit } = world.unitOf(ana, { unit: { municipalityId: LONDRINA } });
    await world.link(ana, unit);
    const shutdownId = await outage([], LONDRINA);
    expect((await phone.next()).data).toMatchObject({ shutdownId, unitId: unit.id });
  });

  test('makes up for all that happened while the copies could not wake each other', async () => {
    const [ana, bia] = [await world.customer(), await world.customer()];
    const [anas, bias] = [await connected(ana), await connected(bia)];
    const cut = await sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name = 'notice-wake-line'`.execute(db);
    expect(cut.rows).toHaveLength(1);

    await bia.call(signOut);
    const shutdownId = await outage([ana.unit.id]);
    expect((await anas.next()).data).toMatchObject({ shutdownId, elsewhere: false });
    expect(await bias.closed).toBe(closeCodes.notRegistered);
  });
});

describe('limits', () => {
  test.for([
    ['is not JSON', 'olá', closeCodes.badHello],
    ['has a false token', '{"token":"a.b.c"}', closeCodes.signInRequired],
    ['is over 1 kB', JSON.stringify({ token: 'a'.repeat(2000) }), 1009],
  ] as const)('a hello that %s ends the socket', async ([, hello, code]) => {
    const { socket, closed } = await openSocket(other.url);
    socket.send(hello);
    expect(await closed).toBe(code);
  });

  test('a session with no device token gets no socket', async () => {
    const { socket, closed } = await openSocket(other.url);
    socket.send(JSON.stringify({ token: (await world.customer()).token }));
    expect(await closed).toBe(closeCodes.notRegistered);
  });

  test('an account’s twenty-first socket replaces its first, whichever session has it', async () => {
    const ana = await world.customer();
    const first = await connected(ana);
    const office = await world.signIn(ana);
    await deviceOf(office);
    for (let tab = 0; tab < 20; tab++) await listen(other.url, office);
    expect(await first.closed).toBe(closeCodes.replaced);
  });

  test('a full server turns a socket away', async () => {
    world.ctx.settings.maxSockets = 1;
    const small = await world.addServer();
    delete world.ctx.settings.maxSockets;
    onTestFinished(small.close);
    const ana = await world.customer();
    await deviceOf(ana);

    await listen(small.url, ana);
    await expect(openSocket(small.url)).rejects.toThrow('503');
    expect(small.api.fastify.openSockets()).toBe(1);
  });

  test('heartbeats keep a live socket, and a silent one is dropped', async () => {
    const ana = await world.customer();
    await deviceOf(ana);
    vi.useFakeTimers({ toFake: ['setInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const server = await world.addServer();
    onTestFinished(server.close);
    const live = await listen(server.url, ana);
    const silent = await openSocket(server.url, { autoPong: false });
    silent.socket.send(JSON.stringify({ token: ana.token }));
    await silent.nextBatch();

    for (let beat = 0; beat < 3; beat++) {
      vi.advanceTimersByTime(NOTICE_SOCKET.heartbeatMs);
      expect(await live.nextBatch()).toEqual({ messages: [], cursor: live.missed.cursor });
      // The server has read the pong once it has answered what was sent after it.
      await new Promise((resolve) => live.socket.once('pong', resolve).ping());
    }
    expect(await silent.closed).toBe(1006);
  });

  test('a device that stops reading is dropped, and its token removed', async () => {
    const ana = await world.customer({ unit: { municipalityId: '4100202' } });
    const phone = await connected(ana);
    // Loopback's buffers would take megabytes of notices to fill.
    const full = vi.spyOn(Object.getPrototypeOf(phone.socket), 'bufferedAmount', 'get');
    full.mockReturnValue(300_000);
    onTestFinished(() => full.mockRestore());

    await outage([], '4100202');
    expect(await phone.closed).toBe(1006);
    await other.ctx.background.drain();
    expect(await ana.call(pollNotices, { query: {} })).toMatchObject({ registered: false });
  });
});
