import { useLingui } from '@lingui/react/macro';
import type { IssuedBill } from '@minha-luz/core/api/bills';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import {
  consumptionHistory,
  kwhIn,
  percentOverLastYear,
} from '@minha-luz/core/rules/consumption-history';
import { addMonths } from '@minha-luz/core/time/days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { capitalise, useTime } from '../../ui/use-time';
import { ConsumptionChart } from './consumption-chart';

function MonthSummary({ bills, month }: { bills: IssuedBill[]; month: string }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const kwh = kwhIn(bills, month);

  function comparison(): string {
    const yearAgo = time.monthAndYear(addMonths(month, -12));
    const change = percentOverLastYear(bills, month);
    if (change === null) return t`No comparison with ${yearAgo}`;
    if (change === 0) return t`About the same as in ${yearAgo}`;
    const percent = formatInteger(Math.abs(change));
    return change > 0
      ? t`${percent}% more than in ${yearAgo}`
      : t`${percent}% less than in ${yearAgo}`;
  }

  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <Text colour="muted" style={styles.month}>
        {capitalise(time.monthAndYear(month))}
      </Text>
      <Text variant="figure">{kwh === null ? t`No bill` : `${formatInteger(kwh)} kWh`}</Text>
      <Text variant="caption">{comparison()}</Text>
    </View>
  );
}

interface ConsumptionCardProps {
  bills: IssuedBill[];
  lastMonth: string;
}

export function ConsumptionCard({ bills, lastMonth }: ConsumptionCardProps): ReactNode {
  const { t } = useLingui();
  const [chosen, choose] = useState(lastMonth);
  const history = consumptionHistory(bills, lastMonth);
  // A bar is too thin for some thumbs, and out of a keyboard's reach.
  const steps = [
    { label: t`Month before`, glyph: ChevronLeft, to: addMonths(chosen, -1) },
    { label: t`Month after`, glyph: ChevronRight, to: addMonths(chosen, 1) },
  ];
  return (
    <Card>
      <MonthSummary bills={bills} month={chosen} />
      <View style={styles.steps}>
        {steps.map(({ label, glyph, to }) => (
          <Tappable
            key={label}
            aria-label={label}
            disabled={!history.some(({ month }) => month === to)}
            onPress={() => choose(to)}
            style={styles.step}
          >
            <Icon glyph={glyph} colour="brand" size={24} />
          </Tappable>
        ))}
      </View>
      <ConsumptionChart history={history} chosen={chosen} onChoose={choose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8 },
  month: { marginRight: 84 },
  steps: { position: 'absolute', top: 4, right: 4, flexDirection: 'row' },
  step: { alignItems: 'center', justifyContent: 'center' },
});
