import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { type Glyph, IconTile } from './icon';
import { Text } from './text';
import type { Tone } from './theme';

interface EmptyStateProps {
  icon: Glyph;
  tone?: Tone;
  title: string;
  detail: string;
  /** What to do next: buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, detail, children }: EmptyStateProps): ReactNode {
  return (
    <Card>
      <View style={styles.message}>
        <IconTile glyph={icon} tone={tone} size={56} />
        <Text variant="heading" centred>
          {title}
        </Text>
        <Text colour="muted" centred>
          {detail}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 8, paddingVertical: 12 },
});
