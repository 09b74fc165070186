import { useLingui } from '@lingui/react/macro';
import {
  type OpeningHours,
  openingStatus,
  type ScheduleLine,
  weeklySchedule,
} from '@minha-luz/core/rules/opening-hours';
import { addDays } from '@minha-luz/core/time/days';
import { formatTime, instantOf, wallClock } from '@minha-luz/core/time/wall-clock';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';

import { useProfile } from '../../runtime/runtime';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { capitalise, useTime } from '../../ui/use-time';

const A_SUNDAY = '2023-01-01';

export function OpenNowBadge({ hours }: { hours: OpeningHours }): ReactNode {
  const { t } = useLingui();
  const { timeZone, localHolidays } = useProfile();
  const time = useTime();
  const status = openingStatus(hours, wallClock(time.now, timeZone), localHolidays);
  if (status.open) {
    const closes = formatTime(status.closes);
    return <Badge tone="brand" icon={DoorOpen} label={t`Open now, until ${closes}`} />;
  }
  const opens = status.next && time.moment(instantOf(status.next, timeZone)).toLowerCase();
  const label = opens ? t`Closed · opens ${opens}` : t({ message: 'Closed', context: 'centre' });
  return <Badge tone="muted" icon={Clock} label={label} />;
}

export function WeeklyHours({ hours }: { hours: OpeningHours }): ReactNode {
  const { t, i18n } = useLingui();
  const nameDay = (weekday: number): string =>
    i18n.date(new Date(addDays(A_SUNDAY, weekday)), { weekday: 'short', timeZone: 'UTC' });

  const word = ({ firstWeekday, lastWeekday, periods }: ScheduleLine): string => {
    const firstDay = nameDay(firstWeekday);
    const lastDay = nameDay(lastWeekday);
    const days = firstWeekday === lastWeekday ? firstDay : t`${firstDay} to ${lastDay}`;
    const times = periods.map((period) => {
      const opens = formatTime(period.opens);
      const closes = formatTime(period.closes);
      return t`${opens} to ${closes}`;
    });
    return `${capitalise(days)}: ${times.join(', ')}`;
  };
  return <Text variant="caption">{weeklySchedule(hours).map(word).join('\n')}</Text>;
}
