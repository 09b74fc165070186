import { useEffect } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

import { useDraft } from '../../api/drafts';
import { useSchemaForm } from './use-schema-form';

/**
 * A form with a text worth keeping. Leaving asks nothing, since it is all there on return.
 * What is in `fresh` is never taken from the draft.
 */
export function useDraftForm<Typed extends FieldValues, Parsed>(
  schema: v.GenericSchema<Typed, Parsed>,
  blank: NoInfer<Typed>,
  fresh?: Partial<NoInfer<Typed>>,
): UseFormReturn<Typed, unknown, Parsed> {
  const draft = useDraft<Typed>();
  const form = useSchemaForm(schema, {
    ...blank,
    ...draft.read(),
    ...fresh,
  } as DefaultValues<Typed>);
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, name }) => name && draft.keep(values),
      }),
    [subscribe, draft],
  );
  return form;
}
