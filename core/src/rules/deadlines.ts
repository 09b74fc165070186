import type { Profile } from '../profile';
import { addBusinessDays, isBusinessDay } from '../time/business-days';
import { addMs, HOUR_MS } from '../time/days';
import { instantOf, wallClock } from '../time/wall-clock';
import type { Unit } from '../utility/records';

// The times that the regulator gives the distributor.

export type Calendar = Pick<Profile, 'timeZone' | 'localHolidays'>;

/** Art. 362. */
export const RECONNECTION_HOURS: Record<Unit['zone'], number> = { urban: 24, rural: 48 };
export const WRONGFUL_CUT_HOURS = 4;
const BUSINESS_HOURS = { start: '08:00', end: '18:00' };

/** Art. 408 gives this for a complaint, and a wait for an agent is held to the same. */
const AGENT_BUSINESS_DAYS = 5;
/** Art. 421. */
export const OMBUDSMAN_BUSINESS_DAYS = 10;

/** This instant if it is within business hours, and otherwise the start of the next ones. */
function nextBusinessInstant(instant: Date, { timeZone, localHolidays }: Calendar): Date {
  const at = (day: string, time: string): Date => instantOf({ day, time }, timeZone);
  const { day } = wallClock(instant, timeZone);
  if (!isBusinessDay(day, localHolidays) || instant > at(day, BUSINESS_HOURS.end)) {
    return at(addBusinessDays(day, 1, localHolidays), BUSINESS_HOURS.start);
  }
  const opening = at(day, BUSINESS_HOURS.start);
  return instant < opening ? opening : instant;
}

/** The clock starts only in business hours, and then never pauses. */
export function reconnectionDeadline(zone: Unit['zone'], askedAt: Date, calendar: Calendar): Date {
  return addMs(nextBusinessInstant(askedAt, calendar), RECONNECTION_HOURS[zone] * HOUR_MS);
}

/** This clock starts at any hour of any day. */
export function wrongfulCutDeadline(askedAt: Date): Date {
  return addMs(askedAt, WRONGFUL_CUT_HOURS * HOUR_MS);
}

function afterBusinessDays(today: string, count: number, calendar: Calendar): Date {
  const day = addBusinessDays(today, count, calendar.localHolidays);
  return instantOf({ day, time: '23:59' }, calendar.timeZone);
}

export function agentDeadline(today: string, calendar: Calendar): Date {
  return afterBusinessDays(today, AGENT_BUSINESS_DAYS, calendar);
}

export function ombudsmanDeadline(today: string, calendar: Calendar): Date {
  return afterBusinessDays(today, OMBUDSMAN_BUSINESS_DAYS, calendar);
}
