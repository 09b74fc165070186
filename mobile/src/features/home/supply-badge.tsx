import { useLingui } from '@lingui/react/macro';
import type { SupplyStatus } from '@minha-luz/core/utility/records';
import Unplug from 'lucide-react-native/icons/unplug';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '../../ui/badge';

export function SupplyBadge({
  status,
  outlined,
}: {
  status: SupplyStatus;
  outlined?: boolean;
}): ReactNode {
  const { t } = useLingui();
  const badges: Record<SupplyStatus, BadgeProps> = {
    normal: { tone: 'brand', icon: Zap, label: t`Normal` },
    outage: { tone: 'warning', icon: ZapOff, label: t`Outage` },
    cut: { tone: 'danger', icon: Unplug, label: t`Cut` },
  };
  return <Badge {...badges[status]} outlined={outlined} />;
}
