import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import HousePlus from 'lucide-react-native/icons/house-plus';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';

export function LinkPrompt(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={HousePlus}
      title={t`Add your home or business`}
      detail={t`You will need the unit number, which is printed on your electricity bill.`}
    >
      <Button label={t`Link a unit`} onPress={() => router.push('/units/link')} />
    </EmptyState>
  );
}
