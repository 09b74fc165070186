import fc from 'fast-check';
import { expect, test } from 'vitest';

import { overloaded, rateLimited } from '../api/refusals';
import { MINUTE_MS } from '../time/days';
import { pollDelayMs, retryDelayMs } from './back-off';

const SEEDED = { seed: 503, numRuns: 1000 };

const anyFailures = fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 5000 }));
const anyChance = fc.double({ min: 0, max: 1, noNaN: true });
const anyPace = fc.integer({ min: 1000, max: MINUTE_MS });
const anyRule = fc.oneof(
  fc.constant(retryDelayMs),
  anyPace.map((everyMs) => (setback) => pollDelayMs(everyMs, setback)),
);
const error = new Error('No answer');

test('no retry or poll comes sooner than the server asked', () => {
  const anyRefusal = fc.constantFrom(overloaded, rateLimited);
  fc.assert(
    fc.property(
      anyRule,
      anyFailures,
      anyChance,
      anyRefusal,
      fc.nat(3600),
      (delayMs, failures, chance, refusal, retryAfterSeconds) => {
        const setback = { failures, chance, error: refusal({ retryAfterSeconds }) };
        expect(delayMs(setback)).toBeGreaterThanOrEqual(retryAfterSeconds * 1000);
      },
    ),
    SEEDED,
  );
});

test('a wait doubles with each failure up to two minutes, and chance adds as much again', () => {
  fc.assert(
    fc.property(anyRule, anyFailures, (delayMs, failures) => {
      const least = delayMs({ failures, error, chance: 0 });
      expect(delayMs({ failures: failures + 1, error, chance: 0 })).toBe(
        Math.min(2 * least, 2 * MINUTE_MS),
      );
      expect(delayMs({ failures, error, chance: 1 })).toBe(2 * least);
    }),
    SEEDED,
  );
});

test('a poll keeps its pace while all is well, and at least halves it on any failure', () => {
  fc.assert(
    fc.property(anyPace, anyFailures, anyChance, (everyMs, failures, chance) => {
      expect(pollDelayMs(everyMs, undefined)).toBe(everyMs);
      expect(pollDelayMs(everyMs, { failures, error, chance })).toBeGreaterThanOrEqual(2 * everyMs);
    }),
    SEEDED,
  );
});
