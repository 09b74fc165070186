import { useLingui } from '@lingui/react/macro';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDarkMode } from '../../runtime/runtime';
import { Text } from '../../ui/text';

interface Band {
  fromUnits: number;
  colour: string;
}

// Each step is further in lightness from the ground, so that the order needs no colour vision.
const LIGHT: Band[] = [
  { fromUnits: 1, colour: '#FAD77E' },
  { fromUnits: 100, colour: '#F29B3C' },
  { fromUnits: 1000, colour: '#D1492A' },
  { fromUnits: 10_000, colour: '#7D1710' },
];

const DARK: Band[] = [
  { fromUnits: 1, colour: '#7A3A1C' },
  { fromUnits: 100, colour: '#C2571F' },
  { fromUnits: 1000, colour: '#F59B38' },
  { fromUnits: 10_000, colour: '#FFE9A8' },
];

export function useBands(): Band[] {
  return useDarkMode() ? DARK : LIGHT;
}

/** An outage whose size the utility does not know yet gets the lightest shade. */
export function shadeOf(bands: Band[], unitsOut: number): string {
  return bands.reduce((reached, band) => (unitsOut >= band.fromUnits ? band : reached)).colour;
}

export function Legend(): ReactNode {
  const { t } = useLingui();
  return (
    <View accessible style={styles.legend}>
      <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.title}>
        {t`Units without power`}
      </Text>
      {useBands().map(({ fromUnits, colour }) => (
        <View key={fromUnits} style={styles.band}>
          <View style={[styles.swatch, { backgroundColor: colour }]} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.2}
          >{`${formatInteger(fromUnits)}+`}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    maxWidth: 360,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
  title: { width: '100%' },
  band: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
