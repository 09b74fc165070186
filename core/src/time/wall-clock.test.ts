import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMs, HOUR_MS, MINUTE_MS } from './days';
import { formatTime, instantOf, wallClock } from './wall-clock';

const SEEDED = { seed: 2019, numRuns: 1000 };

const HOURS_BEHIND = {
  'America/Noronha': 2,
  'America/Sao_Paulo': 3,
  'America/Manaus': 4,
  'America/Rio_Branco': 5,
};

const anyZone = fc.constantFrom(...Object.keys(HOURS_BEHIND));
const minuteWithin = (days, from) =>
  fc.nat(days * 1440).map((minutes) => addMs(new Date(from), minutes * MINUTE_MS));

test("each of Brazil's zones shows its own day and time", () => {
  fc.assert(
    fc.property(minuteWithin(1800, '2020-01-01'), anyZone, (instant, zone) => {
      const shown = addMs(instant, -HOURS_BEHIND[zone] * HOUR_MS).toISOString();
      expect(wallClock(instant, zone)).toEqual({
        day: shown.slice(0, 10),
        time: shown.slice(11, 16),
      });
      expect(instantOf(wallClock(instant, zone), zone)).toEqual(instant);
    }),
    SEEDED,
  );
});

test('a time on the wall is found again around the start and the end of summer time', () => {
  const nearAChange = fc.oneof(minuteWithin(2, '2018-11-03'), minuteWithin(2, '2019-02-16'));
  fc.assert(
    fc.property(nearAChange, anyZone, (instant, zone) => {
      const shown = wallClock(instant, zone);
      expect(wallClock(instantOf(shown, zone), zone)).toEqual(shown);
    }),
    SEEDED,
  );
});

test('times are written the Brazilian way', () => {
  expect(['00:00', '08:00', '08:05', '23:30'].map(formatTime)).toEqual([
    '0h',
    '8h',
    '8h05',
    '23h30',
  ]);
});
