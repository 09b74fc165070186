import { useLingui } from '@lingui/react/macro';
import type { CodeContents } from '@minha-luz/core/api/bill-check';
import { formatMoney } from '@minha-luz/core/formats/numbers';
import type { ReactNode } from 'react';

import { Rows, Section } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';

export function CodeFacts({ contents }: { contents: CodeContents }): ReactNode {
  const { t } = useLingui();
  const { amountCents } = contents;

  function payee(): string {
    if (contents.kind === 'pix') return contents.payeeName;
    if (contents.kind === 'utilityBill') {
      const { companyCode } = contents;
      return t`The company with code ${companyCode}`;
    }
    const { bankCode, bankName } = contents;
    const bank = bankName === null ? bankCode : `${bankCode} (${bankName})`;
    return t`A customer of bank ${bank}`;
  }

  return (
    <Section title={t`What the code says`}>
      <Rows>
        <Row
          title={t`Amount`}
          value={amountCents === null ? t`Not stated` : formatMoney(amountCents)}
        />
        <Row title={t`Payee`} value={payee()} />
        {contents.kind === 'pix' && contents.pixKey !== null && (
          <Row title={t`Pix key`} detail={contents.pixKey} />
        )}
      </Rows>
      <Text variant="caption">{t`A fake code can copy the name and the amount of a real bill.`}</Text>
    </Section>
  );
}
