import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import {
  formatProtocolNumber,
  MunicipalityId,
  ProtocolNumber,
  RecordId,
  UnitNumber,
  Uuid,
} from './ids';

test.each([
  ['0.013.479.258.028-10', '001347925802810'],
  [' 123456 ', '123456'],
])('the unit number %s is kept as %s', (typed, kept) => {
  expect(v.parse(UnitNumber, typed)).toBe(kept);
});

test.each(['', '-', '12a456', '1'.repeat(16), '1e5'])('"%s" is no unit number', (typed) => {
  expect(v.safeParse(UnitNumber, typed).issues[0].message).toBe('invalid_unit_number');
});

test("a municipality is IBGE's seven digits", () => {
  expect(['4106902', '410690', '41069020'].map((id) => v.is(MunicipalityId, id))).toEqual([
    true,
    false,
    false,
  ]);
});

test('any protocol number can be typed as it is shown', () => {
  expect(formatProtocolNumber('202700004182')).toBe('2027 0000 4182');
  const survives = (number) => v.parse(ProtocolNumber, formatProtocolNumber(number)) === number;
  fc.assert(fc.property(fc.stringMatching(/^\d{1,18}$/), survives), { seed: 1 });
});

test('any UUID is the same in capitals', () => {
  fc.assert(
    fc.property(fc.uuid(), (id) => v.parse(Uuid, id.toUpperCase()) === id),
    { seed: 1 },
  );
});

test("any accepted record id is safe in a URL and in a file's name", () => {
  expect(['SD-9081', '..', 'a/b', 'a\n'].filter((id) => v.is(RecordId, id))).toEqual(['SD-9081']);
  const accepted = fc.string().filter((id) => v.is(RecordId, id));
  fc.assert(
    fc.property(accepted, (id) => encodeURIComponent(id) === id && id[0] !== '.'),
    { seed: 1 },
  );
});
