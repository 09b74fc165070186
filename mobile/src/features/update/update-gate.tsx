import { useLingui } from '@lingui/react/macro';
import { isOlderThan } from '@minha-luz/core/rules/app-version';
import Constants from 'expo-constants';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';

import { useMinimumVersion } from '../../api/update';
import { updateApp } from '../../device/app-update';
import { useOnline } from '../../device/connection';
import { useProfile } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { EmergencyCard } from '../outages/emergency-card';

/** It never waits for the network: until the server says otherwise, this version will do. */
export function useNeedsUpdate(): boolean {
  const minimum = useMinimumVersion();
  const version = Constants.expoConfig?.version;
  return minimum !== undefined && version !== undefined && isOlderThan(version, minimum);
}

function UpdateScreen(): ReactNode {
  const { t } = useLingui();
  const { app, name } = useProfile();
  const online = useOnline();
  return (
    <Screen topLevel title={app.name} subtitle={name}>
      <EmptyState
        icon={CircleArrowUp}
        title={t`Update the app to continue`}
        detail={t`This version no longer works. Your account, bills and protocols are kept.`}
      >
        <Button label={t`Update now`} disabled={!online} onPress={() => void updateApp(app)} />
      </EmptyState>
      <EmergencyCard />
    </Screen>
  );
}

export function UpdateGate({ children }: { children: ReactNode }): ReactNode {
  return useNeedsUpdate() ? <UpdateScreen /> : children;
}
