import { useLingui } from '@lingui/react/macro';
import {
  CODE_MINUTES,
  codeNotSent,
  codesAlreadySent,
  TypedCode,
  wrongCode,
} from '@minha-luz/core/api/codes';
import type { ReactNode } from 'react';
import { useMutation } from '@tanstack/react-query';

import { useOnline } from '../../device/connection';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Failure, type WordFailure } from '../../ui/failure';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/text';

/** Words the refusals of any route that sends a code. */
export function useSendingFailure(): WordFailure {
  const { t } = useLingui();
  return (error) => {
    if (codesAlreadySent.matches(error))
      return t`We have already sent several codes. Use the latest one.`;
    return codeNotSent.matches(error)
      ? t`We could not send the code. Try again in a moment.`
      : undefined;
  };
}

function ResendButton({ onResend }: Pick<CodeFormProps, 'onResend'>): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const sendingFailure = useSendingFailure();
  const resend = useMutation({ mutationFn: onResend });
  return (
    <>
      {resend.isSuccess && <Banner tone="brand" announced title={t`A new code is on its way`} />}
      <Failure error={resend.error} word={sendingFailure} />
      <Button
        variant="plain"
        label={t`Send a new code`}
        disabled={!online}
        busy={resend.isPending}
        onPress={resend.mutate}
      />
    </>
  );
}

interface CodeFormProps {
  /** A sentence that says where the code went. */
  sentTo: string;
  /** The button's. */
  label: string;
  /** The call that `onSubmit` starts. */
  mutation: { isPending: boolean; error: unknown };
  onSubmit: (code: string) => void;
  onResend: () => Promise<unknown>;
  wordFailure?: WordFailure;
}

/** Takes a one-time code that has just been sent. */
export function CodeForm({
  sentTo,
  mutation,
  onSubmit,
  onResend,
  ...button
}: CodeFormProps): ReactNode {
  const { t } = useLingui();
  const form = useSchemaForm(TypedCode, { code: '' });
  const submit = form.handleSubmit(({ code }) => {
    if (!mutation.isPending) onSubmit(code);
  });
  const wrong = wrongCode.matches(mutation.error);
  return (
    <>
      <Text>{sentTo}</Text>
      <TextField
        control={form.control}
        name="code"
        kind="oneTimeCode"
        autoFocus
        label={t`Code`}
        hint={t`It lasts ${CODE_MINUTES} minutes. Never tell it to anyone.`}
        rule={t`Enter all the digits of the code.`}
        error={wrong ? t`Wrong or expired code. Check it, or ask for a new one.` : undefined}
        onSend={submit}
      />
      <SubmitButton
        {...button}
        mutation={{ isPending: mutation.isPending, error: wrong ? null : mutation.error }}
        onPress={submit}
      />
      <ResendButton onResend={onResend} />
    </>
  );
}
