import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { isLate, isOpen } from '@minha-luz/core/rules/protocol-status';
import type { ProtocolStatus } from '@minha-luz/core/utility/records';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '../../ui/badge';
import { useTime } from '../../ui/use-time';
import { STATUS_NAMES } from './protocol-words';

const LOOKS: Record<ProtocolStatus, Omit<BadgeProps, 'label'>> = {
  open: { tone: 'muted', icon: Clock },
  in_progress: { tone: 'warning', icon: Wrench },
  done: { tone: 'brand', icon: Check },
  rejected: { tone: 'danger', icon: CircleX },
};

export function ProtocolBadges({ protocol }: { protocol: Protocol }): ReactNode {
  const { t } = useLingui();
  const late = isLate(protocol, useTime().now);
  return (
    <View style={styles.badges}>
      <Badge {...LOOKS[protocol.status]} label={t(STATUS_NAMES[protocol.status])} />
      {late && (
        <Badge
          tone="danger"
          icon={TriangleAlert}
          label={isOpen(protocol) ? t`Past the deadline` : t`Closed late`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 } });
