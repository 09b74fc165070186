import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { Fragment, type ReactNode, useState } from 'react';

import { useHome } from '../../api/home';
import { useUnlinkUnit } from '../../api/units';
import type { Change } from '../../api/use-change';
import { Button } from '../../ui/button';
import { Card, Section } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Loaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { goBack } from '../../ui/screen-frame';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { FamilyAccess } from '../family/family-access';
import { SupplyBadge } from '../home/supply-badge';
import { useUnitWords } from './current-unit';
import { NicknameForm } from './nickname-form';
import { NotLinked } from './not-linked';

function Identity({ unit }: { unit: HomeUnit }): ReactNode {
  const { nameAndNumber, place } = useUnitWords()(unit);
  return (
    <Card>
      <SupplyBadge status={unit.supplyStatus} />
      <Text variant="heading">{nameAndNumber}</Text>
      <Text colour="muted">{place}</Text>
    </Card>
  );
}

function UnlinkButton({ unit, unlink }: { unit: HomeUnit; unlink: Change }): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const { action, ...question } =
    unit.role === 'holder'
      ? {
          action: t`Unlink this unit`,
          title: t`Unlink this unit?`,
          detail: t`It leaves your app, and the people you invited lose their access. The supply and the bills go on as before.`,
          label: t`Yes, unlink`,
        }
      : {
          action: t`Leave this unit`,
          title: t`Leave this unit?`,
          detail: t`You stop seeing its bills and alerts. To return, you will need a new invitation.`,
          label: t`Yes, leave`,
        };
  const onSuccess = (): void => {
    toast(t`The unit left your app`);
    goBack();
  };

  return (
    <>
      <Button variant="danger" icon={Unlink} label={action} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          {...question}
          mutation={unlink}
          onConfirm={() => unlink.mutate(undefined, { onSuccess })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function UnitSettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const home = useHome();
  // Held here because its button disappears with the unit, before the change has ended.
  const unlink = useUnlinkUnit(id);

  function renderUnit(unit: HomeUnit | undefined): ReactNode {
    if (!unit) return <NotLinked />;
    return (
      <Fragment key={unit.id}>
        <Identity unit={unit} />
        <NicknameForm unit={unit} />
        <Section title={t`Family access`}>
          <FamilyAccess unit={unit} />
        </Section>
        <UnlinkButton unit={unit} unlink={unlink} />
      </Fragment>
    );
  }

  return (
    <Screen title={t`Unit settings`}>
      <Loaded query={home}>
        {({ units }) => renderUnit(units.find((unit) => unit.id === id))}
      </Loaded>
    </Screen>
  );
}
