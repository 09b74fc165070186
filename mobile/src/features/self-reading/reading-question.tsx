import { useLingui } from '@lingui/react/macro';
import type { ReadingDoubt, ReadingTerms } from '@minha-luz/core/api/self-reading';
import { formatInteger } from '@minha-luz/core/formats/numbers';
import type { Reading } from '@minha-luz/core/rules/self-reading';
import type { ReactNode } from 'react';

import { useOnline } from '../../device/connection';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { ReadingPreview } from './reading-preview';

export type DoubtedReading = Reading & { value: number };

interface ReadingQuestionProps {
  terms: ReadingTerms;
  reading: DoubtedReading;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for a second look at a reading that is more often a slip of the finger than true. */
export function ReadingQuestion({
  terms,
  reading,
  onConfirm,
  onClose,
}: ReadingQuestionProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const value = formatInteger(reading.value);
  const average = formatInteger(terms.averageKwh ?? 0);
  const reasons: Record<ReadingDoubt, string> = {
    high: t`This is more than 3 times your average of ${average} kWh a month.`,
    wrapped: t`This means that the meter reached its end and started again from zero.`,
  };
  return (
    <Sheet title={t`Does the meter show ${value}?`} onClose={onClose}>
      {reading.doubts.map((doubt) => (
        <Banner key={doubt} tone="warning" title={reasons[doubt]} />
      ))}
      <ReadingPreview terms={terms} consumptionKwh={reading.consumptionKwh} />
      <Button label={t`Yes, send it`} disabled={!online} onPress={onConfirm} />
      <Button variant="tinted" label={t`Correct the reading`} onPress={onClose} />
    </Sheet>
  );
}
