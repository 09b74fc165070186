import { useLingui } from '@lingui/react/macro';
import type { MonthlyFlag, Tariff } from '@minha-luz/core/api/reference-data';
import { formatDecimal, formatMoney, formatPrice } from '@minha-luz/core/formats/numbers';
import { estimateHome, estimateSurcharge, type Use } from '@minha-luz/core/rules/appliances';
import { formatDay, monthOf } from '@minha-luz/core/time/days';
import type { TariffFlag } from '@minha-luz/core/utility/records';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { Card, Rows } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { capitalise, useTime } from '../../ui/use-time';
import { FLAG_NAMES } from '../bills/bill-words';

const FLAG_TONES: Record<TariffFlag, Tone> = {
  green: 'brand',
  yellow: 'warning',
  red1: 'danger',
  red2: 'danger',
  scarcity: 'danger',
};

export function TotalCard({ uses, tariff }: { uses: Use[]; tariff: Tariff }): ReactNode {
  const { t } = useLingui();
  const total = estimateHome(uses, tariff.priceMillicents);
  const kwh = formatDecimal(total.kwh, 2);
  const price = formatPrice(tariff.priceMillicents);
  const since = tariff.validFrom && formatDay(tariff.validFrom);
  return (
    <Card accessible aria-live="polite">
      <Text colour="muted">{t`Estimate without taxes`}</Text>
      <Text variant="figure">{formatMoney(total.amountCents)}</Text>
      <Text variant="strong">{t`${kwh} kWh a month`}</Text>
      <Text variant="caption">
        {since
          ? t`Tariff of ${price} per kWh, since ${since}`
          : t`Reference tariff of ${price} per kWh`}
      </Text>
    </Card>
  );
}

/** Outside the total, since it changes every month. One kept from an earlier month is not shown. */
export function FlagLine({ uses, flag }: { uses: Use[]; flag: MonthlyFlag | null }): ReactNode {
  const { t } = useLingui();
  const time = useTime();
  if (flag?.month !== monthOf(time.today)) return null;

  const colour = t(FLAG_NAMES[flag.colour]);
  const month = time.month(flag.month);
  const charged = flag.surchargeMillicents > 0;
  const { amountCents } = estimateSurcharge(uses, flag.surchargeMillicents);
  return (
    <Rows>
      <Row
        title={capitalise(t`${colour} flag`)}
        tone={FLAG_TONES[flag.colour]}
        icon={Flag}
        detail={charged ? t`In ${month}, on top of the total` : t`No extra charge in ${month}`}
        value={charged ? `+ ${formatMoney(amountCents)}` : undefined}
      />
    </Rows>
  );
}
