import { randomUUID } from 'node:crypto';

import { getHome } from '@minha-luz/core/api/home';
import { reportOutage } from '@minha-luz/core/api/outages';
import { signOut } from '@minha-luz/core/api/sessions';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { clientOf, refusalOf } from '../support/client';
import { createLatch, meddle } from '../support/meddling';
import { startPrivateCluster } from '../support/private-cluster';
import { startServerProcess } from '../support/server-process';
import { startTcpProxy } from '../support/tcp-proxy';
import { useWorld } from '../support/use-world';

// Two real copies do all the serving and all the background work. The world's own only sets up.

const cluster = await startPrivateCluster();
afterAll(() => cluster?.remove());

const world = await useWorld({
  now: () => new Date(),
  ...(cluster && { databaseUrl: cluster.url }),
});
const { ledger, office } = world.utility;
const database = await startTcpProxy(world.addresses.databaseUrl, 5432);
const env = { DATABASE_URL: database.url, UTILITY_TIMEOUT_MS: '1500' };

/** PostgreSQL knows its connections by its `name`. */
async function startCopy() {
  const name = randomUUID();
  return { name, ...(await startServerProcess(world, { env: { ...env, PGAPPNAME: name } })) };
}

const copies = await Promise.all([startCopy(), startCopy()]);

afterAll(async () => {
  await Promise.all(copies.map((copy) => copy.stop('SIGKILL')));
  database.cut();
});

const eventually = (check) => vi.waitFor(check, { timeout: 40_000, interval: 50 });
const statusOf = async (copy, path: string) => (await fetch(copy.url + path)).status;
const homeAt = async (copy, { token }) => (await clientOf(copy.url, token)(getHome)).units[0];

function nextFailureOf(loop: string) {
  const countFailures = () =>
    copies.flatMap(({ logLines }) => logLines).filter((line) => line.includes(loop)).length;
  const before = countFailures();
  return eventually(() => expect(countFailures()).toBeGreaterThan(before));
}

/** The note is the request's id, by which it is found again at the utility. */
function report(copy, { token, unit }, requestId = randomUUID()) {
  const body = { requestId, kind: 'house', note: requestId };
  return clientOf(copy.url, token)(reportOutage, { params: { id: unit.id }, body });
}

/** Customers who report without pause, and who send a failed report again as the app does. */
async function startStorm() {
  const acknowledged = new Map<string, string>();
  const failures = [];
  let raging = true;
  onTestFinished(() => void (raging = false));

  const reporters = (await world.crowdOf(8)).map(async (customer, index) => {
    while (raging) {
      const requestId = randomUUID();
      const { protocol } = await eventually(() =>
        report(copies[index % copies.length], customer, requestId).catch((error) => {
          failures.push(error);
          throw error;
        }),
      );
      acknowledged.set(requestId, protocol.number);
    }
  });
  await eventually(() => expect(acknowledged.size).toBeGreaterThan(40));

  return {
    failures,
    /** No new report starts. Those under way go on until they are acknowledged. */
    abate: () => void (raging = false),
    async expectEachToArriveOnce() {
      raging = false;
      await Promise.all(reporters);
      await expectToArriveOnce(acknowledged);
    },
  };
}

async function expectToArriveOnce(acknowledged: Map<string, string>) {
  const stored = world.ctx.db
    .selectFrom('requests')
    .select('state')
    .where('requestId', 'in', [...acknowledged.keys()])
    .where('state', '=', 'accepted');
  await eventually(async () => expect(await stored.execute()).toHaveLength(acknowledged.size));

  const arrived = ledger.state.requests
    .filter(({ details }) => acknowledged.has(details.note))
    .map(({ details, protocolNumber }) => [details.note, protocolNumber]);
  expect(arrived.sort()).toEqual([...acknowledged].sort());
}

/** The copy that is in the middle of a step of this loop. */
async function copyRunning(loop: string) {
  const { rows } = await world.ctx.pool.query(
    `select application_name from pg_locks join pg_stat_activity using (pid)
    where locktype = 'advisory' and objid = hashtext($1)::oid and datname = current_database()`,
    [loop],
  );
  return copies.find(({ name }) => name === rows[0]?.application_name) ?? expect.unreachable();
}

test('kill -9 of the forwarding copy, and then of its survivor, loses and repeats no report', async () => {
  const storm = await startStorm();
  const [received, answered] = [createLatch(), createLatch()];
  meddle(world, {
    path: '/requests',
    after() {
      received.open();
      return answered.opened;
    },
  });
  await received.opened;
  const forwarding = await eventually(() => copyRunning('forward-outages'));
  expect(await forwarding.stop('SIGKILL')).toBe('SIGKILL');
  copies.splice(copies.indexOf(forwarding), 1);
  answered.open();
  await storm.expectEachToArriveOnce();

  const nextStorm = await startStorm();
  expect(await copies[0].stop('SIGKILL')).toBe('SIGKILL');
  await eventually(() => expect(nextStorm.failures).not.toEqual([]));
  nextStorm.abate();
  copies.splice(0, 1, ...(await Promise.all([startCopy(), startCopy()])));
  await nextStorm.expectEachToArriveOnce();
});

test('a crash of PostgreSQL under load loses no report, and repeats none', async ({ skip }) => {
  skip(!cluster, "PostgreSQL's programs were not found on this machine");
  const storm = await startStorm();
  await cluster.crash();
  storm.abate();
  await cluster.start();

  await storm.expectEachToArriveOnce();
  expect(new Set(storm.failures.map(({ status }) => status))).toEqual(new Set([503]));
});

test('while PostgreSQL is out of reach the answer is 503, and the copies recover by themselves', async () => {
  const storm = await startStorm();
  database.cut();
  try {
    await eventually(() => expect(storm.failures.length).toBeGreaterThan(40));
    storm.abate();
    expect(await statusOf(copies[0], '/ready')).toBe(503);
    expect(await statusOf(copies[0], '/health')).toBe(200);
  } finally {
    await database.restore();
  }

  await storm.expectEachToArriveOnce();
  expect(new Set(storm.failures.map(({ status }) => status))).toEqual(new Set([503]));
  expect(await statusOf(copies[0], '/ready')).toBe(200);

  const mail = { to: `${randomUUID()}@example.com`, subject: 'Depois', text: 'da queda' };
  await world.ctx.queueMail(world.ctx.db, mail);
  await eventually(() => expect(world.inbox.to(mail.to)).toHaveLength(1));
});

test.each(['slow', 'garbled'])(
  'with a %s utility, customers are served and each report takes effect once',
  async (availability) => {
    const crowd = await world.crowdOf(4);
    const forwardingFailed = nextFailureOf('forward-outages');
    world.utility.availability = availability;

    const acknowledged = new Map<string, string>();
    for (const [index, customer] of crowd.entries()) {
      const [copy, requestId] = [copies[index % 2], randomUUID()];
      acknowledged.set(requestId, (await report(copy, customer, requestId)).protocol.number);
      expect(await homeAt(copy, customer)).toMatchObject({ id: customer.unit.id });
      expect(await statusOf(copy, '/ready')).toBe(200);
    }
    await forwardingFailed;

    world.utility.availability = 'up';
    await expectToArriveOnce(acknowledged);
  },
);

test('a feed that is replayed and reordered ends in the same place', async () => {
  const ana = await world.customer({ billing: { unpaid: 3 } });
  const [kept, paid, paidLast] = ana.bills;
  const { feed } = ledger.state;
  const from = feed.length;
  office.makeOverdue(paid.id, 20);
  office.cut(ana.unit.id, 'debt');
  office.payBill(paid.id);
  office.reconnect(ana.unit.id);
  const backwards = feed.splice(from).reverse();
  feed.push(...backwards, ...backwards, { kind: 'bill', record: paid });
  office.payBill(paidLast.id);

  for (const copy of copies) {
    await eventually(async () =>
      expect(await homeAt(copy, ana)).toMatchObject({
        supplyStatus: 'normal',
        unpaidBills: [{ id: kept.id }],
      }),
    );
  }
});

test('a mail server that refuses holds up no report, and the receipt follows once', async () => {
  const ana = await world.customer();
  const mailingFailed = nextFailureOf('mail-receipts');
  world.inbox.refusing = true;
  const requestId = randomUUID();
  const { protocol } = await report(copies[0], ana, requestId);
  await expectToArriveOnce(new Map([[requestId, protocol.number]]));
  await mailingFailed;
  expect(world.inbox.to(ana.email)).toEqual([]);

  world.inbox.refusing = false;
  const stored = world.ctx.db.selectFrom('requests').where('requestId', '=', requestId);
  await eventually(async () =>
    expect(await stored.select('receiptDue').execute()).toEqual([{ receiptDue: false }]),
  );
  expect(world.inbox.to(ana.email)).toHaveLength(1);
});

test('two copies give one protocol for one request, and for one outage', async () => {
  const [ana, bia] = await world.crowdOf(2);
  const numbersFrom = async (customer, requestId?: string) => {
    const racing = Array.from({ length: 20 }, (_, n) => report(copies[n % 2], customer, requestId));
    return [...new Set((await Promise.all(racing)).map(({ protocol }) => protocol.number))];
  };

  const requestId = randomUUID();
  const numbers = await numbersFrom(ana, requestId);
  expect(numbers).toHaveLength(1);
  expect(await numbersFrom(bia)).toHaveLength(1);
  await expectToArriveOnce(new Map([[requestId, numbers[0]]]));
});

test('signing out on one copy ends the session on the other at once', async () => {
  const ana = await world.customer();
  await homeAt(copies[1], ana);
  await clientOf(copies[0].url, ana.token)(signOut);
  expect(await refusalOf(homeAt(copies[1], ana))).toMatchObject({ status: 401 });
});
