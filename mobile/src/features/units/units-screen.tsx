import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { municipalityName } from '@minha-luz/core/profile';
import { createNameSearch } from '@minha-luz/core/rules/name-search';
import { sortByUrgency, totalOwed } from '@minha-luz/core/rules/unit-urgency';
import { router } from 'expo-router';
import HousePlus from 'lucide-react-native/icons/house-plus';
import { type ReactNode, useMemo, useState } from 'react';

import { useHome } from '../../api/home';
import { useProfile } from '../../runtime/runtime';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { TextBox } from '../../ui/form/text-box';
import { Loaded } from '../../ui/loaded';
import { ListScreen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { ExportBillsButton } from '../bills/export-bills-button';
import { LinkPrompt } from '../home/link-prompt';
import { useCurrentUnit } from './current-unit';
import { UnitRow } from './unit-row';

/** Fewer than this are all on screen at once. */
const SEARCH_FROM = 4;

function useMatchingUnits(units: HomeUnit[] | undefined, typed: string, today: string): HomeUnit[] {
  const profile = useProfile();
  const search = useMemo(
    () =>
      createNameSearch(units ?? [], ({ id, nickname, address, municipalityId }) =>
        [nickname, address, municipalityName(profile, municipalityId), id.padStart(15, '0')].join(
          ' ',
        ),
      ),
    [units, profile],
  );
  return useMemo(() => sortByUrgency(search(typed), today), [search, typed, today]);
}

function TotalCard({ units, today }: { units: HomeUnit[]; today: string }): ReactNode {
  const { t } = useLingui();
  const { owedCents, overdueCents } = totalOwed(units, today);
  const overdue = formatMoney(overdueCents);
  return (
    <Card>
      <Text colour="muted">{t`Total owed`}</Text>
      <Text variant="figure">{formatMoney(owedCents)}</Text>
      {overdueCents > 0 && (
        <Text variant="strong" colour="danger">{t`${overdue} of it is overdue`}</Text>
      )}
      <ButtonRow>
        <Button
          variant="tinted"
          icon={HousePlus}
          label={t`Link a unit`}
          onPress={() => router.push('/units/link')}
        />
        <ExportBillsButton />
      </ButtonRow>
    </Card>
  );
}

export function UnitsScreen(): ReactNode {
  const { t } = useLingui();
  const { today } = useTime();
  const home = useHome();
  const current = useCurrentUnit();
  const [typed, setTyped] = useState('');
  const matching = useMatchingUnits(home.data?.units, typed, today);
  const count = home.data?.units.length ?? 0;

  function renderHeader(units: HomeUnit[]): ReactNode {
    if (count === 0) return <LinkPrompt />;
    return (
      <>
        {/* It gives way while searching, so that the results show above the keyboard. */}
        {typed === '' && <TotalCard units={units} today={today} />}
        {(count >= SEARCH_FROM || typed !== '') && (
          <TextBox
            kind="search"
            label={t`Search units`}
            placeholder={t`Nickname, address or number`}
            value={typed}
            onChangeText={setTyped}
          />
        )}
        {matching.length === 0 && (
          <Text role="status" colour="muted">{t`No unit matches. Try fewer words.`}</Text>
        )}
      </>
    );
  }

  return (
    <ListScreen
      title={t`My units`}
      subtitle={count > 1 ? t`${count} units, most urgent first` : undefined}
      items={matching}
      keyOf={({ id }) => id}
      renderItem={(unit) => (
        <UnitRow unit={unit} today={today} current={count > 1 && unit.id === current?.id} />
      )}
    >
      <Loaded query={home}>{({ units }) => renderHeader(units)}</Loaded>
    </ListScreen>
  );
}
