import fc from 'fast-check';
import { expect, test } from 'vitest';

import { briefAreas, leadWithOwn } from './shutdowns';

const SEEDED = { seed: 436, numRuns: 100 };

test("a customer's own shutdowns lead the list, once each and in their newest version", () => {
  const own = [
    { id: 'home', version: 1 },
    { id: 'shop', version: 9 },
  ];
  const listed = [
    { id: 'other', version: 1 },
    { id: 'shop', version: 2 },
    { id: 'home', version: 5 },
  ];
  expect(leadWithOwn(own, listed)).toEqual([listed[2], own[1], listed[0]]);
});

test('however the lists overlap, no shutdown is lost, repeated, stale or out of its turn', () => {
  const anyList = fc.array(fc.record({ id: fc.constantFrom(...'abcdef'), version: fc.nat(5) }));
  const idsOf = (shutdowns) => shutdowns.map(({ id }) => id);
  fc.assert(
    fc.property(anyList, anyList, (own, listed) => {
      const read = [...own, ...listed];
      const shown = leadWithOwn(own, listed);
      const isStale = (one) =>
        read.some(({ id, version }) => id === one.id && version > one.version);
      expect(idsOf(shown)).toEqual([...new Set(idsOf(read))]);
      expect(shown.filter(isStale)).toEqual([]);
    }),
    SEEDED,
  );
});

test('in brief, each area is either named or counted', () => {
  fc.assert(
    fc.property(fc.nat(12), (count) => {
      const areas = Array.from({ length: count }, (_, place) => `Rua ${place}`);
      const { named, others } = briefAreas({ areas });
      const names = named.match(/Rua \d+/g) ?? [];
      expect(names).toEqual(areas.slice(0, names.length));
      expect(names.length + others).toBe(count);
    }),
    SEEDED,
  );
});
