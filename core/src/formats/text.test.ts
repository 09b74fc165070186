import fc from 'fast-check';
import * as v from 'valibot';
import { expect, test } from 'vitest';

import { blankOr, foldText, requiredText, text } from './text';

const codeUnits = fc.oneof(fc.nat(0xa0), fc.integer({ min: 0xd7f0, max: 0xe010 }), fc.nat(0xffff));
const anything = fc
  .array(codeUnits, { maxLength: 40 })
  .map((units) => String.fromCharCode(...units));

test('text keeps accents, emoji, lines and markup, and loses control characters', () => {
  expect(v.parse(text(50), ' Poste\0 caído ⚡😟\r\n<b>já</b>\ud83d ')).toBe(
    'Poste caído ⚡😟\n<b>já</b>',
  );
});

test('the limit counts what is left after trimming', () => {
  expect(v.parse(text(3), ' luz ')).toBe('luz');
  expect(v.safeParse(text(3), 'luzes').issues[0].message).toBe('too_long');
});

test.each(['', ' \n', '\0'])('%j does not fill a required field', (typed) => {
  expect(v.safeParse(requiredText(10), typed).issues[0].message).toBe('required');
});

test('a blank field reads as null, and a filled one must pass its rule', () => {
  const field = blankOr(text(3));
  expect([null, '', '  ', 'luz'].map((typed) => v.parse(field, typed))).toEqual([
    null,
    null,
    null,
    'luz',
  ]);
  expect(v.is(field, 'luzes')).toBe(false);
});

test('any text comes out storable, and reads the same a second time', () => {
  const storable = (typed) => {
    const kept = v.parse(text(40), typed);
    expect(kept.isWellFormed() && !kept.includes('\0')).toBe(true);
    expect(v.parse(text(40), kept)).toBe(kept);
  };
  fc.assert(fc.property(anything, storable), { seed: 1, numRuns: 500 });
});

test('two spellings of a name fold alike', () => {
  expect(foldText(" SÃO  Jorge d'Oeste")).toBe(foldText('sao jorge d’oeste'));
  expect(foldText('Foz do Iguaçu')).toBe('foz do iguacu');
});

test('anything folds to plain words with single spaces', () => {
  fc.assert(
    fc.property(anything, (name) => /^([a-z\d]+( [a-z\d]+)*)?$/.test(foldText(name))),
    { seed: 1 },
  );
});
