import { useLingui } from '@lingui/react/macro';
import type { Recipient } from '@minha-luz/core/api/codes';
import { ContactData, type ContactStatus, emailInUse } from '@minha-luz/core/api/contact';
import { formatPhone } from '@minha-luz/core/formats/contact';
import { nextToConfirm } from '@minha-luz/core/rules/contact-change';
import { type ReactNode, useEffect } from 'react';

import { useChangeContact, useConfirmContact, useContactCode } from '../../api/contact';
import { useDraft } from '../../api/drafts';
import type { CodeRequest } from '../../api/use-code-request';
import { TextField } from '../../ui/form/text-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { useSendingFailure } from '../accounts/code-form';
import { CodeSheet, formatRecipient } from '../accounts/code-sheet';
import { ProvenSubmitButton } from '../accounts/proven-submit-button';

function asTyped({ email, mobile, landline }: ContactData): ContactData {
  return { email, mobile: formatPhone(mobile ?? ''), landline: formatPhone(landline ?? '') };
}

interface ConfirmationProps {
  recipient: Recipient;
  request: CodeRequest<Recipient>;
  onConfirmed: (status: ContactStatus) => void;
}

function Confirmation({ recipient, request, onConfirmed }: ConfirmationProps): ReactNode {
  const { t } = useLingui();
  const confirm = useConfirmContact();
  const address = formatRecipient(recipient);
  return (
    <CodeSheet
      sentTo={t`We sent a code to ${address}.`}
      label={t`Confirm`}
      mutation={confirm}
      wordFailure={(error) =>
        emailInUse.matches(error)
          ? t`Another account has this e-mail. Use a different one, or delete that account first.`
          : undefined
      }
      onSubmit={(code) => confirm.mutate({ recipient, code }, { onSuccess: onConfirmed })}
      onResend={() => request.resend(recipient)}
      onClose={request.reset}
    />
  );
}

export function ContactForm({ status }: { status: ContactStatus }): ReactNode {
  const { t } = useLingui();
  const request = useContactCode();
  const change = useChangeContact();
  const { control, handleSubmit, reset } = useDraftForm(ContactData, asTyped(status.contact));
  const draft = useDraft<Partial<ContactData>>();
  // The form may have started from the cache, and must not send old details back.
  useEffect(
    () => reset({ ...asTyped(status.contact), ...draft.read() }),
    [reset, status.contact, draft],
  );

  /** Confirms each new address in turn, and then sends the whole to the utility. */
  const advance = (current: ContactStatus): void =>
    void handleSubmit((wanted) => {
      const recipient = nextToConfirm(current, wanted);
      request.reset();
      if (recipient) request.mutate(recipient);
      else change.mutate(wanted);
    })();

  return (
    <>
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t`E-mail`}
        hint={t`A new e-mail is confirmed by a code.`}
      />
      <TextField
        control={control}
        name="mobile"
        kind="phone"
        label={t`Mobile (optional)`}
        hint={status.confirmsMobile ? t`A new mobile is confirmed by SMS.` : undefined}
      />
      <TextField
        control={control}
        name="landline"
        kind="phone"
        autoComplete="off"
        label={t`Landline (optional)`}
      />
      <ProvenSubmitButton
        label={t`Save`}
        mutation={request.isIdle ? change : request}
        wordFailure={useSendingFailure()}
        onPress={() => advance(status)}
      />
      {request.data && (
        <Confirmation recipient={request.data} request={request} onConfirmed={advance} />
      )}
    </>
  );
}
