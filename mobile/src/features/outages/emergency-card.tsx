import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { EmergencyCallButton } from './emergency-call-button';

/** For the screens that stand in the way of a report. */
export function EmergencyCard(): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Text variant="strong">{t`No power, or a fallen wire?`}</Text>
      <Text colour="muted">{t`Do not wait for the app. We answer day and night.`}</Text>
      <EmergencyCallButton />
    </Card>
  );
}
