import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type Colours, useColours } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  colour?: keyof Colours;
  centred?: boolean;
}

const HEADING_LEVELS: Partial<Record<keyof typeof variants, number>> = { title: 1, heading: 2 };

/** A figure is large already. Any larger, an amount would break in two on a small phone. */
const MAX_FIGURE_SCALE = 1.2;

export function Text({ variant = 'body', colour, centred, style, ...props }: TextProps): ReactNode {
  const color = useColours()[colour ?? (variant === 'caption' ? 'muted' : 'text')];
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={variant === 'figure' ? MAX_FIGURE_SCALE : undefined}
      style={[
        variants[variant],
        { color, flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  /** The one figure that answers the screen's question. */
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5, marginBottom: 4 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 20 },
});
