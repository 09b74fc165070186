import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { municipalityName } from '@minha-luz/core/profile';
import { isOver } from '@minha-luz/core/rules/shutdowns';
import type { Shutdown } from '@minha-luz/core/utility/records';
import { router, useLocalSearchParams } from 'expo-router';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';

import { FRESH_MS } from '../../api/cache';
import { useHome } from '../../api/home';
import { isStuck } from '../../api/setbacks';
import { useShutdown, useUnitShutdowns } from '../../api/shutdowns';
import { useProfile } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { FollowButton } from '../notices/follow-button';
import { useCurrentUnit, useUnitWords } from '../units/current-unit';
import { Preparation } from './preparation';
import { RepairTimeline } from './repair-timeline';
import { AffectedBadge, StatusBadge } from './shutdown-badges';
import { ShutdownFacts } from './shutdown-facts';
import { ShutdownHeadline } from './shutdown-headline';
import { StillWithoutPower } from './still-without-power';

/** What a shutdown means to whoever is looking. */
interface Stake {
  /** How many of their units it affects. Undefined if they have none, or if it is not known. */
  affected?: number;
  /** The current unit if it is affected, or else the first that is. */
  unit?: HomeUnit;
  protocolNumber?: string | null;
}

function useStake(id: string): Stake {
  const home = useHome();
  const unitShutdowns = useUnitShutdowns();
  const current = useCurrentUnit();
  const [openedAt] = useState(Date.now);
  const units = home.data?.units ?? [];
  const own = unitShutdowns.data?.shutdowns.find(({ shutdown }) => shutdown.id === id);
  // Home is already on the device, but names no shutdown that is over.
  const affected = units.filter(
    (unit) => unit.shutdowns.some((named) => named.id === id) || own?.unitIds.includes(unit.id),
  );
  // An older answer may be from before this shutdown, so its silence proves nothing.
  const upToDate = [home, unitShutdowns].some(
    (read) => !isStuck(read) && read.dataUpdatedAt >= openedAt - FRESH_MS,
  );
  const known = affected.length > 0 || (units.length > 0 && upToDate);
  return {
    affected: known ? affected.length : undefined,
    unit: affected.find((unit) => unit === current) ?? affected[0],
    protocolNumber: own?.protocolNumber,
  };
}

function LeadingBadge({ status, affected }: Pick<Shutdown, 'status'> & Stake): ReactNode {
  // The utility soon stops naming a restored shutdown, so its silence then proves nothing.
  const unknown = affected === undefined || (affected === 0 && status === 'restored');
  if (unknown || status === 'cancelled') return <StatusBadge status={status} />;
  return <AffectedBadge status={status} affected={affected} />;
}

function Details({ shutdown, stake }: { shutdown: Shutdown; stake: Stake }): ReactNode {
  const { t } = useLingui();
  const { id, kind, status } = shutdown;
  return (
    <>
      <Card>
        <LeadingBadge status={status} affected={stake.affected} />
        <ShutdownHeadline shutdown={shutdown} />
      </Card>
      {status === 'restored' && <StillWithoutPower shutdownId={id} unit={stake.unit} />}
      <ShutdownFacts shutdown={shutdown} />
      {(status === 'active' || status === 'restored') && (
        <RepairTimeline shutdown={shutdown} protocolNumber={stake.protocolNumber} />
      )}
      {!isOver(shutdown) && <FollowButton shutdownId={id} />}
      {status === 'planned' && <Preparation />}
      {kind === 'emergency' && (
        <Button
          variant="danger"
          icon={Phone}
          label={t`Fallen wire? Stay away and call`}
          onPress={() => router.push('/safety')}
        />
      )}
    </>
  );
}

export function ShutdownScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useProfile();
  const wordsOf = useUnitWords();
  const query = useShutdown(id);
  const stake = useStake(id);
  const known = query.data?.shutdown;
  const municipality = known && municipalityName(profile, known.municipalityId);
  return (
    <Screen
      title={known?.kind === 'scheduled' ? t`Scheduled shutdown` : t`Power outage`}
      subtitle={stake.unit ? wordsOf(stake.unit).nameAndNumber : municipality}
    >
      <Loaded query={query}>
        {({ shutdown }) => <Details shutdown={shutdown} stake={stake} />}
      </Loaded>
    </Screen>
  );
}
