import { randomUUID } from 'node:crypto';

import type { Route } from '@minha-luz/core/http/route';
import { CURITIBA } from '@minha-luz/dev/demo/profile';
import * as v from 'valibot';

import { UPLOADS } from './uploads';
import type { World } from './world';

// Calls any route, knowing only its declaration, so that new routes are walked unasked.

/** For a field whose name says nothing: the first of these that it takes. */
const PLAIN_VALUES = ['Texto', '1', true, 1, '2027-01-06', 'a1b2c3d4-0000-4000-8000-000000000000'];

/** What this customer would really send, by the field's name. */
export function valuesOf({ unit, bills, email, taxId, sessionId }) {
  return {
    id: unit.id,
    unitId: unit.id,
    billId: bills[0].id,
    email,
    taxId,
    sessionId,
    requestId: randomUUID(),
    password: 'pinha madura no inverno',
    code: '908172',
    phone: '41999990000',
    mobile: '41999990000',
    landline: '4133330000',
    municipalityId: CURITIBA,
    q: 'Rua XV de Novembro, 700, Curitiba',
    value: 10_720,
    dueDay: 15,
    photo: UPLOADS.jpeg,
    proof: UPLOADS.pdf,
  };
}

/** Valid inputs for a schema: enough of them for each of its choices to come up once. */
function examplesOf(schema, values: object, name = ''): unknown[] {
  if (schema.entries) return objectsOf(schema.entries, values);
  if (name in values && v.is(schema, values[name])) return [values[name]];
  if (schema.type === 'picklist') return schema.options;
  if (schema.options) return schema.options.flatMap((option) => examplesOf(option, values, name));
  if (schema.wrapped?.entries || schema.wrapped?.options) {
    return examplesOf(schema.wrapped, values, name);
  }
  if (schema.item) return [examplesOf(schema.item, values, name)];

  const fitting = [...PLAIN_VALUES, schema.literal].filter((value) => v.is(schema, value));
  if (fitting.length === 0) throw new Error(`Give the field "${name}" a value in valuesOf`);
  return fitting.slice(0, 1);
}

/** With every field, and then with only the required ones, since a filter may hide what is sought. */
function objectsOf(entries, values: object): object[] {
  const fields = Object.entries(entries).map(([name, entry]) => [
    name,
    examplesOf(entry, values, name),
  ]);
  const required = fields.filter(([name]) => !v.is(entries[name], undefined));
  const nth = (some, index: number) =>
    Object.fromEntries(some.map(([name, examples]) => [name, examples[index % examples.length]]));

  const length = Math.max(1, ...fields.map(([, examples]) => examples.length));
  const whole = Array.from({ length }, (_, index) => nth(fields, index));
  return required.length < fields.length ? [...whole, nth(required, 0)] : whole;
}

export function inputSchemaOf({ params, query, body }: Route) {
  const parts = Object.entries({ params, query, body }).filter(([, schema]) => schema);
  return v.object(Object.fromEntries(parts));
}

export function inputsOf(route: Route, values: object) {
  return examplesOf(inputSchemaOf(route), values);
}

export const nameOf = ({ method, path }: Route) => `${method} ${path}`;

/** For `test.each`. */
export const named = (routes: readonly Route[]) => routes.map((route) => [nameOf(route), route]);

/** Unlike encodeURIComponent, it takes half a surrogate pair, and sends the bytes that it would have. */
function encode(value: unknown) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return text
    .split(/\p{Cs}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

/** Sends any input as it is, which the typed client would not. */
export async function send(world: World, route: Route, input, token?: string) {
  const path = route.path.replace(/:(\w+)/g, (_, name) => encode(input.params?.[name]));
  const query = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) => [value].flat().map((each) => `${name}=${encode(each)}`));
  const answer = await fetch(`${world.url}/api${path}?${query.join('&')}`, {
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(route.body && { 'content-type': 'application/json' }),
    },
    body: route.body && JSON.stringify(input.body),
  });
  return { status: answer.status, headers: answer.headers, text: await answer.text() };
}
