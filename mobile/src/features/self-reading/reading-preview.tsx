import { useLingui } from '@lingui/react/macro';
import type { ReadingTerms } from '@minha-luz/core/api/self-reading';
import { formatInteger, formatMoney, formatPrice } from '@minha-luz/core/formats/numbers';
import { estimateBill } from '@minha-luz/core/rules/self-reading';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Text } from '../../ui/text';

interface ReadingPreviewProps {
  terms: ReadingTerms;
  consumptionKwh: number;
}

export function ReadingPreview({ terms, consumptionKwh }: ReadingPreviewProps): ReactNode {
  const { t } = useLingui();
  const { constant } = terms.meter;
  const { billedKwh, amountCents } = estimateBill(terms, consumptionKwh);
  const amount = formatMoney(amountCents);
  const price = formatPrice(terms.tariffMillicents);
  return (
    <Card accessible role="status" aria-live="polite">
      <Text colour="muted">{t`Consumption since the previous reading`}</Text>
      <Text variant="figure" colour="brand">{`${formatInteger(consumptionKwh)} kWh`}</Text>
      {constant > 1 && <Text>{t`Each step of your meter counts as ${constant} kWh.`}</Text>}
      <Text variant="strong">{t`About ${amount}`}</Text>
      {billedKwh > consumptionKwh && (
        <Text>{t`The minimum bill for your type of connection is ${billedKwh} kWh.`}</Text>
      )}
      <Text variant="caption">
        {t`An estimate at ${price} per kWh, without taxes, tariff flag or public lighting.`}
      </Text>
    </Card>
  );
}
