import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { addDays } from '../time/days';
import { maskDay, TypedDay } from './typed-day';

const SEEDED = { seed: 31, numRuns: 200 };

const keyByKey = (text) => [...text].reduce((shown, key) => maskDay(shown + key), '');

test.each(['05012027', '5/1/2027', '05.01.2027', ' 05-01-2027 '])('"%s" is 5 January', (text) => {
  expect(v.parse(TypedDay, keyByKey(text))).toBe('2027-01-05');
  expect(v.parse(TypedDay, maskDay(text))).toBe('2027-01-05');
});

test.each(['29/02/2027', '01/13/2027', '05/01/27', '05/01', ''])('"%s" is no day', (text) => {
  expect(v.safeParse(TypedDay, text).issues[0].message).toBe('invalid_day');
});

test('a day can be typed back as Brazil writes it, with any mark or with none', () => {
  const anyDay = fc.nat(73_000).map((count) => addDays('1900-01-01', count));
  const { format } = new Intl.DateTimeFormat('pt-BR', { timeZone: 'UTC' });
  fc.assert(
    fc.property(anyDay, fc.constantFrom('/', '.', '-', ' / '), (day, mark) => {
      const parts = format(new Date(day)).split('/');
      for (const text of [parts.join(''), parts.join(mark), parts.map(Number).join(mark)]) {
        expect(v.parse(TypedDay, keyByKey(text))).toBe(day);
        expect(v.parse(TypedDay, maskDay(text))).toBe(day);
      }
    }),
    SEEDED,
  );
});

test('the mask keeps every digit, adds only slashes, and leaves its own work alone', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789/.- a') }), (text) => {
      const shown = maskDay(text);
      expect(shown.replaceAll('/', '')).toBe(text.replace(/\D/g, ''));
      expect(maskDay(shown)).toBe(shown);
    }),
    SEEDED,
  );
});
