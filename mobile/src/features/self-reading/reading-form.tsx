import { useLingui } from '@lingui/react/macro';
import {
  outsideReadingWindow,
  readingBelowLast,
  readingNotConfirmed,
  type ReadingTerms,
  readingTooLong,
} from '@minha-luz/core/api/self-reading';
import { formatInteger, TypedInteger } from '@minha-luz/core/formats/numbers';
import { Refusal } from '@minha-luz/core/http/refusal';
import { judgeReading } from '@minha-luz/core/rules/self-reading';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { useSubmitReading } from '../../api/self-reading';
import type { WordFailure } from '../../ui/failure';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { AttachmentField, useFileFailure } from '../attachments/attachment-field';
import { useAttachment } from '../attachments/use-attachment';
import { ReadingPreview } from './reading-preview';
import { type DoubtedReading, ReadingQuestion } from './reading-question';

const Fields = v.object({ value: TypedInteger });

function useReadingFailure(): WordFailure {
  const { t } = useLingui();
  const wordFileFailure = useFileFailure();
  return (error) => {
    if (readingBelowLast.matches(error)) {
      const lastReading = formatInteger(error.data.lastReading);
      return t`The reading cannot be lower than the previous one, ${lastReading}.`;
    }
    if (readingTooLong.matches(error)) {
      const { digits } = error.data;
      return t`Your meter has only ${digits} digits.`;
    }
    if (readingNotConfirmed.matches(error))
      return t`This reading is unusual. Check it and send it again.`;
    if (outsideReadingWindow.matches(error)) return t`The reading window is closed.`;
    return wordFileFailure(error);
  };
}

export function ReadingForm({ unitId, terms }: { unitId: string; terms: ReadingTerms }): ReactNode {
  const { t } = useLingui();
  const wordFailure = useReadingFailure();
  const submission = useSubmitReading(unitId);
  const photo = useAttachment();
  const form = useDraftForm(Fields, { value: '' });
  const [doubted, setDoubted] = useState<DoubtedReading | null>(null);

  const { digits } = terms.meter;
  const typed = form.watch('value');
  const parsed = v.safeParse(TypedInteger, typed);
  const preview = parsed.success ? judgeReading(terms, parsed.output) : null;
  // Every reading is too low while it is half typed.
  const finished = form.formState.isSubmitted || typed.replace(/\D/g, '').length >= digits;

  const send = (value: number, confirmed: boolean): void => {
    setDoubted(null);
    submission.mutate({ value, confirmed, photo: photo.data?.base64 });
  };
  const review = form.handleSubmit(({ value }) => {
    const reading = judgeReading(terms, value);
    const confirmed = submission.variables?.value === value && !!submission.variables.confirmed;
    if (reading instanceof Refusal) form.setFocus('value');
    else if (reading.doubts.length > 0 && !confirmed) setDoubted({ ...reading, value });
    else send(value, confirmed);
  });

  return (
    <>
      <TextField
        control={form.control}
        name="value"
        kind="integer"
        label={t`Meter reading`}
        hint={t`The ${digits} digits on the meter, from left to right.`}
        error={finished ? wordFailure(preview) : undefined}
      />
      {preview && !(preview instanceof Refusal) && (
        <ReadingPreview terms={terms} consumptionKwh={preview.consumptionKwh} />
      )}
      <AttachmentField label={t`Photo of the meter (optional)`} attaching={photo} />
      <SubmitButton
        label={t`Send reading`}
        mutation={submission}
        disabled={photo.isPending}
        wordFailure={wordFailure}
        onPress={review}
      />
      {doubted && (
        <ReadingQuestion
          terms={terms}
          reading={doubted}
          onConfirm={() => send(doubted.value, true)}
          onClose={() => setDoubted(null)}
        />
      )}
    </>
  );
}
