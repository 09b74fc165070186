import { useLingui } from '@lingui/react/macro';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useSession } from '../../runtime/runtime';
import { Banner } from '../../ui/banner';
import { usePermission } from './use-permission';

/** For the places where the use of notifications is plain. The system asks only after a tap here. */
export function NotificationOffer(): ReactNode {
  const { t } = useLingui();
  const { token } = useSession();
  const { permission, ask } = usePermission();
  if (!token || permission !== 'askable') return null;
  return (
    <Banner
      tone="brand"
      icon={BellRing}
      title={t`Turn on notifications`}
      detail={t`Hear the news without having to check here.`}
      onPress={ask}
    />
  );
}
