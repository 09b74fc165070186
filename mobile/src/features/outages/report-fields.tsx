import { useLingui } from '@lingui/react/macro';
import type { OutageReport } from '@minha-luz/core/api/outages';
import { OUTAGE_NOTE_MAX_LENGTH, type OutageKind } from '@minha-luz/core/utility/requests';
import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type * as v from 'valibot';

import { Button } from '../../ui/button';
import { Choices } from '../../ui/form/choice-field';
import { TextField } from '../../ui/form/text-field';
import { Sheet } from '../../ui/sheet';
import { useOutageKinds } from './outage-kinds';
import { SafetyGuidance } from './safety';

/** The kind and the note. A hazard, chosen now or in a draft, shows the safety guidance first. */
export function ReportFields(): ReactNode {
  const { t } = useLingui();
  const { control, setValue } = useFormContext<v.InferOutput<typeof OutageReport>>();
  const [kind, note] = useWatch({ control, name: ['kind', 'note'] });
  const kinds = Object.values(useOutageKinds());
  const [warning, setWarning] = useState(kind === 'hazard');

  const choose = (chosen: OutageKind): void => {
    setValue('kind', chosen);
    setWarning(chosen === 'hazard');
  };
  return (
    <>
      <Choices label={t`What is happening?`} options={kinds} value={kind} onChange={choose} />
      <TextField
        control={control}
        name="note"
        kind="paragraph"
        label={t`Note (optional)`}
        placeholder={t`A landmark, or what you saw or heard`}
        hint={`${note.length}/${OUTAGE_NOTE_MAX_LENGTH}`}
      />
      {warning && (
        <Sheet title={t`Your safety comes first`} onClose={() => setWarning(false)}>
          <SafetyGuidance />
          <Button label={t`I am at a safe distance`} onPress={() => setWarning(false)} />
        </Sheet>
      )}
    </>
  );
}
