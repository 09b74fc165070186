import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { isTransient } from '../../api/client';
import { useOnline } from '../../device/connection';
import { Button, type ButtonProps } from '../button';
import { Failure, type WordFailure } from '../failure';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'busy'> {
  mutation: { isPending: boolean; error: unknown };
  onPress: () => unknown;
  wordFailure?: WordFailure;
}

/** The button of every write. It is disabled offline, says why it failed, and offers the retry. */
export function SubmitButton({
  mutation,
  onPress,
  wordFailure,
  label,
  disabled,
  ...button
}: SubmitButtonProps): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const { error, isPending } = mutation;
  return (
    <>
      <Failure error={error} word={wordFailure} />
      <Button
        {...button}
        label={error && isTransient(error) ? t`Try again` : label}
        disabled={!online || disabled}
        busy={isPending}
        onPress={onPress}
      />
    </>
  );
}
