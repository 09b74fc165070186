import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from './tappable';
import { Text } from './text';
import { useColours } from './theme';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that it is as easy to hit as any other. */
export function SwitchRow({ title, detail, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const { brand, outline, card } = useColours();
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
      </View>
      <View style={[styles.track, { backgroundColor: value ? brand : outline }]}>
        <View style={[styles.thumb, value && styles.thumbOn, { backgroundColor: card }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  words: { flex: 1, gap: 2 },
  track: { width: 52, padding: 4, borderRadius: 16 },
  thumb: { width: 24, height: 24, borderRadius: 12 },
  thumbOn: { alignSelf: 'flex-end' },
});
