import { once } from 'node:events';
import { request } from 'node:http';

import { utilityContract } from '@minha-luz/core/utility/contract';
import { createPool } from '@minha-luz/server/db/database';
import { dropSilentConnections } from '@minha-luz/server/db/silence';
import { isDatabaseUnreachable } from '@minha-luz/server/db/unreachable';
import { createUtility } from '@minha-luz/server/gateways/utility';
import { expect, onTestFinished, test, vi } from 'vitest';

import { useWorld } from '../support/use-world';

const world = await useWorld();

test('a client that offers HTTP/2 is answered in HTTP/1.1', async () => {
  const sent = request(`${world.url}/api/sign-in-codes`, {
    method: 'POST',
    headers: { connection: 'Upgrade', upgrade: 'h2c', 'content-type': 'application/json' },
  }).end(JSON.stringify({ email: 'ninguem@example.com' }));
  const [response] = await once(sent, 'response');
  expect(response.resume().statusCode).toBe(202);
});

test('a database connection that owes an answer too long is replaced, and an idle one is kept', async () => {
  const pool = createPool(world.addresses.databaseUrl, 2, world.ctx.log);
  dropSilentConnections(pool, 2000);
  const idle = await pool.connect();
  onTestFinished(() => {
    idle.release();
    return pool.end();
  });

  await expect(pool.query('select pg_sleep(20)')).rejects.toSatisfy(isDatabaseUnreachable);
  expect((await pool.query('select')).rowCount).toBe(1);
  expect((await idle.query('select')).rowCount).toBe(1);
});

test('the utility is given ten seconds unless the settings say otherwise', async () => {
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(() => timers.mockRestore());
  world.utility.availability = 'slow';
  const answer = createUtility(world.addresses.utility).call(utilityContract.readChanges, {
    query: {},
  });

  const [timeOut] = timers.mock.calls.find(([, ms]) => ms === 10_000);
  timeOut();
  await expect(answer).rejects.toMatchObject({
    code: 'utility_unavailable',
    cause: { name: 'AbortError' },
  });
});

test('a lookup that is planned while its table is still empty goes by an index', async () => {
  const { pool } = world.ctx;
  await pool.query('vacuum analyze requests');
  const { rows } = await pool.query(`explain select * from requests where protocol_number = '1'`);
  expect(JSON.stringify(rows)).toContain('Index Cond');
});

test('PostgreSQL is told to end the transaction of a frozen or vanished copy', async () => {
  const { rows } = await world.ctx.pool.query(`select name from pg_settings
    where source = 'session' and name in ('idle_in_transaction_session_timeout', 'tcp_keepalives_idle')`);
  expect(rows).toHaveLength(2);
});
