import { useLingui } from '@lingui/react/macro';
import { resetPassword } from '@minha-luz/core/api/accounts';
import { TypedRecipient } from '@minha-luz/core/api/codes';
import { rateLimited } from '@minha-luz/core/api/refusals';
import { Credentials, wrongPassword } from '@minha-luz/core/api/sessions';
import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import * as v from 'valibot';

import { useResetPassword } from '../../api/accounts';
import { useSignIn, useSignInCode } from '../../api/sessions';
import type { WordFailure } from '../../ui/failure';
import { SubmitButton } from '../../ui/form/submit-button';
import { TextField } from '../../ui/form/text-field';
import { useSchemaForm } from '../../ui/form/use-schema-form';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { useEntranceFailure } from './entrance-screen';
import { AccountEmailField, NewPasswordField } from './credential-fields';
import { SendSignInCode } from './send-sign-in-code';

const Address = v.object({ address: TypedRecipient });
const Reset = v.pick(resetPassword.body, ['email', 'password']);

/** What was typed as the address goes along from one form to the next. */
interface FormProps {
  address: string;
  onAddress: TextInputProps['onChange'];
}

export function PasswordSignIn({ address, onAddress }: FormProps): ReactNode {
  const { t } = useLingui();
  const signIn = useSignIn();
  const entranceFailure = useEntranceFailure();
  const form = useSchemaForm(Credentials, { email: address, password: '' });
  const submit = form.handleSubmit((credentials) => signIn.mutate(credentials));
  const wordFailure: WordFailure = (error) => {
    if (wrongPassword.matches(error)) return t`Wrong e-mail or password.`;
    if (rateLimited.matches(error))
      return t`Too many wrong passwords. You can still sign in with a code.`;
    return entranceFailure(error);
  };

  return (
    <>
      <AccountEmailField
        control={form.control}
        name="email"
        onChange={onAddress}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t`Password`}
        onSend={submit}
      />
      <SubmitButton
        label={t`Sign in`}
        mutation={signIn}
        wordFailure={wordFailure}
        onPress={submit}
      />
    </>
  );
}

export function CodeSignIn({ address, onAddress }: FormProps): ReactNode {
  const { t } = useLingui();
  const request = useSignInCode();
  const signIn = useSignIn();
  const form = useSchemaForm(Address, { address });
  const submit = form.handleSubmit((typed) =>
    request.mutate(typed.address, { onSuccess: signIn.reset }),
  );

  return (
    <>
      <TextField
        control={form.control}
        name="address"
        kind="email"
        label={t`E-mail or mobile`}
        hint={t`We will send a code, so you need no password.`}
        rule={t`Enter an e-mail, or a mobile with its area code.`}
        onChange={onAddress}
        onSend={submit}
      />
      <SendSignInCode
        request={request}
        mutation={signIn}
        onSend={submit}
        onCode={(code, to) => signIn.mutate({ ...to, code, existingOnly: true })}
      />
    </>
  );
}

export function PasswordReset({ address, onAddress }: FormProps): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const request = useSignInCode();
  const replace = useResetPassword(() => toast(t`Password saved`));
  const form = useSchemaForm(Reset, { email: address, password: '' });
  const submit = form.handleSubmit(({ email }) =>
    request.mutate({ email }, { onSuccess: replace.reset }),
  );

  return (
    <>
      <Text colour="muted">{t`Choose a new password, and confirm it with a code that we will e-mail you.`}</Text>
      <AccountEmailField
        control={form.control}
        name="email"
        onChange={onAddress}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t`New password`}
        onSend={submit}
      />
      <SendSignInCode
        request={request}
        mutation={replace}
        onSend={submit}
        onCode={(code) => replace.mutate({ ...form.getValues(), code })}
      />
    </>
  );
}
