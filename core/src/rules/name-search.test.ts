import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createNameSearch } from './name-search';

const SEEDED = { seed: 399, numRuns: 100 };

/** Each word as it is written, and as it is typed. None is part of another. */
const TYPED = { São: 'sao', José: 'JOSE', Iguaçu: 'iguacu', "d'Oeste": 'doeste', Foz: 'fóz' };

const anyWords = fc.shuffledSubarray(Object.keys(TYPED), { minLength: 1, maxLength: 3 });
const search = (names, words) =>
  createNameSearch(names, (name) => name.join(' '))(words.map((word) => TYPED[word]).join(' '));

test('words in any order, case or accents find just the names that have them all', () => {
  fc.assert(
    fc.property(fc.array(anyWords), anyWords, (names, words) => {
      const expected = names.filter((name) => words.every((word) => name.includes(word)));
      expect(search(names, words).toSorted()).toEqual(expected.toSorted());
    }),
    SEEDED,
  );
});

test('a name that starts as typed comes ahead of one that has the words later on', () => {
  fc.assert(
    fc.property(anyWords, (words) => {
      const leading = [...words, 'Velho'];
      const later = ['Alto', ...words];
      expect(search([later, leading], words)).toEqual([leading, later]);
      expect(search([leading, later], words)).toEqual([leading, later]);
    }),
    SEEDED,
  );
});
