import { useLingui } from '@lingui/react/macro';
import { ALL_TOGGLES_ON, type DeviceToggles } from '@minha-luz/core/api/notices';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useOnline } from '../../device/connection';
import { Banner } from '../../ui/banner';
import { Rows } from '../../ui/card';
import { Failure } from '../../ui/failure';
import { SwitchRow } from '../../ui/switch-row';
import { NotificationOffer } from './notification-offer';
import { useDevice, useRegisterDevice } from './use-device';
import { usePermission } from './use-permission';

function PermissionBanner(): ReactNode {
  const { t } = useLingui();
  const { permission } = usePermission();
  if (permission === 'unsupported') {
    const title = t`This browser shows no notifications`;
    return (
      <Banner
        tone="muted"
        icon={BellOff}
        title={title}
        detail={t`Notices appear inside the app.`}
      />
    );
  }
  if (permission !== 'denied') return <NotificationOffer />;

  const remedy =
    Platform.OS === 'web'
      ? { detail: t`Allow them for this site in your browser.` }
      : { detail: t`Tap to allow them.`, onPress: () => void Linking.openSettings() };
  return <Banner tone="warning" icon={BellOff} title={t`Notifications are blocked`} {...remedy} />;
}

export function DeviceToggleRows(): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const { permission, ask } = usePermission();
  const register = useRegisterDevice();
  const toggles = {
    ...ALL_TOGGLES_ON,
    ...useDevice(),
    ...(register.isPending && register.variables),
  };

  const row = (name: keyof DeviceToggles, title: string, detail: string): ReactNode => (
    <SwitchRow
      title={title}
      detail={permission === 'denied' ? t`Enable in system settings` : detail}
      value={toggles[name]}
      disabled={!online}
      onChange={(on) => {
        register.mutate({ [name]: on });
        if (on) ask();
      }}
    />
  );

  return (
    <>
      <PermissionBanner />
      <Rows>
        {row(
          'regionalOutage',
          t`Regional outage`,
          t`Outages in your town, and maintenance at your units`,
        )}
        {row(
          'overdueReminder',
          t`Overdue reminder`,
          t`Three days after the due date, and before a cut`,
        )}
        {row('protocolUpdates', t`Progress of requests`, t`When one of your protocols moves on`)}
      </Rows>
      <Failure error={register.error} />
    </>
  );
}
