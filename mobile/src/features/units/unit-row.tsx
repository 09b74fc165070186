import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { totalOwed, urgencyOf } from '@minha-luz/core/rules/unit-urgency';
import { formatDay } from '@minha-luz/core/time/days';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/badge';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { goBack } from '../../ui/screen-frame';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';
import { SupplyBadge } from '../home/supply-badge';
import { useChooseUnit, useUnitWords } from './current-unit';

interface UnitRowProps {
  unit: HomeUnit;
  today: string;
  current: boolean;
}

function Badges({ unit, today, current }: UnitRowProps): ReactNode {
  const { t } = useLingui();
  const cutDay = formatDay(unit.cutNoticeDate ?? '');
  return (
    <View style={styles.badges}>
      <SupplyBadge status={unit.supplyStatus} />
      {urgencyOf(unit, today) === 'cutNotice' && (
        <Badge tone="danger" icon={CalendarClock} label={t`Cut notice: ${cutDay}`} />
      )}
      {totalOwed([unit], today).overdueCents > 0 && (
        <Badge tone="danger" icon={TriangleAlert} label={t`Overdue bill`} />
      )}
      {current && <Badge tone="muted" icon={CircleCheck} label={t`Selected`} />}
    </View>
  );
}

/** Memoised, so that typing in the search draws only the rows that come and go. */
export const UnitRow = memo(function UnitRow(props: UnitRowProps): ReactNode {
  const { unit, today, current } = props;
  const { t } = useLingui();
  const { brand, card } = useColours();
  const chooseUnit = useChooseUnit();
  const { name, place } = useUnitWords()(unit);
  const { owedCents } = totalOwed([unit], today);
  const choose = (): void => {
    chooseUnit(unit.id);
    goBack();
  };

  return (
    <Card style={[styles.card, { borderColor: current ? brand : card }]}>
      <Tappable onPress={choose} style={styles.choice}>
        <View style={styles.heading}>
          <Text variant="strong">{name}</Text>
          {owedCents > 0 && <Text variant="strong">{formatMoney(owedCents)}</Text>}
        </View>
        <Text variant="caption">{place}</Text>
        <Badges {...props} />
      </Tappable>
      <IconButton
        label={t`Settings of ${name}`}
        icon={Settings}
        colour="muted"
        onPress={() => router.push(`/units/${unit.id}`)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: 0, padding: 0, borderWidth: 2 },
  choice: { flex: 1, gap: 2, padding: 13, paddingRight: 0 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
});
