import { useLingui } from '@lingui/react/macro';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { unbreakable } from '@minha-luz/core/formats/unbreakable';
import type { Shutdown } from '@minha-luz/core/utility/records';
import type { ReactNode } from 'react';

import { Timeline } from '../../ui/timeline';
import { capitalise, useTime } from '../../ui/use-time';
import { useShutdownWords } from './shutdown-words';

interface RepairTimelineProps {
  shutdown: Shutdown;
  /** The customer's own report of it. */
  protocolNumber?: string | null;
}

export function RepairTimeline({ shutdown, protocolNumber }: RepairTimelineProps): ReactNode {
  const { t } = useLingui();
  const { now } = useTime();
  const { timeBeside } = useShutdownWords();
  const { kind, status, start, end, crewDispatchedAt, crewArrivedAt } = shutdown;
  const at = (instant: string): string => capitalise(timeBeside(instant, now));
  const began = at(start);
  const ended = end ? at(end) : t`Time not stated`;
  const number = protocolNumber && unbreakable(formatProtocolNumber(protocolNumber));

  const steps = [
    {
      title: kind === 'emergency' ? t`Outage recorded` : t`Power switched off`,
      detail: number ? t`${began} · protocol ${number}` : began,
    },
    { title: t`Crew on the way`, detail: crewDispatchedAt ? at(crewDispatchedAt) : undefined },
    { title: t`Crew on site`, detail: crewArrivedAt ? at(crewArrivedAt) : undefined },
    { title: t`Power restored`, detail: status === 'restored' ? ended : undefined },
  ];
  // Many outages end by remote switching. A stage that was passed over is not still to come.
  const passedOver = (index: number): boolean =>
    steps.slice(index + 1).some(({ detail }) => detail !== undefined);
  return (
    <Timeline
      steps={steps.filter(({ detail }, index) => detail !== undefined || !passedOver(index))}
    />
  );
}
