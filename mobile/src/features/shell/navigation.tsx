import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useSegments } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useProfile } from '../../runtime/runtime';
import { type Glyph, Icon, IconTile } from '../../ui/icon';
import { Logo } from '../../ui/logo';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { RADIUS, useColours, useWide } from '../../ui/theme';
import { useNeedsUpdate } from '../update/update-gate';

interface Destination {
  /** The first segment of the addresses that belong to it. */
  segment: string;
  label: MessageDescriptor;
  icon: Glyph;
}

const HOME: Destination = { segment: '', label: msg`Home`, icon: House };

const DESTINATIONS: Destination[] = [
  HOME,
  { segment: 'bills', label: msg`Bills`, icon: ReceiptText },
  { segment: 'shutdowns', label: msg`Shutdowns`, icon: ZapOff },
  { segment: 'protocols', label: msg`Protocols`, icon: ClipboardList },
  { segment: 'settings', label: msg`Settings`, icon: Settings },
];

const SIDE_WIDTH = 240;
const SIDE_PADDING = 12;

/** Welcome and signing in, which go without the navigation. */
const ENTRANCE_GROUP = '(entrance)';

/** Home stays at the bottom of the one stack, so that going back always ends there. */
function goTo({ segment }: Destination): void {
  router.dismissTo('/');
  if (segment !== '') router.push(`/${segment}`);
}

const Item = memo(function Item({
  destination,
  current,
}: {
  destination: Destination;
  current: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { brandTint } = useColours();
  const wide = useWide();
  const colour = current ? 'brand' : 'muted';
  return (
    <Tappable
      role="tab"
      aria-selected={current}
      onPress={() => goTo(destination)}
      style={wide ? [styles.sideItem, current && { backgroundColor: brandTint }] : styles.barItem}
    >
      <Icon glyph={destination.icon} colour={colour} />
      <Text
        colour={colour}
        maxFontSizeMultiplier={1.1}
        numberOfLines={1}
        style={[!wide && styles.barLabel, current && styles.current]}
      >
        {t(destination.label)}
      </Text>
    </Tappable>
  );
});

/** A bar under the screen on a phone, and a column beside it where there is room. */
export function Navigation(): ReactNode {
  const colours = useColours();
  const wide = useWide();
  const { top, bottom, left } = useSafeAreaInsets();
  const { app } = useProfile();
  const segments: string[] = useSegments();
  const needsUpdate = useNeedsUpdate();
  if (needsUpdate || segments.includes(ENTRANCE_GROUP)) return <View style={{ height: bottom }} />;

  const first = segments.find((segment) => !segment.startsWith('('));
  const current = DESTINATIONS.find(({ segment }) => segment === first) ?? HOME;
  const ground = {
    backgroundColor: colours.card,
    borderColor: colours.line,
    paddingBottom: bottom,
  };
  const clear = {
    width: SIDE_WIDTH + left,
    paddingTop: SIDE_PADDING + top,
    paddingLeft: SIDE_PADDING + left,
  };
  return (
    <View role="navigation" style={[wide ? [styles.side, clear] : styles.bar, ground]}>
      {wide && (
        <View style={styles.brand}>
          <IconTile glyph={Logo} />
          <Text variant="strong">{app.name}</Text>
        </View>
      )}
      <View role="tablist" style={!wide && styles.barItems}>
        {DESTINATIONS.map((destination) => (
          <Item
            key={destination.segment}
            destination={destination}
            current={destination === current}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barItems: { flexDirection: 'row' },
  barItem: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
  barLabel: { fontSize: 12, lineHeight: 16 },
  current: { fontWeight: '700' },
  side: { paddingRight: SIDE_PADDING, borderRightWidth: 1 },
  sideItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 16 },
});
