import { useLingui } from '@lingui/react/macro';
import type { Account } from '@minha-luz/core/api/accounts';
import type { Recipient } from '@minha-luz/core/api/codes';
import { proofRequired, TypedPassword, wrongPassword } from '@minha-luz/core/api/sessions';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { useAccount } from '../../api/accounts';
import { useProofCode, useProveIdentity } from '../../api/sessions';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Loaded } from '../../ui/loaded';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { CodeForm, useSendingFailure } from './code-form';
import { formatRecipient } from './code-sheet';

interface ProofProps {
  onProved: () => void;
}

function PasswordProof({ onProved }: ProofProps): ReactNode {
  const { t } = useLingui();
  const prove = useProveIdentity(onProved);
  const form = useSchemaForm(TypedPassword, { password: '' });
  const submit = form.handleSubmit((proof) => prove.mutate(proof));
  return (
    <>
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t`Current password`}
        onSend={submit}
      />
      <SubmitButton
        label={t`Confirm`}
        mutation={prove}
        wordFailure={(error) => (wrongPassword.matches(error) ? t`Wrong password.` : undefined)}
        onPress={submit}
      />
    </>
  );
}

function SendCodeButton({
  to,
  onSent,
}: {
  to: Recipient;
  onSent: (to: Recipient) => void;
}): ReactNode {
  const { t } = useLingui();
  const request = useProofCode();
  return (
    <SubmitButton
      variant="tinted"
      icon={'email' in to ? Mail : MessageSquare}
      label={'email' in to ? t`Get a code by e-mail` : t`Get a code by SMS`}
      mutation={request}
      wordFailure={useSendingFailure()}
      onPress={() => request.mutate(to, { onSuccess: () => onSent(to) })}
    />
  );
}

function CodeProof({ to, onProved }: ProofProps & { to: Recipient }): ReactNode {
  const { t } = useLingui();
  const { resend } = useProofCode();
  const prove = useProveIdentity(onProved);
  const address = formatRecipient(to);
  return (
    <CodeForm
      sentTo={t`We sent a code to ${address}.`}
      label={t`Confirm`}
      mutation={prove}
      onSubmit={(code) => prove.mutate({ code })}
      onResend={() => resend(to)}
    />
  );
}

function Proofs({ account, onProved }: ProofProps & { account: Account }): ReactNode {
  const { t } = useLingui();
  const [sentTo, setSentTo] = useState<Recipient>();
  if (sentTo) return <CodeProof to={sentTo} onProved={onProved} />;

  const { email, mobile, hasPassword } = account;
  return (
    <>
      <Text colour="muted">{t`You signed in a while ago, so we ask again for your safety.`}</Text>
      {hasPassword && <PasswordProof onProved={onProved} />}
      <SendCodeButton to={{ email }} onSent={setSentTo} />
      {mobile !== null && <SendCodeButton to={{ mobile }} onSent={setSentTo} />}
    </>
  );
}

type ProvenSubmitButtonProps = ComponentProps<typeof SubmitButton> & {
  mutation: { reset: () => void };
};

/** For a write that needs a recent sign-in. It asks for a proof in place, then presses itself. */
export function ProvenSubmitButton({ mutation, ...button }: ProvenSubmitButtonProps): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const asked = proofRequired.matches(mutation.error);
  return (
    <>
      <SubmitButton {...button} mutation={asked ? { ...mutation, error: null } : mutation} />
      {asked && (
        <Sheet title={t`Confirm that it is you`} onClose={mutation.reset}>
          <Loaded query={account}>
            {(data) => <Proofs account={data} onProved={button.onPress} />}
          </Loaded>
        </Sheet>
      )}
    </>
  );
}
