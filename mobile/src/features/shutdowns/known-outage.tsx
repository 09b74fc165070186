import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { activeShutdown } from '@minha-luz/core/rules/shutdowns';

import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { FollowButton } from '../notices/follow-button';
import { ShutdownHeadline } from './shutdown-headline';

/** The shutdown that the utility already names for this unit. It never stands in a report's way. */
export function KnownOutage({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const shutdown = activeShutdown(unit);
  if (!shutdown) return null;
  return (
    <Card>
      <Text variant="heading">
        {shutdown.kind === 'emergency'
          ? t`We already know about this outage`
          : t`A scheduled shutdown is under way here`}
      </Text>
      <ShutdownHeadline shutdown={shutdown} />
      <ButtonRow>
        <FollowButton shutdownId={shutdown.id} />
        <Button
          variant="tinted"
          label={t`See details`}
          onPress={() => router.push(`/shutdowns/${shutdown.id}`)}
        />
      </ButtonRow>
      <Text variant="caption">{t`You can still report it, above all if you saw any danger.`}</Text>
    </Card>
  );
}
