import * as v from 'valibot';

import { Day } from '../time/days';

/** A day as people type it: "15/01/2027" or "5/1/2027". */
export const TypedDay = v.pipe(
  v.string(),
  v.trim(),
  v.transform((typed) =>
    typed
      .split('/')
      .reverse()
      .map((part) => part.padStart(2, '0'))
      .join('-'),
  ),
  Day,
);

/** Puts in the slashes, which a numeric keypad lacks. */
export function maskDay(typed: string): string {
  return typed
    .trim()
    .replace(/\D+/g, '/')
    .replace(/^\d\d(?=\d)/, '$&/')
    .replace(/^\d+\/\d\d(?=\d)/, '$&/');
}
