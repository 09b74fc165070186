import { useLingui } from '@lingui/react/macro';
import {
  DueDayChange,
  dueDayChangedRecently,
  dueDayNotOffered,
  type DueDayTerms,
  dueDayUnchanged,
} from '@minha-luz/core/api/due-day';
import { dueDayRefusal, nextChangeDateAfter } from '@minha-luz/core/rules/due-day';
import { formatDay } from '@minha-luz/core/time/days';
import type { ReactNode } from 'react';

import type { ChangeDueDay } from '../../api/due-day';
import { Banner } from '../../ui/banner';
import type { WordFailure } from '../../ui/failure';
import { ChoiceField } from '../../ui/form/choice-field';
import { SubmitButton } from '../../ui/form/submit-button';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { useTime } from '../../ui/use-time';

function useDueDayFailure(): WordFailure {
  const { t } = useLingui();
  return (error) => {
    if (dueDayChangedRecently.matches(error)) {
      const day = formatDay(error.data.nextChangeDate);
      return t`You can change it again from ${day}.`;
    }
    if (dueDayUnchanged.matches(error)) return t`This is already your due day.`;
    if (dueDayNotOffered.matches(error)) return t`This day is no longer offered. Choose another.`;
    return undefined;
  };
}

interface DueDayFormProps {
  terms: DueDayTerms;
  change: ChangeDueDay;
}

export function DueDayForm({ terms, change }: DueDayFormProps): ReactNode {
  const { t } = useLingui();
  const { today } = useTime();
  const wordFailure = useDueDayFailure();
  const form = useSchemaForm(DueDayChange, {});
  const day = formatDay(nextChangeDateAfter(today));
  const options = terms.dueDays
    .filter((dueDay) => !dueDayRefusal(terms, dueDay, terms.dueDays, today))
    .map((dueDay) => ({ value: dueDay, label: t`Day ${dueDay}` }));
  return (
    <>
      <ChoiceField control={form.control} name="dueDay" label={t`New due day`} options={options} />
      <Banner
        tone="muted"
        title={t`It applies from the next bill`}
        detail={t`Bills already issued keep their dates. After this change, the next is allowed from ${day}.`}
      />
      <SubmitButton
        label={t`Confirm change`}
        mutation={change}
        wordFailure={wordFailure}
        onPress={form.handleSubmit((fields) => change.mutate(fields))}
      />
    </>
  );
}
