import { useLingui } from '@lingui/react/macro';
import type { IssuedBill } from '@minha-luz/core/api/bills';
import { formatDecimal, formatMoney, formatPrice, sumCents } from '@minha-luz/core/formats/numbers';
import {
  billChange,
  type ChangeCause,
  type ChangePart,
  mainCause,
} from '@minha-luz/core/rules/bill-change';
import { daysBilled } from '@minha-luz/core/rules/bill-charges';
import type { ReactNode } from 'react';

import { Card, Section } from '../../ui/card';
import { Text } from '../../ui/text';
import { useTime } from '../../ui/use-time';
import { FLAG_NAMES } from './bill-words';
import { ChangeChart } from './change-chart';
import { CAUSE_WORDS } from './change-words';

function Sentence({ parts, since }: { parts: ChangePart[]; since: string }): ReactNode {
  const { t } = useLingui();
  const month = useTime().month(since);
  const cause = mainCause(parts);
  if (!cause) return <Text>{t`It came to the same as in ${month}.`}</Text>;

  const rose = sumCents(parts) > 0;
  const amount = formatMoney(Math.abs(sumCents(parts)));
  const reason = t(CAUSE_WORDS[cause][rose ? 'rose' : 'fell']);
  return (
    <Text>
      {rose
        ? t`It is ${amount} more than in ${month}, mainly because ${reason}.`
        : t`It is ${amount} less than in ${month}, mainly because ${reason}.`}
    </Text>
  );
}

export function BillChange({ before, after }: Record<'before' | 'after', IssuedBill>): ReactNode {
  const { t } = useLingui();
  const parts = billChange(before, after);

  const measuresOf = (bill: IssuedBill): Partial<Record<ChangeCause, string>> => ({
    days: String(daysBilled(bill)),
    dailyUse: `${formatDecimal(bill.kwh / daysBilled(bill), 2)}\u00a0kWh`,
    tariff: formatPrice(bill.tariffMillicents),
    flag: t(FLAG_NAMES[bill.flag]),
  });
  const bars = parts.map(({ cause, amountCents }) => {
    const from = measuresOf(before)[cause];
    const to = measuresOf(after)[cause];
    const detail = from && to && from !== to ? t`from ${from} to ${to}` : undefined;
    return { name: t(CAUSE_WORDS[cause].name), detail, amountCents };
  });

  return (
    <Section title={t`Why did my bill change?`}>
      <Card>
        <Sentence parts={parts} since={before.refMonth} />
        <ChangeChart bars={bars} />
      </Card>
    </Section>
  );
}
