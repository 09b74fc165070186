import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { isOpen } from '@minha-luz/core/rules/protocol-status';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { PROSPECTS } from './protocol-words';
import { useCountdown } from './use-countdown';

function Countdown({ deadline }: { deadline: string }): ReactNode {
  const { t } = useLingui();
  const moment = useTime().moment(deadline);
  const { tone, text } = useCountdown(deadline);
  return <Row icon={Timer} tone={tone} title={t`Deadline: ${moment}`} detail={text} />;
}

function Conclusion({ protocol }: { protocol: Protocol }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const note = protocol.events.at(-1)?.note;
  const moment = protocol.deadline && time.moment(protocol.deadline);
  const rejected = protocol.status === 'rejected';
  const lost = protocol.requests.some(({ delivery }) => delivery === 'lost');
  const unexplained = lost
    ? t`It did not reach the utility, and nothing was changed. Please make the request again.`
    : t`The utility gave no reason.`;
  return (
    <Card>
      <Text variant="heading">{rejected ? t`Why it was rejected` : t`Answer`}</Text>
      <Text selectable>{note ?? (rejected ? unexplained : t(PROSPECTS[protocol.type].done))}</Text>
      {moment !== null && <Text variant="caption">{t`Deadline: ${moment}`}</Text>}
    </Card>
  );
}

/** What happens next and by when, or how the protocol ended. */
export function Outlook({ protocol }: { protocol: Protocol }): ReactNode {
  const { t } = useLingui();
  if (!isOpen(protocol)) return <Conclusion protocol={protocol} />;
  return (
    <Card>
      <Text variant="heading">{t`What happens next`}</Text>
      <Text>{t(PROSPECTS[protocol.type].open)}</Text>
      {protocol.deadline !== null && <Countdown deadline={protocol.deadline} />}
    </Card>
  );
}
