import { type ComponentType, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Colours, RADIUS, type Tone, useColours, useTone } from './theme';

/** One of Lucide's line icons. */
export type Glyph = ComponentType<{ size?: number; color?: string }>;

interface IconProps {
  glyph: Glyph;
  colour?: keyof Colours;
  size?: number;
}

/** An icon only ever accompanies words, so screen readers skip it. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  colour = 'text',
  size = 22,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing size={size} color={useColours()[colour]} />
    </View>
  );
});

export function IconTile({
  glyph,
  tone = 'brand',
  size = 44,
}: {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: useTone(tone).tint }]}>
      <Icon glyph={glyph} colour={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
