import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { Email, formatPhone, Landline, Mobile, Phone } from './contact';

const phones = fc.stringMatching(/^(11|41|55|68|99)(9[6-9]|[2-5])\d{7}$/);

test.each([
  ['+55 41 99999-0000', '41999990000'],
  ['(55) 99999-0000', '55999990000'],
  ['+55 55 99999-0000', '55999990000'],
  ['041 99999.0000', '41999990000'],
  ['(11) 91234-5678', '11912345678'],
  ['\u202a+55 41 99999\u20110000\u202c', '41999990000'],
])('the mobile %s is kept as %s', (typed, kept) => {
  expect(v.parse(Mobile, typed)).toBe(kept);
});

test.each([
  '99999-0000',
  '(20) 99999-0000',
  '(41) 9999-0000',
  '(41) 3333-4444',
  '+1 415 999 0000',
  '41 99999-0000 x',
])('%s is no mobile', (typed) => {
  expect(v.safeParse(Mobile, typed).issues).toMatchObject([{ message: 'invalid_mobile' }]);
});

test('a landline starts with 2 to 5', () => {
  const firstDigits = [...'0123456789'].filter((digit) => v.is(Landline, `(41) ${digit}333-4444`));
  expect(firstDigits.join('')).toBe('2345');
});

test('there are 67 area codes', () => {
  const codes = Array.from({ length: 90 }, (_, index) => index + 10);
  expect(codes.filter((code) => v.is(Mobile, `${code}999990000`))).toHaveLength(67);
});

test('any phone, typed key by key through the mask after any prefix, is read back whole', () => {
  const survives = (prefix, phone) => {
    const shown = [...(prefix + phone)].reduce((field, key) => formatPhone(field + key), '');
    expect(v.parse(Phone, shown)).toBe(phone);
  };
  fc.assert(fc.property(fc.constantFrom('', '0', '+55 ', '55'), phones, survives), { seed: 1 });
});

test('backspace empties any masked phone', () => {
  const empties = (phone) =>
    [...phone].reduce((field) => formatPhone(field.slice(0, -1)), formatPhone(phone)) === '';
  fc.assert(fc.property(phones, empties), { seed: 1 });
});

test.each([
  [' Demo@Example.com ', 'demo@example.com'],
  ["ana.d'avila+luz@casa.example.com.br", "ana.d'avila+luz@casa.example.com.br"],
])('the e-mail "%s" is kept as %s', (typed, kept) => {
  expect(v.parse(Email, typed)).toBe(kept);
});

test.each([
  '',
  'ana',
  'ana@casa',
  'ana @example.com',
  'a@example.com,b@example.com',
  'a@example.com\nBcc: b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('%j is no e-mail', (typed) => {
  expect(v.safeParse(Email, typed).issues[0].message).toBe('invalid_email');
});

test('any e-mail reads the same in capitals and between spaces', () => {
  const same = (email) => v.parse(Email, ` ${email.toUpperCase()} `) === email;
  fc.assert(fc.property(fc.emailAddress(), same), { seed: 1 });
});
