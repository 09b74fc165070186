import { formatMoney } from '@minha-luz/core/formats/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../ui/text';
import { useColours } from '../../ui/theme';

interface ChangeChartProps {
  bars: { name: string; detail?: string; amountCents: number }[];
}

/** Bars from a common zero, largest first: rises go to the right, and savings to the left. */
export function ChangeChart({ bars }: ChangeChartProps): ReactNode {
  const colours = useColours();
  const amounts = bars.map(({ amountCents }) => amountCents);
  const lowest = Math.min(0, ...amounts);
  const range = Math.max(0, ...amounts) - lowest;
  const lengthOf = (cents: number): `${number}%` => `${(100 * Math.abs(cents)) / range}%`;
  const barOf = (cents: number): ViewStyle => ({
    left: lengthOf(Math.min(0, cents) - lowest),
    width: lengthOf(cents),
    backgroundColor: cents > 0 ? colours.danger : colours.brand,
  });
  const zero = { left: lengthOf(lowest), backgroundColor: colours.outline };

  const largestFirst = [...bars].sort((a, b) => Math.abs(b.amountCents) - Math.abs(a.amountCents));
  return largestFirst.map(({ name, detail, amountCents }) => (
    <View key={name} accessible style={[styles.part, { borderColor: colours.line }]}>
      <View style={styles.words}>
        <Text>{name}</Text>
        <Text variant={amountCents === 0 ? 'caption' : 'strong'}>
          {(amountCents > 0 ? '+' : '') + formatMoney(amountCents)}
        </Text>
      </View>
      {detail !== undefined && <Text variant="caption">{detail}</Text>}
      {amountCents !== 0 && (
        <View style={styles.plot}>
          <View style={[styles.bar, barOf(amountCents)]} />
          <View style={[styles.zero, zero]} />
        </View>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  part: { paddingTop: 8, borderTopWidth: 1 },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  plot: { marginTop: 4 },
  bar: { height: 8, marginVertical: 4, borderRadius: 2 },
  zero: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 },
});
