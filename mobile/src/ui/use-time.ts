import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { daysBetween, formatDay, MINUTE_MS } from '@minha-luz/core/time/days';
import { formatTime, wallClock } from '@minha-luz/core/time/wall-clock';
import { useMemo } from 'react';

import { useNow } from '../device/clock';
import { useProfile } from '../runtime/runtime';

type When = string | number | Date;

/** The present, and words for other times, all in the distributor's zone and not the device's. */
export interface Time {
  now: Date;
  today: string;
  /** "23h30". */
  clock: (when: When) => string;
  /** "Hoje, 23h30", or "15/01/2027, 23h30". */
  moment: (when: When) => string;
  /** "há 4 min". */
  age: (when: When) => string;
  /** "dezembro", from "2026-12". */
  month: (month: string) => string;
  /** "dezembro de 2026". */
  monthAndYear: (month: string) => string;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function useTime(): Time {
  const { t, i18n } = useLingui();
  const { timeZone } = useProfile();
  const now = useNow();
  const today = useMemo(() => wallClock(now, timeZone).day, [now, timeZone]);

  const nameMonth = (month: string, year?: 'numeric'): string =>
    i18n.date(new Date(`${month}-15`), { month: 'long', year, timeZone: 'UTC' });

  return {
    now,
    today,
    month: (month) => nameMonth(month),
    monthAndYear: (month) => nameMonth(month, 'numeric'),
    clock: (when) => formatTime(wallClock(new Date(when), timeZone).time),

    moment(when) {
      const { day, time } = wallClock(new Date(when), timeZone);
      const nearDays = [t`Yesterday`, t`Today`, t`Tomorrow`];
      return `${nearDays[daysBetween(today, day) + 1] ?? formatDay(day)}, ${formatTime(time)}`;
    },

    age(when) {
      const minutes = Math.floor((now.getTime() - new Date(when).getTime()) / MINUTE_MS);
      const hours = Math.floor(minutes / 60);
      const days = Math.floor(hours / 24);
      if (minutes < 1) return t`just now`;
      if (hours < 1) return t`${minutes} min ago`;
      if (days < 1) return t`${hours} h ago`;
      return t`${plural(days, { one: '# day', other: '# days' })} ago`;
    },
  };
}
