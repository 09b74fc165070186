import { useEffect, useState } from 'react';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

import { useDraft } from '../../api/drafts';
import { useSchemaForm } from './use-schema-form';

/**
 * A form whose changed fields are kept. Leaving asks nothing, since it is all there on return.
 * The fields in `fresh`, such as a password, are neither stored nor taken from the draft.
 */
export function useDraftForm<Typed extends FieldValues, Parsed>(
  schema: v.GenericSchema<Typed, Parsed>,
  blank: NoInfer<Typed>,
  fresh: Partial<NoInfer<Typed>> = {},
): UseFormReturn<Typed, unknown, Parsed> {
  const draft = useDraft<FieldValues>();
  const form = useSchemaForm(schema, {
    ...blank,
    ...draft.read(),
    ...fresh,
  } as DefaultValues<Typed>);
  const { subscribe } = form;
  const [unkept] = useState(() => Object.keys(fresh));
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, name }) {
          if (!name || unkept.includes(name)) return;
          draft.keep({ ...draft.read(), [name]: values[name] as unknown });
        },
      }),
    [subscribe, draft, unkept],
  );
  return form;
}
