import { expect, test } from 'vitest';

import { inAppPath } from './in-app-path';

test.each(['/bills', '/bills/B-1.2', '/protocols/202700000001?sent=now'])(
  '%s is followed',
  (path) => {
    expect(inAppPath(path)).toBe(path);
  },
);

test.each([
  [undefined],
  [['/bills', '/units']],
  ['https://example.com'],
  ['//example.com'],
  ['/\\example.com'],
  ['/\t/example.com'],
  ['/..//example.com'],
  ['javascript:alert(1)'],
  ['tel:190'],
])('%j leads Home', (asked) => {
  expect(inAppPath(asked)).toBe('/');
});
