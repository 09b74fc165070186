import fc from 'fast-check';
import { expect, test } from 'vitest';

import { findByArea } from './area-search';

const SEEDED = { seed: 156, numRuns: 100 };

const centre = { areas: ['Centro', 'R. Paraná'] };
const batel = { areas: ['Batel', 'Av. Sete de Setembro'] };

test.each(['parana', 'Rua Paraná', 'r. PARA'])(
  '"%s" finds the street and names it first',
  (typed) => {
    expect(findByArea([batel, centre], typed)).toEqual([{ areas: ['R. Paraná', 'Centro'] }]);
  },
);

test.each(['', ' ', 'Rua '])('"%s" leaves the list whole', (typed) => {
  expect(findByArea([batel, centre], typed)).toEqual([batel, centre]);
});

test('words from two different areas find nothing', () => {
  expect(findByArea([batel, centre], 'batel setembro')).toEqual([]);
});

const anyName = fc
  .shuffledSubarray(['São', 'José', 'Iguaçu', 'XV', 'Mar', 'Alto', "d'Água"], {
    minLength: 1,
    maxLength: 3,
  })
  .map((words) => words.join(' '));
const anyKind = fc.constantFrom('', 'R. ', 'Rua ', 'Av. ', 'Avenida ', 'Praça ', 'Bairro ');
const anyArea = fc.tuple(anyKind, anyName).map((parts) => parts.join(''));

test('a place is found by its name, whatever kind of place either side calls it', () => {
  fc.assert(
    fc.property(anyName, anyKind, anyKind, (name, written, typed) => {
      const shutdown = { areas: ['Centro', written + name] };
      expect(findByArea([batel, shutdown], (typed + name).toUpperCase())).toEqual([
        { areas: [written + name, 'Centro'] },
      ]);
    }),
    SEEDED,
  );
});

test('a shutdown that is found still names each of its areas once', () => {
  fc.assert(
    fc.property(fc.uniqueArray(anyArea, { minLength: 1 }), (areas) => {
      const [found] = findByArea([{ areas }], areas.at(-1));
      expect(found.areas.toSorted()).toEqual(areas.toSorted());
    }),
    SEEDED,
  );
});
