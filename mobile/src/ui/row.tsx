import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Glyph, Icon, IconTile } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import type { Tone } from './theme';

/** From this text size, the words need the icon's room. */
const NO_ICON_FROM_SCALE = 1.6;

interface RowProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  tone?: Tone;
  /** A figure at the row's end. */
  value?: string;
  /** Goes under the words: a badge, for instance. */
  children?: ReactNode;
  onPress?: () => void;
}

/** A line of a list, which a screen reader hears as one sentence. */
export function Row({ title, detail, icon, tone, value, children, onPress }: RowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <>
      {icon && fontScale < NO_ICON_FROM_SCALE && <IconTile glyph={icon} tone={tone} />}
      <View style={styles.spread}>
        <View style={styles.words}>
          <Text variant={onPress ? 'strong' : 'body'}>{title}</Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
          {children}
        </View>
        {value !== undefined && <Text variant="strong">{value}</Text>}
      </View>
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon glyph={ChevronRight} colour="muted" />
    </Tappable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  spread: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 2 },
});
