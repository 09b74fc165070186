import * as v from 'valibot';

import { Count } from '../formats/numbers';
import { addDays, weekdayOf } from '../time/days';
import { isHoliday } from '../time/holidays';
import type { WallClock } from '../time/wall-clock';

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];
// A centre that opens once a week can lose two weeks running, to Christmas and New Year.
const DAYS_AHEAD = 28;

const Time = v.pipe(v.string(), v.regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/));
const Period = v.object({ opens: Time, closes: Time });
export type Period = v.InferOutput<typeof Period>;

/** Sunday is 0. A day's periods are in order and do not touch; a lunch break makes two. */
export const OpeningHours = v.array(
  v.object({ weekday: v.pipe(Count, v.maxValue(6)), ...Period.entries }),
);
export type OpeningHours = v.InferOutput<typeof OpeningHours>;

export type OpeningStatus =
  { open: true; closes: string } | { open: false; next: WallClock | null };

/** Whether a centre is open, and when that changes. Centres close on holidays. */
export function openingStatus(
  hours: OpeningHours,
  now: WallClock,
  localHolidays: readonly string[],
): OpeningStatus {
  for (let ahead = 0; ahead <= DAYS_AHEAD; ahead++) {
    const day = addDays(now.day, ahead);
    const period = hours.find(
      ({ weekday, closes }) => weekday === weekdayOf(day) && (ahead > 0 || now.time < closes),
    );
    if (!period || isHoliday(day, localHolidays)) continue;
    return ahead === 0 && period.opens <= now.time
      ? { open: true, closes: period.closes }
      : { open: false, next: { day, time: period.opens } };
  }
  return { open: false, next: null };
}

export interface ScheduleLine {
  firstWeekday: number;
  lastWeekday: number;
  periods: Period[];
}

/** The week as a sign on the door shows it: days in a row with the same hours share a line. */
export function weeklySchedule(hours: OpeningHours): ScheduleLine[] {
  const lines: ScheduleLine[] = [];
  for (const day of MONDAY_TO_SUNDAY) {
    const periods = hours
      .filter(({ weekday }) => weekday === day)
      .map(({ opens, closes }) => ({ opens, closes }));
    const last = lines.at(-1);
    if (last && JSON.stringify(last.periods) === JSON.stringify(periods)) last.lastWeekday = day;
    else lines.push({ firstWeekday: day, lastWeekday: day, periods });
  }
  return lines.filter(({ periods }) => periods.length > 0);
}
