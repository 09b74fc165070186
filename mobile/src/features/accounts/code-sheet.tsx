import { useLingui } from '@lingui/react/macro';
import type { Recipient } from '@minha-luz/core/api/codes';
import { formatPhone } from '@minha-luz/core/formats/contact';
import type { ComponentProps, ReactNode } from 'react';

import { Sheet } from '../../ui/sheet';
import { CodeForm } from './code-form';

export function formatRecipient(recipient: Recipient): string {
  return 'email' in recipient ? recipient.email : formatPhone(recipient.mobile);
}

/** Asks for the code over the form that it was sent for, which keeps what was typed. */
export function CodeSheet({
  onClose,
  ...form
}: ComponentProps<typeof CodeForm> & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t`Enter the code`} onClose={onClose}>
      <CodeForm {...form} />
    </Sheet>
  );
}
