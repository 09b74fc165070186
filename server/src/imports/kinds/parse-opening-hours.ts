import { OpeningHours, type Period } from '@minha-luz/core/rules/opening-hours';
import * as v from 'valibot';

const WEEKDAYS = ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sab'];

const DAY = String.raw`(dom|seg|ter|qua|qui|sex|sab)(?:ingo|unda|ca|rta|nta|ta|ado)?s?(?:[- ]feiras?)?\b\.?`;
const TIME = String.raw`(\d\d?)(?:[:h](\d\d))?(?:h|min)?`;
const UNTIL = String.raw`\s*(?:[-–—]|ate|as|a)\s*`;
const PART = new RegExp(`${DAY}(?:${UNTIL}${DAY})?|${TIME}${UNTIL}${TIME}|fechad[oa]`, 'g');
const JOINING_WORDS = /\b(de|das|e|aos?|as)\b|[\s,;:|/.]/g;

function weekdaysFrom(first: string, last: string): number[] {
  const start = WEEKDAYS.indexOf(first);
  const length = ((WEEKDAYS.indexOf(last) - start + 7) % 7) + 1;
  return Array.from({ length }, (_, offset) => (start + offset) % 7);
}

function timeOf(hour = '', minute = '00'): string {
  return `${hour.padStart(2, '0')}:${minute}`;
}

function isOrderly(hours: OpeningHours): boolean {
  return hours.every(({ weekday, opens, closes }, index) => {
    const before = hours[index - 1];
    return opens < closes && (before?.weekday !== weekday || before.closes < opens);
  });
}

/** Hours as a door sign gives them: "Segunda a sexta, das 8h às 12h e 13h30 às 17h; sáb 8-12". */
export function parseOpeningHours(written: string): OpeningHours | undefined {
  const text = written.toLowerCase().normalize('NFD').replace(/\p{M}/gu, '');
  if (text.replace(PART, ' ').replace(JOINING_WORDS, '')) return undefined;

  const hours: OpeningHours = [];
  let weekdays: number[] = [];
  let awaitingHours = false;
  for (const [, firstDay, lastDay, fromHour, fromMinute, toHour, toMinute] of text.matchAll(PART)) {
    if (firstDay) {
      weekdays = [
        ...(awaitingHours ? weekdays : []),
        ...weekdaysFrom(firstDay, lastDay ?? firstDay),
      ];
    } else if (weekdays.length === 0) {
      return undefined;
    } else if (fromHour) {
      const period: Period = {
        opens: timeOf(fromHour, fromMinute),
        closes: timeOf(toHour, toMinute),
      };
      hours.push(...weekdays.map((weekday) => ({ weekday, ...period })));
    }
    awaitingHours = Boolean(firstDay);
  }

  hours.sort((a, b) => a.weekday - b.weekday || a.opens.localeCompare(b.opens));
  const complete = hours.length > 0 && !awaitingHours;
  return complete && isOrderly(hours) && v.is(OpeningHours, hours) ? hours : undefined;
}
