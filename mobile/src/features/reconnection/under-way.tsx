import { useLingui } from '@lingui/react/macro';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import type { RequestUnderWay } from '../../api/reconnection';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { useCountdown } from '../protocols/use-countdown';

function DueBack({ deadline }: { deadline: string }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const { tone, text } = useCountdown(deadline);
  return (
    <>
      <Text colour="muted">{t`The power is due back by`}</Text>
      <Text variant="figure">{time.moment(deadline)}</Text>
      <Text variant="strong" colour={tone}>
        {text}
      </Text>
    </>
  );
}

export function UnderWay({ type, protocol }: RequestUnderWay): ReactNode {
  const { t } = useLingui();
  const { status, remark } = {
    reconnection: {
      status: t`Reconnection requested`,
      remark: t`Leave the way to the meter clear.`,
    },
    paymentNotice: {
      status: t`Receipt sent`,
      remark: t`This depends on the receipt being accepted.`,
    },
  }[type];
  return (
    <Card>
      <Badge tone="brand" icon={Clock} label={status} />
      {protocol.deadline !== null && <DueBack deadline={protocol.deadline} />}
      <Text>{remark}</Text>
      <Button
        variant="tinted"
        label={t`See protocol`}
        onPress={() => router.push(screenOfProtocol(protocol.number))}
      />
    </Card>
  );
}
