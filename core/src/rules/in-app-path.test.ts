import fc from 'fast-check';
import { expect, test } from 'vitest';

import { NoticeData } from '../api/notices';
import { RecordId } from '../formats/ids';
import { inAppPath } from './in-app-path';
import { screenOfNotice } from './notice-screen';

const SEEDED = { seed: 302, numRuns: 200 };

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

test('whatever a link asks for, a browser stays on the site and reads the path as given', () => {
  const site = 'https://luz.example';
  const mark = fc.constantFrom('/', '/', '/', '//', '/\\', '/\t/', '?', '#', '@', 'https:', '');
  const word = fc.constantFrom('bills', 'example.com', 'a=1', '.', '..', '%2e%2e', '\n', '');
  const anyLink = fc
    .array(fc.tuple(mark, word), { minLength: 1, maxLength: 3 })
    .map((parts) => parts.flat().join(''));
  fc.assert(
    fc.property(anyLink, (asked) => {
      const path = inAppPath(asked);
      expect(new URL(path, site).href).toBe(site + path);
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test("a notice's link survives signing in, whatever ids the utility chose", () => {
  const id = fc.stringMatching(RecordId.pipe.find(({ type }) => type === 'regex').requirement);
  const anyNotice = fc.record({
    type: fc.constantFrom(...NoticeData.entries.type.options),
    unitId: id,
    billId: id,
    shutdownId: id,
    protocolNumber: fc.stringMatching(/^\d{1,18}$/),
  });
  fc.assert(
    fc.property(anyNotice.map(screenOfNotice), (link) => {
      expect(inAppPath(link)).toBe(link);
    }),
    SEEDED,
  );
});
