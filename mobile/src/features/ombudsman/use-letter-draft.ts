import { OmbudsmanRequest } from '@minha-luz/core/api/ombudsman';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type * as v from 'valibot';

import { useSchemaForm } from '../../ui/form/use-schema-form';

type TypedLetter = v.InferInput<typeof OmbudsmanRequest>;

interface LetterDraft {
  form: UseFormReturn<TypedLetter, unknown, v.InferOutput<typeof OmbudsmanRequest>>;
  forget: () => void;
}

const BLANK: TypedLetter = { kind: 'complaint', subject: '', text: '', priorProtocol: '' };
const DRAFT_KEY = ['ombudsman-draft'];

/** A letter is long, and its writer leaves to look at a bill. It waits in the session's cache. */
export function useLetterDraft(priorProtocol: string | undefined): LetterDraft {
  const queryClient = useQueryClient();
  const forgotten = useRef(false);
  const form = useSchemaForm(OmbudsmanRequest, {
    ...(queryClient.getQueryData<TypedLetter>(DRAFT_KEY) ?? BLANK),
    ...(priorProtocol && { priorProtocol }),
  });

  const { getValues } = form;
  useEffect(() => {
    queryClient.setQueryDefaults(DRAFT_KEY, { gcTime: Infinity });
    return () => {
      if (!forgotten.current) queryClient.setQueryData(DRAFT_KEY, getValues());
    };
  }, [queryClient, getValues]);

  return {
    form,
    forget() {
      forgotten.current = true;
      queryClient.removeQueries({ queryKey: DRAFT_KEY });
    },
  };
}
