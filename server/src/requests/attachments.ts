import { unsupportedFile } from '@minha-luz/core/api/uploads';
import { DAY_MS } from '@minha-luz/core/time/days';
import type { Attachment } from '@minha-luz/core/utility/requests';
import { fileTypeFromBuffer } from 'file-type';

import { type RateLimit, spendAttempt } from '../access/rate-limit';
import type { Caller } from '../access/sessions';
import type { Context } from '../context';

// Files wait in PostgreSQL until the utility has them, so one account may add only so many.
const UPLOADS: RateLimit = { name: 'upload', max: 100, windowMs: DAY_MS };

export const PHOTO_TYPES = ['image/jpeg', 'image/png'] as const;

/** An agent will open the file, so its type is read from its bytes and never from the client. */
export async function admitUpload(
  ctx: Context,
  { userId }: Caller,
  upload: string,
  allowedTypes: readonly Attachment['mediaType'][],
): Promise<Attachment> {
  await spendAttempt(ctx, UPLOADS, userId);
  const bytes = Buffer.from(upload, 'base64');
  const found = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const mediaType = allowedTypes.find((type) => type === found?.mime);
  if (!mediaType) throw unsupportedFile();
  return { mediaType, base64: bytes.toString('base64') };
}
