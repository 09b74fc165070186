import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect } from 'react';

import { DraftUnit } from '../../api/drafts';
import { useHome } from '../../api/home';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded, Unloaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { LinkPrompt } from '../home/link-prompt';
import { useChooseUnit, useCurrentUnit, useUnitWords } from './current-unit';
import { NotLinked } from './not-linked';

interface UnitScreenProps {
  title: string;
  topLevel?: boolean;
  /** For a change to the contract. A relative gets an explanation instead. */
  holderOnly?: boolean;
  /** What an account with no units sees, if not the prompt to link one. */
  withoutUnit?: ReactNode;
  children: (unit: HomeUnit) => ReactNode;
}

/** A unit that a link names becomes the current one. It then leaves the address, to allow a switch. */
function useAddressedUnit(): HomeUnit | undefined {
  const { unit: namedId } = useLocalSearchParams<{ unit?: string }>();
  const navigation = useNavigation<{ setParams: (params: { unit: undefined }) => void }>();
  const chooseUnit = useChooseUnit();
  const current = useCurrentUnit();
  const named = useHome().data?.units.find(({ id }) => id === namedId);

  useEffect(() => {
    if (!named) return;
    chooseUnit(named.id);
    navigation.setParams({ unit: undefined });
  }, [named, chooseUnit, navigation]);
  return namedId ? named : current;
}

/** A screen about the current unit, which names it and lets the customer switch to another. */
export function UnitScreen({
  holderOnly,
  withoutUnit = <LinkPrompt />,
  children,
  ...frame
}: UnitScreenProps): ReactNode {
  const { t } = useLingui();
  const home = useHome();
  const unit = useAddressedUnit();
  const wordsOf = useUnitWords();

  function renderContent(): ReactNode {
    if (!home.data) return <Unloaded query={home} />;
    if (home.data.units.length === 0) return withoutUnit;
    // The units on the device may be older than the link.
    if (!unit) return <Loaded query={home}>{() => <NotLinked />}</Loaded>;
    if (holderOnly && unit.role !== 'holder') {
      const detail = t`You were invited to follow this unit. Ask its holder to make this request.`;
      return <EmptyState icon={Lock} tone="muted" title={t`Only for the holder`} detail={detail} />;
    }
    return (
      <DraftUnit key={unit.id} value={unit.id}>
        {children(unit)}
      </DraftUnit>
    );
  }

  const action = unit && home.data && home.data.units.length > 1 && (
    <IconButton
      label={t`Switch unit`}
      icon={ArrowLeftRight}
      colour="brand"
      onPress={() => router.push('/units')}
    />
  );
  return (
    <Screen
      {...frame}
      subject={unit?.id}
      subtitle={unit && wordsOf(unit).nameAndNumber}
      action={action}
    >
      {renderContent()}
    </Screen>
  );
}
