import { useLingui } from '@lingui/react/macro';
import type { ReconnectionTerms } from '@minha-luz/core/api/reconnection';
import { reconnectionDeadline, WRONGFUL_CUT_HOURS } from '@minha-luz/core/rules/deadlines';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { useRequestReconnection } from '../../api/reconnection';
import { useProfile } from '../../runtime/runtime';
import { Badge } from '../../ui/badge';
import { Card, Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { UnitScreen } from '../units/unit-screen';
import { CutForDebt } from './cut-for-debt';
import { DebtsInTheWay } from './debts-in-the-way';
import { ReconnectionForm } from './reconnection-form';
import { UnderWay } from './under-way';

function NothingInTheWay({ unit }: Pick<ReconnectionTerms, 'unit'>): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const deadline = reconnectionDeadline(unit.zone, time.now, useProfile());
  return (
    <Card accessible>
      <Badge tone="brand" icon={Check} label={t`No overdue bills`} />
      <Text colour="muted">{t`Ask now, and the power is due back by`}</Text>
      <Text variant="figure">{time.moment(deadline)}</Text>
    </Card>
  );
}

function PaymentNoticeOffer({ owing }: { owing: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <Rows>
      <Row
        icon={ReceiptText}
        title={owing ? t`I have already paid` : t`I paid before the cut`}
        detail={
          owing
            ? t`Send the receipt instead of waiting.`
            : t`After a wrongful cut, the power is due back in ${WRONGFUL_CUT_HOURS} h.`
        }
        onPress={() => router.push('/payment-notice')}
      />
    </Rows>
  );
}

function Standing({ terms }: { terms: ReconnectionTerms }): ReactNode {
  const { unit, overdueBills, paymentNotice } = terms;
  const owing = overdueBills.length > 0;
  return (
    <>
      {paymentNotice && <UnderWay type="paymentNotice" protocol={paymentNotice} />}
      {owing ? (
        <DebtsInTheWay unitId={unit.id} bills={overdueBills} />
      ) : (
        <NothingInTheWay unit={unit} />
      )}
      {!paymentNotice && <PaymentNoticeOffer owing={owing} />}
    </>
  );
}

function Reconnection({ unitId }: { unitId: string }): ReactNode {
  const request = useRequestReconnection(unitId);
  return (
    <CutForDebt unitId={unitId} type="reconnection" request={request}>
      {(terms) => (
        <>
          <Standing terms={terms} />
          <ReconnectionForm terms={terms} request={request} />
        </>
      )}
    </CutForDebt>
  );
}

export function ReconnectionScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <UnitScreen title={t`Reconnection`} holderOnly>
      {({ id }) => <Reconnection unitId={id} />}
    </UnitScreen>
  );
}
