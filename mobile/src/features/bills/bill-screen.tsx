import { useLingui } from '@lingui/react/macro';
import type { IssuedBill } from '@minha-luz/core/api/bills';
import { notFound } from '@minha-luz/core/api/refusals';
import { addMonths } from '@minha-luz/core/time/days';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';

import { useBills } from '../../api/bills';
import { isTransient } from '../../api/client';
import { useHome } from '../../api/home';
import { isStuck } from '../../api/setbacks';
import { useSession } from '../../runtime/runtime';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Loaded, Unloaded } from '../../ui/loaded';
import { Screen } from '../../ui/screen';
import { useTime } from '../../ui/use-time';
import { useCurrentUnit, useUnitWords } from '../units/current-unit';
import { NotLinked } from '../units/not-linked';
import { BillChange } from './bill-change';
import { BillItems } from './bill-items';
import { shareBillPdf } from './bill-pdfs';
import { BillSummary } from './bill-summary';
import { PaymentCard } from './payment-card';

function MissingBill(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={ReceiptText}
      tone="muted"
      title={t`Bill not found`}
      detail={t`It may have been cancelled or replaced by another.`}
    >
      <Button variant="tinted" label={t`See my bills`} onPress={() => router.dismissTo('/bills')} />
    </EmptyState>
  );
}

function WholeBill({ bill, bills }: { bill: IssuedBill; bills: IssuedBill[] }): ReactNode {
  const session = useSession();
  const sharing = useMutation({ mutationFn: () => shareBillPdf(session, bill) });
  const before = bills.find(({ refMonth }) => refMonth === addMonths(bill.refMonth, -1));
  return (
    <>
      <BillSummary bill={bill} kwh={bill.kwh} />
      <PaymentCard bill={bill} sharing={sharing} />
      <BillItems bill={bill} />
      {before && <BillChange before={before} after={bill} />}
    </>
  );
}

function BillOfUnit({ billId, unitId }: { billId: string; unitId: string }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  const wordsOf = useUnitWords();
  const query = useBills(unitId);
  const unit = useHome().data?.units.find(({ id }) => id === unitId);
  const bill = query.data?.bills.find(({ id }) => id === billId);

  // What Home knows of a bill is enough to pay it when the rest cannot be fetched.
  const outline = unit?.unpaidBills.find(({ id }) => id === billId);
  const outOfReach = isStuck(query) && (!query.error || isTransient(query.error));
  // A list from the cache may be older than the bill.
  const absence = outOfReach || query.isFetching ? <Unloaded query={query} /> : <MissingBill />;

  const refMonth = (bill ?? outline)?.refMonth;
  const month = refMonth && time.month(refMonth);
  return (
    <Screen
      title={month ? t`Bill for ${month}` : t`Bill`}
      subtitle={unit && wordsOf(unit).nameAndNumber}
    >
      {!bill && outOfReach && outline && (
        <>
          <BillSummary bill={outline} />
          <PaymentCard bill={outline} />
        </>
      )}
      {notFound.matches(query.error) ? (
        <NotLinked />
      ) : (
        <Loaded query={query}>
          {({ bills }) => (bill ? <WholeBill bill={bill} bills={bills} /> : absence)}
        </Loaded>
      )}
    </Screen>
  );
}

export function BillScreen(): ReactNode {
  const { t } = useLingui();
  const home = useHome();
  const currentUnit = useCurrentUnit();
  const { id, unit = currentUnit?.id } = useLocalSearchParams<{ id: string; unit?: string }>();
  if (unit) return <BillOfUnit billId={id} unitId={unit} />;
  return (
    <Screen title={t`Bill`}>
      <Loaded query={home}>{() => <MissingBill />}</Loaded>
    </Screen>
  );
}
