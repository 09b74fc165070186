import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Button } from './button';
import { SubmitButton } from './form/submit-button';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  /** What will be lost. */
  detail: string;
  /** Of the button that goes ahead. */
  label: string;
  mutation: { isPending: boolean; error: unknown };
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a write that takes something away. */
export function ConfirmSheet({
  title,
  detail,
  onConfirm,
  onClose,
  ...submit
}: ConfirmSheetProps): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{detail}</Text>
      <SubmitButton {...submit} variant="danger" onPress={onConfirm} />
      <Button variant="plain" label={t`No, keep it`} onPress={onClose} />
    </Sheet>
  );
}
