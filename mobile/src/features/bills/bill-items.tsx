import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { IssuedBill } from '@minha-luz/core/api/bills';
import { formatInteger, formatMoney, formatPrice } from '@minha-luz/core/formats/numbers';
import { daysBilled, isUseAtTariff } from '@minha-luz/core/rules/bill-charges';
import { formatDay } from '@minha-luz/core/time/days';
import type { ReactNode } from 'react';

import { Rows } from '../../ui/card';
import { Row } from '../../ui/row';

export function BillItems({ bill }: { bill: IssuedBill }): ReactNode {
  const { t } = useLingui();
  const use = `${formatInteger(bill.kwh)} kWh × ${formatPrice(bill.tariffMillicents)}`;
  const days = daysBilled(bill);
  const first = formatInteger(bill.period.startReading);
  const firstDay = formatDay(bill.period.startDate);
  const last = formatInteger(bill.period.endReading);
  const lastDay = formatDay(bill.period.endDate);
  return (
    <Rows>
      {bill.items.map((item, place) => (
        <Row
          key={place}
          title={item.description}
          detail={isUseAtTariff(bill, item) ? use : undefined}
          value={formatMoney(item.amountCents)}
        />
      ))}
      <Row
        title={t`Meter readings, ${plural(days, { one: '# day', other: '# days' })} apart`}
        detail={t`${first} on ${firstDay} and ${last} on ${lastDay}`}
      />
    </Rows>
  );
}
