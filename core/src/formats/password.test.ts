import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { NewPassword, Password } from './password';

const SEEDED = { seed: 128, numRuns: 200 };

test.each(['luz 2027', ' café com pinhão ', 'abc'.repeat(42)])('"%s" is kept as typed', (typed) => {
  expect(v.parse(NewPassword, typed)).toBe(typed);
});

test.each([
  ['luz2027', 'weak_password'],
  ['123456789', 'weak_password'],
  ['QWERTYUI', 'weak_password'],
  ['10101010', 'weak_password'],
  ['abc'.repeat(43), 'too_long'],
])('"%s" is refused as %s', (typed, code) => {
  expect(v.safeParse(NewPassword, typed).issues[0].message).toBe(code);
});

test('an accent that is sent apart from its letter does not make a password too long', () => {
  const password = 'maçã'.repeat(32);
  expect(v.parse(NewPassword, password.normalize('NFD'))).toBe(password);
});

test('a password fares the same however a keyboard encodes its accents', () => {
  const unit = fc.constantFrom(...'luz 27ãçéÔ');
  const anyPassword = fc.oneof(
    fc.string({ unit }),
    fc.string({ unit, maxLength: 140, size: 'max' }),
  );
  const verdict = (schema, typed) => {
    const { issues, output } = v.safeParse(schema, typed);
    return issues?.[0].message ?? output;
  };
  fc.assert(
    fc.property(anyPassword, (typed) => {
      for (const schema of [Password, NewPassword]) {
        expect(verdict(schema, typed.normalize('NFD'))).toBe(verdict(schema, typed));
      }
    }),
    SEEDED,
  );
});

test('a password that was accepted signs in as it was stored', () => {
  const accepted = fc
    .string({ unit: fc.constantFrom(...'aZ7 ãª💡\u0303'), minLength: 8 })
    .filter((typed) => v.is(NewPassword, typed));
  fc.assert(
    fc.property(accepted, (typed) => {
      expect(v.parse(Password, typed)).toBe(v.parse(NewPassword, typed));
    }),
    SEEDED,
  );
});
