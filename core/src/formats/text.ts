import * as v from 'valibot';

// PostgreSQL refuses NUL and half a surrogate pair, and no other control character is text.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Text that a person wrote, trimmed and safe to store. It may be empty. */
export function text(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, 'too_long'),
    v.transform((typed) => typed.replace(UNPRINTABLE, '').trim()),
  );
}

export function requiredText(maxLength: number): v.GenericSchema<string> {
  return v.pipe(text(maxLength), v.nonEmpty('required'));
}

/** A form field that may be left blank, which reads as null. */
export function blankOr<Output>(
  schema: v.GenericSchema<string, Output>,
): v.GenericSchema<string | null, Output | null> {
  return v.pipe(
    v.nullable(v.string()),
    v.transform((typed) => (typed?.trim() ? typed : null)),
    v.nullable(schema),
  );
}

/** The form in which two spellings of a name compare equal: "São José" and "sao jose". */
export function foldText(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
