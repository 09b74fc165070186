import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { HomeUnit, UnpaidBill } from '@minha-luz/core/api/home';
import { formatMoney, sumCents } from '@minha-luz/core/formats/numbers';
import { isCarriedOver } from '@minha-luz/core/rules/bill-status';
import { billsToPay, comingCutDate } from '@minha-luz/core/rules/unit-urgency';
import { formatDay } from '@minha-luz/core/time/days';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { useBills } from '../../api/bills';
import { useHome } from '../../api/home';
import { useRequestUnderWay } from '../../api/reconnection';
import { Banner } from '../../ui/banner';
import { Card, Rows } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Loaded } from '../../ui/loaded';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { UnitScreen } from '../units/unit-screen';
import { BillRow } from './bill-row';
import { DueBadge } from './due-badge';

function DebtRow({ bill, unitId }: { bill: UnpaidBill; unitId: string }): ReactNode {
  const { t } = useLingui();
  const day = formatDay(bill.dueDate);
  return (
    <BillRow bill={{ ...bill, unitId }} detail={isCarriedOver(bill) ? undefined : t`Due on ${day}`}>
      <DueBadge bill={bill} />
    </BillRow>
  );
}

function AmountOwed({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const bills = billsToPay(unit);
  const count = bills.length;
  if (count === 0) {
    const detail = t`The next one will appear here as soon as it is issued.`;
    return <EmptyState icon={CircleCheck} title={t`No bills to pay`} detail={detail} />;
  }

  return (
    <Card accessible>
      <Text colour="muted">{t`${plural(count, { one: '# bill', other: '# bills' })} to pay`}</Text>
      <Text variant="figure">{formatMoney(sumCents(bills))}</Text>
      <Text variant="caption">{t`A payment can take up to 1 business day to show here.`}</Text>
    </Card>
  );
}

function UnpaidBills({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  const cutDate = comingCutDate(unit);
  const cutDay = cutDate && formatDay(cutDate);
  return (
    <>
      <AmountOwed unit={unit} />
      {cutDay !== null && billsToPay(unit).length > 0 && (
        <Banner tone="danger" title={t`To avoid a cut, pay what is overdue before ${cutDay}.`} />
      )}
      {unit.unpaidBills.length > 0 && (
        <Rows>
          {unit.unpaidBills.map((bill) => (
            <DebtRow key={bill.id} bill={bill} unitId={unit.id} />
          ))}
        </Rows>
      )}
    </>
  );
}

function Debts({ unit }: { unit: HomeUnit }): ReactNode {
  const { t } = useLingui();
  // Home has the list already. This fetches the details, to open at once and with no connection.
  useBills(unit.id);
  const underWay = useRequestUnderWay(unit);
  return (
    <>
      <Loaded query={useHome()}>{() => <UnpaidBills unit={unit} />}</Loaded>
      <Rows>
        {unit.cut?.reason === 'debt' && (
          <Row
            icon={PlugZap}
            tone="warning"
            title={t`Get the power back`}
            detail={
              underWay
                ? t`Your request is under way`
                : t`Ask for it once the overdue bills are paid`
            }
            onPress={() => router.push('/reconnection')}
          />
        )}
        <Row
          icon={ChartColumn}
          title={t`History`}
          detail={t`Consumption and paid bills`}
          onPress={() => router.push('/bills/history')}
        />
        <Row
          icon={ShieldCheck}
          title={t`Is this bill real?`}
          detail={t`Check a code before you pay`}
          onPress={() => router.push('/bills/check')}
        />
      </Rows>
    </>
  );
}

export function DebtsScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <UnitScreen topLevel title={t`Debts`}>
      {(unit) => <Debts unit={unit} />}
    </UnitScreen>
  );
}
