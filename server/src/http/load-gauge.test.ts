import { expect, test } from 'vitest';

import { CHECK_EVERY_MS, LoadGauge, SHED } from './load-gauge';

/** A server that answers in order of arrival. Rates are requests a millisecond. */
function createServer() {
  const gauge = new LoadGauge(0);
  const queue = [];
  let nowMs = 0;
  return ({ forMs, capacity = 4, reads = 0, reports = 0 }) => {
    const seen = { readsShed: 0, reportsShed: 0, longestWaitMs: 0 };
    function arrive(rank, outcome) {
      if (!gauge.admits(rank)) return void seen[outcome]++;
      gauge.begin();
      queue.push(nowMs);
    }
    for (const endMs = nowMs + forMs; nowMs < endMs;) {
      for (let count = 0; count < reads; count++) arrive(SHED.first, 'readsShed');
      for (let count = 0; count < reports; count++) arrive(SHED.last, 'reportsShed');
      for (const sinceMs of queue.splice(0, capacity)) {
        seen.longestWaitMs = Math.max(seen.longestWaitMs, nowMs - sinceMs);
        gauge.end();
      }
      if (++nowMs % CHECK_EVERY_MS === 0) gauge.check(nowMs, 0);
    }
    return seen;
  };
}

const NOTHING = { readsShed: 0, reportsShed: 0 };

test('at twice its capacity it sheds just the excess of reads, and the rest wait little', () => {
  const play = createServer();
  const overload = { reads: 6, reports: 2 };
  expect(play({ forMs: 1200, ...overload }).readsShed).toBeGreaterThan(0);
  play({ forMs: 3000, ...overload });

  const settled = play({ forMs: 10_000, ...overload });
  expect(settled.readsShed / 10_000).toBeCloseTo(4, 1);
  expect(settled.reportsShed).toBe(0);
  expect(settled.longestWaitMs).toBeLessThan(150);
});

test('reports are shed only when they alone are too many, and then no read gets in', () => {
  const play = createServer();
  const overload = { reads: 1, reports: 6 };
  play({ forMs: 10_000, ...overload });

  const settled = play({ forMs: 10_000, ...overload });
  expect(settled.readsShed).toBe(10_000);
  expect(settled.reportsShed / 10_000).toBeCloseTo(2, 1);
  expect(settled.longestWaitMs).toBeLessThan(2100);
});

test('shedding ends with the overload', () => {
  const play = createServer();
  play({ forMs: 10_000, reads: 12 });
  play({ forMs: 100, reads: 3 });
  expect(play({ forMs: 5000, reads: 3 })).toMatchObject(NOTHING);
});

test('a crowd that is kept waiting at the door is an overload too', () => {
  const gauge = new LoadGauge(0);
  for (let checks = 1; checks <= 10; checks++) gauge.check(checks * CHECK_EVERY_MS, 1000);
  expect(gauge.overloaded).toBe(true);
});

test('a database that answers nothing leaves a bounded queue, which clears when it returns', () => {
  const play = createServer();
  const traffic = { reads: 2, reports: 1 };
  const { readsShed, reportsShed } = play({ forMs: 60_000, capacity: 0, ...traffic });
  expect(180_000 - readsShed - reportsShed).toBeLessThan(3000);
  play({ forMs: 1000, ...traffic });
  expect(play({ forMs: 5000, ...traffic })).toMatchObject(NOTHING);
});

test.each([
  ['a pause of half a second', { forMs: 500, capacity: 0, reads: 2 }],
  ['a burst that takes half a second to clear', { forMs: 1, reads: 1000 }],
])('%s sheds nothing', (_, hiccup) => {
  const play = createServer();
  play({ forMs: 5000, reads: 2 });
  expect(play(hiccup)).toMatchObject(NOTHING);
  expect(play({ forMs: 5000, reads: 2 })).toMatchObject(NOTHING);
});
