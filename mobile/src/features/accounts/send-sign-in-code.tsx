import { useLingui } from '@lingui/react/macro';
import type { Recipient } from '@minha-luz/core/api/codes';
import type { ComponentProps, ReactNode } from 'react';

import type { CodeRequest } from '../../api/use-code-request';
import { SubmitButton } from '../../ui/form/submit-button';
import { CodeSheet, formatRecipient } from './code-sheet';
import { useEntranceFailure } from './entrance-screen';

interface SendSignInCodeProps extends Pick<ComponentProps<typeof CodeSheet>, 'mutation'> {
  request: CodeRequest<Recipient>;
  onSend: () => unknown;
  onCode: (code: string, recipient: Recipient) => void;
}

/** The server does not say whether the address has an account, so neither can this. */
export function SendSignInCode({
  request,
  mutation,
  onSend,
  onCode,
}: SendSignInCodeProps): ReactNode {
  const { t } = useLingui();
  const wordFailure = useEntranceFailure();
  const sentTo = (recipient: Recipient): string => {
    const address = formatRecipient(recipient);
    return 'email' in recipient
      ? t`If ${address} has an account, we sent a code there. Check the spam folder too.`
      : t`If ${address} is confirmed in an account, we sent it a code. If no SMS arrives, check your e-mail.`;
  };
  return (
    <>
      <SubmitButton
        label={t`Send code`}
        mutation={request}
        wordFailure={wordFailure}
        onPress={onSend}
      />
      {request.data && (
        <CodeSheet
          sentTo={sentTo(request.data)}
          label={t`Confirm`}
          mutation={mutation}
          wordFailure={wordFailure}
          onSubmit={(code) => onCode(code, request.data)}
          onResend={() => request.resend(request.data)}
          onClose={request.reset}
        />
      )}
    </>
  );
}
