import { tooLarge } from '@minha-luz/core/api/refusals';
import { unsupportedFile, Upload } from '@minha-luz/core/api/uploads';
import type { Attachment } from '@minha-luz/core/utility/requests';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as v from 'valibot';

export type Picker = () => Promise<Attachment | null>;

export type Attaching = UseMutationResult<Attachment | null, unknown, Picker>;

/** The one file of a form, which is its `data` once a picker has prepared it. */
export function useAttachment(): Attaching {
  return useMutation({
    gcTime: 0,
    async mutationFn(pick) {
      const file = await pick();
      const fault = file && v.safeParse(Upload, file.base64).issues?.[0];
      if (fault) throw fault.message === 'too_long' ? tooLarge() : unsupportedFile();
      return file;
    },
  });
}
