import { useLingui } from '@lingui/react/macro';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import { briefAreas, expectedBackAt } from '@minha-luz/core/rules/shutdowns';
import { wallClock } from '@minha-luz/core/time/wall-clock';
import type { Shutdown } from '@minha-luz/core/utility/records';

import { useProfile } from '../../runtime/runtime';
import { useTime } from '../../ui/use-time';

export function useCountUnits(): (units: number) => string {
  const { t } = useLingui();
  return (units) => {
    const count = formatInteger(units);
    return units === 1 ? t`1 unit` : t`${count} units`;
  };
}

interface ShutdownWords {
  /** "22h45" on the same day as `other`, and "amanhã, 1h30" on another. */
  timeBeside: (instant: string, other: string | Date) => string;
  /** "Hoje, 8h até 12h". */
  span: (shutdown: Shutdown) => string;
  /** "Centro, Batel e mais 3". */
  areas: (shutdown: Shutdown) => string;
}

export function useShutdownWords(): ShutdownWords {
  const { t } = useLingui();
  const { timeZone } = useProfile();
  const time = useTime();
  const dayOf = (instant: string | Date): string => wallClock(new Date(instant), timeZone).day;
  const timeBeside: ShutdownWords['timeBeside'] = (instant, other) =>
    dayOf(instant) === dayOf(other) ? time.clock(instant) : time.moment(instant).toLowerCase();

  return {
    timeBeside,

    span(shutdown) {
      const active = shutdown.status === 'active';
      const endsAt = active ? expectedBackAt(shutdown) : shutdown.end;
      const start = time.moment(shutdown.start);
      if (!endsAt) return active ? t`${start} · no estimate yet` : start;
      const end = timeBeside(endsAt, shutdown.start);
      return active ? t`${start} · expected back: ${end}` : t`${start} until ${end}`;
    },

    areas(shutdown) {
      const { named, others } = briefAreas(shutdown);
      return others > 0 ? t`${named} and ${others} more` : named || t`Area not known yet`;
    },
  };
}
