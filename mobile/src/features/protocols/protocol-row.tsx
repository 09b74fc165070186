import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '../../ui/row';
import { useTime } from '../../ui/use-time';
import { ProtocolBadges } from './protocol-badges';
import { TYPE_NAMES } from './protocol-words';

export function ProtocolRow({
  protocol,
  title,
}: {
  protocol: Protocol;
  title?: string;
}): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  return (
    <Row
      title={title ?? t(TYPE_NAMES[protocol.type])}
      detail={`${formatProtocolNumber(protocol.number)} · ${time.moment(protocol.createdAt)}`}
      onPress={() => router.push(`/protocols/${protocol.number}`)}
    >
      <ProtocolBadges protocol={protocol} />
    </Row>
  );
}
