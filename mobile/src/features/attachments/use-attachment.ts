import { tooLarge } from '@minha-luz/core/api/refusals';
import { unsupportedFile, Upload } from '@minha-luz/core/api/uploads';
import type { Attachment } from '@minha-luz/core/utility/requests';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as v from 'valibot';

import { useDraft } from '../../api/drafts';
import { loadPhotos } from '../../device/load-photos';

export type Picker = () => Promise<Attachment | null>;

export type Attaching = UseMutationResult<Attachment | null, unknown, Picker>;

const resumePicking: Picker = async () => (await loadPhotos()).recoverPhoto();

/** The one file of a form, which is its `data` once a picker has prepared it. */
export function useAttachment(): Attaching {
  // Noted in the draft, so that a photo that outlives the app goes to the form that asked for it.
  const picking = useDraft<true>('picking');
  const attaching: Attaching = useMutation({
    gcTime: 0,
    async mutationFn(pick) {
      picking.keep(true);
      const file = await pick().finally(picking.forget);
      const fault = file && v.safeParse(Upload, file.base64).issues?.[0];
      if (fault) throw fault.message === 'too_long' ? tooLarge() : unsupportedFile();
      return file;
    },
  });

  const { mutate: attach } = attaching;
  useEffect(() => {
    if (picking.read()) attach(resumePicking);
  }, [picking, attach]);
  return attaching;
}
