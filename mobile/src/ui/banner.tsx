import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';
import { RADIUS, type Tone, useTone } from './theme';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Has a screen reader say it as soon as it appears. */
  announced?: boolean;
  onPress?: () => void;
}

/** Something the customer should know before going on. */
export function Banner({ tone, title, detail, icon, announced, onPress }: BannerProps): ReactNode {
  useAnnouncement(announced ? title : undefined);
  const style = [styles.banner, { backgroundColor: useTone(tone).tint }];
  const content = (
    <>
      <Icon
        glyph={icon ?? (tone === 'danger' || tone === 'warning' ? TriangleAlert : Info)}
        colour={tone}
      />
      <View style={styles.words}>
        <Text variant="strong" colour={tone}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" colour={tone}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Tappable onPress={() => onPress()} style={style}>
      {content}
      <Icon glyph={ChevronRight} colour={tone} />
    </Tappable>
  ) : (
    <View accessible {...(announced && { role: 'alert', 'aria-live': 'polite' })} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
