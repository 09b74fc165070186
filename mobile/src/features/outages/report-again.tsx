import { useLingui } from '@lingui/react/macro';
import type { Protocol } from '@minha-luz/core/api/protocols';
import { formatTaxId } from '@minha-luz/core/formats/tax-id';
import { hasUndeliveredHazard } from '@minha-luz/core/rules/protocol-status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TYPED_UNIT, usePrefill } from '../../api/drafts';
import { Button } from '../../ui/button';
import { EmergencyCallButton } from './emergency-call-button';

/** Whoever has an outage report rejected is still in the dark, most often for a mistyped number. */
export function ReportAgain({ protocol }: { protocol: Protocol }): ReactNode {
  const { t } = useLingui();
  const prefill = usePrefill('(account)/report-outage', protocol.unitId ? null : TYPED_UNIT);
  const details = protocol.requests.at(-1)?.details;
  if (details?.type !== 'outage') return null;

  const { kind, note, unverified } = details;
  function reopen(): void {
    const numbers = unverified && {
      unitId: unverified.unitNumber,
      taxId: formatTaxId(unverified.taxId),
    };
    prefill({ kind, note, ...numbers });
    const params = protocol.unitId ? { unit: protocol.unitId } : { by: 'number' };
    router.push({ pathname: '/report-outage', params });
  }
  return (
    <>
      <Button label={t`Correct it and report again`} onPress={reopen} />
      {/* An undelivered hazard has this button already, at the top of the page. */}
      {!hasUndeliveredHazard(protocol) && <EmergencyCallButton />}
    </>
  );
}
