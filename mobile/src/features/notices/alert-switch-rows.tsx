import { useLingui } from '@lingui/react/macro';
import type { AlertSettings, AlertSwitches } from '@minha-luz/core/api/notices';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAlertSettings, useChangeAlerts } from '../../api/notices';
import { useOnline } from '../../device/connection';
import { Rows } from '../../ui/card';
import { Failure } from '../../ui/failure';
import { Unloaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { SwitchRow } from '../../ui/switch-row';

function Switches({ switches, sms }: AlertSettings): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const change = useChangeAlerts();
  const shown = { ...switches, ...(change.isPending && change.variables) };
  const outages = t`When one of your units is affected`;
  const debts = t`The reminder, and any notice of a cut`;

  const row = (name: keyof AlertSwitches, title: string, detail: string): ReactNode => (
    <SwitchRow
      title={title}
      detail={detail}
      value={shown[name]}
      disabled={!online}
      onChange={(on) => change.mutate({ [name]: on })}
    />
  );

  return (
    <>
      <Rows>
        {row('outageEmail', t`Outages by e-mail`, outages)}
        {sms === 'ready' && row('outageSms', t`Outages by SMS`, outages)}
        {row('overdueEmail', t`Late bills by e-mail`, debts)}
        {sms === 'ready' && row('overdueSms', t`Late bills by SMS`, debts)}
        {sms === 'no_mobile' && (
          <Row
            title={t`Get them by SMS too`}
            detail={t`Confirm a mobile number. An SMS arrives even with no internet.`}
            onPress={() => router.push('/contact')}
          />
        )}
      </Rows>
      <Failure error={change.error} />
    </>
  );
}

export function AlertSwitchRows(): ReactNode {
  const settings = useAlertSettings();
  return settings.data ? <Switches {...settings.data} /> : <Unloaded query={settings} />;
}
