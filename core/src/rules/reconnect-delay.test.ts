import { expect, test } from 'vitest';

import { reconnectDelayMs } from './reconnect-delay';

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
