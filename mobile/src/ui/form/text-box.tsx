import { useLingui } from '@lingui/react/macro';
import { formatPhone } from '@minha-luz/core/formats/contact';
import { maskEdit } from '@minha-luz/core/formats/mask-edit';
import { formatTaxId } from '@minha-luz/core/formats/tax-id';
import { maskDay } from '@minha-luz/core/formats/typed-day';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { IconButton } from '../button';
import { Text } from '../text';
import { RADIUS, TOUCH_TARGET, useColours } from '../theme';
import { FieldError } from './field-error';

type Kind = TextInputProps & { mask?: (typed: string) => string };

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard, autofill and mask of each kind of input. */
const KINDS = {
  text: {},
  paragraph: { multiline: true },
  search: { ...VERBATIM, inputMode: 'search' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'new-password' },
  oneTimeCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  // The full keyboard, since a CNPJ may hold letters.
  taxId: { autoCapitalize: 'characters', autoCorrect: false, mask: formatTaxId },
  phone: { inputMode: 'tel', autoComplete: 'tel', mask: formatPhone },
  day: { inputMode: 'numeric', mask: maskDay },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, Kind>;

export interface TextBoxProps extends TextInputProps {
  label: string;
  kind?: keyof typeof KINDS;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

/** A labelled input. In a form, use `TextField`. */
export function TextBox({
  label,
  kind = 'text',
  hint,
  error,
  onChangeText,
  onBlur,
  ...input
}: TextBoxProps): ReactNode {
  const { t } = useLingui();
  const colours = useColours();
  const notesId = useId();
  const [revealed, setRevealed] = useState(false);
  const { mask, secureTextEntry: secret, ...preset }: Kind = KINDS[kind];
  const { value = '' } = input;

  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View>
        <TextInput
          {...preset}
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={notesId}
          accessibilityHint={error ?? hint}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colours.muted}
          onChangeText={(typed) => onChangeText?.(mask ? maskEdit(mask, value, typed) : typed)}
          onBlur={(event) => {
            if (mask && mask(value) !== value) onChangeText?.(mask(value));
            onBlur?.(event);
          }}
          style={[
            styles.input,
            preset.multiline && styles.paragraph,
            secret && styles.secret,
            {
              color: colours.text,
              backgroundColor: colours.card,
              borderColor: error ? colours.danger : colours.outline,
            },
          ]}
          {...input}
        />
        {secret && (
          <View style={styles.reveal}>
            <IconButton
              label={revealed ? t`Hide what is typed` : t`Show what is typed`}
              icon={revealed ? EyeOff : Eye}
              colour="muted"
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
      <View id={notesId}>
        <FieldError text={error} />
        {hint !== undefined && <Text variant="caption">{hint}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: {
    minHeight: TOUCH_TARGET + 4,
    padding: 12,
    fontSize: 16,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  paragraph: { minHeight: 104, textAlignVertical: 'top' },
  secret: { paddingRight: TOUCH_TARGET },
  reveal: { position: 'absolute', right: 0, top: 0, bottom: 0, justifyContent: 'center' },
});
