import * as v from 'valibot';

import { defineRefusal } from '../http/refusal';

export const UPLOAD_MAX_BYTES = 3_000_000;

const UPLOAD_MAX_LENGTH = (UPLOAD_MAX_BYTES / 3) * 4;

/** Room for one upload and the fields beside it. */
export const UPLOAD_MAX_BODY_BYTES = UPLOAD_MAX_LENGTH + 2000;

export const Upload = v.pipe(
  v.string(),
  v.maxLength(UPLOAD_MAX_LENGTH, 'too_long'),
  v.regex(/^[A-Za-z\d+/]+={0,2}$/),
  v.description('A file of up to 3 MB, in base64. Its type is told from its content'),
);

export const unsupportedFile = defineRefusal(
  'unsupported_file',
  422,
  'The content of the file is not of a type that this request takes',
);
