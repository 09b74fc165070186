import { expect, test } from 'vitest';

import { isOlderThan } from './app-version';

test.each([
  ['1.0.0', '1.0.0', false],
  ['1.0.0', '1.0.1', true],
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.9', false],
  ['2.0.0', '1.99.99', false],
])('is %s older than %s? %s', (version, minimum, older) => {
  expect(isOlderThan(version, minimum)).toBe(older);
});
