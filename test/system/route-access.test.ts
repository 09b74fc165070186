import { randomUUID } from 'node:crypto';

import { inviteRelative, listPeople } from '@minha-luz/core/api/family';
import { reportOutage } from '@minha-luz/core/api/outages';
import { submitReading } from '@minha-luz/core/api/self-reading';
import { signOut } from '@minha-luz/core/api/sessions';
import { DAY_MS } from '@minha-luz/core/time/days';
import { CURITIBA } from '@minha-luz/dev/demo/profile';
import { describe, expect, test } from 'vitest';

import { inputsOf, named, nameOf, send, valuesOf } from '../support/route-walk';
import { signToken } from '../support/tokens';
import { UPLOADS } from '../support/uploads';
import { useWorld } from '../support/use-world';

const world = await useWorld();
const { routes } = world.server.api;
const privateRoutes = routes.filter((route) => !route.public);

test('only these routes are open to visitors', () => {
  expect(
    routes
      .filter((route) => route.public)
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /app-version',
    'GET /boundaries',
    'GET /geocode',
    'GET /lighting-bodies',
    'GET /service-centres',
    'GET /shutdown-totals',
    'GET /shutdowns',
    'GET /shutdowns/:id',
    'GET /tariff',
    'POST /accounts',
    'POST /accounts/confirmations',
    'POST /password-resets',
    'POST /sessions',
    'POST /sign-in-codes',
  ]);
});

describe('without a live session', async () => {
  const [ana, other] = [await world.customer(), await world.account()];
  const { signingKey } = world.ctx.settings;
  const revoked = await world.signIn(ana);
  await revoked.call(signOut);
  world.clock.advance(-91 * DAY_MS);
  const lapsed = await world.signIn(ana);
  world.mend();

  const unsignedHeader = Buffer.from('{"alg":"none"}').toString('base64url');
  const tokens = {
    missing: undefined,
    garbage: 'garbage',
    revoked: revoked.token,
    lapsed: lapsed.token,
    unsigned: `${unsignedHeader}.${ana.token.split('.')[1]}.`,
    'of another key': signToken(randomUUID(), { sub: ana.authId, sid: ana.sessionId }),
    'of no session': signToken(signingKey, { sub: ana.authId }),
    "of another's session": signToken(signingKey, { sub: ana.authId, sid: other.sessionId }),
  };

  test.each(named(privateRoutes))('%s answers only 401', async (_, route) => {
    const [input] = inputsOf(route, valuesOf(ana));
    for (const [kind, token] of Object.entries(tokens)) {
      const { status, text } = await send(world, route, input, token);
      expect([kind, status, text]).toEqual([
        kind,
        401,
        expect.stringContaining('sign_in_required'),
      ]);
    }
  });
});

describe("with another customer's numbers", async () => {
  const ana = await world.customer({ unit: { address: 'Rua da Ana, 1' }, billing: { unpaid: 2 } });
  const relative = await world.account();
  await world.link(relative, ana.unit, { role: 'relative' });
  const ask = (route, body) =>
    ana.call(route, { params: { id: ana.unit.id }, body: { requestId: randomUUID(), ...body } });
  const outage = await ask(reportOutage, { kind: 'house', note: 'Recado da Ana' });
  const reading = await ask(submitReading, { value: 10_720, photo: UPLOADS.png });
  await ask(inviteRelative, { email: 'convidada@example.com' });
  const { people, invitations } = await ana.call(listPeople, { params: { id: ana.unit.id } });
  const area = { kind: 'emergency', municipalityId: CURITIBA, areas: ['Centro'] };
  const shutdown = world.utility.grid.open(area, [ana.unit.id]);
  await world.drain();

  /** By the parameter's name. A route with any other parameter fails until it is placed here. */
  const anasOwn = {
    id: ana.unit.id,
    billId: ana.bills[0].id,
    number: reading.protocol.number,
    sessionId: (await world.signIn(ana)).sessionId,
    personId: people.find(({ email }) => email === relative.email).id,
    invitationId: invitations[0].id,
  };
  const everyones = { shutdownId: shutdown.id };
  const secrets = [
    ...[ana.email, ana.taxId, ana.unit.address, ana.bills[0].barcode, relative.email],
    ...[outage.protocol.number, 'Recado da Ana', UPLOADS.png],
    ...Object.values(anasOwn).map((value) => `"${value}"`),
  ];

  const reads = privateRoutes.filter(({ method }) => method === 'GET');

  /** Every row that names Ana or her unit, in whichever table. */
  async function anasRows() {
    const tables = await world.ctx.db.introspection.getTables();
    const selects = tables
      .filter(({ schema }) => schema === 'public')
      .map(({ name }) => `select stored::text from ${name} stored where stored::text ~ $1`);
    const names = `${ana.id}|\\m${ana.unit.id}\\M`;
    return (await world.ctx.pool.query(`${selects.join(' union all ')} order by 1`, [names])).rows;
  }

  test('Ana herself reads them all, and no shared cache may keep what she reads', async () => {
    const values = { ...valuesOf(ana), ...anasOwn, ...everyones };
    for (const route of reads) {
      const { status, headers } = await send(world, route, inputsOf(route, values)[0], ana.token);
      expect(status, nameOf(route)).toBe(200);
      expect(headers.get('cache-control'), nameOf(route)).toMatch(/no-store|private/);
    }
  });

  test.each(named(privateRoutes))("%s shows and changes nothing of Ana's", async (_, route) => {
    const neighbour = await world.customer();
    const own = { ...valuesOf(neighbour), ...everyones, unitId: ana.unit.id };
    const borrowed = Object.keys(route.params?.entries ?? {}).filter(
      (name) => !(name in everyones),
    );
    expect(Object.keys(anasOwn)).toEqual(expect.arrayContaining(borrowed));
    const before = await anasRows();

    // All of Ana's at once, and then each one under the neighbour's own unit.
    const attempts = [anasOwn, ...borrowed.map((name) => ({ [name]: anasOwn[name] }))];
    for (const input of attempts.flatMap((hers) => inputsOf(route, { ...own, ...hers }))) {
      const { status, text } = await send(world, route, input, neighbour.token);
      expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
      // Deleting what one does not have may pass as already done.
      if (borrowed.length > 0)
        expect(status).toBeOneOf(route.method === 'DELETE' ? [404, 204] : [404]);
    }
    // A report by unit number is the neighbour's own: it only quotes the two numbers that were typed.
    const isOwnReport = ({ stored }) =>
      stored.startsWith(`(${neighbour.id}`) && stored.includes(neighbour.taxId);
    expect((await anasRows()).filter((row) => !isOwnReport(row))).toEqual(before);
  });
});
