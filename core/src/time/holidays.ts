import { addDays } from './days';

const FIXED_HOLIDAYS = [
  '01-01',
  '04-21',
  '05-01',
  '09-07',
  '10-12',
  '11-02',
  '11-15',
  '11-20',
  '12-25',
];

/** Gauss's computus for the Gregorian calendar, in Lichtenberg's form. Days count from 1 March. */
function easterSunday(year: number): string {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25);
  const cycleYear = year % 19;
  const moonSeed = (19 * cycleYear + lunarShift) % 30;
  const fullMoon = 21 + moonSeed - Math.floor((moonSeed + Math.floor(cycleYear / 11)) / 29);
  const firstSunday = 7 - ((year + Math.floor(year / 4) + 2 - skippedLeapDays) % 7);
  return addDays(`${year}-03-01`, fullMoon + 6 - ((fullMoon - firstSunday) % 7));
}

/**
 * A national holiday, or one of the profile's `localHolidays`. Carnival and Corpus Christi close
 * the banks but are holidays only where a local law says so, and then the profile lists them.
 */
export function isHoliday(day: string, localHolidays: readonly string[]): boolean {
  const everyYear = day.slice(5);
  return (
    FIXED_HOLIDAYS.includes(everyYear) ||
    localHolidays.includes(everyYear) ||
    localHolidays.includes(day) ||
    addDays(day, 2) === easterSunday(Number(day.slice(0, 4)))
  );
}
