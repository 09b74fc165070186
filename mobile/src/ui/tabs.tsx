import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, useColours } from './theme';

interface TabsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between a few views of one screen. */
export function Tabs<Value>({ label, options, value, onChange }: TabsProps<Value>): ReactNode {
  const colours = useColours();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.tabs, { backgroundColor: colours.mutedTint }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, selected && { backgroundColor: colours.brand }]}
          >
            <Text variant="label" colour={selected ? 'onBrand' : 'muted'} centred>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
});
