import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useSession } from '../../runtime/runtime';
import { Section } from '../../ui/card';
import { AlertSwitchRows } from './alert-switch-rows';
import { DeviceToggleRows } from './device-toggle-rows';

export function NotificationSettings(): ReactNode {
  const { t } = useLingui();
  if (!useSession().token) return null;
  return (
    <>
      <Section title={t`Notifications on this device`}>
        <DeviceToggleRows />
      </Section>
      <Section title={t`With the app closed`}>
        <AlertSwitchRows />
      </Section>
    </>
  );
}
