import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { inputSchemaOf, inputsOf, named, send, valuesOf } from '../support/route-walk';
import { useWorld } from '../support/use-world';

const SEED = Number(process.env.SEED ?? 20_270_107);
const RUNS = Number(process.env.RUNS ?? 20);

const ANY_REQUEST_ID = '00000000-0000-4000-8000-000000000000';

const world = await useWorld();
const { routes, fastify } = world.server.api;

const ODD_TEXTS = [
  ...['\0', '\ud800', '\udfff', '\r\n', '\u202e', '😀', ' ', '', "'", '"', '\\', '%', ',', '{}'],
  ...['__proto__', 'constructor', '0', '-1', '9'.repeat(15), '9'.repeat(40), 'á'.repeat(1900)],
  ...['1000-01-01', '2999-12-31', '2027-02-30', '0~999999999999999~a'],
];
const ODD_NUMBERS = [0, -1, 0.5, 99_999, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308];

const oddText = fc.oneof(fc.constantFrom(...ODD_TEXTS), fc.string({ unit: 'binary' }));
const oddValue = fc.oneof(oddText, fc.constantFrom(undefined, ...ODD_NUMBERS), fc.jsonValue());

/** The value with one thing wrong in it, at any depth. */
function nearly(value) {
  if (typeof value === 'string') {
    const spliced = fc
      .tuple(fc.nat(value.length), oddText)
      .map(([at, odd]) => value.slice(0, at) + odd + value.slice(at));
    return fc.oneof(
      oddValue,
      spliced,
      fc.nat(value.length).map((end) => value.slice(0, end)),
    );
  }
  const fields = Object.entries(value ?? {}).map(([name, field]) =>
    nearly(field).map((odd) => ({ ...value, [name]: odd })),
  );
  return fields.length > 0 ? fc.oneof(...fields) : oddValue;
}

/** Each text with what PostgreSQL refuses in it, and each number at the limits of its types. */
function worstCases(value) {
  if (typeof value === 'string') return [`${value}\0`, `\ud800${value}`];
  if (typeof value === 'number') return ODD_NUMBERS;
  return Object.entries(value ?? {}).flatMap(([name, field]) =>
    worstCases(field).map((odd) => ({ ...value, [name]: odd })),
  );
}

const CUT = { supplyStatus: 'cut', cut: { reason: 'debt', at: '2027-01-06T15:00:00.000Z' } };
const SITUATIONS = [
  {},
  { unit: CUT, billing: { unpaid: 0 } },
  { unit: CUT, billing: { unpaid: 2 } },
];

/** The situation in which the route says yes, where there is one, so that input gets furthest. */
async function situationFor(route) {
  for (const situation of SITUATIONS) {
    const customer = await world.customer(situation);
    const [input] = inputsOf(route, valuesOf(customer));
    if ((await send(world, route, input, customer.token)).status !== 409) return situation;
  }
  return {};
}

/** Half of those that are drawn get past validation. */
function oddInputsOf(route, customer) {
  const valid = inputsOf(route, { ...valuesOf(customer), requestId: ANY_REQUEST_ID });
  const drawn = fc.sample(fc.oneof(...valid.map(nearly)), { seed: SEED, numRuns: 10 * RUNS });
  const schema = inputSchemaOf(route);
  return [
    ...valid.flatMap(worstCases),
    ...drawn.filter((input) => v.is(schema, input)).slice(0, RUNS),
    ...drawn.filter((input) => !v.is(schema, input)).slice(0, RUNS),
    ...[null, [], 'text', undefined].map((body) => ({ ...valid[0], body })),
  ];
}

/** Puts one customer's numbers in the place of another's, under a new request id. */
function handOver(input, from, to) {
  let json = JSON.stringify(input).replace(ANY_REQUEST_ID, randomUUID());
  for (const name of ['billId', 'email', 'taxId', 'sessionId', 'id']) {
    json = json.replaceAll(valuesOf(from)[name], valuesOf(to)[name]);
  }
  return JSON.parse(json);
}

const takesInput = ({ params, query, body }) => params ?? query ?? body;

test.each(named(routes.filter(takesInput)))('no input to %s gives a 500', async (_, route) => {
  const situation = await situationFor(route);
  const first = await world.customer(situation);
  const loggedBefore = world.logLines.length;

  let customer = first;
  const statusOf = async (input) =>
    (await send(world, route, handOver(input, first, customer), customer.token)).status;

  for (const input of oddInputsOf(route, first)) {
    let status = await statusOf(input);
    // What may be done only once, or only so often, would stop all later input at the door.
    if ([409, 429].includes(status)) {
      customer = await world.customer(situation);
      status = await statusOf(input);
    }
    expect(status, JSON.stringify(input)).toBeLessThan(500);
  }

  // Nor may anything that was let in trouble the work that follows.
  await world.drain();
  expect(world.logLines.slice(loggedBefore).filter((line) => JSON.parse(line).level > 30)).toEqual(
    [],
  );
});

/** The server's own pages, from Fastify's tree of routes, where each line continues its parent. */
function pageRoutes() {
  const parts: string[] = [];
  const tree = fastify.printRoutes({ commonPrefix: false });
  return [...tree.matchAll(/^(.*?)[├└]── (\S+)(?: \((.*)\))?$/gm)]
    .flatMap(([, indent, part, methods = '']) => {
      parts.splice(indent.length / 4, Infinity, part);
      return (methods.match(/GET|POST/g) ?? []).map((method) => ({ method, path: parts.join('') }));
    })
    .filter(({ path }) => path.startsWith('/p/'));
}

test.each(named(pageRoutes()))('no address or form for %s gives a 500', async (_, page) => {
  for (const text of ODD_TEXTS) {
    const odd = encodeURIComponent(text.toWellFormed());
    const form = `cidade=${odd}&depois=${odd}`;
    const address = `${world.url}${page.path.replace(/:\w+/g, odd)}?${form}`;
    const body = page.method === 'POST' ? new URLSearchParams(form) : undefined;
    const { status } = await fetch(address, { method: page.method, body, redirect: 'manual' });
    expect(status, address).toBeLessThan(500);
  }
});
