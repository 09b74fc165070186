import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Text } from '../text';
import { useAnnouncement } from '../use-announcement';

/** Words the codes that `core`'s formats give. */
export function useFieldErrorText(): (code: string | undefined) => string | undefined {
  const { t } = useLingui();
  return (code = '') => {
    const texts: Record<string, string> = {
      required: t`Fill in this field.`,
      too_long: t`This is too long.`,
      invalid_email: t`Enter an e-mail like name@example.com.`,
      invalid_tax_id: t`This is not a valid CPF or CNPJ. Check the digits.`,
      invalid_mobile: t`Enter a mobile with its area code: 11 digits.`,
      invalid_landline: t`Enter a landline with its area code: 10 digits.`,
      invalid_phone: t`Enter a phone number with its area code.`,
      invalid_unit_number: t`Enter the unit number from your bill: up to 15 digits.`,
      invalid_protocol_number: t`A protocol number has only digits.`,
      invalid_payment_code: t`This code has a wrong or missing digit.`,
      invalid_integer: t`Enter a whole number.`,
      invalid_decimal: t`Enter a number, such as 1,5.`,
      invalid_day: t`Enter a date like 15/01/2027.`,
    };
    return texts[code];
  };
}

export function FieldError({ text }: { text: string | undefined }): ReactNode {
  useAnnouncement(text);
  if (text === undefined) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" colour="danger">
      {text}
    </Text>
  );
}
