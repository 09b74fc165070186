import { randomUUID } from 'node:crypto';

import { reportOutage } from '@minha-luz/core/api/outages';
import { getProtocol } from '@minha-luz/core/api/protocols';
import { hasUndeliveredHazard } from '@minha-luz/core/rules/protocol-status';
import { DAY_MS, HOUR_MS } from '@minha-luz/core/time/days';
import { describe, expect, test } from 'vitest';
import { claimKey } from '@minha-luz/server/requests/claims';
import { COMMIT } from '@minha-luz/server/requests/commit-request';
import { readOutgoing } from '@minha-luz/server/requests/outbox';

import { refusalOf } from '../support/client';
import { beginRival } from '../support/rival';
import { unitsOf } from '../support/units';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, office, grid } = world.utility;

const send = ({ call, unit }, body = {}) =>
  call(reportOutage, {
    params: { id: unit.id },
    body: { requestId: randomUUID(), kind: 'house', ...body },
  });
const report = async (customer, body = {}) => (await send(customer, body)).protocol.number;
const outageAt = ({ unit }) =>
  grid.open({ kind: 'emergency', municipalityId: unit.municipalityId, areas: [] }, [unit.id]);
const protocolOf = ({ call }, number) => call(getProtocol, { params: { number } });
const twenty = (work) => Promise.all(Array.from({ length: 20 }, work));

describe('repeats', () => {
  test('a second report within four hours joins the protocol, and a later one does not', async () => {
    const ana = await world.customer();
    const first = await report(ana);

    world.clock.advance(4 * HOUR_MS - 1);
    expect(await send(ana)).toMatchObject({ protocol: { number: first }, repeated: true });
    world.clock.advance(1);
    expect(await report(ana)).not.toBe(first);

    await world.drain();
    expect(ledger.requestsOf(first)).toHaveLength(2);
  });

  test('twenty at once with one id make one report', async () => {
    const ana = await world.customer();
    const requestId = randomUUID();
    const numbers = await twenty(() => report(ana, { requestId }));

    await world.drain();
    expect(new Set(numbers).size).toBe(1);
    expect(ledger.requestsOf(numbers[0])).toHaveLength(1);
  });

  test('twenty ids for one unit make one protocol, and each is recorded', async () => {
    const ana = await world.customer();
    const numbers = await twenty(() => report(ana));

    await world.drain();
    expect(new Set(numbers).size).toBe(1);
    expect(ledger.requestsOf(numbers[0])).toHaveLength(20);
  });

  test('one id cannot stand for two different reports', async () => {
    const ana = await world.customer();
    const requestId = randomUUID();
    await report(ana, { requestId });
    expect(await refusalOf(send(ana, { requestId, kind: 'area' }))).toEqual({
      status: 409,
      code: 'request_id_reused',
    });
  });

  test("an id that someone else has used is still the customer's own", async () => {
    const [ana, bia] = await world.crowdOf(2);
    const requestId = randomUUID();
    expect(await report(bia, { requestId })).not.toBe(await report(ana, { requestId }));
  });

  test('an outage that began and ended while the feed was away also ends its protocol', async () => {
    const ana = await world.customer();
    const outage = outageAt(ana);
    const first = await report(ana);
    grid.move(outage.id, 'restored');
    await world.drain();
    expect(await report(ana)).not.toBe(first);
  });

  test('once power is restored, or the protocol closed, a report is a new outage', async () => {
    const ana = await world.customer();
    const outage = outageAt(ana);
    await world.drain();
    const first = await report(ana);

    grid.move(outage.id, 'restored');
    await world.drain();
    const second = await report(ana);

    office.moveProtocol(second, 'done');
    await world.drain();
    expect(new Set([first, second, await report(ana)]).size).toBe(3);
  });

  async function endByFeed(ana, bia) {
    ledger.update('unit', ana.unit.id, { supplyStatus: 'outage' });
    await report(ana);
    const number = await report(bia);
    await world.drain();
    ledger.update('unit', ana.unit.id, { supplyStatus: 'normal' });
    office.moveProtocol(number, 'done');
  }

  async function endByOutcomes(ana, bia) {
    const [refused, done] = [await report(ana), await report(bia)];
    office.moveProtocol(done, 'done');
    const changes = ledger.state.feed.slice(-1);
    ledger.state.outcomes.set(refused, { key: refused, verdict: 'refused' });
    ledger.state.outcomes.set(done, { key: done, verdict: 'accepted', changes });
  }

  test.each([
    ['a page', endByFeed, { rowCount: 1 }],
    // The first of its two transactions has already let the other claim go.
    ['an answer', endByOutcomes, { rowCount: 0 }],
  ])(
    '%s that ends outages in two ways cannot deadlock with a batch of reports',
    async (_what, end, otherClaim) => {
      const [ana, bia] = [await world.customer(), await world.customer()];
      await end(ana, bia);

      const batch = await beginRival(world);
      const takeClaim = ({ unit }) =>
        batch.query('select from claims where key = $1 for update nowait', [
          claimKey(unit, 'outage'),
        ]);
      await takeClaim(ana);
      const page = world.drain();
      await batch.holdsUp(1);
      expect(await takeClaim(bia)).toMatchObject(otherClaim);
      await batch.query('rollback');
      await page;
    },
  );

  test('a refused rise to hazard leaves the first report standing, and the advice to phone', async () => {
    const ana = await world.customer();
    const number = await report(ana);
    await world.drain();
    const requestId = randomUUID();
    await report(ana, { requestId, kind: 'hazard' });
    const [repeat] = await readOutgoing(world.ctx.db, (all) =>
      all.where('requestId', '=', requestId),
    );
    const { key } = repeat.message;
    ledger.state.outcomes.set(key, { key, verdict: 'refused', reason: 'Duplicado', changes: [] });

    await world.drain();
    const protocol = await protocolOf(ana, number);
    expect(protocol).toMatchObject({ status: 'open', events: [] });
    expect(hasUndeliveredHazard(protocol)).toBe(true);
  });

  test('a refused first report leaves the protocol open if a repeat of it was accepted', async () => {
    const ana = await world.customer();
    const key = await report(ana);
    await report(ana, { kind: 'hazard' });
    ledger.state.outcomes.set(key, { key, verdict: 'refused' });
    await world.drain();
    expect((await protocolOf(ana, key)).status).toBe('open');
  });

  test("Home names the customer's own report until another would be a new outage", async () => {
    const ana = await world.customer();
    const son = await world.account();
    await world.link(son, ana.unit, { role: 'relative' });
    const shownTo = async (account) => (await unitsOf(account))[0].openReport;

    const number = await report(ana);
    expect([await shownTo(ana), await shownTo(son)]).toEqual([number, null]);
    office.moveProtocol(number, 'done');
    await world.drain();
    expect(await shownTo(ana)).toBeNull();

    await report(ana);
    world.clock.advance(4 * HOUR_MS);
    expect(await shownTo(ana)).toBeNull();
  });

  test('two accounts share the protocol, and each sees only its own note', async () => {
    const ana = await world.customer();
    const son = { ...(await world.account()), unit: ana.unit };
    await world.link(son, ana.unit, { role: 'relative' });

    const number = await report(ana, { note: 'da Ana' });
    expect(await report(son, { note: 'do filho' })).toBe(number);

    expect((await protocolOf(ana, number)).requests).toMatchObject([
      { details: { note: 'da Ana' } },
    ]);
    expect((await protocolOf(son, number)).requests).toMatchObject([
      { details: { note: 'do filho' } },
    ]);
  });
});

describe('while the utility is down', () => {
  test('a report gets its protocol at once, and arrives exactly once afterwards', async () => {
    const ana = await world.customer();
    world.utility.availability = 'down';
    const number = await report(ana);
    await world.drain();
    expect((await protocolOf(ana, number)).requests).toMatchObject([{ delivery: 'waiting' }]);
    expect(ledger.requestsOf(number)).toEqual([]);

    // It comes back badly at first: the report gets through and the answer does not.
    world.utility.availability = 'garbled';
    await world.drain();
    world.utility.availability = 'up';
    await world.drain();

    expect((await protocolOf(ana, number)).requests).toMatchObject([{ delivery: 'delivered' }]);
    expect(ledger.requestsOf(number)).toMatchObject([{ key: number, unitId: ana.unit.id }]);
  });

  test('a rise to hazard goes first, and until then the customer is told to phone', async () => {
    const [ana, bia] = [await world.customer(), await world.customer()];
    await world.drain();
    world.utility.availability = 'down';
    await report(ana);
    const number = await report(bia);
    world.clock.advance(HOUR_MS);
    await report(bia, { kind: 'hazard' });
    expect(hasUndeliveredHazard(await protocolOf(bia, number))).toBe(true);

    const arrivedBefore = ledger.state.requests.length;
    world.utility.availability = 'up';
    await world.drain();

    expect(ledger.state.requests[arrivedBefore]).toMatchObject({
      protocolNumber: number,
      details: { kind: 'hazard' },
    });
    expect(hasUndeliveredHazard(await protocolOf(bia, number))).toBe(false);
  });
});

describe('bad input', () => {
  test("a stranger's report is refused, and does not fail the reports sent with it", async () => {
    const [ana, bia] = [await world.customer(), await world.customer()];
    const [refusal, number] = await Promise.all([
      refusalOf(send({ call: bia.call, unit: ana.unit })),
      report(bia),
    ]);
    expect(refusal).toEqual({ status: 404, code: 'not_found' });
    expect(number).toMatch(/^2027\d{8}$/);
  });

  test('a note holds 300 characters', async () => {
    const ana = await world.customer();
    await report(ana, { note: 'a'.repeat(300) });
    expect(await refusalOf(send(ana, { note: 'a'.repeat(301) }))).toMatchObject({
      fields: [{ field: 'note', code: 'too_long' }],
    });
  });

  test('a note keeps its text, less what PostgreSQL cannot store', async () => {
    const ana = await world.customer();
    const number = await report(ana, { note: `poste\0 "caiu"'; --\ud83d \\ 💡` });
    expect((await protocolOf(ana, number)).requests[0].details.note).toBe(
      `poste "caiu"'; -- \\ 💡`,
    );
  });

  test("an account's daily limit is counted without reading its earlier days", async () => {
    const { pool, now } = world.ctx;
    const ana = await world.customer();
    await pool.query(
      `insert into requests
      select user_id, gen_random_uuid(), '', protocol_number, true, details, null, 'accepted',
        priority, false, created_at
      from requests, generate_series(1, 2000) where protocol_number = $1`,
      [await report(ana)],
    );
    expect(await refusalOf(send(ana))).toMatchObject({ code: 'rate_limited' });
    world.clock.advance(DAY_MS);
    await report(ana);

    const plan = await pool.query(`explain ${COMMIT}`, [now(), '[]']);
    expect(JSON.stringify(plan.rows)).toContain('requests_counted');
  });
});
