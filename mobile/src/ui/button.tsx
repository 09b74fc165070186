import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { type Colours, RADIUS, useColours } from './theme';

const VARIANTS = {
  primary: { ink: 'onBrand', fill: 'brand' },
  tinted: { ink: 'brand', fill: 'brandTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
  plain: { ink: 'brand', fill: undefined },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
}: ButtonProps): ReactNode {
  const colours = useColours();
  const { ink, fill } = VARIANTS[variant];
  return (
    <Tappable
      // Not disabled while busy, since that would drop the keyboard's focus.
      onPress={() => busy || onPress()}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, fill && { backgroundColor: colours[fill] }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[ink]} />
      ) : (
        icon && <Icon glyph={icon} colour={ink} size={20} />
      )}
      <Text variant="strong" colour={ink} centred>
        {label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps {
  label: string;
  icon: Glyph;
  onPress: () => void;
  colour?: keyof Colours;
}

export function IconButton({ label, icon, onPress, colour }: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.iconButton}>
      <Icon glyph={icon} colour={colour} size={24} />
    </Tappable>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
