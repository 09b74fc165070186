import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Text } from './text';
import { RADIUS, useColours } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.card, { backgroundColor: useColours().card }, style]} {...props} />;
}

/** A card of rows, with a line between each two. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  const divider = { borderTopWidth: 1, borderColor: useColours().line };
  return (
    <Card style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && divider}>{row}</View>
      ))}
    </Card>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="heading">{title}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: 16, gap: 8 },
  rows: { paddingVertical: 4, gap: 0 },
  section: { gap: 12, marginTop: 4 },
});
