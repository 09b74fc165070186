import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../runtime/runtime';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Logo } from '../../ui/logo';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { useUnitWords } from '../units/current-unit';
import { SupplyBadge } from './supply-badge';

export function BrandBanner(): ReactNode {
  const profile = useProfile();
  return (
    <View style={styles.banner}>
      <Icon glyph={Logo} colour="onBanner" size={36} />
      <View style={styles.words}>
        <Text variant="title" colour="onBanner">
          {profile.app.name}
        </Text>
        <Text variant="caption" colour="onBanner">
          {profile.name}
        </Text>
      </View>
    </View>
  );
}

export function UnitBanner({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const { name, place } = useUnitWords()(unit);
  return (
    <View style={styles.banner}>
      <Tappable
        accessibilityHint={t`Switch unit`}
        onPress={() => router.push('/units')}
        style={styles.words}
      >
        <View style={styles.line}>
          <View style={styles.name}>
            <Text variant="title" colour="onBanner" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {name}
            </Text>
            <Icon glyph={ChevronDown} colour="onBanner" />
          </View>
          <SupplyBadge outlined status={unit.supplyStatus} />
        </View>
        <Text variant="caption" colour="onBanner" numberOfLines={2} maxFontSizeMultiplier={1.5}>
          {place}
        </Text>
      </Tappable>
      <IconButton
        label={t`Notices`}
        icon={Bell}
        colour="onBanner"
        onPress={() => router.push('/notices')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 16 },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
  name: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
});
