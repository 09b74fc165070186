import { useLingui } from '@lingui/react/macro';
import type { IssuedBill } from '@minha-luz/core/api/bills';
import type { ReactNode } from 'react';

import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { BillRow } from '../bills/bill-row';
import { usePaymentText } from '../bills/bill-words';

export function Payments({ bills }: { bills: IssuedBill[] }): ReactNode {
  const { t } = useLingui();
  const paymentText = usePaymentText();
  return (
    <Section title={t`Payments`}>
      <Rows>
        {bills.map(
          (bill) =>
            bill.payment && (
              <BillRow
                key={bill.id}
                bill={{ ...bill, amountCents: bill.payment.amountCents }}
                detail={paymentText(bill.payment)}
              />
            ),
        )}
        {!bills.some(({ payment }) => payment) && (
          <Row
            title={t`No payments yet`}
            detail={t`A payment can take up to 1 business day to show here.`}
          />
        )}
      </Rows>
    </Section>
  );
}
