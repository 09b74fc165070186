import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { useFieldErrorText } from './field-error';
import { TextBox, type TextBoxProps } from './text-box';
import { useOnline } from '../../device/connection';

export interface FieldProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
}

export interface TextFieldProps extends TextBoxProps {
  /** What to say when the value breaks a rule that is this field's own, such as a range. */
  rule?: string;
  /** Sends the form from the keyboard. Like the form's button, it does nothing offline. */
  onSend?: () => unknown;
}

/** An input of a form. Its `error` is for the server's refusal of this very field. */
export function TextField<Typed extends FieldValues, Parsed>({
  control,
  name,
  rule,
  onSend,
  error: refusal,
  ...box
}: FieldProps<Typed, Parsed> & TextFieldProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const errorText = useFieldErrorText();
  const { field, fieldState } = useController({ control, name });
  const typed = (field.value as string | null | undefined) ?? '';
  const code = typed.trim() === '' ? 'required' : fieldState.error?.message;

  return (
    <TextBox
      {...(onSend && { enterKeyHint: 'go', onSubmitEditing: () => online && void onSend() })}
      {...box}
      ref={field.ref}
      value={typed}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error ? (errorText(code) ?? rule ?? t`Check this field.`) : refusal}
    />
  );
}
