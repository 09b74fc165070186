import { codeIn } from '@minha-luz/dev/inbox';
import { createLog } from '@minha-luz/server/log';
import { expect, onTestFinished, test } from 'vitest';

import { inputsOf, send, valuesOf } from '../support/route-walk';
import { useWorld } from '../support/use-world';

let logged = '';
const world = await useWorld({ log: createLog('debug', { write: (line) => (logged += line) }) });

/** Calls every route as a customer would, and gives all that must stay out of the log. */
async function walk(customers) {
  const secrets = [world.ctx.settings.signingKey, world.utility.apiKey];
  for (const [index, route] of world.server.api.routes.entries()) {
    const { token } = customers[index];
    const values = valuesOf(customers[index]);
    for (const input of inputsOf(route, values)) await send(world, route, input, token);
    secrets.push(
      token,
      values.taxId,
      values.email,
      values.password,
      values.code,
      values.mobile,
      values.q,
    );
  }
  await world.drain();
  return [...secrets, ...world.inbox.messages.flatMap((message) => codeIn(message) ?? [])];
}

/** PostgreSQL then quotes each failing row in its error. */
async function refuseEveryWrite() {
  const tables = await world.ctx.db.introspection.getTables();
  for (const { name, schema, isView } of tables) {
    if (schema !== 'public' || isView || name === 'rate_limits') continue;
    await world.ctx.pool.query(`alter table ${name} add constraint broken check (false) not valid`);
    onTestFinished(() => world.ctx.pool.query(`alter table ${name} drop constraint broken`));
  }
}

test.each([
  ['all is well', () => undefined, '"status":200'],
  ['the utility answers garbage', () => (world.utility.availability = 'garbled'), 'SyntaxError'],
  ['mail and SMS are refused', () => (world.inbox.refusing = true), 'Try later'],
  ['the database refuses every write', refuseEveryWrite, 'violates check constraint'],
])('the log holds no tax number, token or code when %s', async (_, cause, sign) => {
  const customers = await Promise.all(world.server.api.routes.map(() => world.customer()));
  logged = '';
  await cause();
  const secrets = await walk(customers);

  expect(logged).toContain(sign);
  const leaks = secrets.filter((secret) => new RegExp(`\\b${secret}\\b`).test(logged));
  expect(leaks).toEqual([]);
});
