import { wallClock } from '@minha-luz/core/time/wall-clock';

import type { Basics } from '../../../context';

const QUIET_HOURS = { from: '21:00', until: '08:00' };

/** A debt is no reason to wake anyone. */
export function isQuietHour({ now, profile }: Basics): boolean {
  const { time } = wallClock(now(), profile.timeZone);
  return time >= QUIET_HOURS.from || time < QUIET_HOURS.until;
}
