import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useState } from 'react';

import { useOnline } from '../../device/connection';
import { LanguageProvider } from '../../locales/language';
import { useProfile, useSession } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { EmergencyCard } from '../outages/emergency-card';

/** What Expo calls the failure to download a screen's code, which only the web app does. */
const CODE_NOT_LOADED = 'AsyncRequireError';

function RetryButton({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  const { queryClient } = useSession();
  const online = useOnline();
  const [busy, setBusy] = useState(false);

  // React remembers a failed download, and a new release renames the files: both need a new page.
  if (error.name === CODE_NOT_LOADED)
    return <Button label={t`Try again`} disabled={!online} onPress={() => location.reload()} />;

  // The same cached data would break the screen in the same way.
  const refreshAndRetry = async (): Promise<void> => {
    setBusy(true);
    await queryClient.refetchQueries({ predicate: ({ options }) => !!options.queryFn });
    setBusy(false);
    await retry();
  };
  return <Button label={t`Try again`} busy={busy} onPress={() => void refreshAndRetry()} />;
}

/** Stands in for a screen that threw, or whose code did not load. The navigation goes on working. */
export function BrokenScreen({
  topLevel,
  ...failure
}: ErrorBoundaryProps & { topLevel?: boolean }): ReactNode {
  const { t } = useLingui();
  const { app, name } = useProfile();
  const detail = useOnline()
    ? t`Your account, bills and protocols are safe.`
    : t`Try again when the connection returns.`;
  return (
    <Screen topLevel={topLevel} title={app.name} subtitle={name}>
      <EmptyState
        icon={CloudOff}
        tone="muted"
        title={t`We could not open this screen`}
        detail={detail}
      >
        <RetryButton {...failure} />
      </EmptyState>
      <EmergencyCard />
    </Screen>
  );
}

/** The same, when it is the layout around every screen that threw. */
export function BrokenApp(failure: ErrorBoundaryProps): ReactNode {
  return (
    <LanguageProvider>
      <BrokenScreen topLevel {...failure} />
    </LanguageProvider>
  );
}
