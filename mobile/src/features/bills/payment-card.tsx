import { useLingui } from '@lingui/react/macro';
import type { IssuedBill } from '@minha-luz/core/api/bills';
import type { UnpaidBill } from '@minha-luz/core/api/home';
import { barcodeDrawing } from '@minha-luz/core/formats/code-drawings';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import { paymentLineGroups } from '@minha-luz/core/formats/payment-code';
import { type NoCodeCase, noCodeCase } from '@minha-luz/core/rules/bill-status';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOnline } from '../../device/connection';
import { useProfile } from '../../runtime/runtime';
import { Button, ButtonRow } from '../../ui/button';
import { CallButton } from '../../ui/call-button';
import { Card } from '../../ui/card';
import { Failure } from '../../ui/failure';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { usePaymentText } from './bill-words';
import { CodePicture } from './code-picture';
import { PixButtons } from './pix-buttons';
import { CopyBarcodeButton } from './copy-buttons';

interface PaymentCardProps {
  bill: UnpaidBill & Partial<IssuedBill>;
  /** Shares the PDF. It is offered offline too, when one that was downloaded before still opens. */
  sharing?: { mutate: () => void; isPending: boolean; error: unknown };
}

function NoCode({ bill }: Pick<PaymentCardProps, 'bill'>): ReactNode {
  const { t } = useLingui();
  const { service } = useProfile().phones;
  const which = noCodeCase(bill, useTime().today);
  const explanations: Record<NoCodeCase, string> = {
    carriedOver: t`The amount is too small to collect, and will be added to a later bill.`,
    awaitsDebit: t`It is on direct debit: your bank pays it on the due date.`,
    debitMissed: t`Its direct debit has not reached us. If the amount has not left your bank, call us for a code.`,
    unexplained: t`To pay it, call us for a code.`,
  };
  return (
    <>
      <Text variant="heading">{t`This bill has no payment code`}</Text>
      <Text colour="muted">{explanations[which]}</Text>
      {(which === 'debitMissed' || which === 'unexplained') && <CallButton phone={service} />}
    </>
  );
}

function Heading({ bill }: Pick<PaymentCardProps, 'bill'>): ReactNode {
  const { t } = useLingui();
  const paymentText = usePaymentText();
  const { payment, barcode, pixCode } = bill;
  if (payment) {
    return (
      <>
        <Text variant="heading">{t`This bill is already paid`}</Text>
        <Text colour="muted">{`${paymentText(payment)} · ${formatMoney(payment.amountCents)}`}</Text>
      </>
    );
  }
  if (barcode ?? pixCode) return <Text variant="heading">{t`Pay in your bank's app`}</Text>;
  return <NoCode bill={bill} />;
}

function Barcode({ line }: { line: string }): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <CodePicture label={t`Barcode`} drawing={barcodeDrawing(line)} style={styles.bars} />
      <Text variant="caption" centred selectable style={styles.line}>
        {paymentLineGroups(line).join(' ')}
      </Text>
    </>
  );
}

/** The ways to pay a bill. A paid one shows none, so that it is not paid twice. */
export function PaymentCard({ bill, sharing }: PaymentCardProps): ReactNode {
  const { t } = useLingui();
  const notSaved = useOnline()
    ? undefined
    : t`This PDF is not on this device yet. Connect to download it.`;
  const { barcode, pixCode } = bill.payment ? { barcode: null, pixCode: null } : bill;
  return (
    <Card>
      <Heading bill={bill} />
      {pixCode !== null && <PixButtons pixCode={pixCode} />}
      {barcode !== null && <Barcode line={barcode} />}
      <ButtonRow>
        {barcode !== null && (
          <CopyBarcodeButton variant={pixCode === null ? 'primary' : 'tinted'} barcode={barcode} />
        )}
        {sharing && (
          <Button
            variant="tinted"
            icon={Share2}
            label={t`Duplicate PDF`}
            busy={sharing.isPending}
            onPress={sharing.mutate}
          />
        )}
      </ButtonRow>
      <Failure error={sharing?.error} word={() => notSaved} />
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { height: 68, paddingVertical: 8 },
  line: { maxWidth: 280, alignSelf: 'center', fontVariant: ['tabular-nums'] },
});
