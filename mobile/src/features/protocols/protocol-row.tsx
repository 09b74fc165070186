import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { formatProtocolNumber } from '@minha-luz/core/formats/ids';
import { screenOfProtocol } from '@minha-luz/core/rules/protocol-screen';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { ProtocolBadges } from './protocol-badges';
import { nameOf } from './protocol-words';

interface ProtocolRowProps {
  protocol: Protocol;
  title?: string;
  /** What to do instead of opening the protocol. */
  onPress?: () => void;
  children?: ReactNode;
}

export function ProtocolRow({ protocol, title, onPress, children }: ProtocolRowProps): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const { number, unitId: id } = protocol;
  return (
    <Row
      title={title ?? t(nameOf(protocol))}
      detail={`${formatProtocolNumber(number)} · ${time.moment(protocol.createdAt)}`}
      onPress={onPress ?? (() => router.push(screenOfProtocol(number)))}
    >
      {id !== null && <Text variant="caption">{t`Unit ${id}`}</Text>}
      <ProtocolBadges protocol={protocol} />
      {children}
    </Row>
  );
}
