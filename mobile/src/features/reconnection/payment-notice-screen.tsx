import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useSendPaymentNotice } from '../../api/reconnection';
import { UnitScreen } from '../units/unit-screen';
import { CutForDebt } from './cut-for-debt';
import { PaymentNoticeForm } from './payment-notice-form';

function PaymentNotice({ unitId }: { unitId: string }): ReactNode {
  const notice = useSendPaymentNotice(unitId);
  return (
    <CutForDebt unitId={unitId} type="paymentNotice" request={notice}>
      {(terms) => <PaymentNoticeForm terms={terms} notice={notice} />}
    </CutForDebt>
  );
}

export function PaymentNoticeScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <UnitScreen title={t`I have already paid`} holderOnly>
      {({ id }) => <PaymentNotice unitId={id} />}
    </UnitScreen>
  );
}
