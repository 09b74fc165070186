import { useLingui } from '@lingui/react/macro';
import { SignUp } from '@minha-luz/core/api/accounts';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useConfirmAccount, useCreateAccount } from '../../api/accounts';
import { useDraft } from '../../api/drafts';
import type { CodeRequest } from '../../api/use-code-request';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useDraftForm } from '../../ui/form/use-draft-form';
import { useToast } from '../../ui/toast';
import { CodeSheet } from './code-sheet';
import { EntranceScreen, useEntranceFailure, useNext } from './entrance-screen';
import { AccountEmailField, NewPasswordField } from './credential-fields';

function Confirmation({
  signUp,
  request,
}: {
  signUp: SignUp;
  request: CodeRequest<SignUp>;
}): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const next = useNext();
  const confirm = useConfirmAccount(({ newAccount }) => {
    if (newAccount) router.setParams({ next: next ?? '/units/link' });
    else toast(t`You already had an account. Its password has not changed.`);
  });
  const { email } = signUp;
  return (
    <CodeSheet
      sentTo={t`We sent a code to ${email}. Check the spam folder too.`}
      label={t`Confirm`}
      mutation={confirm}
      wordFailure={useEntranceFailure()}
      onSubmit={(code) => confirm.mutate({ ...signUp, code })}
      onResend={() => request.resend(signUp)}
      onClose={request.reset}
    />
  );
}

export function CreateAccountScreen(): ReactNode {
  const { t } = useLingui();
  const request = useCreateAccount();
  const form = useDraftForm(SignUp, { email: '', taxId: '' }, { password: '' });
  // A browser may reload this page while its user reads the e-mail.
  const hadPassword = useDraft<boolean>('had-password');
  const [passwordWasLost, setPasswordWasLost] = useState(hadPassword.read);
  const submit = form.handleSubmit((signUp) => request.mutate(signUp));

  return (
    <EntranceScreen
      title={t`Create account`}
      otherwise={{ question: t`Already have an account?`, label: t`Sign in`, pathname: '/sign-in' }}
    >
      <AccountEmailField
        control={form.control}
        name="email"
        hint={t`We will send a code to confirm it.`}
        onSubmitEditing={() => form.setFocus('taxId')}
      />
      <TextField
        control={form.control}
        name="taxId"
        kind="taxId"
        label={t`CPF or CNPJ`}
        hint={t`To link a unit, it must be the one on the electricity bill.`}
        onSubmitEditing={() => form.setFocus('password')}
      />
      {passwordWasLost && (
        <Banner
          tone="warning"
          title={t`Type your password again`}
          detail={t`It is never kept on this device.`}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="password"
        label={t`Password (optional)`}
        hint={t`Without one, you sign in with a code.`}
        onChange={({ nativeEvent }) => {
          hadPassword.keep(nativeEvent.text !== '');
          setPasswordWasLost(false);
        }}
        onSend={submit}
      />
      <SubmitButton
        label={t`Create account`}
        mutation={request}
        wordFailure={useEntranceFailure()}
        onPress={submit}
      />
      <Button
        variant="plain"
        label={t`How we use your data`}
        onPress={() => router.push('/settings/privacy')}
      />
      {request.data && <Confirmation signUp={request.data} request={request} />}
    </EntranceScreen>
  );
}
