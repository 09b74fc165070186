import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Text } from './text';
import { useColours } from './theme';

export interface Step {
  title: string;
  /** When it happened. A step without it is still to come. */
  detail?: string;
}

export function Timeline({ steps }: { steps: readonly Step[] }): ReactNode {
  const colours = useColours();
  return (
    <Card role="list" style={styles.timeline}>
      {steps.map(({ title, detail }, index) => {
        const reached = detail !== undefined;
        const next = steps[index + 1];
        const dot = reached
          ? { backgroundColor: colours.brand }
          : { borderWidth: 2, borderColor: colours.outline };
        return (
          <View key={index} role="listitem" accessible style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.dot, dot]} />
              {next && (
                <View
                  style={[
                    styles.line,
                    { backgroundColor: next.detail ? colours.brand : colours.line },
                  ]}
                />
              )}
            </View>
            <View style={[styles.words, next && styles.spaced]}>
              <Text variant={reached ? 'strong' : 'body'} colour={reached ? 'text' : 'muted'}>
                {title}
              </Text>
              {reached && <Text variant="caption">{detail}</Text>}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: 0 },
  step: { flexDirection: 'row', gap: 16 },
  rail: { alignItems: 'center', top: 4 },
  dot: { width: 14, height: 14, borderRadius: 7 },
  line: { flex: 1, width: 2 },
  words: { flex: 1 },
  spaced: { paddingBottom: 12 },
});
