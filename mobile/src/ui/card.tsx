import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { Text } from './text';
import { RADIUS, useColours } from './theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.card, { backgroundColor: useColours().card }, style]} {...props} />;
}

function useDivider(): ViewStyle {
  return { borderTopWidth: 1, borderColor: useColours().line };
}

/** A card of rows, with a line between each two. */
export function Rows({ children }: { children: ReactNode }): ReactNode {
  const divider = useDivider();
  return (
    <Card style={styles.rows}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && divider}>{row}</View>
      ))}
    </Card>
  );
}

interface RowsSliceProps {
  first: boolean;
  last: boolean;
  children: ReactNode;
}

/** One row's part of such a card, for a list too long to draw whole. */
export function RowsSlice({ first, last, children }: RowsSliceProps): ReactNode {
  const divider = useDivider();
  return (
    <Card style={[styles.rows, !first && styles.openTop, !last && styles.openBottom]}>
      <View style={!first && divider}>{children}</View>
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
  openTop: { paddingTop: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { paddingBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  section: { gap: 12, marginTop: 4 },
});
