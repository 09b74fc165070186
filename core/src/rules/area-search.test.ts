import { expect, test } from 'vitest';

import { findByArea } from './area-search';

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
