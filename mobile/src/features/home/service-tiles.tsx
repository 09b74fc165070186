import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Contact from 'lucide-react-native/icons/contact';
import Gauge from 'lucide-react-native/icons/gauge';
import House from 'lucide-react-native/icons/house';
import LampFloor from 'lucide-react-native/icons/lamp-floor';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UsersRound from 'lucide-react-native/icons/users-round';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Section } from '../../ui/card';
import { type Glyph, Icon } from '../../ui/icon';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { RADIUS, useColours } from '../../ui/theme';

interface Service {
  href: string;
  label: MessageDescriptor;
  icon: Glyph;
}

const GROUPS: { title: MessageDescriptor; services: Service[] }[] = [
  {
    title: msg`Bills and consumption`,
    services: [
      { href: '/bills', label: msg({ message: 'Debts', context: 'tile' }), icon: ReceiptText },
      { href: '/bills/history', label: msg`History`, icon: ChartColumn },
      { href: '/self-reading', label: msg`Self-reading`, icon: Gauge },
      { href: '/reconnection', label: msg`Reconnection`, icon: PlugZap },
      { href: '/due-date', label: msg`Due date`, icon: CalendarDays },
      { href: '/digital-bill', label: msg`Digital bill`, icon: Mail },
      {
        href: '/bills/check',
        label: msg({ message: 'Is this bill real?', context: 'tile' }),
        icon: ShieldCheck,
      },
      { href: '/simulator', label: msg`Appliance simulator`, icon: Calculator },
    ],
  },
  {
    title: msg`Customer service`,
    services: [
      { href: '/centres', label: msg`Service centres`, icon: MapPin },
      { href: '/lighting', label: msg`Public lighting`, icon: LampFloor },
      { href: '/ombudsman', label: msg`Ombudsman`, icon: Megaphone },
      { href: '/shutdowns', label: msg`Shutdowns`, icon: ZapOff },
      { href: '/protocols', label: msg`Protocols`, icon: ClipboardList },
      { href: '/safety', label: msg`Fallen wire`, icon: TriangleAlert },
    ],
  },
  {
    title: msg`Units and people`,
    services: [
      { href: '/units', label: msg`My units`, icon: House },
      { href: '/family', label: msg`Family access`, icon: UsersRound },
      { href: '/contact', label: msg`Contact data`, icon: Contact },
    ],
  },
];

/** Wide enough for the longest word, at the customer's text size. */
const MIN_TILE_WIDTH = 112;

/** Most of Home's views are here, and neither a read nor a change of focus alters them. */
export const ServiceTiles = memo(function ServiceTiles(): ReactNode {
  const { t } = useLingui();
  const ground = {
    backgroundColor: useColours().card,
    minWidth: MIN_TILE_WIDTH * useWindowDimensions().fontScale,
  };
  return GROUPS.map(({ title, services }) => (
    <Section key={title.id} title={t(title)}>
      <View style={styles.grid}>
        {services.map(({ href, label, icon }) => (
          <Tappable key={href} onPress={() => router.push(href)} style={[styles.tile, ground]}>
            <Icon glyph={icon} colour="brand" size={24} />
            <Text variant="label" style={styles.label}>
              {t(label)}
            </Text>
          </Tappable>
        ))}
      </View>
    </Section>
  ));
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 92,
    justifyContent: 'space-between',
    gap: 8,
    padding: 12,
    paddingRight: 4,
    borderRadius: RADIUS.card,
  },
  label: { fontSize: 13, fontWeight: '500' },
});
