import { randomUUID } from 'node:crypto';

import {
  followShutdown,
  listFollowed,
  listNotices,
  MAX_FOLLOWED_SHUTDOWNS,
  pollNotices,
  unfollowShutdown,
} from '@minha-luz/core/api/notices';
import { reportOutage } from '@minha-luz/core/api/outages';
import { DAY_MS, HOUR_MS } from '@minha-luz/core/time/days';
import { CURITIBA, LONDRINA } from '@minha-luz/dev/demo/profile';
import { describe, expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { deviceOf } from '../support/devices';
import { noticeSteps } from '../support/notice-steps';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { clock } = world;
const { grid, office } = world.utility;
const { inHours, typesOf, listed, seen, outage, withPhone } = noticeSteps(world);

describe('outages', () => {
  test('an emergency reaches its municipality’s devices that have the toggle on, and no others', async () => {
    const ana = await withPhone();
    const quiet = await withPhone({}, { regionalOutage: false });
    const far = await withPhone({ unit: { municipalityId: LONDRINA } });
    const { id } = await outage([], { areas: ['Centro', 'Batel', 'Cabral', 'Ahú'] });

    expect(await ana.poll()).toMatchObject([
      {
        notification: {
          title: 'Falta de energia em Curitiba',
          body: 'Região: Centro, Batel e mais 2. Até agora, sua unidade não está entre as afetadas.',
        },
        data: { type: 'outage', unitId: ana.unit.id, shutdownId: id },
      },
    ]);
    for (const device of [ana, quiet, far]) expect(await device.poll()).toEqual([]);
  });

  test('an outage is stored once for each topic, however many it affects', async () => {
    const customers = await Promise.all(Array.from({ length: 6 }, () => withPhone()));
    const { id } = await outage(customers.map(({ unit }) => unit.id));

    const stored = world.ctx.db.selectFrom('notices').select('topic');
    expect(await stored.where('key', 'like', `%/${id}/%`).orderBy('id').execute()).toEqual([
      { topic: `shutdown/${id}` },
      { topic: `municipality/${CURITIBA}` },
    ]);
    for (const { poll, unit } of customers) {
      expect(await poll()).toMatchObject([{ data: { unitId: unit.id, elsewhere: false } }]);
    }
  });

  test('the affected hear of a new estimate and of restoration, and their neighbours do not', async () => {
    const [ana, neighbour] = [await withPhone(), await withPhone()];
    const { id } = await outage([ana.unit.id], { cause: 'Árvore sobre a rede' });
    expect((await ana.poll())[0].notification.body).toBe(
      `Unidade ${ana.unit.id}, região: Batel. Causa: Árvore sobre a rede. Ainda sem previsão de retorno.`,
    );
    await neighbour.poll();

    await seen(grid.estimate(id, inHours(3.5)));
    await seen(grid.advanceCrew(id));
    expect(await ana.poll()).toMatchObject([
      { notification: { body: expect.stringContaining('07/01/2027, 15h30') } },
    ]);
    await seen(grid.move(id, 'restored'));
    expect(typesOf(await ana.poll())).toEqual(['restored']);
    expect(await neighbour.poll()).toEqual([]);

    await seen(grid.move(id, 'active'));
    expect(typesOf(await ana.poll())).toEqual(['outage']);
  });

  test('the affected hear the cause once it is known', async () => {
    const ana = await withPhone();
    const { id } = await outage([ana.unit.id]);
    await ana.poll();
    await seen(office.ledger.update('shutdown', id, { cause: 'Raio' }));
    expect(await ana.poll()).toMatchObject([
      { notification: { body: expect.stringContaining('Causa: Raio.') }, data: { type: 'cause' } },
    ]);
  });

  test('an announced shutdown that is put off is announced again at once', async () => {
    const ana = await withPhone();
    const { id } = await outage([ana.unit.id], {
      kind: 'scheduled',
      start: inHours(24).toISOString(),
    });
    await ana.poll();
    await seen(office.ledger.update('shutdown', id, { start: inHours(240).toISOString() }));
    expect((await ana.poll())[0].notification.body).toContain('Início: 17/01/2027, 12h.');
  });

  test('a device that was away gets what still matters, once and in order', async () => {
    const ana = await withPhone();
    const ended = await outage([ana.unit.id]);
    const endedElsewhere = await outage();
    const lasting = await outage();
    await seen(office.ledger.update('unit', ana.unit.id, { shutdownIds: [ended.id, lasting.id] }));
    await seen(grid.estimate(lasting.id, inHours(1)));
    await seen(grid.move(ended.id, 'restored'));
    await seen(grid.move(endedElsewhere.id, 'restored'));
    await seen(grid.estimate(lasting.id, inHours(2)));

    expect((await ana.poll()).map(({ data }) => [data.type, data.shutdownId])).toEqual([
      ['outage', lasting.id],
      ['restored', ended.id],
      ['estimate', lasting.id],
    ]);
    expect(await ana.poll()).toEqual([]);
  });

  test('a scheduled shutdown is announced to its units 72 hours ahead, and so is its cancelling', async () => {
    const [ana, neighbour] = [await withPhone(), await withPhone()];
    const start = inHours(73).toISOString();
    const { id } = await outage([ana.unit.id], { kind: 'scheduled', start });
    await world.ctx.background.runSchedules();
    expect(await ana.poll()).toEqual([]);

    clock.advance(HOUR_MS);
    await world.ctx.background.runSchedules();
    await world.ctx.background.runSchedules();
    expect(typesOf(await ana.poll())).toEqual(['scheduled']);

    await seen(grid.move(id, 'cancelled'));
    expect(typesOf(await ana.poll())).toEqual(['cancelled']);
    expect(await neighbour.poll()).toEqual([]);
  });
});

describe('following', () => {
  test('brings the news of an outage anywhere, until it is undone', async () => {
    const ana = await withPhone();
    const { id: shutdownId } = await outage([], { municipalityId: LONDRINA });
    const params = { shutdownId };
    expect(await ana.call(followShutdown, { params })).toEqual({ shutdownIds: [shutdownId] });
    await seen(grid.estimate(shutdownId, inHours(1)));
    expect(await ana.poll()).toMatchObject([{ data: { type: 'estimate', unitId: null } }]);

    await ana.call(unfollowShutdown, { params });
    await seen(grid.move(shutdownId, 'restored'));
    expect(await ana.poll()).toEqual([]);
    expect(await refusalOf(ana.call(followShutdown, { params }))).toMatchObject({ status: 404 });
  });

  test('stops at its limit, even for requests that come at once', async () => {
    const ana = await world.account();
    const shutdowns = Array.from({ length: MAX_FOLLOWED_SHUTDOWNS + 3 }, () =>
      grid.open({ kind: 'emergency', municipalityId: LONDRINA, areas: [] }),
    );
    await world.drain();
    await Promise.allSettled(
      shutdowns.map(({ id }) => ana.call(followShutdown, { params: { shutdownId: id } })),
    );
    expect((await ana.call(listFollowed)).shutdownIds).toHaveLength(MAX_FOLLOWED_SHUTDOWNS);
  });
});

test('everyone who shares a protocol hears its new status', async () => {
  const ana = await withPhone();
  const son = await world.account();
  await world.link(son, ana.unit, { role: 'relative' });
  const sons = await deviceOf(son);
  const report = ({ call }) =>
    call(reportOutage, {
      params: { id: ana.unit.id },
      body: { requestId: randomUUID(), kind: 'house' },
    });
  const { number } = (await report(ana)).protocol;
  await seen(await report(son));
  expect(await ana.poll()).toEqual([]);

  await seen(office.moveProtocol(number, 'in_progress'));
  for (const device of [ana, sons]) {
    expect(await device.poll()).toMatchObject([
      { data: { type: 'protocol', protocolNumber: number } },
    ]);
  }
});

describe('the list of past notices', () => {
  test('keeps what has lapsed, in pages, with one entry for other streets', async () => {
    const ana = await withPhone();
    const { id } = await outage([ana.unit.id]);
    for (let hours = 1; hours <= 30; hours++) await seen(grid.estimate(id, inHours(hours)));
    await seen(grid.move(id, 'restored'));
    await outage();
    await outage();

    const first = await ana.call(listNotices, { query: {} });
    const second = await ana.call(listNotices, { query: { cursor: first.cursor } });
    const estimates = Array(30).fill('estimate');
    expect(typesOf([...first.messages, ...second.messages])).toEqual([
      'outage',
      'restored',
      ...estimates,
      'outage',
    ]);
    expect(second.cursor).toBeNull();
  });

  test('shows a new holder none of the old holder’s debts', async () => {
    const ana = await withPhone({ unit: { municipalityId: '4100103' } });
    await seen(office.makeOverdue(ana.bills[0].id, 3));
    expect(typesOf(await listed(ana))).toEqual(['overdue']);

    const bia = await world.account();
    await world.link(
      bia,
      await seen(office.changeHolder(ana.unit.id, { ...ana.unit.holder, taxId: bia.taxId })),
    );
    expect([await listed(ana), await listed(bia)]).toEqual([[], []]);
  });
});

test('notices are cleared after 30 days, and a token after 60 days unseen', async () => {
  const [gone, present] = [await withPhone({ billing: { unpaid: 0 } }), await withPhone()];
  await outage([gone.unit.id]);
  clock.advance(31 * DAY_MS);
  await seen(await present.poll());
  await world.ctx.background.runSchedules();
  expect(await listed(gone)).toEqual([]);

  clock.advance(30 * DAY_MS);
  await world.ctx.background.runSchedules();
  expect(await gone.call(pollNotices, { query: {} })).toMatchObject({ registered: false });
  expect(await present.call(pollNotices, { query: {} })).toMatchObject({ registered: true });
});
