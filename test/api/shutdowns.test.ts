import { randomUUID } from 'node:crypto';

import { reportOutage } from '@minha-luz/core/api/outages';
import {
  getShutdown,
  getShutdownTotals,
  listShutdowns,
  listUnitShutdowns,
} from '@minha-luz/core/api/shutdowns';
import { addMs, DAY_MS, HOUR_MS } from '@minha-luz/core/time/days';
import { startStorm } from '@minha-luz/dev/utility/storm';
import { describe, expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { grid } = world.utility;

const unused = [...world.ctx.profile.municipalities];
const inHours = (hours: number) => addMs(world.ctx.now(), hours * HOUR_MS).toISOString();
const idsOf = (shutdowns) => shutdowns.map(({ id }) => id);

/** A municipality that no other test touches. */
function town() {
  const { id: municipalityId } = unused.pop();
  return {
    id: municipalityId,
    url: `${world.url}/api/shutdowns?municipalityId=${municipalityId}`,
    open: (fields = {}, unitIds = []) =>
      grid.open({ kind: 'emergency', municipalityId, areas: ['Centro'], ...fields }, unitIds),
    async list(query = {}) {
      await world.drain();
      return world.visitor(listShutdowns, { query: { municipalityId, ...query } });
    },
  };
}

describe('the public list', () => {
  test('a visitor sees what is out now, then what is coming, then what is over', async () => {
    const { open, list } = town();
    const restored = grid.move(open().id, 'restored');
    const later = open({ kind: 'scheduled', start: inHours(48), end: inHours(52) });
    const sooner = open({ kind: 'scheduled', start: inHours(24), end: inHours(28) });
    const older = open({ start: inHours(-2) });
    const newer = open({ start: inHours(-1) });
    town().open();

    expect((await list()).shutdowns).toEqual([newer, older, sooner, later, restored]);
    expect((await list({ kind: 'scheduled' })).shutdowns).toEqual([sooner, later]);
  });

  test('several municipalities make one list, and a bad code is refused', async () => {
    const [first, second] = [town(), town()];
    const both = [first.open(), second.open({ start: inHours(-1) })];
    const { shutdowns } = await first.list({ municipalityId: `${first.id},${second.id}` });

    expect(shutdowns).toEqual(both);
    for (const query of [{ municipalityId: 'Curitiba' }, { cursor: "0~1~'" }]) {
      expect(await refusalOf(first.list(query))).toMatchObject({ code: 'invalid_input' });
    }
  });

  test('a shutdown across New Year is still listed at 00:30, with its end', async () => {
    const { open, list } = town();
    open({
      kind: 'scheduled',
      start: '2026-12-31T22:00:00-03:00',
      end: '2027-01-01T01:30:00-03:00',
    });
    world.clock.set('2027-01-01T00:30:00-03:00');

    expect((await list()).shutdowns).toMatchObject([{ end: '2027-01-01T04:30:00.000Z' }]);
  });

  test('one that is over is listed for a day and kept for 90, and an active one stays', async () => {
    const { open, list } = town();
    const overrun = open({ end: inHours(1) });
    const { id } = grid.move(open().id, 'restored');
    const read = () => world.visitor(getShutdown, { params: { id } });

    world.clock.advance(DAY_MS - 1000);
    expect(idsOf((await list()).shutdowns)).toEqual([overrun.id, id]);
    world.clock.advance(1000);
    await world.ctx.background.runSchedules();
    expect(idsOf((await list()).shutdowns)).toEqual([overrun.id]);
    expect((await read()).shutdown.status).toBe('restored');

    world.clock.advance(90 * DAY_MS);
    await world.ctx.background.runSchedules();
    expect(await refusalOf(read())).toMatchObject({ code: 'not_found' });
    expect(idsOf((await list()).shutdowns)).toEqual([overrun.id]);
  });

  test('paging through a storm skips and repeats nothing while it grows', async () => {
    const place = town();
    const storm = startStorm(grid, [place], 250, world.ctx.now());
    const first = await place.list();
    place.open({ start: inHours(0.1) });
    const second = await place.list({ cursor: first.cursor });
    const third = await place.list({ cursor: second.cursor });

    const pages = [first, second, third].map(({ shutdowns }) => idsOf(shutdowns));
    expect(pages.map(({ length }) => length)).toEqual([100, 100, 50]);
    expect(pages.flat().sort()).toEqual(idsOf(storm).sort());
    expect(third.cursor).toBeNull();
  });

  test('with the utility down it is still served, and says how old it is', async () => {
    const { open, list } = town();
    const outage = open();
    await world.drain();
    const outdatedSince = inHours(0);
    world.utility.availability = 'down';
    world.clock.advance(HOUR_MS);

    expect(await list()).toEqual({ shutdowns: [outage], cursor: null, outdatedSince });
  });
});

describe('its cache', () => {
  test('a CDN may keep it, and an unchanged list is not sent again', async () => {
    const { open, url } = town();
    const { headers } = await fetch(url);
    const askAgain = () => fetch(url, { headers: { 'if-none-match': headers.get('etag') } });
    expect(headers.get('cache-control')).toBe('public, max-age=1, stale-if-error=3600');

    world.clock.advance(5000);
    expect((await askAgain()).status).toBe(304);
    open();
    await world.drain();
    expect((await askAgain()).status).toBe(200);
  });

  test('it is compressed only for who accepts that', async () => {
    const { url } = town();
    const encodingFor = async (accepted: string) =>
      (await fetch(url, { headers: { 'accept-encoding': accepted } })).headers.get(
        'content-encoding',
      );

    expect(await encodingFor('br, gzip;q=0.5')).toBe('gzip');
    expect(await encodingFor('identity')).toBeNull();
    expect(await encodingFor('gzip;q=0, identity')).toBeNull();
  });

  test('a crowd costs one database read', async () => {
    const { url } = town();
    await world.ctx.copy.outdatedSince();
    let reads = 0;
    const count = () => reads++;
    world.ctx.pool.on('acquire', count);
    await Promise.all(Array.from({ length: 50 }, async () => (await fetch(url)).json()));
    world.ctx.pool.off('acquire', count);

    expect(reads).toBe(1);
  });

  test('a change that another copy of the server stored shows a second later', async () => {
    const { open, list } = town();
    const { id } = open();
    expect((await list()).shutdowns).toHaveLength(1);

    await world.ctx.db.deleteFrom('shutdowns').where('id', '=', id).execute();
    world.clock.advance(1000);
    expect((await list()).shutdowns).toEqual([]);
  });
});

test('the map counts the units that are without power now', async () => {
  const { id, open } = town();
  open({ unitsOut: 1200 });
  grid.begin(open({ kind: 'scheduled', unitsOut: 84 }).id);
  open({ kind: 'scheduled', unitsOut: 500 });
  grid.move(open({ unitsOut: 70 }).id, 'restored');
  await world.drain();

  const { totals } = await world.visitor(getShutdownTotals);
  expect(totals).toContainEqual({
    municipalityId: id,
    shutdowns: 2,
    emergencies: 1,
    unitsOut: 1284,
  });
});

test('a customer learns which shutdowns name their unit, and sees only their own report', async () => {
  const { open } = town();
  const [ana, neighbour, stranger] = await Promise.all([1, 2, 3].map(() => world.customer()));
  const { id: shutdownId } = open({}, [ana.unit.id, neighbour.unit.id]);
  const { protocol } = await ana.call(reportOutage, {
    params: { id: ana.unit.id },
    body: { requestId: randomUUID(), kind: 'area', shutdownId },
  });
  const shutdown = grid.move(shutdownId, 'restored');
  await world.drain();

  expect((await ana.call(listUnitShutdowns)).shutdowns).toEqual([
    { shutdown, unitIds: [ana.unit.id], protocolNumber: protocol.number },
  ]);
  expect((await neighbour.call(listUnitShutdowns)).shutdowns).toEqual([
    { shutdown, unitIds: [neighbour.unit.id], protocolNumber: null },
  ]);
  expect((await stranger.call(listUnitShutdowns)).shutdowns).toEqual([]);
});
