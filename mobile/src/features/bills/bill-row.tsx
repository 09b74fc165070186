import { formatMoney } from '@minha-luz/core/formats/numbers';
import type { Bill } from '@minha-luz/core/utility/records';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { screenOfBill } from '@minha-luz/core/rules/bill-screen';

import { Icon } from '../../ui/icon';
import { Tappable } from '../../ui/tappable';
import { Text } from '../../ui/text';
import { capitalise, useTime } from '../../ui/use-time';

interface BillRowProps {
  bill: Pick<Bill, 'id' | 'unitId' | 'refMonth' | 'amountCents'>;
  detail: string | undefined;
  /** A badge. */
  children?: ReactNode;
}

/** Leads to a bill. The amount shares only the first line, so the rest fits a small phone. */
export function BillRow({ bill, detail, children }: BillRowProps): ReactNode {
  const time = useTime();
  return (
    <Tappable onPress={() => router.push(screenOfBill(bill.unitId, bill.id))} style={styles.row}>
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text variant="strong">{capitalise(time.monthAndYear(bill.refMonth))}</Text>
          <Text variant="strong">{formatMoney(bill.amountCents)}</Text>
        </View>
        {detail !== undefined && <Text variant="caption">{detail}</Text>}
        {children && <View style={styles.badge}>{children}</View>}
      </View>
      <Icon glyph={ChevronRight} colour="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 4, paddingVertical: 12 },
  words: { flex: 1, gap: 4 },
  badge: { marginVertical: 4 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
