import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import {
  energyCostCents,
  formatDecimal,
  formatInteger,
  formatMoney,
  formatPrice,
  TypedDecimal,
  TypedInteger,
  TypedMoney,
} from './numbers';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1234, numRuns: 1000 });
const brazilian = (options) => new Intl.NumberFormat('pt-BR', options).format;
const REAIS = { style: 'currency', currency: 'BRL' };

test('money reads as Intl writes it for Brazil', () => {
  const expected = brazilian(REAIS);
  holds(fc.integer(), (cents) => formatMoney(cents) === expected(cents / 100));
});

test('a price keeps from two to five decimals', () => {
  const expected = brazilian({ ...REAIS, maximumFractionDigits: 5 });
  holds(fc.nat(9999), fc.nat(5), (digits, zeros) => {
    const millicents = digits * 10 ** zeros;
    expect(formatPrice(millicents)).toBe(expected(millicents / 100_000));
  });
});

test('a decimal drops its trailing zeros, and a round thousand keeps its own', () => {
  const expected = brazilian({ maximumFractionDigits: 2 });
  holds(fc.integer({ min: -999, max: 999 }), fc.nat(6), (digits, zeros) => {
    const value = (digits * 10 ** zeros) / 100;
    expect(formatDecimal(value, 2)).toBe(expected(value));
  });
});

test('a whole number can be typed back as it was shown, or without its marks', () => {
  holds(fc.nat(), (value) => {
    expect(v.parse(TypedInteger, formatInteger(value))).toBe(value);
    expect(v.parse(TypedInteger, ` 0${value} `)).toBe(value);
  });
});

test('a decimal means the same with a comma as with a point', () => {
  holds(fc.nat(99_999), fc.constantFrom(',', '.'), (hundredths, mark) => {
    const typed = formatDecimal(hundredths / 100, 2).replace(',', mark);
    expect(v.parse(TypedDecimal, typed)).toBe(hundredths / 100);
  });
});

test('money is typed as the bill prints it, or plainly with either mark', () => {
  holds(fc.nat(), (cents) => {
    const plain = String(cents / 100);
    for (const typed of [formatMoney(cents), plain, ` ${plain.replace('.', ',')} `]) {
      expect(v.parse(TypedMoney, typed)).toBe(cents);
    }
  });
});

test.each(['', 'R$', '1,234', '1,2,3', '-5,00', '1\n2'])('%j is not money', (typed) => {
  expect(v.safeParse(TypedMoney, typed).issues).toMatchObject([{ message: 'invalid_money' }]);
});

test('the cost of whole kWh is exact to the cent', () => {
  holds(fc.nat(1_000_000), fc.nat(300_000), (kwh, price) => {
    expect(energyCostCents(kwh, price)).toBe(Number((BigInt(kwh) * BigInt(price) + 500n) / 1000n));
  });
});

test.each([
  ['10.720', 10_720],
  ['5.500', 5500],
  ['5 500', 5500],
  ['5\u00a0500', 5500],
])('"%s" has a thousands mark', (typed, value) => {
  expect(v.parse(TypedInteger, typed)).toBe(value);
});

test.each(['', '5.5', '5,500', '0.500', '1e3', '-1', '0x10'])(
  '"%s" is not a whole number',
  (typed) => {
    expect(v.safeParse(TypedInteger, typed).success).toBe(false);
  },
);

test.each(['', ',', '1,2,3', '1.000,5', '1e3', '-1', '1:30'])('"%s" is not a decimal', (typed) => {
  expect(v.safeParse(TypedDecimal, typed).success).toBe(false);
});
