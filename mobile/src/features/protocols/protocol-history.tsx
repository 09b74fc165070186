import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { isOpen } from '@minha-luz/core/rules/protocol-status';
import type { ReactNode } from 'react';

import { type Step, Timeline } from '../../ui/timeline';
import { useTime } from '../../ui/use-time';
import { STATUS_NAMES } from './protocol-words';

export function ProtocolHistory({ protocol }: { protocol: Protocol }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const deliveries = {
    waiting: t`on its way to the utility`,
    delivered: t`received by the utility`,
    refused: t`refused by the utility`,
    lost: t`did not reach the utility`,
  };
  // The closing note has a card of its own.
  const closing = isOpen(protocol) ? undefined : protocol.events.at(-1);

  const happenings = [
    ...protocol.requests.map(({ createdAt, delivery }, index) => ({
      at: createdAt,
      title: index === 0 ? t`Request registered` : t`Reported again`,
      remark: deliveries[delivery],
    })),
    ...protocol.events.map((event) => ({
      at: event.at,
      title: t(STATUS_NAMES[event.status]),
      remark: event === closing ? null : event.note,
    })),
  ].sort((a, b) => a.at.localeCompare(b.at));

  const steps: Step[] = happenings.map(({ at, title, remark }) => ({
    title,
    detail: [time.moment(at), remark].filter(Boolean).join(' · '),
  }));
  return <Timeline steps={isOpen(protocol) ? [...steps, { title: t`Conclusion` }] : steps} />;
}
