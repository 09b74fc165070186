import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { HomeUnit } from '@minha-luz/core/api/home';
import { formatMoney, sumCents } from '@minha-luz/core/formats/numbers';
import { billsToPay, comingCutDate, overdueBills } from '@minha-luz/core/rules/unit-urgency';
import { formatDay } from '@minha-luz/core/time/days';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { screenOfBill } from '@minha-luz/core/rules/bill-screen';

import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Card, Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { DueBadge } from '../bills/due-badge';
import { CopyBarcodeButton, CopyPixButton } from '../bills/copy-buttons';

/** The oldest unpaid bill, since paying a newer one would not prevent a cut. */
export function BillCard({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const [bill] = billsToPay(unit);
  if (!bill) {
    return (
      <Rows>
        <Row
          icon={CircleCheck}
          title={unit.unpaidBills.length === 0 ? t`All bills are paid` : t`No bills to pay`}
          detail={t`See your history`}
          onPress={() => router.push('/bills/history')}
        />
      </Rows>
    );
  }

  const { pixCode, barcode } = bill;
  const month = time.month(bill.refMonth);
  const cutDate = comingCutDate(unit);
  const cutDay = cutDate && formatDay(cutDate);
  return (
    <Card>
      <View style={styles.heading}>
        <Text colour="muted">{t`Bill for ${month}`}</Text>
        <DueBadge bill={bill} />
      </View>
      <Text variant="figure">{formatMoney(bill.amountCents)}</Text>
      {cutDay !== null && (
        <Text variant="strong" colour="danger">{t`Power may be cut from ${cutDay}.`}</Text>
      )}
      <ButtonRow>
        {pixCode !== null && <CopyPixButton pixCode={pixCode} />}
        {pixCode === null && barcode !== null && <CopyBarcodeButton barcode={barcode} />}
        <Button
          variant="tinted"
          label={t`See bill`}
          onPress={() => router.push(screenOfBill(unit.id, bill.id))}
        />
      </ButtonRow>
    </Card>
  );
}

export function OverdueBanner({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const { today } = useTime();
  const overdue = overdueBills(unit, today);
  if (!overdue[0]) return null;

  const count = overdue.length;
  const total = formatMoney(sumCents(overdue));
  const day = formatDay(overdue[0].dueDate);
  return (
    <Banner
      tone="danger"
      title={t`${plural(count, { one: '# overdue bill', other: '# overdue bills' })} · ${total}`}
      detail={count === 1 ? t`It was due on ${day}` : t`The oldest was due on ${day}`}
      onPress={() => router.push('/bills')}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
});
