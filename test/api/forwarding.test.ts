import { randomUUID } from 'node:crypto';

import { getBillPdf } from '@minha-luz/core/api/bills';
import { changeDueDay, getDueDayTerms } from '@minha-luz/core/api/due-day';
import { reportOutage } from '@minha-luz/core/api/outages';
import { getProtocol } from '@minha-luz/core/api/protocols';
import { MINUTE_MS } from '@minha-luz/core/time/days';
import { utilityContract } from '@minha-luz/core/utility/contract';
import { afterEach, expect, test } from 'vitest';

import { refusalOf } from '../support/client';
import { createLatch, meddle } from '../support/meddling';
import { link } from '../support/units';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { ledger } = world.utility;
afterEach(world.drain);

/** One report from each of so many customers, a moment apart. */
async function reportEach(...bodies: object[]) {
  const reports = [];
  for (const fields of bodies) {
    const { call, unit } = await world.customer();
    const body = { requestId: randomUUID(), kind: 'house', ...fields };
    const { protocol } = await call(reportOutage, { params: { id: unit.id }, body });
    reports.push({ ...protocol, read: () => call(getProtocol, { params: protocol }) });
    world.clock.advance(1);
  }
  return reports;
}

const deliveriesOf = (reports) =>
  Promise.all(reports.map(async ({ read }) => (await read()).requests[0].delivery));

const spoilOutcome = ({ number }, spoil) =>
  meddle(world, {
    path: '/requests',
    after: ({ outcomes }) => ({
      outcomes: outcomes.flatMap((outcome) => (outcome.key === number ? spoil(outcome) : outcome)),
    }),
  });

test.each([
  ['a 406', (reply) => reply.code(406).send('Not Acceptable')],
  ['a page of its own', (reply) => reply.type('text/html').send('<h1>Blocked</h1>')],
  ['a reset', (reply) => reply.hijack().raw.destroy()],
])('notes that a firewall answers with %s hold back no other, and are kept', async (_, block) => {
  const note = '<poste>';
  const reports = await reportEach({ kind: 'hazard', note }, {}, { note });
  const stop = meddle(world, {
    path: '/requests',
    before: ({ body }, reply) => JSON.stringify(body).includes(note) && block(reply),
  });
  await world.drain();
  await world.drain();
  expect(await deliveriesOf(reports)).toEqual(['waiting', 'delivered', 'waiting']);

  stop();
  await world.drain();
  expect(reports.map(({ number }) => ledger.requestsOf(number).length)).toEqual([1, 1, 1]);
});

test('a utility that cannot finish a large batch is sent smaller ones', async () => {
  const reports = await reportEach({}, {}, {});
  meddle(world, {
    path: '/requests',
    before: ({ body }, reply) => body.requests.length > 2 && reply.code(504).send(),
  });
  await world.drain();
  expect(await deliveriesOf(reports)).toEqual(Array(3).fill('delivered'));
});

test.each([
  ['is left out', () => []],
  ['has no known verdict', (outcome) => ({ ...outcome, verdict: 'ok' })],
])('an outcome that %s neither fails nor pauses the lane', async (_, spoil) => {
  const reports = await reportEach({}, {});
  const stop = spoilOutcome(reports[0], spoil);
  await world.drain();
  reports.push(...(await reportEach({}, {})));
  const from = world.logLines.length;
  await world.drain();

  expect(await deliveriesOf(reports)).toEqual(['waiting', ...Array(3).fill('delivered')]);
  expect(world.logLines.slice(from).join()).not.toContain('forward-outages","msg":"A step failed');
  stop();
});

test('a utility that drops two calls in three is still sent whole batches', async () => {
  await reportEach({}, {}, {}, {});
  await world.drain();
  const reports = await reportEach({}, {}, {}, {});
  const sizes = [];
  meddle(world, {
    path: '/requests',
    before: ({ body }, reply) => sizes.push(body.requests.length) % 3 > 0 && reply.code(503).send(),
  });
  await world.drain();
  expect(sizes).toEqual([4, 4, 4]);
  expect(await deliveriesOf(reports)).toEqual(Array(4).fill('delivered'));
});

test('a verdict counts though the rest of its outcome is malformed', async () => {
  const [report] = await reportEach({});
  const reason = 'não '.repeat(1000);
  spoilOutcome(report, ({ key }) => ({ key, verdict: 'refused', reason, changes: null }));
  await world.drain();
  expect(await report.read()).toMatchObject({ status: 'rejected' });
});

test.each([403, 500])('after a spell of %i, hazards go first and batches grow', async (status) => {
  await reportEach({}, {}, {}, { kind: 'hazard' }, { kind: 'hazard' }, {});
  meddle(world, { path: '/requests', before: (_request, reply) => reply.code(status).send() });
  for (let turn = 0; turn < 3; turn++) await world.drain();

  const batches = [];
  meddle(world, {
    path: '/requests',
    before: ({ body }) => batches.push(body.requests.map(({ details }) => details.kind)),
  });
  await world.drain();
  expect(batches).toEqual([['hazard'], ['hazard', 'house'], ['house', 'house', 'house']]);
});

test('withdrawals that keep failing, however many, hold back no later one', async () => {
  const crowd = await Promise.all(Array.from({ length: 21 }, () => world.customer()));
  const inProgress = async ({ call, unit }) =>
    (await call(getDueDayTerms, { params: { id: unit.id } })).protocolNumber;
  world.utility.availability = 'down';
  for (const { call, unit } of crowd) {
    const body = { requestId: randomUUID(), dueDay: 15 };
    await refusalOf(call(changeDueDay, { params: { id: unit.id }, body }));
    world.clock.advance(1);
  }
  const last = await inProgress(crowd.at(-1));

  world.utility.availability = 'up';
  world.clock.advance(5 * MINUTE_MS);
  const stop = meddle(world, {
    path: '/requests/:key/withdrawal',
    before: ({ params }, reply) => params.key !== last && reply.code(500).send(),
  });
  await world.drain();
  await world.drain();
  expect(await inProgress(crowd.at(-1))).toBeNull();
  expect(await inProgress(crowd[0])).not.toBeNull();

  stop();
  await world.drain();
  expect(await inProgress(crowd[0])).toBeNull();
});

test('while a hundred customers wait for the utility, no more do, and reports still go', async () => {
  const ana = await world.customer();
  const bill = ledger.update('bill', ana.bills[0].id, { hasOfficialPdf: true });
  const reports = await reportEach({});
  const hang = createLatch();
  meddle(world, { path: '/protocols', before: () => hang.opened });
  const waiting = Array.from({ length: 100 }, () =>
    world.ctx.utility.call(utilityContract.readProtocols, { query: { ids: '1' } }),
  );

  await world.drain();
  expect(await deliveriesOf(reports)).toEqual(['delivered']);
  expect(await refusalOf(link(ana, ana.unit.id))).toMatchObject({ code: 'utility_unavailable' });
  await ana.call(getBillPdf, { params: { id: ana.unit.id, billId: bill.id } });
  expect(world.logLines.join()).toContain('The official PDF did not come');

  hang.open();
  await Promise.all(waiting);
  await link(ana, ana.unit.id);
});
