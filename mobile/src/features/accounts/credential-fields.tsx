import { useLingui } from '@lingui/react/macro';
import { PASSWORD_MIN_LENGTH } from '@minha-luz/core/formats/password';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { type FieldProps, TextField, type TextFieldProps } from '../../ui/form/text-field';

export function NewPasswordField<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed> & TextFieldProps,
): ReactNode {
  const { t } = useLingui();
  return (
    <TextField
      kind="newPassword"
      hint={t`At least ${PASSWORD_MIN_LENGTH} characters. A short sentence works well.`}
      rule={t`Use at least ${PASSWORD_MIN_LENGTH} characters, and no sequence like 12345678.`}
      {...props}
    />
  );
}

/** As a user name, so that a password manager keeps it together with the password. */
export function AccountEmailField<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed> & Omit<TextFieldProps, 'label'>,
): ReactNode {
  const { t } = useLingui();
  return <TextField kind="email" autoComplete="username" label={t`E-mail`} {...props} />;
}
