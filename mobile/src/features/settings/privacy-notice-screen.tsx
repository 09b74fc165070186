import { useLingui } from '@lingui/react/macro';
import { formatTaxId } from '@minha-luz/core/formats/tax-id';
import type { ReactNode } from 'react';

import { useProfile } from '../../runtime/runtime';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useLingui();
  const { privacyNotice, legalName, cnpj, address } = useProfile();
  return (
    <Screen title={t`Privacy notice`}>
      <Card>
        <Text selectable>{privacyNotice}</Text>
      </Card>
      <Text variant="caption">{[legalName, `CNPJ ${formatTaxId(cnpj)}`, address].join('\n')}</Text>
    </Screen>
  );
}
