import { randomUUID } from 'node:crypto';

import { reportOutage, reportUnlinkedOutage } from '@minha-luz/core/api/outages';
import { getProtocol } from '@minha-luz/core/api/protocols';
import { expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { beginRival } from '../support/rival';
import { link } from '../support/units';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { grid, ledger } = world.utility;

async function report({ call, unit }) {
  const body = { requestId: randomUUID(), kind: 'house' };
  return (await call(reportOutage, { params: { id: unit.id }, body })).protocol.number;
}
async function reportByNumber({ call, unit, taxId }, fields = {}) {
  const body = { requestId: randomUUID(), kind: 'house', unitId: unit.id, taxId, ...fields };
  return (await call(reportUnlinkedOutage, { body })).protocol.number;
}
const protocolOf = ({ call }, number) => call(getProtocol, { params: { number } });

test('a newcomer reports by unit number, which is checked when it is forwarded', async () => {
  const ana = await world.account();
  const { unit } = world.unitOf(ana);
  const reportAs = (taxId) => reportByNumber({ ...ana, unit, taxId });
  world.utility.availability = 'down';
  const [right, wrong] = [await reportAs(ana.taxId), await reportAs('012.345.678-90')];
  expect(await reportAs(ana.taxId)).toBe(right);
  await world.drain();
  expect(world.inbox.to(ana.email)).toHaveLength(2);

  world.utility.availability = 'up';
  await world.drain();

  expect(await protocolOf(ana, right)).toMatchObject({ status: 'open' });
  expect(await protocolOf(ana, wrong)).toMatchObject({
    status: 'rejected',
    events: [{ note: 'Unidade não encontrada para este documento.' }],
  });
  expect(world.inbox.to(ana.email).slice(2)).toMatchObject([
    { text: expect.stringContaining('foi recusada. Unidade não encontrada') },
  ]);
});

test('a report by number and those made after linking that unit share a protocol', async () => {
  const account = await world.account();
  const ana = { ...account, ...world.unitOf(account) };
  const requestId = randomUUID();
  const number = await reportByNumber(ana, { requestId });
  await link(ana, ana.unit.id);

  expect(await report(ana)).toBe(number);
  expect(await reportByNumber(ana, { requestId })).toBe(number);
  await world.drain();
  expect(ledger.requestsOf(number).map(({ unitId }) => unitId)).toEqual([ana.unit.id, ana.unit.id]);
});

test('a link does not take over a report whose outage has ended since', async () => {
  const account = await world.account();
  const ana = { ...account, ...world.unitOf(account) };
  const { id, municipalityId } = ana.unit;
  const outage = grid.open({ kind: 'emergency', municipalityId, areas: [] }, [id]);
  const number = await reportByNumber(ana);
  grid.move(outage.id, 'restored');
  await world.drain();

  await link(ana, id);
  expect(await report(ana)).not.toBe(number);
});

test('nor one that is being closed at that very moment', async () => {
  const account = await world.account();
  const ana = { ...account, ...world.unitOf(account) };
  const number = await reportByNumber(ana);
  const feed = await beginRival(world);
  await feed.query(`update protocols set status = 'done' where number = $1`, [number]);
  await feed.query('delete from claims where protocol_number = $1', [number]);

  const linking = link(ana, ana.unit.id);
  await feed.holdsUp(1);
  await feed.query('commit');
  await linking;
  expect(await report(ana)).not.toBe(number);
});

test("a report by number joins a linked unit's protocol, and a stranger's does not", async () => {
  const ana = await world.customer();
  const stranger = { ...(await world.account({ taxId: ana.taxId })), unit: ana.unit };
  const number = await report(ana);
  expect(await reportByNumber(ana)).toBe(number);
  expect(await reportByNumber(stranger)).not.toBe(number);
});

test('reports by unit number are limited for each account, and their retries are not', async () => {
  const ana = await world.account();
  const guess = (unitId, requestId = randomUUID()) =>
    ana.call(reportUnlinkedOutage, {
      body: { requestId, kind: 'house', unitId, taxId: ana.taxId },
    });
  const requestId = randomUUID();
  const receipt = await guess('1', requestId);
  await guess('1', requestId);
  for (let unitId = 2; unitId <= 30; unitId++) await guess(String(unitId));
  expect(await refusalOf(guess('31'))).toMatchObject({ status: 429, code: 'rate_limited' });
  expect(await guess('1', requestId)).toEqual(receipt);
});
