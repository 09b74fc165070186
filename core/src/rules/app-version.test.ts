import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isOlderThan } from './app-version';

const SEEDED = { seed: 426, numRuns: 200 };

test.each([
  ['1.0.0', '1.0.0', false],
  ['1.0.0', '1.0.1', true],
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.9', false],
  ['2.0.0', '1.99.99', false],
])('is %s older than %s? %s', (version, minimum, older) => {
  expect(isOlderThan(version, minimum)).toBe(older);
});

test('versions are ordered as a collator orders numbers in text', () => {
  const part = fc.oneof(fc.nat(1), fc.constantFrom(9, 10), fc.nat(2000));
  const anyVersion = fc.tuple(part, part, part).map((parts) => parts.join('.'));
  const { compare } = new Intl.Collator('en', { numeric: true });
  fc.assert(
    fc.property(anyVersion, anyVersion, fc.nat(3), (version, other, shared) => {
      const minimum = [...version.split('.', shared), ...other.split('.').slice(shared)].join('.');
      expect(isOlderThan(version, minimum)).toBe(compare(version, minimum) < 0);
    }),
    SEEDED,
  );
});
