import * as v from 'valibot';

// A day is "2027-01-20" and belongs to no time zone, so days are counted on UTC's even calendar.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function dayAt(utcMs: number): string {
  return new Date(utcMs).toISOString().slice(0, 10);
}

function isRealDay(day: string): boolean {
  const utcMs = Date.parse(day);
  return /^[12]\d{3}-\d\d-\d\d$/.test(day) && !Number.isNaN(utcMs) && dayAt(utcMs) === day;
}

export const Day = v.pipe(v.string(), v.isoDate('invalid_day'), v.check(isRealDay, 'invalid_day'));

export const Month = v.pipe(v.string(), v.regex(/^[12]\d{3}-(0[1-9]|1[0-2])$/));

/** A moment with any offset. It reads as UTC, in which instants sort as text. */
export const Instant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((instant) => isRealDay(instant.slice(0, 10)) && !Number.isNaN(Date.parse(instant))),
  v.transform((instant) => new Date(instant).toISOString()),
  // The app checks what the server stored, and an offset can carry a year out of range.
  v.check((instant) => isRealDay(instant.slice(0, 10))),
);

export function addMs(instant: Date, ms: number): Date {
  return new Date(instant.getTime() + ms);
}

export function addDays(day: string, count: number): string {
  return dayAt(Date.parse(day) + count * DAY_MS);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Sunday is 0. */
export function weekdayOf(day: string): number {
  return new Date(day).getUTCDay();
}

export function monthOf(day: string): string {
  return day.slice(0, 7);
}

export function addMonths(month: string, count: number): string {
  const first = new Date(`${month}-01`);
  return monthOf(dayAt(first.setUTCMonth(first.getUTCMonth() + count)));
}

/** "20/01/2027". */
export function formatDay(day: string): string {
  return day.split('-').reverse().join('/');
}
