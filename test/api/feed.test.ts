import { randomUUID } from 'node:crypto';

import { listBills } from '@minha-luz/core/api/bills';
import { getHome } from '@minha-luz/core/api/home';
import { followShutdown, listFollowed } from '@minha-luz/core/api/notices';
import { writeToOmbudsman } from '@minha-luz/core/api/ombudsman';
import { getProtocol } from '@minha-luz/core/api/protocols';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import pg from 'pg';
import { expect, test, vi } from 'vitest';

import { TEST_START } from '../support/clock';
import { meddle } from '../support/meddling';
import { link } from '../support/units';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger, office, grid } = world.utility;

async function homeUnit({ call }) {
  await world.drain();
  return (await call(getHome)).units[0];
}
const unpaidIds = async (customer) => (await homeUnit(customer)).unpaidBills.map(({ id }) => id);

test('Home lists unpaid bills oldest first, and a payment at the utility clears one', async () => {
  const ana = await world.customer({ billing: { unpaid: 2 } });
  const [open, overdue] = ana.bills;
  expect((await homeUnit(ana)).unpaidBills).toMatchObject([
    { id: overdue.id, status: 'overdue' },
    { id: open.id, status: 'open' },
  ]);

  office.payBill(overdue.id);
  expect(await unpaidIds(ana)).toEqual([open.id]);
});

test("a bill turns overdue at midnight in the distributor's zone", async () => {
  const ana = await world.customer({ unit: { dueDay: 20 } });
  world.clock.set('2027-01-21T02:59:59Z');
  expect((await homeUnit(ana)).unpaidBills).toMatchObject([
    { dueDate: '2027-01-20', status: 'open' },
  ]);
  world.clock.set('2027-01-21T03:00:00Z');
  expect((await homeUnit(ana)).unpaidBills).toMatchObject([{ status: 'overdue' }]);
});

test('a bill due on a Sunday is still open on Monday', async () => {
  const ana = await world.customer({ unit: { dueDay: 10 } });
  world.clock.set('2027-01-11T23:00:00-03:00');
  expect((await homeUnit(ana)).unpaidBills).toMatchObject([
    { dueDate: '2027-01-10', status: 'open' },
  ]);
});

test('a replayed or late change undoes neither a payment nor a removal', async () => {
  const ana = await world.customer({ billing: { unpaid: 2 } });
  const [paid, removed] = ana.bills;
  office.payBill(paid.id);
  ledger.remove('bill', removed.id);
  await world.drain();

  ledger.state.feed.push({ kind: 'bill', record: paid }, { kind: 'bill', record: removed });
  expect(await unpaidIds(ana)).toEqual([]);
});

test('a page that could not be stored is read again', async () => {
  const ana = await world.customer();
  const deadlock = Object.assign(new pg.DatabaseError('deadlock', 0, 'error'), { code: '40P01' });
  world.ctx.copy.onChanges(vi.fn().mockRejectedValueOnce(deadlock));
  office.payBill(ana.bills[0].id);

  expect(await unpaidIds(ana)).toEqual([ana.bills[0].id]);
  expect(await unpaidIds(ana)).toEqual([]);
});

test('an invalid record is set aside, and the feed goes on', async () => {
  const ana = await world.customer({ billing: { unpaid: 2 } });
  const [broken, paid] = ana.bills;
  ledger.update('bill', broken.id, { dueDate: '2027-02-30' });
  ledger.state.feed.push(null, { kind: 'unheard\0of' });
  office.payBill(paid.id);

  expect((await homeUnit(ana)).unpaidBills).toMatchObject([
    { id: broken.id, dueDate: broken.dueDate },
  ]);
  const setAside = await world.ctx.db.selectFrom('setAsideChanges').select('fault').execute();
  expect(setAside).toContainEqual({ fault: '[{"field":"record.dueDate","code":"invalid_day"}]' });
});

test('after its cursor expires, the copy catches up on all that it missed', async () => {
  const ana = await world.customer({ billing: { unpaid: 3 } });
  const [kept, paid, removed] = ana.bills;
  const area = { kind: 'emergency', municipalityId: ana.unit.municipalityId, areas: [] };
  const forgotten = grid.open(area, [ana.unit.id]);
  await world.drain();

  office.payBill(paid.id);
  ledger.remove('bill', removed.id);
  ledger.remove('shutdown', forgotten.id);
  const outage = grid.open(area, [ana.unit.id]);
  ledger.expireCursors();

  expect(await homeUnit(ana)).toMatchObject({
    supplyStatus: 'outage',
    shutdowns: [{ id: outage.id }],
    unpaidBills: [{ id: kept.id }],
  });
});

/** Resyncs against books that lack what `lose` takes out, and then restores them in silence. */
async function resyncWithout(lose) {
  const { records } = ledger.state;
  ledger.state.records = structuredClone(records);
  lose(ledger.state.records);
  ledger.expireCursors();
  await world.drain();
  ledger.state.records = records;
}

const outageAt = ({ unit }) =>
  grid.open({ kind: 'emergency', municipalityId: unit.municipalityId, areas: [] }, [unit.id]);

test.each([
  ['nothing', (records) => Object.values(records).forEach((kept) => kept.clear())],
  ['only some of its units', (records, { unit }) => records.unit.delete(unit.id)],
  ['units that have no bills', (records) => records.bill.clear()],
])('a utility that comes back with %s takes no link, debt or outage away', async (_, lose) => {
  const [ana] = [await world.customer(), await world.customer()];
  outageAt(ana);
  const before = await homeUnit(ana);

  await resyncWithout((records) => lose(records, ana));
  expect(await homeUnit(ana)).toEqual(before);
});

test('a bill and an outage that were left out come back unchanged, with its follow', async () => {
  const ana = await world.customer();
  const { id: shutdownId } = outageAt(ana);
  outageAt(await world.customer());
  const before = await homeUnit(ana);
  await ana.call(followShutdown, { params: { shutdownId } });

  await resyncWithout((records) => {
    records.shutdown.delete(shutdownId);
    records.bill.delete(ana.bills[0].id);
  });
  expect(await homeUnit(ana)).toMatchObject({ shutdowns: [], unpaidBills: [] });

  ledger.expireCursors();
  expect(await homeUnit(ana)).toEqual(before);
  expect(await ana.call(listFollowed)).toEqual({ shutdownIds: [shutdownId] });
});

test('a resync finds an open protocol behind any number of closed ones', async () => {
  await world.ctx.pool.query(`insert into protocols (number, type, status, created_at)
    select generate_series(100000, 110000), 'outage', 'done', now()`);
  const { call } = await world.account();
  const body = { requestId: randomUUID(), kind: 'praise', subject: 'Equipe', text: 'Obrigada.' };
  const { protocol } = await call(writeToOmbudsman, { body });
  office.moveProtocol(protocol.number, 'done');
  ledger.expireCursors();

  await world.drain();
  expect(await call(getProtocol, { params: protocol })).toMatchObject({ status: 'done' });
});

test('units that nobody linked are not copied', async () => {
  const { unit } = world.unitOf({ taxId: '01234567890', email: null });
  await world.drain();
  expect(
    await world.ctx.db.selectFrom('units').select('id').where('id', '=', unit.id).execute(),
  ).toEqual([]);
});

test('Home answers while the utility is down, and says since when it is outdated', async () => {
  const ana = await world.customer();
  await world.drain();
  world.utility.availability = 'down';
  world.clock.advance(MINUTE_MS);
  expect((await ana.call(getHome)).outdatedSince).toBeNull();

  world.clock.advance(10 * MINUTE_MS);
  await world.drain();
  expect(await ana.call(getHome)).toMatchObject({
    units: [{ id: ana.unit.id }],
    outdatedSince: TEST_START,
  });
  const bills = await ana.call(listBills, { params: { id: ana.unit.id } });
  expect(bills.outdatedSince).toBe(TEST_START);
});

test('the invalid record of someone who never linked a unit is not kept', async () => {
  const { unit } = world.unitOf({ taxId: 'não tem', email: null });
  await world.drain();
  const setAside = await world.ctx.db.selectFrom('setAsideChanges').select('change').execute();
  expect(JSON.stringify(setAside)).not.toContain(unit.holder.taxId);
});

test('a reaction that fails on one record is skipped for it alone, and the feed goes on', async () => {
  const [ana, bia] = [await world.customer(), await world.customer()];
  const reactedTo = [];
  vi.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  world.ctx.copy.onChanges(async (trx, { bills }) => {
    const ids = bills.map(({ after }) => after?.id);
    if (ids.includes(ana.bills[0].id)) await trx.selectFrom('noSuchTable').selectAll().execute();
    reactedTo.push(...ids);
  });
  office.payBill(ana.bills[0].id);
  office.makeOverdue(bia.bills[0].id, 3);

  expect(await unpaidIds(ana)).toEqual([]);
  expect(reactedTo).toEqual([bia.bills[0].id]);
  expect(world.inbox.to(bia.email)).toMatchObject([{ subject: 'Lembrete de conta em atraso' }]);
  expect(world.logLines.filter((line) => line.includes('Skipped a reaction'))).toHaveLength(1);
});

test('a crowd that is linking units holds back neither Home nor the next page of the feed', async () => {
  const ana = await world.customer();
  const { copy } = world.ctx;
  const ids = Array.from({ length: 20 }, (_, index) => `crowd-${index}`);
  let crowd, nextPage;
  const home = await copy.write(async () => {
    crowd = ids.map((id) => copy.watchUnit(id));
    const answer = await ana.call(getHome);
    nextPage = copy.write((trx) =>
      trx.selectFrom('watchedUnits').select('id').where('id', 'in', ids).execute(),
    );
    return answer;
  });
  await Promise.all(crowd);
  expect(home.units).toMatchObject([{ id: ana.unit.id }]);
  expect(await nextPage).toEqual([{ id: ids[0] }]);
});

test('a payment that passes on the feed while its unit is being fetched is not lost', async () => {
  const ana = await world.account();
  const { unit, bills } = world.unitOf(ana, { billing: { unpaid: 2 } });
  meddle(world, {
    path: '/units',
    async after(staleAnswer) {
      office.payBill(bills[1].id);
      await world.drain();
      return staleAnswer;
    },
  });
  await link(ana, unit.id);
  expect(await unpaidIds(ana)).toEqual([bills[0].id]);
});
