import * as v from 'valibot';
import { expect, test } from 'vitest';

import { NewPassword } from './password';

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
