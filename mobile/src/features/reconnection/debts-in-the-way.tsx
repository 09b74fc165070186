import { useLingui } from '@lingui/react/macro';
import type { UnpaidBill } from '@minha-luz/core/api/home';
import { formatMoney, sumCents } from '@minha-luz/core/formats/numbers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { screenOfBill } from '@minha-luz/core/rules/bill-screen';

import { ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { DueBadge } from '../bills/due-badge';
import { CopyBarcodeButton, CopyPixButton } from '../bills/copy-buttons';

interface DebtProps {
  unitId: string;
  bill: UnpaidBill;
  /** Its amount is then the total, which is shown already. */
  alone: boolean;
}

function Debt({ unitId, bill, alone }: DebtProps): ReactNode {
  const { t } = useLingui();
  const month = useTime().month(bill.refMonth);
  const name = t`Bill for ${month}`;
  const { pixCode, barcode } = bill;
  return (
    <View>
      <Row
        title={alone ? name : `${name} · ${formatMoney(bill.amountCents)}`}
        onPress={() => router.push(screenOfBill(unitId, bill.id))}
      >
        <DueBadge bill={bill} />
      </Row>
      <ButtonRow>
        {pixCode !== null && <CopyPixButton pixCode={pixCode} />}
        {barcode !== null && <CopyBarcodeButton variant="tinted" barcode={barcode} />}
      </ButtonRow>
    </View>
  );
}

export function DebtsInTheWay({
  unitId,
  bills,
}: {
  unitId: string;
  bills: UnpaidBill[];
}): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <Text colour="muted">{t`To get the power back, pay`}</Text>
      <Text variant="figure">{formatMoney(sumCents(bills))}</Text>
      {bills.map((bill) => (
        <Debt key={bill.id} unitId={unitId} bill={bill} alone={bills.length === 1} />
      ))}
      <Text variant="caption">{t`A payment made today may take up to 1 business day to appear.`}</Text>
    </Card>
  );
}
