import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isBusinessDay } from '../time/business-days';
import { addMs, HOUR_MS } from '../time/days';
import { wallClock } from '../time/wall-clock';
import { reconnectionDeadline } from './deadlines';

const HALF_HOUR_MS = HOUR_MS / 2;
const localHolidays = ['09-08'];

const anyHalfHour = fc
  .nat(200_000)
  .map((count) => addMs(new Date('2026-01-01'), count * HALF_HOUR_MS));
const anyZone = fc.constantFrom(
  'America/Noronha',
  'America/Sao_Paulo',
  'America/Manaus',
  'America/Rio_Branco',
);

function inBusinessHours(instant, timeZone) {
  const { day, time } = wallClock(instant, timeZone);
  return isBusinessDay(day, localHolidays) && time >= '08:00' && time <= '18:00';
}

test("in each of Brazil's zones, a reconnection's clock starts with the first business hour", () => {
  fc.assert(
    fc.property(anyHalfHour, anyZone, (askedAt, timeZone) => {
      let start = askedAt;
      while (!inBusinessHours(start, timeZone)) start = addMs(start, HALF_HOUR_MS);

      const calendar = { timeZone, localHolidays };
      expect(reconnectionDeadline('urban', askedAt, calendar)).toEqual(addMs(start, 24 * HOUR_MS));
      expect(reconnectionDeadline('rural', askedAt, calendar)).toEqual(addMs(start, 48 * HOUR_MS));
    }),
    { seed: 362, numRuns: 500 },
  );
});
