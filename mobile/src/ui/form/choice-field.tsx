import { useLingui } from '@lingui/react/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from '../icon';
import { Tappable } from '../tappable';
import { Text } from '../text';
import { RADIUS, useColours } from '../theme';
import { FieldError } from './field-error';
import type { FieldProps } from './text-field';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: Glyph;
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
}

/** One choice among a few. In a form, use `ChoiceField`. */
export function Choices<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoicesProps<Value>): ReactNode {
  const colours = useColours();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="heading">{label}</Text>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              { backgroundColor: colours.card, borderColor: chosen ? colours.brand : colours.card },
            ]}
          >
            {option.icon && <Icon glyph={option.icon} colour="brand" />}
            <View style={styles.words}>
              <Text variant="strong">{option.label}</Text>
              {option.detail !== undefined && <Text variant="caption">{option.detail}</Text>}
            </View>
            <Icon glyph={chosen ? CircleCheck : Circle} colour={chosen ? 'brand' : 'outline'} />
          </Tappable>
        );
      })}
      <FieldError text={error} />
    </View>
  );
}

interface ChoiceFieldProps extends Pick<ChoicesProps<unknown>, 'label' | 'options'> {
  /** For a choice that the schema cannot require, since it is only sometimes asked for. */
  missing?: boolean;
}

export function ChoiceField<Typed extends FieldValues, Parsed>({
  control,
  name,
  missing = false,
  ...choices
}: FieldProps<Typed, Parsed> & ChoiceFieldProps): ReactNode {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control, name });
  const error = missing || fieldState.error ? t`Choose one of the options.` : undefined;
  return <Choices {...choices} value={field.value} onChange={field.onChange} error={error} />;
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
