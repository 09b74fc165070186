import { useLingui } from '@lingui/react/macro';
import { codesAlreadySent } from '@minha-luz/core/api/codes';
import type { ContactHint } from '@minha-luz/core/api/units';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactNode, useState } from 'react';

import { useConfirmLink, useContactsOnFile, useSendLinkCode } from '../../api/units';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { SubmitButton } from '../../ui/form/submit-button';
import { Loaded } from '../../ui/loaded';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { CodeForm, useSendingFailure } from '../accounts/code-form';

interface StepProps {
  unitId: string;
  contact: ContactHint;
}

function SendButton({ unitId, contact, onSent }: StepProps & { onSent: () => void }): ReactNode {
  const { t } = useLingui();
  const send = useSendLinkCode(unitId);
  const { channel, hint } = contact;
  // Codes that were sent a moment ago still work, so that refusal leads on too.
  const onSettled = (_: unknown, error: unknown): void => {
    if (!error || codesAlreadySent.matches(error)) onSent();
  };
  return (
    <SubmitButton
      variant="tinted"
      icon={channel === 'email' ? Mail : MessageSquare}
      label={t`Send to ${hint}`}
      mutation={send}
      wordFailure={useSendingFailure()}
      onPress={() => send.mutate({ channel }, { onSettled })}
    />
  );
}

function CodeStep({ unitId, contact: { channel, hint } }: StepProps): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const resend = useSendLinkCode(unitId);
  const confirm = useConfirmLink(unitId, () => toast(t`Link confirmed`));
  return (
    <CodeForm
      sentTo={t`We sent a code to ${hint}.`}
      label={t`Confirm`}
      mutation={confirm}
      onSubmit={(code) => confirm.mutate({ code })}
      onResend={() => resend.mutateAsync({ channel })}
    />
  );
}

/** Stands where something needs a confirmed link, and gives way to it once the code is in. */
export function ConfirmLink({ unitId, reason }: { unitId: string; reason: string }): ReactNode {
  const { t } = useLingui();
  const onFile = useContactsOnFile(unitId);
  const [sentTo, setSentTo] = useState<ContactHint>();
  const renderChoice = (contact: ContactHint): ReactNode => (
    <SendButton
      key={contact.channel}
      unitId={unitId}
      contact={contact}
      onSent={() => setSentTo(contact)}
    />
  );

  return (
    <Card>
      <Text variant="heading">{t`Confirm that it is you`}</Text>
      {sentTo ? (
        <>
          <CodeStep unitId={unitId} contact={sentTo} />
          <Button variant="plain" label={t`Try another way`} onPress={() => setSentTo(undefined)} />
        </>
      ) : (
        <>
          <Text colour="muted">
            {reason} {t`We will send a code to the contact that the utility has on file.`}
          </Text>
          <Loaded query={onFile}>{({ contacts }) => contacts.map(renderChoice)}</Loaded>
          <Button
            variant="plain"
            label={t`I cannot get the code`}
            onPress={() => router.push('/contact')}
          />
        </>
      )}
    </Card>
  );
}
