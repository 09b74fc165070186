import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { RADIUS, type Tone, useTone } from './theme';

export interface BadgeProps {
  label: string;
  icon: Glyph;
  tone: Tone;
  /** For a ground that may be the badge's own tint. */
  outlined?: boolean;
}

/** A status, always as a word and an icon. */
export function Badge({ label, icon, tone, outlined }: BadgeProps): ReactNode {
  const { colour, tint } = useTone(tone);
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: tint },
        outlined && { borderWidth: 1, borderColor: colour },
      ]}
    >
      <Icon glyph={icon} colour={tone} size={15} />
      <Text variant="label" colour={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
});
