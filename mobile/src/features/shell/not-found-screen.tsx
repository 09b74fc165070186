import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Page not found`}>
      <EmptyState
        icon={Compass}
        title={t`This address leads nowhere`}
        detail={t`The link may be incomplete or old.`}
      >
        <Button label={t`Go to Home`} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
