import { useLingui } from '@lingui/react/macro';
import type { Shutdown } from '@minha-luz/core/utility/records';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import House from 'lucide-react-native/icons/house';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, type BadgeProps } from '../../ui/badge';

interface ShutdownBadgesProps {
  status: Shutdown['status'];
  /** How many of the customer's units the utility names. Undefined says nothing about them. */
  affected?: number;
}

export function StatusBadge({ status }: ShutdownBadgesProps): ReactNode {
  const { t } = useLingui();
  const badges: Record<Shutdown['status'], BadgeProps> = {
    active: { tone: 'warning', icon: ZapOff, label: t({ message: 'Active', context: 'shutdown' }) },
    planned: {
      tone: 'muted',
      icon: CalendarClock,
      label: t({ message: 'Planned', context: 'shutdown' }),
    },
    restored: { tone: 'brand', icon: Zap, label: t({ message: 'Restored', context: 'shutdown' }) },
    cancelled: { tone: 'muted', icon: X, label: t({ message: 'Cancelled', context: 'shutdown' }) },
  };
  return <Badge {...badges[status]} />;
}

export function AffectedBadge({ status, affected }: Required<ShutdownBadgesProps>): ReactNode {
  const { t } = useLingui();
  if (affected === 0)
    return <Badge tone="muted" icon={House} label={t`Does not affect your units`} />;
  if (status === 'cancelled') return null;
  const [one, several] =
    status === 'planned'
      ? [t`Your unit will be affected`, t`${affected} of your units will be affected`]
      : [t`Your unit was affected`, t`${affected} of your units were affected`];
  const tone = status === 'restored' ? 'muted' : 'warning';
  return <Badge tone={tone} icon={House} label={affected === 1 ? one : several} />;
}

export function ShutdownBadges({ status, affected }: ShutdownBadgesProps): ReactNode {
  return (
    <View style={styles.badges}>
      {affected !== undefined && <AffectedBadge status={status} affected={affected} />}
      <StatusBadge status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
