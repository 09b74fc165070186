import { useLingui } from '@lingui/react/macro';
import type { UnpaidBill } from '@minha-luz/core/api/home';
import { formatInteger, formatMoney } from '@minha-luz/core/formats/numbers';
import { billStatus, isCarriedOver } from '@minha-luz/core/rules/bill-status';
import { formatDay } from '@minha-luz/core/time/days';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { DueBadge } from './due-badge';

/** How much, and by when. */
export function BillSummary({ bill, kwh }: { bill: UnpaidBill; kwh?: number }): ReactNode {
  const { t } = useLingui();
  const { today } = useTime();
  const day = formatDay(bill.dueDate);
  const use = kwh === undefined ? '' : ` · ${formatInteger(kwh)}\u00a0kWh`;
  const payable = billStatus(bill, today) === 'open' && !isCarriedOver(bill);
  const lastDay = payable && bill.payableUntil ? formatDay(bill.payableUntil) : null;
  return (
    <Card accessible>
      <DueBadge bill={bill} />
      <Text variant="figure">{formatMoney(bill.amountCents)}</Text>
      <Text variant="caption">{t`Due on ${day}` + use}</Text>
      {lastDay !== null && (
        <Text variant="caption">{t`That is a day off, so you can pay until ${lastDay}.`}</Text>
      )}
    </Card>
  );
}
