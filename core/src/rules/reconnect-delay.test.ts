import fc from 'fast-check';
import { expect, test } from 'vitest';

import { reconnectDelayMs } from './reconnect-delay';

const SEEDED = { seed: 1006, numRuns: 200 };

/** How many of 10,000 sockets come back in the busiest second. */
function busiestSecond(failures) {
  const counts = [];
  for (let socket = 0; socket < 10_000; socket++) {
    const second = Math.floor(reconnectDelayMs(failures, (socket + 0.5) / 10_000) / 1000);
    counts[second] = (counts[second] ?? 0) + 1;
  }
  return Math.max(...counts);
}

test('10,000 sockets that drop together come back spread out, and wider after each failure', () => {
  expect([0, 1, 2].map(busiestSecond)).toEqual([2000, 1000, 500]);
});

test('however long the server was away, a device tries again in about a minute', () => {
  expect(reconnectDelayMs(5000, 1)).toBe(60_500);
});

const anyFailures = fc.oneof(fc.nat(8), fc.nat(5000));
const anyChance = fc.nat(100).map((percent) => percent / 100);

test('a wait is from half a second to about a minute, and a failure never shortens it', () => {
  fc.assert(
    fc.property(anyFailures, anyChance, (failures, chance) => {
      const delayMs = reconnectDelayMs(failures, chance);
      expect(delayMs).toBeGreaterThanOrEqual(500);
      expect(delayMs).toBeLessThanOrEqual(60_500);
      expect(reconnectDelayMs(failures + 1, chance)).toBeGreaterThanOrEqual(delayMs);
    }),
    SEEDED,
  );
});

test('devices that drew different chances never bunch up, even at the longest waits', () => {
  fc.assert(
    fc.property(anyFailures, fc.uniqueArray(anyChance), (failures, chances) => {
      const moments = chances.map((chance) => Math.round(reconnectDelayMs(failures, chance)));
      expect(new Set(moments).size).toBe(chances.length);
    }),
    SEEDED,
  );
});
