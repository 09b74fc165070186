import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Lock from 'lucide-react-native/icons/lock';
import { Fragment, type ReactNode } from 'react';

import { useHome } from '../../api/home';
import { IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Unloaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { LinkPrompt } from '../home/link-prompt';
import { useCurrentUnit, useUnitWords } from './current-unit';

interface UnitScreenProps {
  title: string;
  topLevel?: boolean;
  /** For a change to the contract. A relative gets an explanation instead. */
  holderOnly?: boolean;
  /** What an account with no units sees, if not the prompt to link one. */
  withoutUnit?: ReactNode;
  children: (unit: HomeUnit) => ReactNode;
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
  const unit = useCurrentUnit();
  const wordsOf = useUnitWords();

  function renderContent(): ReactNode {
    if (!home.data) return <Unloaded query={home} />;
    if (!unit) return withoutUnit;
    if (holderOnly && unit.role !== 'holder') {
      const detail = t`You were invited to follow this unit. Ask its holder to make this request.`;
      return <EmptyState icon={Lock} tone="muted" title={t`Only for the holder`} detail={detail} />;
    }
    return <Fragment key={unit.id}>{children(unit)}</Fragment>;
  }

  const action = home.data && home.data.units.length > 1 && (
    <IconButton
      label={t`Switch unit`}
      icon={ArrowLeftRight}
      colour="brand"
      onPress={() => router.push('/units')}
    />
  );
  return (
    <Screen {...frame} subtitle={unit && wordsOf(unit).nameAndNumber} action={action}>
      {renderContent()}
    </Screen>
  );
}
