import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { formatTaxId, TaxId } from './tax-id';

/** The Receita's modulo 11, written apart from the library. Weights run from 2 to `top`. */
function withCheckDigit(base: string, top: number) {
  const sum = [...base]
    .reverse()
    .reduce(
      (total, place, index) => total + (place.charCodeAt(0) - 48) * (2 + (index % (top - 1))),
      0,
    );
  return base + (sum % 11 < 2 ? 0 : 11 - (sum % 11));
}

function numbers(base: RegExp, top: number) {
  return fc
    .stringMatching(base)
    .filter((places) => new Set(places).size > 1)
    .map((places) => withCheckDigit(withCheckDigit(places, top), top));
}

const taxIds = fc.oneof(
  numbers(/^\d{9}$/, 11),
  numbers(/^\d{12}$/, 9),
  numbers(/^[\dA-Z]{12}$/, 9),
);

test.each([
  ['012.345.678-90', '01234567890'],
  [' 123 456 789 09 ', '12345678909'],
  ['11.222.333/0001-81', '11222333000181'],
  ['12abc34501de35', '12ABC34501DE35'],
])('%s is kept as %s', (typed, kept) => {
  expect(v.parse(TaxId, typed)).toBe(kept);
});

test.each(['', '111.111.111-11', '00000000000000', '1234567890', '12345678909x', '12ABC34501DE3A'])(
  '"%s" is refused',
  (typed) => {
    expect(v.safeParse(TaxId, typed).issues).toMatchObject([{ message: 'invalid_tax_id' }]);
  },
);

test('any valid number, typed key by key through the mask, is read back whole', () => {
  const survives = (taxId) => {
    const shown = [...taxId.toLowerCase()].reduce((field, key) => formatTaxId(field + key), '');
    expect(v.parse(TaxId, shown)).toBe(taxId);
  };
  fc.assert(fc.property(taxIds, survives), { seed: 1 });
});

test('any other last digit is refused', () => {
  const refused = (taxId, step) =>
    !v.is(TaxId, taxId.slice(0, -1) + ((Number(taxId.at(-1)) + step) % 10));
  fc.assert(fc.property(taxIds, fc.integer({ min: 1, max: 9 }), refused), { seed: 1 });
});

test('the mask never drops a letter or a digit', () => {
  const places = (typed) => typed.toUpperCase().replace(/[^\dA-Z]/g, '');
  const typed = fc.oneof(fc.string(), fc.stringMatching(/^[\dA-z./-]{8,20}$/));
  fc.assert(
    fc.property(typed, (field) => places(formatTaxId(field)) === places(field)),
    { seed: 1 },
  );
});
