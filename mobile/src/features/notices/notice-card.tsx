import type { NoticeType, PushMessage } from '@minha-luz/core/api/notices';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/card';
import { type Glyph, Icon, IconTile } from '../../ui/icon';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useTime } from '../../ui/use-time';
import { useOpenNotice } from './use-open-notice';

const LOOKS: Record<NoticeType, { icon: Glyph; tone: Tone }> = {
  outage: { icon: ZapOff, tone: 'warning' },
  cause: { icon: ZapOff, tone: 'warning' },
  estimate: { icon: Clock, tone: 'warning' },
  restored: { icon: Zap, tone: 'brand' },
  scheduled: { icon: CalendarClock, tone: 'warning' },
  cancelled: { icon: CalendarX, tone: 'muted' },
  overdue: { icon: ReceiptText, tone: 'danger' },
  cutNotice: { icon: TriangleAlert, tone: 'danger' },
  protocol: { icon: ClipboardList, tone: 'brand' },
};

export function NoticeCard({ notification, data }: PushMessage): ReactNode {
  const time = useTime();
  const openNotice = useOpenNotice();
  const { icon, tone } = LOOKS[data.type];
  return (
    <Tappable onPress={() => openNotice(data)}>
      <Card>
        <View style={styles.heading}>
          <IconTile glyph={icon} tone={data.elsewhere ? 'muted' : tone} />
          <View style={styles.title}>
            <Text variant="strong">{notification.title}</Text>
            <Text variant="caption">{time.moment(data.createdAt)}</Text>
          </View>
          <Icon glyph={ChevronRight} colour="muted" />
        </View>
        <Text>{notification.body}</Text>
      </Card>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
