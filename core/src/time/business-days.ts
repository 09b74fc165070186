import { addDays, weekdayOf } from './days';
import { isHoliday } from './holidays';

export function isBusinessDay(day: string, localHolidays: readonly string[]): boolean {
  const weekday = weekdayOf(day);
  return weekday !== 0 && weekday !== 6 && !isHoliday(day, localHolidays);
}

/** Skips the first day and counts the last (art. 656). */
export function addBusinessDays(
  day: string,
  count: number,
  localHolidays: readonly string[],
): string {
  if (count === 0) return day;
  const next = addDays(day, 1);
  const left = isBusinessDay(next, localHolidays) ? count - 1 : count;
  return addBusinessDays(next, left, localHolidays);
}
