import * as v from 'valibot';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;
/** A letter may arrive as up to four parts. Longer text is not worth normalising. */
const TYPED_MAX_LENGTH = 4 * PASSWORD_MAX_LENGTH;

const KEYBOARD_RUNS = [
  '012345678910',
  '1234567890',
  '9876543210',
  'qwertyuiop',
  'asdfghjkl',
  'abcdefghij',
];

function isObvious(password: string): boolean {
  return (
    new Set(password).size < 3 || KEYBOARD_RUNS.some((run) => run.includes(password.toLowerCase()))
  );
}

/** Normalised, since keyboards differ in how they encode "ã". */
export const Password = v.pipe(
  v.string(),
  v.nonEmpty('required'),
  v.description(`At most ${PASSWORD_MAX_LENGTH} characters once normalised`),
  v.maxLength(TYPED_MAX_LENGTH, 'too_long'),
  v.transform((typed) => typed.normalize('NFC')),
  v.maxLength(PASSWORD_MAX_LENGTH, 'too_long'),
);

export const NewPassword = v.pipe(
  Password,
  v.minLength(PASSWORD_MIN_LENGTH, 'weak_password'),
  v.check((password) => !isObvious(password), 'weak_password'),
);
