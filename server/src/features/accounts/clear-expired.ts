import { addMs, DAY_MS } from '@minha-luz/core/time/days';

import { SESSION_DAYS } from '../../access/live-session';
import type { Context } from '../../context';

/** A session last used at this instant or before it has expired. */
export function sessionCutOff(now: Date): Date {
  return addMs(now, -SESSION_DAYS * DAY_MS);
}

export function scheduleClearing({ db, now, background }: Context): void {
  background.schedule('clear-codes-and-limits', '*/10 * * * *', async () => {
    await db.deleteFrom('oneTimeCodes').where('expiresAt', '<=', now()).execute();
    await db.deleteFrom('rateLimits').where('resetsAt', '<=', now()).execute();
  });

  // One scan a night costs less than an index that every session's use would have to update.
  background.schedule('clear-sessions', '20 6 * * *', async () => {
    await db.deleteFrom('sessions').where('lastUsedAt', '<=', sessionCutOff(now())).execute();
  });
}
