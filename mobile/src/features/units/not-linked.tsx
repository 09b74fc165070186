import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function NotLinked(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={Unlink}
      tone="muted"
      title={t`This unit is not in your account`}
      detail={t`It was unlinked, or your access to it has ended.`}
    >
      <Button variant="tinted" label={t`My units`} onPress={() => router.dismissTo('/units')} />
    </EmptyState>
  );
}
