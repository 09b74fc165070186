import { formatDay } from './days';

// Built on the plainest use of Intl: the zone libraries ask it for offsets, which Hermes lacks.

export interface WallClock {
  day: string;
  /** "23:30". */
  time: string;
}

const formats = new Map<string, Intl.DateTimeFormat>();

function formatFor(timeZone: string): Intl.DateTimeFormat {
  let format = formats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formats.set(timeZone, format);
  }
  return format;
}

/** What a calendar and a clock in that zone show at that instant. */
export function wallClock(instant: Date, timeZone: string): WallClock {
  const shown = formatFor(timeZone).format(instant);
  const [month = '', day = '', year = '', hour = '', minute = ''] = shown.match(/\d+/g) ?? [];
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function instantOf({ day, time }: WallClock, timeZone: string): Date {
  const wantedMs = Date.parse(`${day}T${time}Z`);
  const corrected = (guessMs: number): number => {
    const shown = wallClock(new Date(guessMs), timeZone);
    return guessMs + wantedMs - Date.parse(`${shown.day}T${shown.time}Z`);
  };
  // The second pass matters only when the zone's offset changes between the guess and the answer.
  return new Date(corrected(corrected(wantedMs)));
}

/** "23h30", or "8h" on the hour. */
export function formatTime(time: string): string {
  return time.replace(/^0?(\d+):(?:00|(\d\d))$/, '$1h$2');
}

/** "15/01/2027, 23h30". */
export function formatInstant(instant: Date, timeZone: string): string {
  const { day, time } = wallClock(instant, timeZone);
  return `${formatDay(day)}, ${formatTime(time)}`;
}

export function isTimeZone(name: string): boolean {
  try {
    formatFor(name);
    return true;
  } catch {
    return false;
  }
}
